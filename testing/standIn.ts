import { execFile, fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { STAFF_EMAIL } from './client';

export interface RunningServer {
  url: string;
  pid: number;
  /** Everything that it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

// Found from the working folder, because Jest loads this file as CommonJS and the others as ESM.
export function projectRoot(folder = process.cwd()): string {
  return existsSync(join(folder, 'testing/standIn.ts'))
    ? folder
    : projectRoot(dirname(folder));
}

function builtCommand(): string {
  return join(projectRoot(), 'dist/server/cli.js');
}

/** Runs the built command to its end and gives what it printed, or throws with its complaint. */
export async function runCommand(
  commandLine: string[],
  settings: Record<string, string | undefined> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [builtCommand(), ...commandLine],
    { env: settings as never },
  );
  return stdout;
}

/** For a test that reads no mail and follows no link. */
const REQUIRED_TO_SERVE = {
  SMTP_URL: 'smtp://127.0.0.1:1',
  PUBLIC_URL: 'http://localhost:1',
  STAFF_EMAILS: STAFF_EMAIL,
};

/** Runs the built command on a free loopback port. It stops with this process at the latest. */
export function startServerProcess(
  commandLine: string[],
  settings: Record<string, string | undefined> = {},
  command = builtCommand(),
): Promise<RunningServer> {
  const child = fork(command, commandLine, {
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: '0',
      ...(commandLine[0] === 'serve' && REQUIRED_TO_SERVE),
      ...settings,
    } as never,
    execArgv: [],
    silent: true,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk) => (output += chunk));
  }
  const closed = once(child, 'close');
  return new Promise((resolve, reject) => {
    void closed.then(() => reject(new Error(`The server stopped:\n${output}`)));
    child.once('message', ({ address }: { address: string }) =>
      resolve({
        url: address,
        pid: child.pid!,
        output: () => output,
        async stop(signal = 'SIGTERM') {
          child.kill(signal);
          await closed;
        },
      }),
    );
  });
}

export function startStandIn({
  empty = false,
  settings = {},
}: {
  empty?: boolean;
  settings?: Record<string, string>;
} = {}): Promise<RunningServer> {
  return startServerProcess(
    ['stand-in', ...(empty ? ['--empty'] : [])],
    settings,
  );
}
