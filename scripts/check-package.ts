import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';
import { accountOf, Client, createPersona, staffOf } from '../testing/client';
import { publishPdf } from '../testing/pdfFixtures';
import { pdfOf, scanned } from '../testing/scanFixtures';
import { startServerProcess } from '../testing/standIn';

// Installs the package in an empty folder, from its tarball and from a git URL, and has a
// hunting day on each. The git URL names the last commit, not the working tree.
const scratch = mkdtempSync(join(tmpdir(), 'package-'));

function run(program: string, options: string[], cwd = '.'): string {
  // What `npm run` exports would point the inner npm back at this checkout.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(?!config_(registry|cache|userconfig))|INIT_CWD)/.test(name),
    ),
  );
  return execFileSync(program, options, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function haveHuntingDay(
  command: string,
  DATA_DIR: string,
): Promise<void> {
  const first = await startServerProcess(['demo'], { DATA_DIR }, command);
  assert.match(await new Client(first.url).get('/'), /<script[^>]+\.js/);
  const member = await createPersona(first.url, 'member');
  const [listed] = await member.list('/grounds');
  const { boundary } = await member.get(`/grounds/${listed.id}`);
  assert.match(boundary.type, /Polygon$/);

  const place = { lat: 42.8, lon: -1.45 };
  const marker = await member.post('/markers', {
    ...place,
    type: 'feeder',
    name: 'Oak feeder',
  });
  const incident = await member.post('/incidents', {
    ...place,
    category: 'other',
    description: 'A tree lies across the track.',
  });
  const bytes = await sharp({
    create: { width: 64, height: 48, channels: 3, background: 'green' },
  })
    .jpeg()
    .toBuffer();
  const photo = await member.upload(
    `/incidents/${incident.id}/photos`,
    { id: marker.id },
    { bytes },
  );
  // These two need a worker and the bundled fonts.
  const gpx = Buffer.from(
    '<gpx><wpt lat="42.8" lon="-1.45"><name>Spring</name></wpt></gpx>',
  );
  assert.equal(
    (await member.upload('/markers/preview', {}, { bytes: gpx })).items[0].name,
    'Spring',
  );
  // An old datum needs GDAL's files.
  const ed50 = Buffer.from('{"type":"Point","coordinates":[485000,4755000]}');
  const { items } = await member.upload(
    '/markers/preview',
    { epsg: '23029' },
    { bytes: ed50 },
  );
  assert.equal(items[0].lat.toFixed(5), '42.94556');
  const staff = await staffOf(first.url);
  assert.equal(
    (await staff.bytes(`/staff/incidents/${incident.id}/report.pdf`)).toString(
      'latin1',
      0,
      4,
    ),
    '%PDF',
  );
  // And this one the recogniser's languages.
  const scan = await publishPdf(
    staff,
    await pdfOf(scanned('Veda del urogallo')),
  );
  const isUnread = ({ state }: { state: string }): boolean =>
    state === 'waiting' || state === 'recognising';
  while ((await staff.get('/staff/document-readings')).items.some(isUnread))
    await sleep(500);
  const [hit] = await member.list('/documents/search?q=urogallo');
  assert.equal(hit?.document_id, scan.id);
  await first.stop();

  const second = await startServerProcess(['demo'], { DATA_DIR }, command);
  const returning = accountOf(second.url, {
    token: member.token,
    profile: member.profile,
  });
  assert.equal((await returning.list('/markers'))[0].name, 'Oak feeder');
  assert.equal(
    (await sharp(await returning.bytes(photo.path)).metadata()).width,
    64,
  );
  await second.stop();
}

try {
  const tarball = run('npm', [
    'pack',
    '--silent',
    '--pack-destination',
    scratch,
  ])
    .trim()
    .split('\n')
    .at(-1)!;
  const sources = {
    tarball: join(scratch, tarball),
    git: `git+${pathToFileURL('.').href}#${run('git', ['rev-parse', 'HEAD']).trim()}`,
  };
  for (const [name, source] of Object.entries(sources)) {
    const folder = join(scratch, name);
    mkdirSync(folder);
    writeFileSync(join(folder, 'package.json'), '{}');
    run(
      'npm',
      // What would be a warning of an unsupported Node.js fails the check.
      [
        'install',
        '--engine-strict',
        '--loglevel=error',
        '--no-audit',
        '--no-fund',
        source,
      ],
      folder,
    );
    const command = join(folder, 'node_modules/.bin/hunting-federation');
    assert.match(
      run(command, ['--help'], folder),
      /serve[^]*demo[^]*backup[^]*restore/,
    );
    await haveHuntingDay(command, join(folder, 'data'));
    console.log(`Installed from its ${name}, the package runs a hunting day.`);
  }
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
