import { Worker } from 'node:worker_threads';
import { MEGABYTE } from '@hunting/core/limits';
import { ApiError } from '../errors/ApiError';
import type { TaskMessage, TaskOrder } from './messages';

/** On a thread, because the task keeps the main one busy. It also ends an orphaned worker. */
const WATCHDOG = `
  const { workerData: { bytes, parent } } = require('node:worker_threads');
  setInterval(() => {
    if (process.memoryUsage.rss() > bytes || process.ppid !== parent) {
      process.kill(process.pid, 'SIGKILL');
    }
  }, 50);`;

/** What a process holds after one task counts against the cap of the next. */
const MOST_SHARE_KEPT = 1 / 3;

let isLastTask = false;

/** For a task that may leave this process in a state that no other task should meet. */
export function makeLastTask(): void {
  isLastTask = true;
}

function send(message: TaskMessage): void {
  process.send?.(message);
}

/** The whole body of a worker entry. An `ApiError` that the task throws reaches the caller. */
export function serveTask<Input, Output, Progress = never>(
  task: (
    input: Input,
    report: (progress: Progress) => void,
  ) => Output | Promise<Output>,
): void {
  let watchdog: Worker | undefined;
  process.once('disconnect', () => process.exit());
  process.on('message', async ({ input, megabytes }: TaskOrder) => {
    const bytes = megabytes * MEGABYTE;
    watchdog ??= new Worker(WATCHDOG, {
      eval: true,
      execArgv: [],
      workerData: { bytes, parent: process.ppid },
    });
    try {
      const output = await task(input as Input, (progress) =>
        send({ kind: 'progress', progress }),
      );
      const isReusable =
        !isLastTask && process.memoryUsage.rss() < bytes * MOST_SHARE_KEPT;
      send({ kind: 'done', output, isReusable });
    } catch (error) {
      send(
        error instanceof ApiError
          ? { kind: 'refused', status: error.status, body: error.body }
          : { kind: 'failed', error },
      );
    }
  });
}
