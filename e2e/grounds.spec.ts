import { offsetPoint } from '@hunting/core/geometry';
import {
  DEMO_CENTRE,
  demoGrounds,
  windingRing,
} from '../server/src/demo/groundShapes';
import {
  geoJsonFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../testing/mapFixtures';
import { signIn, STAFF_EMAIL } from '../testing/client';
import { startStandIn } from '../testing/standIn';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
} from './support';
import { saveTerrainForDocs } from './support/map';

test.use({
  permissions: ['geolocation'],
  geolocation: {
    latitude: DEMO_CENTRE.lat,
    longitude: DEMO_CENTRE.lon,
    accuracy: 8,
  },
});

const openPicker = (page) =>
  page.getByRole('button', { name: /Choose a ground/ }).click();
const plot = (eastKm, radius, seed) =>
  polygon(
    windingRing(
      offsetPoint(DEMO_CENTRE, eastKm * 1000, seed * 150),
      radius,
      300,
      seed,
    ),
  );

async function chooseFile(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file$/ }).click();
  await (
    await chooser
  ).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

test('a member chooses, renames and deletes a ground', async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  await member.post('/grounds', {
    name: 'Demo family plot',
    boundary: plot(0, 500, 1),
  });
  await openApp(page, { as: member, path: '/app/map' });
  await openPicker(page);
  await page.getByRole('radio', { name: demoGrounds[0].name }).click();
  await expect(page.getByText(`Inside ${demoGrounds[0].name}`)).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeHidden();

  await openPicker(page);
  await expect(page.getByText('Nearest first')).toBeVisible();
  await checkScreen(page, 'ground-picker');
  await docsImage(page, 'ground-picker');
  await button(page, 'Edit Demo family plot').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Demo home wood');
  await checkScreen(page, 'ground-editor');
  await button(page, 'Save').click();

  await openPicker(page);
  await button(page, 'Edit Demo home wood').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect
    .poll(async () =>
      (await member.list('/grounds')).filter(
        (ground) => ground.owner_profile_id,
      ),
    )
    .toEqual([]);
});

test('a member draws a ground with no signal', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await saveTerrainForDocs(page, member);
  await openApp(page, { as: member, path: '/app/map' });
  await openPicker(page);
  await button(page, 'Draw a ground').click();
  await expect(button(page, 'Add a corner at my position')).toBeVisible();
  await context.setOffline(true);

  const map = page.getByRole('region', { name: 'Map to draw on' });
  const corners = [
    [70, 200],
    [200, 130],
    [300, 290],
    [250, 470],
    [60, 420],
  ];
  for (const [index, [x, y]] of corners.entries()) {
    await map.click({ position: { x, y } });
    await expect(button(page, `Corner ${index + 1}`)).toBeVisible();
  }
  const measure = page.getByText(/ha · 5 corners/);
  const before = await measure.textContent();
  await button(page, 'Corner 5').hover();
  await page.mouse.down();
  await page.mouse.move(30, 600, { steps: 5 });
  await page.mouse.up();
  await expect(measure).not.toHaveText(before);
  await button(page, 'Undo').click();
  await expect(measure).toHaveText(before);
  await docsImage(page, 'ground-draw');
  await checkScreen(page, 'ground-draw');

  await button(page, 'Finish').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Demo drawn wood');
  await checkScreen(page, 'ground-draw-name');
  await button(page, 'Save').click();
  await expect(page.getByText('Inside Demo drawn wood')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await member.list('/grounds')).map(({ name }) => name))
    .toContain('Demo drawn wood');
});

test('a member imports grounds from a file', async ({ page, persona }) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/map' });
  await openPicker(page);
  await button(page, 'Import a file').click();
  await expect(button(page, 'Choose a file')).toBeVisible();
  await checkScreen(page, 'ground-import-start');

  await chooseFile(
    page,
    'metres.zip',
    zipFile(
      shapefileParts([
        { rings: [square(626000, 4740000, 900)], cells: { NAME: 'Demo' } },
      ]),
    ),
  );
  await expect(page.getByRole('textbox', { name: 'EPSG code' })).toBeVisible();
  await checkScreen(page, 'ground-import-epsg');

  const crossed = plot(2.4, 700, 3);
  crossed.coordinates[0].splice(
    5,
    2,
    crossed.coordinates[0][6],
    crossed.coordinates[0][5],
    crossed.coordinates[0][3],
  );
  await chooseFile(
    page,
    'demo-plots.geojson',
    geoJsonFile([
      [{ name: 'Demo north slope', code: 'D-1' }, plot(0, 1000, 2)],
      [{ name: 'Demo Peña Alta', code: 'D-2' }, crossed],
      [{ name: 'Gate' }, { type: 'Point', coordinates: [-1.45, 42.8] }],
    ]),
  );
  await expect(page.getByText('2 grounds found')).toBeVisible();
  await checkScreen(page, 'ground-import');
  await docsImage(page, 'ground-import');
  await page.getByRole('checkbox', { name: 'Demo Peña Alta' }).click();
  await expect(page.getByText(/^Repaired/)).toBeVisible();
  await checkScreen(page, 'ground-import-list');
  await button(page, 'Save 1 ground').click();
  await expect(page.getByText('Inside Demo north slope')).toBeVisible();
});

test('staff import a new register', async ({ newPhone }) => {
  // Its own server, because this changes the grounds that the other tests stand in.
  const server = await startStandIn();
  try {
    const page = await newPhone({ baseURL: server.url });
    const staff = await signIn(server.url, STAFF_EMAIL);
    await openApp(page, { as: staff, path: '/app/more/register-import' });
    const [ridge, valleys, hollow, meadows] = demoGrounds;
    const row = ({ name, registry_code }, boundary) => [
      { name, code: registry_code },
      boundary,
    ];
    const noMatch = page.getByText(/^No code in this file matches/);
    await chooseFile(
      page,
      'other-codes.geojson',
      geoJsonFile([row({ ...ridge, registry_code: '1' }, ridge.boundary)]),
    );
    await expect(noMatch).toBeVisible();
    await chooseFile(
      page,
      'demo-register.geojson',
      geoJsonFile([
        row(ridge, ridge.boundary),
        row(valleys, plot(6.4, 1800, 3)),
        row({ ...hollow, name: 'Demo Oak Valley' }, plot(-6.4, 1900, 6)),
        row(
          { name: 'Demo Pine Crest', registry_code: 'DEMO-1006' },
          plot(-11, 1200, 9),
        ),
      ]),
    );
    await page.getByRole('radio', { name: 'Changed 2' }).click();
    await expect(page.getByText('Was called Demo Oak Hollow.')).toBeVisible();
    await expect(noMatch).toBeHidden();
    await checkScreen(page, 'ground-register');
    await docsImage(page, 'ground-register');
    await page.getByRole('radio', { name: 'Missing 2' }).click();
    await page
      .getByRole('checkbox', { name: `Archive ${meadows.name}` })
      .click();
    await checkScreen(page, 'ground-register-missing');
    await button(page, 'Apply to the register').click();
    await button(page, 'Apply').click();
    await expect(page.getByText('The register is up to date')).toBeVisible();
    await expect(page.getByText('1 new, 2 changed, 1 archived.')).toBeVisible();
    await checkScreen(page, 'ground-register-applied');
  } finally {
    await server.stop();
  }
});
