import type { Page } from '@playwright/test';
import { picture } from '../testing/photoFixtures';
import {
  button,
  checkScreen,
  expect,
  field,
  openApp,
  shown,
  test,
  waitUntilKeptOffline,
} from './support';
import { addPhotos } from './support/photos';

const FORM = '/app/more/incident-report';
const UNSENT = '/app/more/unsent';

test.use({
  geolocation: { latitude: 42.8, longitude: -1.45, accuracy: 6 },
  permissions: ['geolocation'],
});

async function newTab(beside: Page, path: string) {
  const tab = await beside.context().newPage();
  await tab.goto(path);
  return tab;
}

async function fillReport(page: Page, category: string, description: string) {
  await page.getByRole('radio', { name: category }).click();
  await field(page, 'Description').fill(description);
  await expect(page.getByLabel('Chosen position')).toBeVisible();
}

test('tabs share one queue: each sees, discards and sends the work of the other', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: UNSENT });
  await waitUntilKeptOffline(page);
  await context.setOffline(true);

  const other = await newTab(page, FORM);
  await fillReport(other, 'Fire risk', 'A report to think better of');
  await button(other, 'Submit').click();
  await expect(shown(other, 'Queued')).toBeVisible();
  await button(page, 'Discard Fire risk: A report to think better of').click();
  await button(page, 'Discard').click();
  await expect(shown(other, 'Queued')).toBeHidden();

  await other.goto(FORM);
  await fillReport(other, 'Other', 'Left behind by a closed tab');
  await button(other, 'Submit').click();
  await expect(
    button(page, 'Discard Other: Left behind by a closed tab'),
  ).toBeVisible();
  await other.close();

  await context.setOffline(false);
  await expect(shown(page, 'Everything has been sent')).toBeVisible();
  expect(await member.list('/incidents')).toMatchObject([
    { description: 'Left behind by a closed tab' },
  ]);
});

test('two open tabs send each photo once, and both show the outcome', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: FORM });
  await waitUntilKeptOffline(page);
  const other = await newTab(page, '/app/more/my-incidents');
  await context.setOffline(true);
  await fillReport(page, 'Other', 'A snare with two photos');
  const photo = await picture(800, 600).jpeg().toBuffer();
  await addPhotos(page, photo, photo);
  await button(page, 'Submit').click();
  await expect(shown(other, 'Queued')).toBeVisible();

  let photosSent = 0;
  context.on('requestfinished', (request) => {
    if (request.url().endsWith('/photos')) photosSent += 1;
  });
  await context.setOffline(false);
  await expect(shown(page, 'Submitted')).toBeVisible();
  await expect(shown(other, 'Submitted')).toBeVisible();
  expect(await member.list('/incidents')).toMatchObject([
    { photo_paths: { length: 2 } },
  ]);
  expect(photosSent).toBe(2);
});

test('a draft moves to the tab that opens it, so that two reports stay two', async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: FORM });
  await fillReport(page, 'Other', 'The first of two snares');

  const other = await newTab(page, FORM);
  await expect(field(other, 'Description')).toHaveValue(
    'The first of two snares',
  );
  await expect(field(page, 'Description')).toBeHidden();
  await checkScreen(page, 'form-opened-elsewhere');
  await button(other, 'Submit').click();
  await expect(shown(other, 'Submitted')).toBeVisible();

  await button(page, 'Continue here').click();
  await expect(field(page, 'Description')).toHaveValue('');
  await fillReport(page, 'Other', 'The second of two snares');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Submitted')).toBeVisible();
  expect(await member.list('/incidents')).toHaveLength(2);
});

test('signing out in one tab signs the others out, offline too', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/more/my-incidents' });
  await expect(shown(page, 'No reports yet')).toBeVisible();
  const other = await newTab(page, '/app/more/profile');
  await expect(button(other, 'Sign out')).toBeVisible();
  await context.setOffline(true);
  await button(other, 'Sign out').click();
  await other
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(shown(page, 'No reports yet')).toBeHidden();
  await expect(button(page, 'Sign in')).toBeVisible();
});
