import { Platform } from 'react-native';
import { scheduler } from './device/scheduler';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };

const DEFAULT_MINUTES = (Platform.OS === 'android' ? 24 : 12) * 60;

/** A task that is already registered keeps its first interval, as in the library. */
export async function registerTaskAsync(
  name: string,
  { minimumInterval = DEFAULT_MINUTES }: { minimumInterval?: number } = {},
) {
  if (!scheduler.defined.has(name)) {
    throw new Error(`Task '${name}' is not defined.`);
  }
  if (!scheduler.registered.has(name)) {
    scheduler.registered.set(name, minimumInterval);
  }
}

export async function unregisterTaskAsync(name: string) {
  scheduler.registered.delete(name);
}
