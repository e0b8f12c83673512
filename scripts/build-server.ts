import { cpSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json';
import {
  LANGUAGES_FOLDER,
  SCAN_LANGUAGES,
} from '../server/src/features/documents/scans/languages';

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

for (const code of SCAN_LANGUAGES)
  cpSync(
    `node_modules/@tesseract.js-data/${code}/4.0.0_best_int`,
    LANGUAGES_FOLDER,
    { recursive: true, force: false },
  );
