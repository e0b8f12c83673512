import {
  BackgroundTaskResult,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { inTurn } from '../inTurn';

/** The system remembers this name across updates. */
const TASK = 'send-and-poll';
/** The least that the library allows. Its defaults are 12 and 24 hours. */
const EVERY_MINUTES = 15;

/** Call it at module scope: the system may start the JavaScript with no screen. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await run();
    return BackgroundTaskResult.Success;
  });
}

/** The system decides when it runs, and does so only with a network. */
export function setBackgroundTaskWanted(wanted: boolean): Promise<void> {
  return inTurn(TASK, () =>
    wanted
      ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
      : unregisterTaskAsync(TASK),
  );
}
