import { type ChildProcess, fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { codeFolder, runsFromSource } from '../paths';

export interface WorkerKind {
  name: string;
  /** Resident memory of the whole worker process. */
  megabytes: number;
}

const LONGEST_IDLE_MS = 5 * 60_000;

/** At most one of each kind. */
const waiting = new Map<
  string,
  { worker: ChildProcess; expiry: NodeJS.Timeout }
>();

const keyOf = ({ name, megabytes }: WorkerKind) => `${name} ${megabytes}`;

function start({ name, megabytes }: WorkerKind): ChildProcess {
  const entry = `workers/${name}.${runsFromSource ? 'ts' : 'js'}`;
  const worker = fork(fileURLToPath(new URL(entry, codeFolder)), {
    execArgv: [
      `--max-old-space-size=${megabytes}`,
      ...(runsFromSource ? ['--import', 'tsx'] : []),
    ],
    serialization: 'advanced',
    // Parsers print pieces of the file that they are reading.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const forget = () => {
    const key = keyOf({ name, megabytes });
    if (waiting.get(key)?.worker === worker) stopWaiting(key);
  };
  return worker.on('exit', forget).on('error', forget);
}

function stopWaiting(key: string): ChildProcess | undefined {
  const { worker, expiry } = waiting.get(key) ?? {};
  clearTimeout(expiry);
  waiting.delete(key);
  return worker;
}

/** The process of this kind that is waiting, or else a new one. */
export function takeWorker(kind: WorkerKind): ChildProcess {
  const worker = stopWaiting(keyOf(kind)) ?? start(kind);
  worker.ref();
  worker.channel?.ref();
  return worker;
}

/** Keeps this process, or else a new one, for the next task of its kind, for some minutes. */
export function keepWorker(kind: WorkerKind, used?: ChildProcess): void {
  const key = keyOf(kind);
  if (waiting.has(key)) return void used?.kill('SIGKILL');
  const worker = used ?? start(kind);
  const expiry = setTimeout(
    () => stopWaiting(key)?.kill('SIGKILL'),
    LONGEST_IDLE_MS,
  );
  waiting.set(key, { worker, expiry });
  // Waiting does not keep the server from stopping. The worker ends when its channel closes.
  for (const handle of [worker, worker.channel, expiry]) handle?.unref();
}
