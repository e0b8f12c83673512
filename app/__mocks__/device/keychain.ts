export const keychain = {
  entries: new Map<string, { username: string; password: string }>(),
  /** An iPhone that has not been unlocked since it started. */
  locked: false,
  reset(): void {
    this.entries.clear();
    this.locked = false;
  },
};
