import { dayIn } from '@hunting/core/dates';
import { createCompetition } from '../testing/competitionFixtures';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
} from './support';

test('staff publish an event, and a guest follows it to its competition', async ({
  page,
  newPhone,
  staff,
}) => {
  const today = dayIn('Europe/Madrid');
  const competition = await createCompetition(staff);
  await openApp(page, { as: staff, path: '/app/more/staff-events' });
  await expect(page.getByText('Coming up')).toBeVisible();
  await checkScreen(page, 'staff-events');
  await button(page, 'New event').click();
  await page.getByLabel('Title').fill('Draw for the stands');
  await page.getByLabel('Starts, date').fill(today);
  await page.getByLabel('Ends, date').fill(today);
  await page.getByLabel('Ends, time').fill('11:30');
  await page.getByRole('button', { name: 'Linked competition' }).click();
  await checkScreen(page, 'event-editor-dropdown');
  await page.getByRole('radio', { name: competition.title }).click();
  await checkScreen(page, 'event-editor');

  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Title')).toHaveValue('Draw for the stands');
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: 'Draw for the stands' }),
  ).toBeVisible();

  const phone = await newPhone({ timezoneId: 'America/Los_Angeles' });
  await openApp(phone);
  const card = phone.getByRole('button', { name: 'Draw for the stands' });
  await expect(card).toContainText('09:00–11:30');
  await checkScreen(phone, 'calendar');
  await docsImage(phone, 'calendar');
  await card.click();
  await expect(phone).toHaveURL(/event-detail\?id=/);
  await phone.reload();
  await expect(
    phone.getByRole('heading', { name: 'Draw for the stands' }),
  ).toBeVisible();
  await checkScreen(phone, 'event');
  await button(phone, 'View the competition').click();
  await expect(phone.getByText('Sign in to continue')).toBeVisible();
  await phone.goBack();
  await phone.goBack();
  await expect(card).toBeVisible();

  await phone.context().setOffline(true);
  await expect(phone.getByText(/^Offline, last updated /)).toBeVisible();
  for (let step = 0; step < 9; step += 1)
    await button(phone, 'Previous month').click();
  await expect(phone.getByText('No events this month.')).toBeVisible();
  await checkScreen(phone, 'calendar-empty');
});

test('acceptance check 10: Call opens the dialler with the stored E.164 number', async ({
  page,
}) => {
  await openApp(page, { path: '/app/directory' });
  await expect(page.getByText('999 00 00 01')).toBeVisible();
  await checkScreen(page, 'directory');
  await docsImage(page, 'directory');

  // The browser would hand the address to the system's dialler.
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );
  await button(page, 'Call Demo head office').click();
  await expect
    .poll(() => page.evaluate(() => window.dialled))
    .toBe('tel:+34999000001');
});

test('staff add a contact, which search finds without its accents', async ({
  page,
  staff,
}) => {
  await openApp(page, { as: staff, path: '/app/more/staff-contacts' });
  await expect(page.getByText('Demo head office')).toBeVisible();
  await checkScreen(page, 'staff-contacts');
  await button(page, 'New contact').click();
  await page
    .getByLabel('Name', { exact: true })
    .fill('Guardería de Montaña de la Comarca Nororiental');
  await page.getByLabel('Phone number').fill('999 00 00');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter one whole phone number')).toBeVisible();
  await checkScreen(page, 'contact-editor');
  await page.getByLabel('Phone number').fill('0034 999.000.077');
  await button(page, 'Save').click();
  await expect(page.getByText('Contact saved')).toBeVisible();

  await page.goto('/app/directory');
  await page.getByRole('searchbox').fill('montana');
  await expect(page.getByText('Demo head office')).toHaveCount(0);
  await expect(page.getByText('999 00 00 77')).toBeVisible();
  await checkScreen(page, 'directory-search');
});
