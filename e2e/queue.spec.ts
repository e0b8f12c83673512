import type { Page } from '@playwright/test';
import {
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';

const HERE = { latitude: 42.8, longitude: -1.45, accuracy: 5 };

test.use({ geolocation: HERE, permissions: ['geolocation'] });

async function saveMarker(page: Page, name: string) {
  await page.goto('/app/map/marker-editor');
  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Feeder' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Marker saved')).toBeVisible();
}

test('unsent work outlives a reload, shows why it waits, and is sent or discarded', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/more/unsent' });
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  await checkScreen(page, 'unsent-empty');
  await waitUntilKeptOffline(page);

  await page.route('**/markers', (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({
          status: 409,
          json: {
            code: 'limit',
            message: 'You can keep at most 10,000 markers.',
          },
        })
      : route.fallback(),
  );
  await saveMarker(page, 'Feeder by the old oak');
  await page.goto('/app/more/unsent');
  await expect(
    page.getByText('You can keep at most 10,000 markers.'),
  ).toBeVisible();
  await page.unrouteAll();

  await context.setOffline(true);
  await saveMarker(page, 'North ridge feeder');
  await page.goto('/app/more/unsent');
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await expect(page.getByText('Not sent', { exact: true })).toBeVisible();
  await checkScreen(page, 'unsent');
  await docsImage(page, 'unsent');

  await page
    .getByRole('button', { name: 'Discard Feeder by the old oak' })
    .click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await context.setOffline(false);
  await expect(page.getByText('Everything has been sent')).toBeVisible();
  expect(await member.list('/markers')).toMatchObject([
    { name: 'North ridge feeder' },
  ]);
});

test('data from a newer release is refused untouched', async ({ page }) => {
  await openApp(page, { path: '/keep-offline.js' });
  const stored = await page.evaluate(() => {
    localStorage.setItem('format', '999');
    return { ...localStorage };
  });
  await page.goto('/');
  await expect(page.getByText('Update the app')).toBeVisible();
  await checkScreen(page, 'newer-format');
  expect(await page.evaluate(() => ({ ...localStorage }))).toEqual(stored);
});
