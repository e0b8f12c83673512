/** The system's scheduler of background work: WorkManager, or BGTaskScheduler. */
export const scheduler = {
  /** What the JavaScript defined as it loaded. */
  defined: new Map<string, () => Promise<unknown>>(),
  /** Each task's interval in minutes. It outlives the app. */
  registered: new Map<string, number>(),

  /** Resolves when the app has said that every task is finished. */
  async wake(): Promise<void> {
    const names = [...this.registered.keys()];
    await Promise.all(names.map((name) => this.defined.get(name)?.()));
  },

  reset(): void {
    this.registered.clear();
  },
};
