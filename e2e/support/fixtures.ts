import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {
  Client,
  createPersona,
  staffOf,
  type Account,
  type Persona,
} from '../../testing/client';
import {
  startServerProcess,
  startStandIn,
  type RunningServer,
} from '../../testing/standIn';

interface TestFixtures {
  /** A new account in that state, for API calls and for `openApp`. */
  persona: (kind: Exclude<Persona, 'staff'>) => Promise<Account>;
  /** The demo's staff account, shared by the worker's tests: do not sign it out. */
  staff: Account;
  /** Another person's browser, with its own storage. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors in any page. The test fails unless it ends empty. */
  pageErrors: string[];
}

interface WorkerFixtures {
  /** A stand-in with the demo's data, shared by the worker's tests. */
  server: RunningServer;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      // Only the demo draws a basemap, which the manual's pictures need.
      const folder = await mkdtemp(join(tmpdir(), 'browser-test-'));
      const server = await (process.env.DOCS_IMAGES
        ? startServerProcess(['demo'], { DATA_DIR: folder })
        : startStandIn());
      await use(server);
      await server.stop();
      await rm(folder, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  baseURL: async ({ server }, use) => {
    await use(server.url);
    if (!process.env.DOCS_IMAGES) await new Client(server.url).setMode({});
  },

  persona: ({ server }, use) => use((kind) => createPersona(server.url, kind)),

  staff: async ({ server }, use) => use(await staffOf(server.url)),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (report) => errors.push(describe(report.error())));
      await use(errors);
      expect(errors, 'uncaught errors in the page').toEqual([]);
    },
    { auto: true },
  ],

  newPhone: async ({ browser, pageErrors }, use) => {
    const contexts = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (report) =>
        pageErrors.push(describe(report.error())),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

function describe(error: Error): string {
  return error.stack || error.message;
}
