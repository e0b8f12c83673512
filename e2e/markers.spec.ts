import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import { signIn } from '../testing/client';
import { scatteredWaypoints } from '../testing/manyRecords';
import { jpegFile } from '../testing/photoFixtures';
import {
  button,
  checkScreen,
  docsImage,
  downloaded,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';
import { saveTerrainForDocs } from './support/map';

const HERE = { lat: 42.8, lon: -1.45 };
test.use({
  geolocation: { latitude: HERE.lat, longitude: HERE.lon, accuracy: 5 },
  permissions: ['geolocation'],
});

async function chooseFile(
  page: Page,
  control: string,
  name: string,
  mimeType: string,
  buffer: Buffer,
) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, control).click();
  await (await chooser).setFiles({ name, mimeType, buffer });
}

async function choose(page: Page, field: RegExp, option: string | RegExp) {
  await button(page, field).click();
  await page.getByRole('radio', { name: option }).click();
}

const chooseType = (page: Page, type: string) => choose(page, /^Type:/, type);

test('acceptance check 5: a marker is made by a long press, and once deleted is gone after a restart', async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/map' });
  await expect(page.getByLabel('Your position')).toBeAttached();
  await page
    .getByRole('region', { name: 'Map' })
    .click({ button: 'right', position: { x: 120, y: 330 } });
  await button(page, 'Save').click();
  await expect(page.getByText('Choose a type')).toBeVisible();
  await expect(page.getByText('Name is required')).toBeVisible();
  await chooseType(page, 'Feeder');
  await page.getByRole('textbox', { name: 'Name' }).fill('Oak feeder');
  await button(page, 'Save').click();

  await button(page, 'Feeder: Oak feeder').click();
  expect(await member.list('/markers')).toMatchObject([
    { type: 'feeder', name: 'Oak feeder' },
  ]);
  await button(page, 'Edit').click();
  await button(page, 'Delete marker').click();
  await page
    .getByRole('dialog', { name: 'Delete this marker?' })
    .getByRole('button', { name: 'Delete marker' })
    .click();
  await expect.poll(() => member.list('/markers')).toEqual([]);
  await expect(button(page, /Oak feeder/)).toHaveCount(0);

  await page.reload();
  await button(page, 'List of markers').click();
  await expect(page.getByText('No markers yet')).toBeVisible();
  await checkScreen(page, 'markers-empty');
});

test('a marker and its photo are made offline, outlive a reload, and arrive at 1600 px', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/more/markers' });
  await expect(page.getByText('No markers yet')).toBeVisible();
  await waitUntilKeptOffline(page);
  await context.setOffline(true);

  await button(page, 'New marker').click();
  await chooseType(page, 'Trail camera');
  await page.getByRole('textbox', { name: 'Name' }).fill('Wallow camera');
  await checkScreen(page, 'marker-editor');
  await button(page, 'Add photo').click();
  await checkScreen(page, 'photo-source');
  await chooseFile(
    page,
    'Gallery',
    'wide.jpg',
    'image/jpeg',
    (await jpegFile(2400, 1200, 'olive')).bytes,
  );
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  await checkScreen(page, 'marker-editor-photos');
  await button(page, 'Photo 1 of 1').click();
  await button(page, 'View').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await checkScreen(page, 'photo-viewer');
  await button(page, 'Close').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Marker saved')).toBeVisible();

  await page.reload();
  await button(page, /Wallow camera.*Queued/).click();
  await button(page, 'Photo 1 of 1').click();
  const shown = page.getByRole('img', { name: 'Photo 1 of 1' }).locator('img');
  await expect(shown).toHaveJSProperty('naturalWidth', 1600);

  await context.setOffline(false);
  await expect
    .poll(async () => (await member.list('/markers'))[0]?.photo_paths.length)
    .toBe(1);
  await expect(shown).toHaveJSProperty('naturalHeight', 800);
});

test("the demo's markers are listed by distance, filtered and checked", async ({
  page,
  server,
}) => {
  const member = await signIn(server.url, 'member@demo.example');
  await saveTerrainForDocs(page, member);
  await openApp(page, { as: member, path: '/app/more/markers' });
  await expect(page.getByText(/markers, nearest first/)).toBeVisible();
  // By place, since the list recycles its rows and leaves them in any order in the page.
  const topOf = async (name) => (await button(page, name).boundingBox()).y;
  await expect(async () => {
    const tops = await Promise.all(
      [/^Demo beech/, /^Demo lower/, /^Demo wallow/, /^Demo ridge/].map(topOf),
    );
    expect(tops).toEqual(tops.toSorted((a, b) => a - b));
  }).toPass();
  await checkScreen(page, 'markers');

  // The list ends above the floating button.
  const lastCard = button(page, /^Demo pass hide/);
  await page.mouse.move(150, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    const card = await lastCard.boundingBox();
    const floating = await button(page, 'New marker').boundingBox();
    expect(card.y + card.height).toBeLessThan(floating.y);
  }).toPass();
  await docsImage(page, 'markers');

  await page.getByRole('checkbox', { name: 'Overdue (1)' }).click();
  await expect(button(page, /^Demo/)).toHaveCount(1);
  await button(page, /^Demo beech feeder/).click();
  await expect(page.getByText('Refilled, one sack')).toBeVisible();
  await checkScreen(page, 'marker-sheet');
  await docsImage(page, 'marker-sheet');

  await button(page, 'Checked today').click();
  await page
    .getByRole('textbox', { name: 'Note (optional)' })
    .fill('Topped up');
  await checkScreen(page, 'marker-check');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save check').click();
  await expect(page.getByText('Due in 7 days')).toBeVisible();

  await button(page, /^Remove the check/)
    .first()
    .click();
  await button(page, 'Remove').click();
  await expect(page.getByText('Topped up')).toBeHidden();
  await button(page, 'Edit').click();
  await expect(
    page.getByRole('textbox', { name: 'Days between checks' }),
  ).toHaveValue('7');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await docsImage(page, 'marker-editor');
});

