import type { Page } from '@playwright/test';
import { indexBoundary, offsetPoint, type Point } from '@hunting/core/geometry';
import {
  DEMO_ENCLAVE,
  DEMO_OUTSIDE,
  demoGrounds,
} from '../server/src/demo/groundShapes';
import { positionsIn } from '../testing/positionLeaks';
import { checkScreen, expect, openApp, test } from './support';
import { chooseGround, standAt } from './support/map';

const [ground] = demoGrounds;
const banner = (page: Page) => page.getByTestId('banner');
const dot = (page: Page) => page.getByRole('img', { name: 'Your position' });

test.describe('with location allowed', () => {
  test.use({
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });

  test.beforeEach(async ({ page, persona }) => {
    await standAt(page, ground.inside);
    await openApp(page, { as: await persona('member'), path: '/app/map' });
  });

  test('acceptance check 4: leaving the ground changes the banner within 10 s', async ({
    page,
  }) => {
    await expect(banner(page)).toContainText('No ground chosen');
    await checkScreen(page, 'map-no-ground');
    await chooseGround(page, ground.name);
    await expect(banner(page)).toContainText(`Inside ${ground.name}`);
    await checkScreen(page, 'map-inside');

    await standAt(page, DEMO_OUTSIDE);
    await expect(banner(page)).toContainText('Outside ground boundary', {
      timeout: 10_000,
    });
    await standAt(page, ground.inside);
    await expect(banner(page)).toContainText(`Inside ${ground.name}`);
    await standAt(page, DEMO_ENCLAVE);
    await expect(banner(page)).toContainText('Outside ground boundary');
  });

  test('a position that stands still keeps its verdict', async ({ page }) => {
    await chooseGround(page, ground.name);
    await page.clock.install();
    await page.reload();
    await expect(banner(page)).toContainText(`Inside ${ground.name}`);
    // The browser answers in real time, so the page's minute passes in parts.
    for (let part = 0; part < 6; part++) {
      await page.clock.runFor(10_000);
      await expect(banner(page)).toContainText(`Inside ${ground.name}`);
    }
  });

  test('a coarse fix, and one at the edge, are said to be doubtful', async ({
    page,
  }) => {
    await chooseGround(page, ground.name);
    await standAt(page, ground.inside, 80);
    await expect(banner(page)).toContainText('Low accuracy');
    await standAt(
      page,
      offsetPoint(
        indexBoundary(ground.boundary).locate(ground.inside).nearestEdgePoint,
        -8,
        -4,
      ),
      25,
    );
    await expect(banner(page)).toContainText('too close to be sure at ±25 m');
    await checkScreen(page, 'map-doubtful');
  });

  test('following keeps the dot in view until the map is dragged', async ({
    page,
  }) => {
    await chooseGround(page, ground.name);
    const follow = page.getByRole('switch', { name: 'Follow me' });
    await follow.click();
    await standAt(page, DEMO_OUTSIDE);
    await expect(banner(page)).toContainText('Outside');
    await expect(dot(page)).toBeInViewport();

    await page.mouse.move(100, 500);
    await page.mouse.down();
    await page.mouse.move(160, 560, { steps: 5 });
    await page.mouse.up();
    await expect(follow).not.toBeChecked();
    await page.getByRole('button', { name: 'Show the whole ground' }).click();
    await expect(dot(page)).not.toBeInViewport();
  });

  test('coordinates are copied in the remembered format', async ({ page }) => {
    await expect(dot(page)).toBeVisible();
    await banner(page).getByRole('button').click();
    await expect(
      page.getByText('42.80000, -1.45000', { exact: true }),
    ).toBeVisible();
    await page.getByRole('radio', { name: 'UTM' }).click();
    await checkScreen(page, 'map-position');
    await page.reload();
    await expect(dot(page)).toBeVisible();
    await banner(page).getByRole('button').click();
    await page.getByRole('button', { name: 'Copy coordinates' }).click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('30T 626748 4739771');
  });

  test('the speed dial marks the place where the member stands', async ({
    page,
  }) => {
    await expect(dot(page)).toBeVisible();
    await page.getByRole('button', { name: 'Mark or report' }).click();
    await checkScreen(page, 'map-dial');
    await page.getByRole('button', { name: 'Mark here' }).click();
    await expect(
      page.getByText('42.80000, -1.45000', { exact: true }),
    ).toBeVisible();
    await page
      .getByRole('region', { name: 'Position on the map' })
      .click({ position: { x: 60, y: 60 } });
    await expect(
      page.getByText('42.80000, -1.45000', { exact: true }),
    ).toBeHidden();
    await checkScreen(page, 'map-picker');
    await page.getByRole('button', { name: 'Use my position' }).click();
    await expect(
      page.getByText('42.80000, -1.45000', { exact: true }),
    ).toBeVisible();
  });

  test('a walk sends no position', async ({ page, context, server }) => {
    await chooseGround(page, ground.name);
    await page.getByRole('switch', { name: 'Follow me' }).click();
    const traffic: string[] = [];
    context.on('request', (request) =>
      traffic.push(
        JSON.stringify([request.url(), request.headers(), request.postData()]),
      ),
    );
    const walk: Point[] = Array.from({ length: 8 }, (_, step) =>
      offsetPoint(ground.inside, -613 * (step + 1), 417 * (step + 1)),
    );
    const index = indexBoundary(ground.boundary);
    for (const point of walk) {
      await standAt(page, point);
      const kilometres = (index.locate(point).metresToEdge / 1000).toFixed(1);
      await expect(banner(page)).toContainText(
        // The walk crosses a reserve, whose name takes the distance's place.
        new RegExp(
          `Boundary (${kilometres} km|\\d+ m)|zone: Demo capercaillie`,
        ),
      );
    }
    await page.reload();
    await expect(banner(page)).toContainText('Outside ground boundary');

    expect(traffic.filter((request) => !request.includes(server.url))).toEqual(
      [],
    );
    expect(traffic.some((request) => request.includes('/changes'))).toBe(true);
    expect(positionsIn(traffic, walk)).toEqual([]);
  });
});

test('with location denied there is no dot, and a marker is placed by hand', async ({
  page,
  context,
  persona,
}) => {
  await context.grantPermissions([]);
  await openApp(page, { as: await persona('member'), path: '/app/map' });
  await chooseGround(page, ground.name);
  await expect(banner(page)).toContainText('Location permission denied');
  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
  await expect(dot(page)).toHaveCount(0);
  await checkScreen(page, 'map-denied');

  await page
    .getByRole('region', { name: 'Map' })
    .click({ position: { x: 150, y: 380 }, delay: 900 });
  await expect(page.getByText(/^42\.\d{5}, -1\.\d{5}$/)).toBeVisible();
});
