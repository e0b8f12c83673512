import { setPriority } from 'node:os';
import { ApiError, refusal } from '../errors/ApiError';
import { type Ticket, WaitingLine } from '../WaitingLine';
import type { TaskMessage, TaskOrder } from './messages';
import { keepWorker, prepareWorker, takeWorker } from './processes';

export interface TaskTerms<Progress> {
  seconds: number;
  /** Resident memory of the whole worker process. */
  megabytes: number;
  /** Leaves a process waiting for the next task, which then need not wait for one to start. */
  staysWarm?: boolean;
  /** Whose task it is. Its signal drops the task, waiting or running. */
  ticket: Ticket | undefined;
  onProgress?(progress: Progress): void;
}

const LOW_PRIORITY = 10;

const workers = new WaitingLine({
  atOnce: 2,
  atOnceEach: 1,
  mostWaiting: 32,
  mostEach: 4,
  longestWaitMs: 30_000,
});

function runNow<Output, Progress>(
  name: string,
  input: unknown,
  { seconds, megabytes, staysWarm, ticket, onProgress }: TaskTerms<Progress>,
): Promise<Output> {
  const { signal, owner } = ticket ?? {};
  signal?.throwIfAborted();
  const kind = { name, megabytes };
  const worker = takeWorker(kind, owner);

  return new Promise<Output>((resolve, reject) => {
    const stopListening = () => {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', onAbort);
      worker.off('error', fail).off('close', onClose).off('message', onMessage);
    };
    const fail = (reason: unknown) => {
      stopListening();
      worker.kill('SIGKILL');
      reject(reason);
    };
    const onAbort = () => fail(signal?.reason);
    const onClose = (exitCode: number | null) =>
      fail(
        exitCode === null
          ? refusal('too_heavy.memory', { megabytes })
          : new Error(`The ${name} worker exited with ${exitCode}`),
      );
    const onMessage = (message: TaskMessage) => {
      if (message.kind === 'progress') {
        return onProgress?.(message.progress as Progress);
      }
      if (message.kind === 'done') {
        stopListening();
        if (staysWarm && owner && message.isReusable)
          keepWorker(kind, worker, owner);
        else worker.kill('SIGKILL');
        resolve(message.output as Output);
      } else if (message.kind === 'failed') fail(message.error);
      else {
        const { code, message: text, field, ...phrase } = message.body;
        fail(new ApiError(message.status, code, text, phrase).at(field));
      }
      if (staysWarm) prepareWorker(kind);
    };
    const deadline = setTimeout(
      () => fail(refusal('too_heavy.time', { seconds })),
      seconds * 1000,
    );
    signal?.addEventListener('abort', onAbort);
    worker.on('error', fail).on('close', onClose).on('message', onMessage);
    // A process that could not be started has no id, and reports an error.
    if (worker.pid === undefined) return;
    setPriority(worker.pid, LOW_PRIORITY);
    worker.send({ input, megabytes } satisfies TaskOrder);
  });
}

/**
 * Runs `server/src/workers/<name>.ts` in a process of its own, at low priority. Unlike a thread,
 * a process can be capped on all its memory, buffers included. Pass large inputs by path.
 */
export function runInWorker<Output, Progress = never>(
  name: string,
  input: unknown,
  terms: TaskTerms<Progress>,
): Promise<Output> {
  return workers.run(() => runNow(name, input, terms), terms.ticket);
}

/** For a job that runs one worker at a time. It takes no upload's place in the line. */
export const runInBackground = runNow;
