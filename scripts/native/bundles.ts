import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { filesUnder, packageFolder, runExpo, workerOptions } from '../lib/expo';
import { checkBoot } from './boot';
import { RELEASE_SETTINGS, WORK_FOLDER } from './release';

const OUTPUT = path.join(WORK_FOLDER, 'bundles');
const ANDROID_LIMIT_BYTES = 7_000_000;
const WEB_ONLY =
  /\.web\.[jt]sx?$|node_modules\/(react-native-web|react-dom|leaflet|pdfjs-dist|idb-keyval)\//;

const HERMES_COMPILERS: Record<string, string> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function bundleOf(platform: string): string {
  const bundle = filesUnder(
    path.join(OUTPUT, '_expo/static/js', platform),
  ).find((file) => file.endsWith('.js'));
  assert.ok(bundle, `No ${platform} bundle was written`);
  return bundle;
}

/** Compiles as a release build does. Null on Linux on Arm, for which the compiler has no build. */
function bytecodeSize(bundle: string): number | null {
  const compiler = HERMES_COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return null;
  const bytecode = `${bundle}.hbc`;
  execFileSync(
    path.join(packageFolder('hermes-compiler'), 'hermesc', compiler),
    [
      ...['-emit-binary', '-O', '-output-source-map', '-w'],
      ...['-out', bytecode, bundle],
    ],
  );
  return fs.statSync(bytecode).size;
}

/** Exports the JavaScript that a release hands to Hermes, so that the same text is both run and compiled. */
export async function checkBundles(): Promise<void> {
  runExpo(
    [
      ...['export', '-p', 'android', '-p', 'ios', '--source-maps'],
      ...['--no-bytecode', '--no-minify'],
      ...['--output-dir', OUTPUT, ...workerOptions],
    ],
    { env: RELEASE_SETTINGS },
  );
  for (const platform of ['android', 'ios'] as const) {
    const bundle = bundleOf(platform);
    const { sources } = JSON.parse(
      fs.readFileSync(`${bundle}.map`, 'utf8'),
    ) as { sources: string[] };
    assert.deepEqual(
      sources.filter((source) => WEB_ONLY.test(source)),
      [],
      `The ${platform} bundle holds code that is only for the web`,
    );

    await checkBoot(platform, bundle);

    const size = bytecodeSize(bundle);
    console.log(
      `${platform} bytecode: ${size ? `${(size / 1e6).toFixed(2)} MB` : 'cannot be compiled on this machine'}`,
    );
    if (platform === 'android' && size) {
      assert.ok(
        size <= ANDROID_LIMIT_BYTES,
        `The Android bytecode is over ${ANDROID_LIMIT_BYTES / 1e6} MB`,
      );
    }
  }
}
