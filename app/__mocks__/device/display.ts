const USERS_BRIGHTNESS = 0.4;

/** The screen's brightness and sleep. */
export const display = {
  brightness: USERS_BRIGHTNESS,
  /** Android only: the app's window ignores the system's automatic brightness. */
  overridden: false,
  awakeTags: new Set<string>(),
  restore(): void {
    this.brightness = USERS_BRIGHTNESS;
    this.overridden = false;
  },
};
