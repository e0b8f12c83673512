import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { brokenFencePicture } from '../server/src/demo/brokenFence';
import { textOfPdf } from '../testing/pdfText';
import { picture } from '../testing/photoFixtures';
import {
  button,
  checkScreen,
  docsImage,
  downloaded,
  expect,
  field,
  openApp,
  shown,
  test,
  waitUntilKeptOffline,
} from './support';
import { addPhotos } from './support/photos';

const HERE = { lat: 42.8, lon: -1.45 };
const DESK = { width: 1280, height: 800 };
const DESCRIPTION =
  'The fence is down by the gate, and a wire snare hangs from the post.';

test.use({
  geolocation: { latitude: HERE.lat, longitude: HERE.lon, accuracy: 6 },
  permissions: ['geolocation'],
});

const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

async function expectPhotoDrawn(page: Page, name: string) {
  await expect
    .poll(() =>
      button(page, name)
        .locator('img')
        .first()
        .evaluate((image: HTMLImageElement) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

test('acceptance check 6: an incident with 2 photos is queued offline, and staff see it with both after reconnecting', async ({
  page,
  context,
  persona,
  staff,
  newPhone,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/more/my-incidents' });
  await expect(shown(page, 'No reports yet')).toBeVisible();
  await checkScreen(page, 'incidents-empty');
  await waitUntilKeptOffline(page);
  await context.setOffline(true);

  await button(page, 'Report an incident').click();
  await radio(page, 'Poaching suspicion').click();
  await expect(shown(page, 'A report is not an emergency call')).toBeVisible();
  await field(page, 'Description').fill(DESCRIPTION);
  await addPhotos(
    page,
    await brokenFencePicture(),
    await picture(3200, 2400).jpeg().toBuffer(),
  );
  await page
    .getByText('When you saw it', { exact: true })
    .scrollIntoViewIfNeeded();
  await checkScreen(page, 'incident-report-end');

  await page.reload();
  await expect(field(page, 'Description')).toHaveValue(DESCRIPTION);
  await expectPhotoDrawn(page, 'Photo 2 of 2');
  await checkScreen(page, 'incident-draft');
  await button(page, 'Submit').click();
  await expect(shown(page, 'Queued')).toBeVisible();
  await checkScreen(page, 'incident-queued');
  expect(await member.list('/incidents')).toEqual([]);

  await context.setOffline(false);
  await expect(shown(page, 'Submitted')).toBeVisible();
  const [incident] = await member.list('/incidents');
  await expect(shown(page, incident.reference)).toBeVisible();
  expect(incident).toMatchObject({
    ...HERE,
    accuracy_m: 6,
    status: 'submitted',
  });
  expect(
    await sharp(await staff.bytes(incident.photo_paths[1])).metadata(),
  ).toMatchObject({ format: 'jpeg', width: 1600 });

  const desk = await newPhone({ viewport: DESK });
  await openApp(desk, { as: staff, path: '/app/more/incident-triage' });
  await button(desk, new RegExp(`${incident.reference} ·`)).click();
  await expectPhotoDrawn(desk, 'Photo 1 of 2');
  await expectPhotoDrawn(desk, 'Photo 2 of 2');
});

test('a member sees what is missing, then what became of their reports', async ({
  page,
  persona,
  staff,
}) => {
  const member = await persona('member');
  const fields = { ...HERE, accuracy_m: 6, description: DESCRIPTION };
  await member.post('/incidents', {
    ...fields,
    category: 'injured_or_dead_animal',
    description: 'A lame roe deer by the lower spring.',
  });
  const { id, reference } = await member.post('/incidents', {
    ...fields,
    category: 'damaged_infrastructure',
  });
  await member.upload(
    `/incidents/${id}/photos`,
    {},
    { bytes: await brokenFencePicture() },
  );
  await staff.put(`/staff/incidents/${id}`, {
    status: 'in_review',
    staff_note: 'A warden will mend it this week.',
  });

  await openApp(page, { as: member, path: '/app/more/my-incidents' });
  const notice = shown(page, `Report ${reference}: In review`);
  await expect(notice).toBeInViewport();
  await expect(notice).not.toBeInViewport();
  await checkScreen(page, 'incidents');
  await button(page, new RegExp(`${reference} ·`)).click();
  await expect(shown(page, 'Received by the federation')).toBeVisible();
  await checkScreen(page, 'incident');
  await docsImage(page, 'incident');
  await shown(page, /can no longer be changed/).scrollIntoViewIfNeeded();
  await checkScreen(page, 'incident-end');

  await button(page, 'Back').click();
  await button(page, 'Report an incident').click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Choose what you are reporting')).toBeVisible();
  await checkScreen(page, 'incident-report-errors');
  await radio(page, 'Fire risk').click();
  await field(page, 'Description').fill(
    'Dry prunings piled under the power line.',
  );
  await radio(page, 'Poaching suspicion').scrollIntoViewIfNeeded();
  await checkScreen(page, 'incident-report');
  await docsImage(page, 'incident-report');
});

test('at a desk, staff filter, export, review and print', async ({
  page,
  persona,
  staff,
}) => {
  const member = await persona('member');
  const fields = {
    category: 'damaged_infrastructure',
    description: DESCRIPTION,
    lat: 42.81,
    lon: -1.46,
  };
  const twin = await member.post('/incidents', { ...fields, lat: 42.811 });
  const photo_ids = [randomUUID(), randomUUID()];
  const { id, reference, ground_name } = await member.post('/incidents', {
    ...fields,
    photo_ids,
  });
  await member.upload(
    `/incidents/${id}/photos`,
    { id: photo_ids[0] },
    { bytes: await brokenFencePicture() },
  );

  await page.setViewportSize(DESK);
  await openApp(page, { as: staff, path: '/app/more/incident-triage' });
  const card = button(page, new RegExp(`${reference} ·`));
  await expect(card).toContainText('1 photo on the way');
  await expect(shown(page, /^New incident report/)).toBeInViewport();
  await expect(shown(page, /^New incident report/)).not.toBeInViewport();
  await expect(page.locator('canvas:not([data-painted])')).toHaveCount(0, {
    timeout: 60_000,
  });
  await docsImage(page, 'incident-triage');
  await checkScreen(page, 'triage-desk');

  await button(page, 'Category: Any category').click();
  await radio(page, 'Damaged infrastructure').click();
  await button(page, 'Ground: Any ground').click();
  await radio(page, ground_name).click();
  await button(page, 'Export').click();
  const { features } = JSON.parse(
    await downloaded(page, () => button(page, 'GeoJSON').click()),
  );
  expect(features.map(({ properties }) => properties.id)).toContain(id);
  for (const { properties } of features)
    expect(properties).toMatchObject({
      category: fields.category,
      ground_name,
    });
  await expect(radio(page, `All (${features.length})`)).toBeVisible();

  await card.click();
  await expect(button(page, twin.reference)).toContainText('111 m away');
  await radio(page, 'In review').click();
  await field(page, 'Note to the reporter').fill(
    'A warden will mend it this week.',
  );
  await field(page, 'Internal note').fill('Ask the owner for the key.');
  await button(page, 'Save review').click();
  await expect(field(page, 'Internal note')).toHaveValue('');
  await checkScreen(page, 'case-desk');

  await button(page, 'Export as PDF').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Create PDF').click(),
  ]);
  const text = await textOfPdf(await readFile(await download.path()));
  expect(text).toContain('A warden will mend it');
  expect(text).not.toMatch(/owner for the key|Test Member/);
});

test('on a phone, staff have the list, the filters, the map and the review', async ({
  page,
  staff,
}) => {
  await openApp(page, { as: staff, path: '/app/more/incident-triage' });
  await radio(page, /^In review/).click();
  const card = button(page, /Demo report. A wire snare/);
  await expect(card).toBeVisible();
  await checkScreen(page, 'triage');

  await button(page, 'Filters').click();
  await button(page, 'Category: Any category').click();
  await radio(page, 'Poaching suspicion').click();
  await checkScreen(page, 'triage-filters');
  await button(page, 'Show results').click();

  await button(page, 'Show map').click();
  const pin = button(page, /^Poaching suspicion, INC-\d+, In review/);
  await expect(pin).toBeVisible();
  await checkScreen(page, 'triage-map');
  await pin.click();
  await expect(shown(page, 'Possible duplicates')).toBeVisible();
  await checkScreen(page, 'case');
  await button(page, 'Export as PDF').click();
  await expect(button(page, 'Create PDF')).toBeInViewport();
  await checkScreen(page, 'case-pdf');
});
