import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import { inTurn } from '../inTurn';

const TAG = 'bright-screen';

let brightnessBefore: number | null = null;

/**
 * One step at a time, so that leaving quickly cannot restore before brightening.
 * A refusal is let go: browsers have no brightness, and the screen works without it.
 */
function queueStep(step: () => Promise<unknown>[]): void {
  void inTurn(TAG, () => Promise.allSettled(step()));
}

async function brighten(): Promise<void> {
  brightnessBefore ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restore(): Promise<void> {
  const before = brightnessBefore;
  brightnessBefore = null;
  // Setting the old value on Android would leave automatic brightness off in this app.
  if (Platform.OS === 'android')
    await Brightness.restoreSystemBrightnessAsync();
  else if (before !== null) await Brightness.setBrightnessAsync(before);
}

/** Keeps the screen awake and at full brightness until the returned function is called. */
export function brightenScreen(): () => void {
  queueStep(() => [brighten(), activateKeepAwakeAsync(TAG)]);
  // iOS's brightness is the whole phone's. It is put back while the app is still leaving, and can still set it.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'inactive') queueStep(() => [restore()]);
    if (state === 'active') queueStep(() => [brighten()]);
  });
  return () => {
    leaving.remove();
    queueStep(() => [restore(), deactivateKeepAwake(TAG)]);
  };
}
