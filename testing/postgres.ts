import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { freePort } from './freePort';

export interface Cluster {
  /** As a role that may create roles and databases, but is no superuser. */
  url: string;
  control(
    action: 'start' | 'stop' | 'restart',
    shutdown?: 'fast' | 'immediate',
  ): void;
  remove(): void;
}

export function postgresProgram(name: string): string {
  return join(
    execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(),
    name,
  );
}

function run(name: string, options: string[]): void {
  // PostgreSQL refuses to run as root.
  const asUser =
    process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  const [program, ...rest] = [...asUser, postgresProgram(name), ...options];
  execFileSync(program!, rest, {
    cwd: tmpdir(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export async function runSql(url: string, text: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(text).finally(() => client.end());
}

/** A throw-away PostgreSQL on a free loopback port. */
export async function startCluster(
  configuration: string[] = [],
): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  chmodSync(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  run('initdb', [
    '-D',
    data,
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '-N',
  ]);
  const options = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    `unix_socket_directories=${folder}`,
    'max_connections=300',
    ...configuration,
  ];
  const control: Cluster['control'] = (action, shutdown = 'fast') =>
    run('pg_ctl', [
      action,
      '-w',
      '-D',
      data,
      '-m',
      shutdown,
      '-l',
      join(folder, 'log'),
      '-o',
      options.map((option) => `-c ${option}`).join(' '),
    ]);
  control('start');
  const address = `127.0.0.1:${port}/postgres`;
  await runSql(
    `postgres://postgres@${address}`,
    'create role federation login createdb createrole',
  );
  return {
    url: `postgres://federation@${address}`,
    control,
    remove() {
      control('stop', 'immediate');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Gives the address of a new, empty database on the same server. */
export async function createDatabase(clusterUrl: string): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runSql(clusterUrl, `create database ${name}`);
  return new URL(name, clusterUrl).href;
}
