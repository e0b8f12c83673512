import { build, type Plugin } from 'esbuild';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Sabotage } from './sabotage';

// The app's own source is bundled over the Jest fakes, so that each start of the app
// can be a fresh copy of every module, as it is after a kill.

export type AppModule = typeof import('./appEntry');
export type Device = typeof import('./deviceEntry');

export interface Build {
  newDevice(): Device;
  newApp(device: Device, globals: Record<GlobalName, unknown>): AppModule;
}

const GLOBALS = [
  'setTimeout',
  'clearTimeout',
  'Date',
  'Math',
  'XMLHttpRequest',
  'FormData',
] as const;
type GlobalName = (typeof GLOBALS)[number];

const APP = path.resolve(import.meta.dirname, '../../app');

const OTHER_SAGAS =
  /sagas[\\/](basemap|documents|downloads|news)(?:[\\/]index)?\.ts$/;

const OWN_LISTS = `
  import { groundList as grounds } from './grounds';
  import { ownIncidents as incidents } from './incidents';
  import { markerList as markers } from './markers';
  import { ownZoneList as zones } from './zones';
  export const keptLists = { grounds, incidents, markers, zones };`;

const REPLACED: Record<string, string> = {
  'react-native': `export { appState as AppState } from './device/appState'; export const Platform = {};`,
  '@tanstack/react-query': `export * from '@tanstack/query-core';`,
  '@sentry/react-native': '',
};

function onFakeDevice(
  shared: Set<string>,
  ownListsOnly: boolean,
  sabotage?: Sabotage,
): Plugin {
  return {
    name: 'fake-device',
    setup(bundler) {
      bundler.onResolve({ filter: /\/device\/\w+$/ }, () => ({
        path: 'device',
        external: true,
      }));
      bundler.onResolve({ filter: /^[^.]/ }, ({ path: name }) => {
        if (name in REPLACED) return { path: name, namespace: 'replaced' };
        if (/^(zod$|node:|@hunting\/core)/.test(name)) {
          shared.add(name);
          return { path: name, external: true };
        }
        const fake = path.join(APP, '__mocks__', `${name}.ts`);
        return existsSync(fake) ? { path: fake } : undefined;
      });
      bundler.onLoad({ filter: /./, namespace: 'replaced' }, (module) => ({
        contents: REPLACED[module.path],
        resolveDir: APP,
      }));
      // The other sagas never touch the queue, and would only slow each start.
      bundler.onLoad({ filter: OTHER_SAGAS }, ({ path: file }) => ({
        contents: `export function* ${OTHER_SAGAS.exec(file)?.[1]}Saga() {}`,
      }));
      // Nor do the other lists, whose writes would also draw most kills away from the queue's.
      bundler.onLoad({ filter: /keptLists\.ts$/ }, () =>
        ownListsOnly ? { contents: OWN_LISTS } : undefined,
      );
      bundler.onLoad({ filter: /\.ts$/ }, async ({ path: file }) => {
        if (!sabotage || file !== path.join(APP, 'src', sabotage.file)) return;
        const source = await readFile(file, 'utf8');
        if (!source.includes(sabotage.replace)) {
          throw new Error(`${sabotage.file} has no "${sabotage.replace}"`);
        }
        const contents = source.replace(sabotage.replace, sabotage.with);
        return { contents, loader: 'ts' };
      });
    },
  };
}

async function compile<Exports>(
  entry: string,
  platform: 'node' | 'browser',
  plugins: Plugin[] = [],
): Promise<
  (require: (name: string) => unknown, ...globals: unknown[]) => Exports
> {
  const { outputFiles } = await build({
    entryPoints: [path.join(import.meta.dirname, entry)],
    bundle: true,
    write: false,
    format: 'cjs',
    // Some fakes reset themselves between Jest's tests.
    banner: { js: 'const beforeEach = () => {};' },
    define: { 'process.env.NODE_ENV': '"production"' },
    platform,
    plugins,
  });
  return new Function(
    'require',
    ...(platform === 'browser' ? GLOBALS : []),
    `const module = {};\n${outputFiles[0]?.text}\nreturn module.exports;`,
  ) as never;
}

export async function buildApp(
  sabotage?: Sabotage,
  { ownListsOnly = false } = {},
): Promise<Build> {
  const names = new Set<string>();
  const device = await compile<Device>('deviceEntry.ts', 'node');
  const app = await compile<AppModule>('appEntry.ts', 'browser', [
    onFakeDevice(names, ownListsOnly, sabotage),
  ]);
  // These hold no state, so every copy of the app shares one.
  const shared = new Map<string, unknown>();
  for (const name of names) shared.set(name, await import(name));
  return {
    newDevice: () => device(createRequire(import.meta.url)),
    newApp: (fakes, globals) =>
      app(
        (name) => (name === 'device' ? fakes : shared.get(name)),
        ...GLOBALS.map((name) => globals[name]),
      ),
  };
}