test('a file is previewed and imported once, and the export holds it', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  const gpx = Buffer.from(`<gpx xmlns="http://www.topografix.com/GPX/1/1">
    <wpt lat="42.801" lon="-1.452"><name>Demo stand by the ford</name><sym>Tree Stand</sym></wpt>
    <wpt lat="42.806" lon="-1.441"><name>Demo salt lick</name><desc>${'Follow the fence uphill. '.repeat(25)}</desc></wpt>
    <trk><name>Demo morning walk</name><trkseg><trkpt lat="42.8" lon="-1.45"/><trkpt lat="42.81" lon="-1.44"/></trkseg></trk></gpx>`);
  await openApp(page, { as: member, path: '/app/more/markers' });
  await button(page, 'Import waypoints').click();
  await chooseFile(
    page,
    'Choose a file',
    'notes.txt',
    'text/plain',
    Buffer.from('hello'),
  );
  await expect(page.getByText(/This is not a map file/)).toBeVisible();
  await checkScreen(page, 'marker-import-refused');
  await chooseFile(
    page,
    'Choose a file',
    'handheld.gpx',
    'application/octet-stream',
    gpx,
  );
  await expect(page.getByText('Notes cut to 500 characters')).toBeVisible();
  await checkScreen(page, 'marker-import');
  await docsImage(page, 'marker-import');
  await button(page, 'Import 2 markers').click();
  await expect.poll(() => member.list('/markers')).toHaveLength(2);

  await context.setOffline(true);
  await button(page, 'Import and export').click();
  await checkScreen(page, 'marker-files');
  const exported = Buffer.from(
    await downloaded(page, () =>
      button(page, 'Export 2 markers as KML').click(),
    ),
  );
  await context.setOffline(false);

  await button(page, 'Import and export').click();
  await button(page, 'Import waypoints').click();
  await chooseFile(
    page,
    'Choose a file',
    'markers.kml',
    'application/octet-stream',
    exported,
  );
  await expect(
    page.getByText(
      'You seem to have every waypoint in this file. Tick any that you want all the same.',
    ),
  ).toBeVisible();
});

test("a club's sheet of 2,600 points is previewed and saved, and no list draws them all", async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  const kinds = ['Comedero', 'Puesto', 'Majano'];
  const rows = scatteredWaypoints(2_600).map(
    ({ lat, lon }, at) => `${kinds[at % 3]} ${at};Peña;${lat};${lon};1,5;1,5`,
  );
  const sheet = ['Nombre;Paraje;A;B;C;D', ...rows].join('\n');
  await openApp(page, { as: member, path: '/app/more/markers' });
  await button(page, 'Import waypoints').click();
  await chooseFile(
    page,
    'Choose a file',
    'club.csv',
    'text/csv',
    Buffer.from(sheet, 'latin1'),
  );
  await expect(page.getByText('Which encoding?')).toBeVisible();
  await checkScreen(page, 'marker-import-encoding');
  await choose(page, /^Text encoding/, /Windows-1252/);
  await expect(
    page.getByText('Which columns hold the position?'),
  ).toBeVisible();
  await checkScreen(page, 'marker-import-columns');
  await choose(page, /^Column with the latitude/, /^A \(/);
  await choose(page, /^Column with the longitude/, /^B \(/);
  await button(page, 'Columns and text').click();
  await button(page, 'Types').click();
  await choose(page, /^Majano/, /Blind/);
  await checkScreen(page, 'marker-import-types');
  await button(page, 'Import 2,600 markers').click();

  await expect(page.getByText(/^2,600 markers, /)).toBeVisible();
  expect(await page.getByText(/^Puesto \d+$/).count()).toBeLessThan(50);
});

test('a tap takes a cluster apart', async ({ page, persona }) => {
  const member = await persona('member');
  const items = [0, 1, 2].map((at) => ({
    id: randomUUID(),
    type: 'blind',
    name: `Seat ${at}`,
    lat: HERE.lat + 0.002,
    lon: HERE.lon + at * 0.00015,
  }));
  await member.post('/markers/batch', { items });
  await openApp(page, { as: member, path: '/app/map' });
  await button(page, '3 markers').click();
  await expect(button(page, /^Blind: Seat/)).toHaveCount(3);
});
