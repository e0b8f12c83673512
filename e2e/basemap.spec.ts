import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { encodeTiles, overviewTiles } from '@hunting/core/basemap';
import { offsetPoint } from '@hunting/core/geometry';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { DEMO_ENCLAVE, demoGrounds } from '../server/src/demo/groundShapes';
import { signIn, staffOf } from '../testing/client';
import { startServerProcess } from '../testing/standIn';
import {
  checkScreen,
  docsImage,
  expect,
  openApp,
  test as base,
  waitUntilKeptOffline,
} from './support';
import { chooseGround, standAt } from './support/map';

// The demo itself, since the stand-in has no map.
const test = base.extend({
  server: [
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'demo-'));
      const server = await startServerProcess(['demo'], { DATA_DIR });
      await use(server);
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
});
test.use({ permissions: ['geolocation'] });

const [ground] = demoGrounds;
const FIRST_DRAWING = { timeout: 90_000 };

/** The share of the map's pixels that have the green of the demo's woods. */
async function woodedShare(page: Page) {
  const picture = await page.getByRole('region').last().screenshot();
  const pixels = await sharp(picture)
    .resize(100, 100, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  let wooded = 0;
  for (let at = 0; at < pixels.length; at += 3) {
    if (pixels[at + 1] > pixels[at] + 8 && pixels[at] > pixels[at + 2] + 8)
      wooded += 1;
  }
  return wooded / 10_000;
}

test('a saved ground shows its basemap, boundary, markers, dot and banner after a reload offline', async ({
  page,
  context,
  server,
}) => {
  const tileRequests: string[] = [];
  context.on('request', (request) => {
    if (/\/basemap\/\d/.test(request.url())) tileRequests.push(request.url());
  });
  await standAt(page, offsetPoint(ground.inside, -250, -420));
  await openApp(page, {
    as: await signIn(server.url, 'member@demo.example'),
    path: '/app/map',
  });
  await chooseGround(page, ground.name);
  await page.getByRole('button', { name: 'Layers and offline map' }).click();
  await expect(
    page.getByText(`The map of ${ground.name} is on this phone.`),
  ).toBeVisible(FIRST_DRAWING);
  await expect(page.getByText(/MB used on this phone/)).toBeVisible();
  await checkScreen(page, 'basemap-sheet');
  await docsImage(page, 'basemap');
  await page.getByRole('button', { name: 'Close' }).click();

  await waitUntilKeptOffline(page);
  await context.setOffline(true);
  await page.reload();

  await expect(page.getByTestId('banner')).toContainText(
    `Inside ${ground.name}`,
  );
  await expect(
    page.getByRole('img', { name: 'Your position' }),
  ).toBeInViewport();
  await expect(page.locator('[class*="pin-marker"]').first()).toBeInViewport();
  await expect(
    page.locator('.leaflet-overlay-pane path[stroke="#492ED1"]'),
  ).toBeInViewport();
  await expect(page.getByText('Demo map: invented terrain')).toBeVisible();
  await expect.poll(() => woodedShare(page)).toBeGreaterThan(0.1);
  await checkScreen(page, 'basemap-offline');
  await page.getByRole('button', { name: 'Show the whole ground' }).click();
  await docsImage(page, 'map');

  await standAt(page, DEMO_ENCLAVE, 12);
  await page.getByRole('switch', { name: 'Follow me' }).click();
  await expect(page.getByTestId('banner')).toContainText(
    'Outside ground boundary',
  );
  await docsImage(page, 'map-outside');

  // Past the map's last level, that level is enlarged.
  for (let step = 0; step < 4; step += 1)
    await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page.getByRole('img', { name: /Scale: \d\d m/ })).toBeVisible();
  await expect(page.locator('canvas[data-painted]').first()).toBeAttached();
  await expect(page.locator('canvas:not([data-painted])')).toHaveCount(0);
  expect(tileRequests).toEqual([]);
});

test('a removed map stays removed until it is saved again, with its size shown first', async ({
  page,
  persona,
}) => {
  await standAt(page, ground.inside);
  await openApp(page, { as: await persona('member'), path: '/app/map' });
  await chooseGround(page, ground.name);
  await page.getByRole('button', { name: 'Layers and offline map' }).click();
  await expect(page.getByText(/^The map of .* is on this phone/)).toBeVisible(
    FIRST_DRAWING,
  );
  await page
    .getByRole('button', { name: `Remove the map of ${ground.name}` })
    .click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('Saved maps')).toBeHidden();

  await page.reload();
  await page.getByRole('button', { name: 'Layers and offline map' }).click();
  const save = page.getByRole('button', {
    name: /^Save map for offline \([\d.]+ MB\)$/,
  });
  await expect(save).toBeVisible();
  await checkScreen(page, 'basemap-unsaved');
  await save.click();
  await expect(
    page.getByText(`The map of ${ground.name} is on this phone.`),
  ).toBeVisible();
});

test('the overview shows before any ground is saved, also for drawing one, and a walk asks for no other tile', async ({
  page,
  context,
  persona,
}) => {
  const asked = new Set<string>();
  context.on('request', (request) => {
    if (request.url().includes('/basemap/')) asked.add(request.url());
  });
  const member = await persona('member');
  const { basemap } = await member.get('/basemap');
  await standAt(page, ground.inside);
  await openApp(page, { as: member, path: '/app/map' });
  await expect
    .poll(() => woodedShare(page), FIRST_DRAWING)
    .toBeGreaterThan(0.05);
  await expect(page.getByText('No detail is saved here')).toBeVisible();
  await standAt(page, offsetPoint(ground.inside, 3_000, 2_000));
  await checkScreen(page, 'basemap-overview');

  await page.getByRole('button', { name: 'Choose a ground' }).click();
  await page.getByRole('button', { name: 'Draw a ground' }).click();
  await expect(
    page
      .getByRole('region', { name: 'Map to draw on' })
      .locator('canvas[data-painted]')
      .first(),
  ).toBeAttached();
  await checkScreen(page, 'basemap-drawing');
  expect(
    [...asked].map((url) => new URL(url).searchParams.get('tiles')),
  ).toEqual([encodeTiles(overviewTiles(basemap))]);
});

test("the staff's triage map loads tiles by view", async ({ page, server }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await openApp(page, {
    as: await staffOf(server.url),
    path: '/app/more/incident-triage',
  });
  await expect(page.locator('canvas[data-painted]').first()).toBeAttached(
    FIRST_DRAWING,
  );
  await expect.poll(() => woodedShare(page)).toBeGreaterThan(0.05);
});
