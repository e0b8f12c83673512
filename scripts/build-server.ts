import { readdirSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json';

const workers = readdirSync('server/src', { recursive: true, encoding: 'utf8' })
  .filter((path) => /^workers.\w+\.ts$/.test(path))
  .map((path) => `server/src/${path}`);

// Chunk names carry a hash, so a build never changes a file under a running server.
await build({
  entryPoints: ['server/src/cli.ts', ...workers],
  outbase: 'server/src',
  outdir: 'dist/server',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  logLevel: 'error',
});
