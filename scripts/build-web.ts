import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import {
  APP,
  ROOT,
  filesUnder,
  packageFolder,
  runExpo,
  workerOptions,
} from './lib/expo';

const OUTPUT = path.join(ROOT, 'dist/web');
const STAGING = path.join(ROOT, 'dist/web-staging');
const STAMP = path.join(ROOT, 'dist/web.stamp');

const INPUTS = [
  'app/.env',
  'app/App.tsx',
  'app/app.config.ts',
  'app/assets',
  'app/babel.config.js',
  'app/config',
  'app/index.ts',
  'app/metro.config.js',
  'app/public',
  'app/src',
  'app/web',
  'core/src',
  'package-lock.json',
  'scripts/build-web.ts',
];
const SETTINGS = ['APP_NAME', 'APP_VERSION', 'SENTRY_DSN'];

const PDF_VIEWER_FILES = {
  'legacy/build/pdf.worker.min.mjs': 'pdf.worker.min.mjs',
  'legacy/build/pdf.min.mjs': 'pdf.min.mjs',
  'legacy/web/pdf_viewer.mjs': 'pdf_viewer.mjs',
  'legacy/web/pdf_viewer.css': 'pdf_viewer.css',
  'wasm/openjpeg_nowasm_fallback.js': 'openjpeg_nowasm_fallback.js',
  standard_fonts: 'standard_fonts',
};

function fingerprintOfInputs(): string {
  const hash = createHash('sha256');
  hash.update(JSON.stringify(SETTINGS.map((name) => process.env[name])));
  const files = INPUTS.map((input) => path.join(ROOT, input))
    .filter((input) => fs.existsSync(input))
    .flatMap((input) =>
      fs.statSync(input).isFile() ? input : filesUnder(input),
    );
  for (const file of files) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

function copyPdfViewerFiles(): void {
  for (const [from, to] of Object.entries(PDF_VIEWER_FILES)) {
    fs.cpSync(
      path.join(packageFolder('pdfjs-dist'), from),
      path.join(STAGING, 'vendor', to),
      { recursive: true },
    );
  }
}

function writeServiceWorker(buildId: string): void {
  const addresses = filesUnder(STAGING).map(
    (file) => `/${path.relative(STAGING, file).replaceAll(path.sep, '/')}`,
  );
  fs.writeFileSync(
    path.join(STAGING, 'service-worker.js'),
    [
      `const BUILD_ID = ${JSON.stringify(buildId)};`,
      `const BUILD_FILES = ${JSON.stringify(addresses)};`,
      fs.readFileSync(path.join(APP, 'web/service-worker.js'), 'utf8'),
    ].join('\n'),
  );
}

function compressLargeFiles(): void {
  for (const file of filesUnder(STAGING)) {
    if (!/\.(m?js|css|ttf)$/.test(file)) continue;
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)));
  }
}

const fingerprint = fingerprintOfInputs();
const upToDate =
  fs.existsSync(OUTPUT) &&
  fs.existsSync(STAMP) &&
  fs.readFileSync(STAMP, 'utf8') === fingerprint;

if (!upToDate) {
  console.log('Building the web app…');
  runExpo(
    ['export', '--platform', 'web', '--output-dir', STAGING, ...workerOptions],
    { env: { APP_TARGET: 'web' } },
  );
  fs.rmSync(path.join(STAGING, 'metadata.json'), { force: true });
  copyPdfViewerFiles();
  writeServiceWorker(fingerprint);
  compressLargeFiles();
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  fs.renameSync(STAGING, OUTPUT);
  fs.writeFileSync(STAMP, fingerprint);
}
