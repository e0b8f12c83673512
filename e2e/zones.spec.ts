import { DEMO_CENTRE, demoGrounds } from '../server/src/demo/groundShapes';
import { geoJsonFile } from '../testing/mapFixtures';
import {
  button,
  checkScreen,
  expect,
  field,
  openApp,
  shown,
  test,
} from './support';

const DESK = { width: 1280, height: 800 };
const HOUSES = 2_000;

test.use({
  viewport: { width: 360, height: 640 },
  permissions: ['geolocation'],
  geolocation: {
    latitude: DEMO_CENTRE.lat,
    longitude: DEMO_CENTRE.lon,
    accuracy: 8,
  },
});

test('a member draws a safety zone along a track, with no signal', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/map/my-zones' });
  await expect(shown(page, 'No zones of your own')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Draw a zone').click();
  await page.getByRole('radio', { name: 'Line' }).click();
  await field(page, 'Distance in metres').fill('80');
  await button(page, 'Draw on the map').click();
  await expect(shown(page, '0 points')).toBeVisible();
  const map = page.getByRole('region', { name: 'Map to draw on' });
  for (const [index, x] of [40, 140, 240].entries()) {
    await map.click({ position: { x, y: 220 - (x % 200) } });
    await expect(button(page, `Point ${index + 1}`)).toBeVisible();
  }
  await checkScreen(page, 'zone-draw');
  await button(page, 'Finish').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await checkScreen(page, 'zone-editor');
  await field(page, 'Name').fill('Demo forest track');
  await button(page, 'Save').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await checkScreen(page, 'zones-own');

  await context.setOffline(false);
  await expect
    .poll(() => member.list('/zones'))
    .toMatchObject([{ buffer_m: 80, geometry: { type: 'LineString' } }]);
});

test('staff preview a layer of houses, and browse the register on a phone and at a desk', async ({
  page,
  staff,
}) => {
  await openApp(page, { as: staff, path: '/app/more/staff-zones' });
  await expect(shown(page, 'Drawn zones')).toBeVisible();
  await checkScreen(page, 'zones-staff');
  await button(page, 'Import a layer').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const houses = Array.from({ length: HOUSES }, (_, index) => [
    { name: `House ${index}` },
    {
      type: 'Point',
      coordinates: [-1.6 + (index % 97) / 300, 42.7 + index / HOUSES / 5],
    },
  ]);
  await (
    await chooser
  ).setFiles({
    name: 'Houses.geojson',
    mimeType: 'application/geo+json',
    buffer: geoJsonFile(houses),
  });
  await expect(page.getByText(/^300 of the .* in view/)).toBeVisible();
  await checkScreen(page, 'zone-layer');
  await field(page, 'Distance in metres').fill('100');
  await button(page, 'List the zones').click();
  await page.getByRole('searchbox').fill('House 1999');
  await button(page, 'House 1999 Point').click();
  await expect(page.getByText(/in view are drawn/)).toBeHidden();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.setViewportSize(DESK);
  await checkScreen(page, 'zone-layer-desk');

  const [ridge] = demoGrounds;
  await page.goto('/app/more/ground-register');
  await page.getByRole('button', { name: ridge.name }).click();
  await expect(page.getByText(ridge.registry_code)).toHaveCount(2);
  await checkScreen(page, 'ground-browse-desk');
  await page.setViewportSize({ width: 360, height: 640 });
  await page
    .getByRole('region', { name: 'The official grounds' })
    .click({ position: { x: 5, y: 5 } });
  await expect(shown(page, 'No ground chosen')).toBeVisible();
  await checkScreen(page, 'ground-browse-map');
});

test('staff import a Windows sheet in UTM, and see the grounds behind it and behind a drawing', async ({
  page,
  staff,
}) => {
  const grounds = page.locator('.outline-neighbour');
  await openApp(page, { as: staff, path: '/app/more/staff-zones' });
  await button(page, 'Import a layer').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const sheet = 'Caserío;X;Y\nBorda Muñoz;626832;4740671\nPeña;624500;4737500';
  await (
    await chooser
  ).setFiles({
    name: 'Casas.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheet, 'latin1'),
  });
  await page.getByRole('button', { name: /Text encoding/ }).click();
  await page.getByRole('radio', { name: /1252/ }).click();
  await field(page, 'EPSG code').fill('25830');
  await button(page, 'Read the file').click();
  await expect(shown(page, '2 points')).toBeVisible();
  await expect(shown(page, 'Caserío (Borda Muñoz)')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Safety zone' })).toBeChecked();
  await expect(grounds.first()).toBeAttached();

  await page.goto('/app/more/staff-zones');
  await button(page, 'Draw a zone').click();
  await button(page, 'Draw on the map').click();
  await expect(page.getByText(/^Tap the map at each corner/)).toBeVisible();
  await expect(grounds.first()).toBeAttached();
  await page.getByRole('region', { name: 'Map to draw on' }).click();
  await expect(button(page, 'Corner 1')).toBeVisible();
});
