import { type ChildProcess, fork } from 'node:child_process';
import { packagePath } from '../paths';

export interface WorkerKind {
  name: string;
  /** Resident memory of the whole worker process. */
  megabytes: number;
}

interface Waiting {
  worker: ChildProcess;
  expiry: NodeJS.Timeout;
  /** Whose file it has read. Some of that stays in its memory, so it reads nobody else's. */
  owner: string | undefined;
}

type Use = 'new' | 'used';

const LONGEST_IDLE_MS = 5 * 60_000;

/** At most a new and a used one of each kind. */
const waiting = new Map<string, Waiting>();

const keyOf = ({ name, megabytes }: WorkerKind, use: Use) =>
  `${name} ${megabytes} ${use}`;

function start({ name, megabytes }: WorkerKind): ChildProcess {
  const worker = fork(packagePath(`dist/server/workers/${name}.js`), {
    execArgv: [`--max-old-space-size=${megabytes}`],
    serialization: 'advanced',
    // Parsers print pieces of the file that they are reading.
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const forget = () => {
    for (const [key, each] of waiting)
      if (each.worker === worker) stopWaiting(key);
  };
  return worker.on('exit', forget).on('error', forget);
}

function stopWaiting(key: string): ChildProcess | undefined {
  const { worker, expiry } = waiting.get(key) ?? {};
  clearTimeout(expiry);
  waiting.delete(key);
  return worker;
}

function wait(key: string, worker: ChildProcess, owner?: string): void {
  const end = () => stopWaiting(key)?.kill('SIGKILL');
  end();
  const expiry = setTimeout(end, LONGEST_IDLE_MS);
  waiting.set(key, { worker, expiry, owner });
  // Waiting does not keep the server from stopping. The worker ends when its channel closes.
  for (const handle of [worker, worker.channel, expiry]) handle?.unref();
}

/** The process that last worked for this owner, or else one that has read nothing. */
export function takeWorker(
  kind: WorkerKind,
  owner: string | undefined,
): ChildProcess {
  const isTheirs = waiting.get(keyOf(kind, 'used'))?.owner === owner && owner;
  const worker =
    stopWaiting(keyOf(kind, isTheirs ? 'used' : 'new')) ?? start(kind);
  worker.ref();
  worker.channel?.ref();
  return worker;
}

/** Keeps a process for its owner's next task, for some minutes. */
export function keepWorker(
  kind: WorkerKind,
  worker: ChildProcess,
  owner: string,
): void {
  wait(keyOf(kind, 'used'), worker, owner);
}

/** Has a new process wait for anyone's next task, for some minutes. */
export function prepareWorker(kind: WorkerKind): void {
  const key = keyOf(kind, 'new');
  if (!waiting.has(key)) wait(key, start(kind));
}
