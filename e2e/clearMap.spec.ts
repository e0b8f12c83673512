import { randomUUID } from 'node:crypto';
import { boxOf, indexBoundary, offsetPoint } from '@hunting/core/geometry';
import { markerTypes } from '@hunting/core/markers';
import type { Page } from '@playwright/test';
import { at, DEMO_OUTSIDE, demoGrounds } from '../server/src/demo/groundShapes';
import {
  button,
  checkScreen,
  downloaded,
  expect,
  openApp,
  test,
} from './support';
import { chooseGround, standAt } from './support/map';

const [ground] = demoGrounds;
const index = indexBoundary(ground.boundary);
const inZone = at(1.35, -1.5);
test.use({
  permissions: ['geolocation'],
  viewport: { width: 360, height: 640 },
});

/** Spread over the ground at random, by a fixed seed. Every seventh is overdue. */
function markersOnGround(count: number) {
  const [west, south, east, north] = boxOf(ground.boundary);
  let seed = 17;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const items = [];
  while (items.length < count) {
    const lat = south + random() * (north - south);
    const lon = west + random() * (east - west);
    if (!index.locate({ lat, lon }).inside) continue;
    items.push({
      id: randomUUID(),
      type: markerTypes[items.length % markerTypes.length],
      name: `Place ${items.length}`,
      check_interval_days: items.length % 7 === 0 ? 1 : null,
      created_at: new Date(Date.now() - 5 * 86_400_000).toISOString(),
      lat,
      lon,
    });
  }
  return items;
}

/**
 * Whatever paints over the map counts with its whole rectangle, however round or
 * translucent it is. Gives the share that is left, and how much of the ground's rectangle is hidden.
 */
function measure(page: Page) {
  return page.getByTestId('map-area').evaluate((area) => {
    const paints = (element) =>
      getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)' ||
      [...element.childNodes].some(
        ({ nodeType }) => nodeType === Node.TEXT_NODE,
      );
    const canvas = area.querySelector('.leaflet-container');
    const covers = [...area.querySelectorAll('*')]
      .filter((each) => !canvas.contains(each) && !each.contains(canvas))
      .filter(paints)
      .map((each) => each.getBoundingClientRect());
    const map = canvas.getBoundingClientRect();
    const outline = canvas
      .querySelector('path[stroke="#492ED1"]')
      .getBoundingClientRect();
    const hiddenIn = ({ left, right, top, bottom }) => {
      let hidden = 0;
      for (let x = left + 0.5; x < right; x += 1) {
        for (let y = top + 0.5; y < bottom; y += 1) {
          const holds = (box) =>
            x >= box.left && x < box.right && y >= box.top && y < box.bottom;
          if (!holds(map) || covers.some(holds)) hidden += 1;
        }
      }
      return hidden;
    };
    return {
      height: map.height,
      clear: 1 - hiddenIn(map) / (map.width * map.height),
      groundHidden: hiddenIn(outline),
      groundWidth: outline.width,
    };
  });
}

/** Tried again while the view glides or a button ripples. */
async function expectClear(page: Page, state: string) {
  await expect(async () => {
    const { height, clear, groundHidden, groundWidth } = await measure(page);
    // Room must not be won by shrinking the map.
    expect(height, state).toBeGreaterThan(500);
    expect(clear, state).toBeGreaterThanOrEqual(0.7);
    expect(groundHidden, state).toBe(0);
    expect(groundWidth, state).toBeGreaterThan(200);
    test
      .info()
      .annotations.push({ type: state, description: clear.toFixed(3) });
  }).toPass({ timeout: 10_000 });
}

