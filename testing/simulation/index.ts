import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { type Account, Client, createPersona, staffOf } from '../client';
import { freePort } from '../freePort';
import { startServerProcess, type RunningServer } from '../standIn';
import { buildApp } from './build';
import type { Violation } from './records';
import { Run } from './run';
import type { Sabotage } from './sabotage';
import type { World } from './world';

export interface Report {
  events: Record<string, number>;
  violations: (Violation & { seed: number })[];
}

interface Options {
  runs: number;
  firstSeed?: number;
  /** The server is killed with SIGKILL, in mid-traffic, once in this many runs. */
  runsPerServerKill?: number;
  /** The runs stop once they have found it out. */
  sabotage?: Sabotage;
}

/** Phones that run at once, each with two accounts of its own. */
const LANES = 6;
/** A phone then gets new accounts, well before they could reach the daily limit on reports. */
const RUNS_PER_ACCOUNT = 25;
const MOST_TRIES = 20;

export function smallPhoto(): Promise<Uint8Array> {
  return sharp({
    create: { width: 16, height: 16, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
}

/** A server on a real data folder, and the phones that are simulated against it. */
export class Simulation {
  private server!: Promise<RunningServer>;
  private lanes: { accounts: Account[]; runs: number }[] = [];
  private readonly leftOver = new Set<string>();

  private constructor(
    private readonly folder: string,
    private readonly port: number,
  ) {}

  static async start(): Promise<Simulation> {
    const folder = await mkdtemp(path.join(tmpdir(), 'simulation-'));
    const simulation = new Simulation(folder, await freePort());
    simulation.server = simulation.launch();
    for (let lane = 0; lane < LANES; lane++) {
      simulation.lanes.push({
        accounts: await simulation.newAccounts(),
        runs: 0,
      });
    }
    return simulation;
  }

  async stop(): Promise<void> {
    await (await this.server).stop();
    await rm(this.folder, { recursive: true });
  }

  async play({
    runs,
    firstSeed = 1,
    runsPerServerKill = Infinity,
    sabotage,
  }: Options): Promise<Report> {
    const report: Report = { events: {}, violations: [] };
    const world: World = {
      build: await buildApp(sabotage, { ownListsOnly: true }),
      url: (await this.server).url,
      photo: await smallPhoto(),
      staff: await staffOf((await this.server).url),
      leftOver: this.leftOver,
      call: (request) => this.call(request),
      serverIsUp: () => this.server,
      count(event, times = 1) {
        report.events[event] = (report.events[event] ?? 0) + times;
      },
    };
    const foundOut = (): boolean =>
      report.violations.some(({ verdict }) => verdict === sabotage?.finds);
    let started = 0;
    await Promise.all(
      this.lanes.map(async (lane) => {
        while (started < runs && !foundOut()) {
          const seed = firstSeed + started++;
          if (started % runsPerServerKill === 0) {
            world.count('server killed');
            this.killServer();
          }
          if (++lane.runs % RUNS_PER_ACCOUNT === 0) {
            // Another lane may kill the server meanwhile.
            lane.accounts = await this.newAccounts().catch(() =>
              this.newAccounts(),
            );
          }
          await this.server;
          const found = await new Run(world, lane.accounts, seed).play();
          report.violations.push(...found.map((each) => ({ ...each, seed })));
          world.count('runs');
        }
      }),
    );
    return report;
  }

  private async newAccounts(): Promise<Account[]> {
    const { url } = await this.server;
    return [
      await createPersona(url, 'member'),
      await createPersona(url, 'member'),
    ];
  }

  private launch(): Promise<RunningServer> {
    return startServerProcess(['demo', '--empty'], {
      DATA_DIR: this.folder,
      PORT: String(this.port),
      LOG_LEVEL: 'warn',
    });
  }

  private killServer(): void {
    this.server = this.server.then(async (server) => {
      await server.stop('SIGKILL');
      return this.launch();
    });
  }

  private async call({
    method,
    path: route,
    headers,
    body,
  }: Parameters<World['call']>[0]): ReturnType<World['call']> {
    for (let tries = 1; tries <= MOST_TRIES; tries++) {
      const reply = await new Client((await this.server).url)
        .send(method, route, body.length > 0 ? body : undefined, { headers })
        .catch(() => null);
      if (reply && reply.status < 500) return reply;
      await sleep(100);
    }
    throw new Error(`The server never answered ${method} ${route}`);
  }
}
