import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { filesUnder, runExpo, workerOptions } from '../lib/expo';
import { RELEASE_SETTINGS, WORK_FOLDER } from './release';

const OUTPUT = path.join(WORK_FOLDER, 'bundles');
const ANDROID_LIMIT_BYTES = 6_000_000;
const WEB_ONLY =
  /\.web\.[jt]sx?$|node_modules\/(react-native-web|react-dom|leaflet|pdfjs-dist|idb-keyval)\//;

/** The Hermes compiler's package has no build for Linux on Arm. */
const bytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function bundleOf(platform: string): string {
  const bundle = filesUnder(
    path.join(OUTPUT, '_expo/static/js', platform),
  ).find((file) => file.endsWith(bytecode ? '.hbc' : '.js'));
  assert.ok(bundle, `No ${platform} bundle was written`);
  return bundle;
}

export function checkBundles(): void {
  runExpo(
    [
      ...['export', '-p', 'android', '-p', 'ios', '--source-maps'],
      ...['--output-dir', OUTPUT, ...workerOptions],
      ...(bytecode ? [] : ['--no-bytecode']),
    ],
    { env: RELEASE_SETTINGS },
  );
  for (const platform of ['android', 'ios']) {
    const bundle = bundleOf(platform);
    const { size } = fs.statSync(bundle);
    console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);

    const { sources } = JSON.parse(
      fs.readFileSync(`${bundle}.map`, 'utf8'),
    ) as { sources: string[] };
    assert.deepEqual(
      sources.filter((source) => WEB_ONLY.test(source)),
      [],
      `The ${platform} bundle holds code that is only for the web`,
    );
  }
  assert.ok(
    fs.statSync(bundleOf('android')).size <= ANDROID_LIMIT_BYTES,
    `The Android bundle is over ${ANDROID_LIMIT_BYTES / 1e6} MB`,
  );
}
