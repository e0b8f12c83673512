import { build } from 'esbuild';
import manifest from '../package.json';

// Chunk names carry a hash, so a build never changes a file under a running server.
await build({
  entryPoints: ['server/src/cli.ts', 'server/src/workers/*.ts'],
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
