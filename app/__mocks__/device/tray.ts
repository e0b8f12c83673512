export interface TrayEntry {
  identifier: string;
  content: { title: string; body: string; data: Record<string, unknown> };
  channelId?: string;
}

export type TrayTap = {
  notification: { request: Omit<TrayEntry, 'channelId'> };
};

/** The system's notification tray, and what the user has allowed. */
export const tray = {
  /** Everything ever shown, in order. */
  raised: [] as TrayEntry[],
  showing: new Map<string, TrayEntry>(),
  /** Those still to come, with the seconds left. They outlive the app. */
  scheduled: new Map<string, { seconds: number; fire: () => Promise<void> }>(),
  permission: 'not_asked' as 'not_asked' | 'granted' | 'denied',
  /** What the user answers to the system's prompt. */
  allows: true,
  channels: new Set<string>(),
  lastTap: null as TrayTap | null,
  tapListeners: new Set<(tap: TrayTap) => void>(),

  tap({ channelId: _, ...request }: TrayEntry): void {
    const tap = { notification: { request } };
    this.showing.delete(request.identifier);
    this.lastTap = tap;
    this.tapListeners.forEach((listener) => listener(tap));
  },

  async passMinutes(minutes: number): Promise<void> {
    for (const [identifier, waiting] of [...this.scheduled]) {
      waiting.seconds -= minutes * 60;
      if (waiting.seconds > 0) continue;
      this.scheduled.delete(identifier);
      await waiting.fire();
    }
  },

  reset(): void {
    this.scheduled.clear();
    this.raised = [];
    this.showing.clear();
    this.permission = 'not_asked';
    this.allows = true;
    this.channels.clear();
    this.lastTap = null;
  },
};
