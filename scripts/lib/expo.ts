import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'app');

const fromApp = createRequire(path.join(APP, 'package.json'));

export function packageFolder(name: string): string {
  return path.dirname(fromApp.resolve(`${name}/package.json`));
}

export function filesUnder(folder: string): string[] {
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** `METRO_WORKERS=1` spares a busy machine. */
export const workerOptions = process.env.METRO_WORKERS
  ? ['--max-workers', process.env.METRO_WORKERS]
  : [];

interface ExpoRun {
  env?: Record<string, string>;
  cwd?: string;
  stdio?: 'inherit' | 'pipe';
}

/** Runs Expo's command line in its offline mode, with no telemetry. */
export function tryExpo(
  args: string[],
  { env, cwd = APP, stdio = 'pipe' }: ExpoRun = {},
): SpawnSyncReturns<string> {
  const cli = path.join(packageFolder('expo'), 'bin/cli');
  return spawnSync(process.execPath, [cli, ...args], {
    cwd,
    stdio,
    encoding: 'utf8',
    maxBuffer: Infinity,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

/** As `tryExpo`, but a failure ends the script with Expo's own words. */
export function runExpo(args: string[], run?: ExpoRun): string {
  const { status, stdout, stderr } = tryExpo(args, run);
  if (status !== 0) {
    console.error(stdout ?? '', stderr ?? '');
    process.exit(status ?? 1);
  }
  return stdout;
}
