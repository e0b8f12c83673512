import { fork } from 'node:child_process';
import { setPriority } from 'node:os';
import { fileURLToPath } from 'node:url';
import { ApiError, refusal } from '../errors/ApiError';
import { codeFolder, runsFromSource } from '../paths';
import { type Ticket, WaitingLine } from '../WaitingLine';
import type { TaskMessage, TaskOrder } from './messages';

export interface TaskTerms<Progress> {
  seconds: number;
  /** Resident memory of the whole worker process. */
  megabytes: number;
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
  { seconds, megabytes, ticket, onProgress }: TaskTerms<Progress>,
): Promise<Output> {
  const signal = ticket?.signal;
  signal?.throwIfAborted();
  const entry = `workers/${name}.${runsFromSource ? 'ts' : 'js'}`;
  return new Promise<Output>((resolve, reject) => {
    const worker = fork(fileURLToPath(new URL(entry, codeFolder)), {
      execArgv: [
        `--max-old-space-size=${megabytes}`,
        ...(runsFromSource ? ['--import', 'tsx'] : []),
      ],
      serialization: 'advanced',
      // Parsers print pieces of the file that they are reading.
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
      signal,
      killSignal: 'SIGKILL',
    });
    const deadline = setTimeout(() => {
      reject(refusal('too_heavy.time', { seconds }));
      worker.kill('SIGKILL');
    }, seconds * 1000);
    worker.on('error', (error) => reject(signal?.reason ?? error));
    worker.on('spawn', () => setPriority(worker.pid!, LOW_PRIORITY));
    worker.on('close', (exitCode) => {
      clearTimeout(deadline);
      reject(
        exitCode === null
          ? refusal('too_heavy.memory', { megabytes })
          : new Error(`The ${name} worker exited with ${exitCode}`),
      );
    });
    worker.on('message', (message: TaskMessage) => {
      if (message.kind === 'progress') {
        return onProgress?.(message.progress as Progress);
      }
      if (message.kind === 'done') resolve(message.output as Output);
      else if (message.kind === 'failed') reject(message.error);
      else {
        const { code, message: text, field, ...phrase } = message.body;
        reject(new ApiError(message.status, code, text, phrase).at(field));
      }
      worker.kill('SIGKILL');
    });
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