test('on a small phone 70% of the map is clear under each verdict, with the whole ground and its markers in it', async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  await member.post('/markers/batch', { items: markersOnGround(46) });
  await standAt(page, ground.inside);
  await openApp(page, { as: member, path: '/app/map' });
  await expect(page.getByText('Your federation has no base map')).toBeVisible();
  await chooseGround(page, ground.name);
  const banner = page.getByTestId('banner');
  await expect(banner).toContainText('Inside');
  await expect(page.getByTestId('prompt')).toBeVisible();
  await page.reload();
  await expect(banner).toContainText('Inside');
  await expect(page.getByTestId('prompt')).toBeHidden();
  await expectClear(page, 'inside');

  const typed = page.locator('[class*="pin-marker"]');
  await expect.poll(() => typed.count()).toBeGreaterThanOrEqual(20);
  await expect(
    button(page, /^\d+ markers, \d+ overdue$/).first(),
  ).toBeVisible();
  for (const control of await page
    .getByTestId('map-area')
    .locator('button, [role=switch]')
    .all()) {
    const { width, height } = await control.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
  }
  await checkScreen(page, 'map-clear');
  await button(page, 'Show the whole ground').click();

  const nearEdge = offsetPoint(
    index.locate(ground.inside).nearestEdgePoint,
    -8,
    -4,
  );
  for (const [point, accuracy, words] of [
    [DEMO_OUTSIDE, 6, 'Outside ground boundary'],
    [inZone, 6, 'Safety zone: Demo mill house'],
    [demoGrounds[2].inside, 6, `In ${demoGrounds[2].name}`],
    [nearEdge, 25, 'too close to be sure'],
    [ground.inside, 80, 'Low accuracy'],
  ] as const) {
    await standAt(page, point, accuracy);
    await expect(banner).toContainText(words);
    await expectClear(page, words);
  }

  await button(page, 'Filter the markers').click();
  await page.getByRole('checkbox', { name: 'Blind' }).click();
  await checkScreen(page, 'map-filters');
  await button(page, 'Show 8 markers').click();
  await expect(button(page, 'Filter the markers, 1 on')).toBeVisible();
  await expect(button(page, /^Feeder: /)).toHaveCount(0);
});

test('a prompt is one line, and leaves 70% clear too', async ({
  page,
  persona,
}) => {
  await standAt(page, ground.inside);
  await openApp(page, { as: await persona('member'), path: '/app/map' });
  await chooseGround(page, ground.name);
  await expect(page.getByTestId('banner')).toContainText('Inside');
  expect((await page.getByTestId('prompt').boundingBox()).height).toBe(48);
  await expectClear(page, 'with a prompt');
  await standAt(page, inZone);
  await expect(page.getByTestId('banner')).toContainText('Safety zone');
  await expectClear(page, 'with a prompt, in a zone');
  await checkScreen(page, 'map-prompt');
});

test('a banner with a button to the settings leaves 70% clear too', async ({
  page,
  context,
  persona,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openApp(page, { as: await persona('member'), path: '/app/map' });
  await chooseGround(page, ground.name);
  await expect(page.getByTestId('banner')).toContainText(
    'Location permission denied',
  );
  await expect(button(page, 'Open settings')).toBeVisible();
  await expectClear(page, 'denied');
  await checkScreen(page, 'map-clear-denied');
});

test('1,000 markers are deleted offline and undone, and exported once the membership ends', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  const items = markersOnGround(1_000);
  while (items.length > 0)
    await member.post('/markers/batch', { items: items.splice(0, 250) });
  await standAt(page, ground.inside);
  await openApp(page, { as: member, path: '/app/map' });
  await button(page, 'List of markers').click();
  await expect(page.getByText(/^1,000 markers, /)).toBeVisible();
  await checkScreen(page, 'markers-selectable');
  await context.setOffline(true);
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await checkScreen(page, 'markers-selected');
  await button(page, 'Delete').click();
  await button(page, 'Delete 1,000 markers').click();
  await expect(page.getByText('1,000 deletes not sent yet')).toBeVisible();
  await checkScreen(page, 'markers-deleting');
  await button(page, 'Undo').click();
  await expect(page.getByText(/^1,000 markers, /)).toBeVisible();

  const staff = await persona('staff');
  await staff.post(`/staff/members/${member.profile.id}/end`);
  await context.setOffline(false);
  await page.reload();
  await expect(button(page, 'Export my markers and grounds')).toBeVisible();
  await context.setOffline(true);
  await checkScreen(page, 'lapsed');
  await button(page, 'Export my markers and grounds').click();
  await checkScreen(page, 'lapsed-export');
  const file = await downloaded(page, () =>
    button(page, 'Export 1,000 markers as GPX').click(),
  );
  expect(file.match(/<wpt /g)).toHaveLength(1_000);
});
