import type { TabListener } from './otherTabs';

/** A tab that the browser has put to sleep never gives up its turn. */
const LONGEST_WAIT_MS = 90_000;

// AsyncStorage is localStorage here, which reports each change to every tab but its author.
export function watchOtherTabs(listener: TabListener): () => void {
  const hear = ({ key, newValue }: StorageEvent): void => {
    if (key !== null) listener(key, JSON.parse(newValue ?? 'null'));
  };
  window.addEventListener('storage', hear);
  return () => window.removeEventListener('storage', hear);
}

export function tellOtherTabs(key: string): void {
  try {
    localStorage.setItem(key, 'true');
    localStorage.removeItem(key);
  } catch {
    // With storage full, the tabs have nothing new to share either.
  }
}

export async function inTurnWithOtherTabs(
  name: string,
  work: () => Promise<void>,
): Promise<void> {
  // Only secure pages have locks.
  if (!isSecureContext) return work();
  const signal = AbortSignal.timeout(LONGEST_WAIT_MS);
  await navigator.locks.request(name, { signal }, work).catch((error) => {
    if (error !== signal.reason) throw error;
    return work();
  });
}
