// A phone runs one copy of the app. A browser runs one in each tab, over the same storage.

/** `value` is null when the key was removed. */
export type TabListener = (key: string, value: unknown) => void;

/** Hears what other tabs store or tell. Returns the way to stop. */
export function watchOtherTabs(_listener: TabListener): () => void {
  return () => undefined;
}

/** Reaches their listeners, and stores nothing. */
export function tellOtherTabs(_key: string): void {}

/** Waits until no other tab is doing work of this name. */
export function inTurnWithOtherTabs(
  _name: string,
  work: () => Promise<void>,
): Promise<void> {
  return work();
}
