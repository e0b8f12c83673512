import { jpegFile } from '../testing/photoFixtures';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';

test.use({
  geolocation: { latitude: 42.8, longitude: -1.45, accuracy: 5 },
  permissions: ['geolocation'],
});

test('one button readies the phone, and it is still ready after a reload with no connection', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  const { id } = await member.post('/markers', {
    type: 'feeder',
    name: 'Oak',
    lat: 42.801,
    lon: -1.451,
  });
  await member.upload(`/markers/${id}/photos`, {}, await jpegFile());
  await openApp(page, { as: member, path: '/app/map' });

  await button(page, 'Ready for the field').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Choose a ground' })
    .click();
  await page.getByRole('radio', { name: /Demo Beech Ridge/ }).click();
  await expect(page.getByText('Inside Demo Beech Ridge')).toBeVisible();

  await button(page, 'Ready for the field').click();
  await expect(page.getByText('1 photo not on this phone')).toBeVisible();
  await checkScreen(page, 'field-ready-lacking');
  await docsImage(page, 'field-ready');
  await button(page, 'Get everything ready').click();
  await expect(page.getByText('You can leave coverage')).toBeVisible({
    timeout: 90_000,
  });
  await checkScreen(page, 'field-ready');

  await waitUntilKeptOffline(page);
  await context.setOffline(true);
  await page.reload();
  await button(page, 'Ready for the field').click();
  await expect(page.getByText('Everything is on this phone')).toBeVisible();

  await expect(
    page.getByText('1 marker and 1 photo on this phone'),
  ).toBeVisible();
});
