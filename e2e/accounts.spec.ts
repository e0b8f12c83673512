import { become, Client, newEmail, signIn } from '../testing/client';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  field,
  openApp,
  test,
} from './support';

const nextYear = new Date().getFullYear() + 1;
const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Other tests leave requests behind, and the list draws only those in view. */
async function clearOlderRequests(staff) {
  for (const { id, email } of await staff.list('/staff/verifications')) {
    if (!email.endsWith('@demo.example'))
      await staff.post(`/staff/verifications/${id}/reject`);
  }
}

async function askForCode(page, email) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  return /\d{6}/.exec(await page.getByText(/Your code is/).innerText())[0];
}

test('acceptance check 1: a guest reads the calendar, directory and regulations, and Map asks to sign in', async ({
  page,
  server,
}) => {
  await openApp(page, { firstRun: true });
  await expect(page.getByText('Demo accounts')).toBeVisible();
  await checkScreen(page, 'welcome');
  await docsImage(page, 'welcome');
  await button(page, 'Continue as guest').click();
  await expect(
    page.getByRole('radio', { name: /\d+ events?$/ }).first(),
  ).toBeVisible();

  await tab(page, 'Directory').click();
  await expect(page.getByText('Demo licences desk')).toBeVisible();

  await tab(page, 'More').click();
  await checkScreen(page, 'more-guest');
  await button(page, 'Regulations').click();
  const documents = await new Client(server.url).list('/documents');
  const anyTitle = documents
    .map(({ title }) => page.getByText(title, { exact: true }))
    .reduce((either, other) => either.or(other));
  await expect(anyTitle.first()).toBeVisible();

  await tab(page, 'Map, members only').click();
  await expect(page.getByText('Sign in to continue')).toBeVisible();
  await checkScreen(page, 'sign-in-prompt');
});

test('acceptance check 3: a newcomer asks, staff approve, and Map and Competitions unlock', async ({
  page,
  newPhone,
  staff,
}) => {
  await clearOlderRequests(staff);
  const email = newEmail();
  const name = 'Test Newcomer';
  await openApp(page, { firstRun: true });
  const code = await askForCode(page, email);
  await checkScreen(page, 'code-sheet');
  await field(page, 'Sign-in code').pressSequentially(code);
  await field(page, 'Full name').fill(name);
  await field(page, 'Licence number').fill('demo 10482');
  await field(page, 'National ID').fill('12345678Z');
  await checkScreen(page, 'verification');
  await button(page, 'Send for verification').click();
  await expect(page).toHaveURL(/\/app\/calendar$/);
  await tab(page, 'Map, members only').click();
  await expect(page.getByText('awaiting verification')).toBeVisible();
  await checkScreen(page, 'pending');

  const desk = await newPhone();
  await openApp(desk, { as: staff, path: '/app/more' });
  await button(desk, 'Staff console').click();
  await checkScreen(desk, 'staff-console');
  await button(desk, 'Pending verifications').click();
  const request = desk.getByRole('button', { name });
  await expect(request).toContainText('Licence already in use');
  await checkScreen(desk, 'verifications');
  await request.click();
  await field(desk, 'National ID in your register').fill('12.345.678-z');
  await button(desk, 'Check ID').click();
  await expect(desk.getByText('It matches')).toBeVisible();
  await desk.getByLabel('Membership valid until').fill(`${nextYear}-06-30`);
  await checkScreen(desk, 'verification-review');
  await docsImage(desk, 'verification-review');
  await button(desk, 'Approve').click();
  await expect(desk.getByText('Membership approved')).toBeVisible();
  await expect(request).toHaveCount(0);

  await page.reload();
  await expect(tab(page, 'Map')).toBeVisible();
  await tab(page, 'Competitions').click();
  await expect(tab(page, 'My registrations')).toBeVisible();
});

test('staff reject with a reason that the applicant reads, and end a membership', async ({
  page,
  newPhone,
  persona,
  staff,
}) => {
  await clearOlderRequests(staff);
  const [applicant, member] = [
    await persona('pending'),
    await persona('member'),
  ];
  await openApp(page, { as: staff, path: '/app/more/verifications' });
  await page.getByRole('button', { name: applicant.profile.email }).click();
  await button(page, 'Reject').click();
  await field(page, 'Reason').fill('The licence is from another region.');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Reject request').click();
  await expect(page.getByText('Request rejected')).toBeVisible();

  const phone = await newPhone();
  await openApp(phone, { as: applicant, path: '/app/map' });
  await expect(phone.getByText('from another region')).toBeVisible();

  await page.goto('/app/more/members');
  await page.getByRole('searchbox').fill(member.profile.licence_number);
  await expect(page.getByText('Demo Member')).toHaveCount(0);
  const card = page.getByRole('button', { name: member.profile.email });
  await expect(card).toContainText('Active member');
  await checkScreen(page, 'members');
  await card.click();
  await checkScreen(page, 'member');
  await field(page, 'Licence number').fill('demo10482');
  await expect(page.getByText('Another verified member')).toBeVisible();
  await staff.put(`/staff/members/${member.profile.id}`, {
    membership_expires: `${nextYear + 1}-06-30`,
  });
  await button(page, 'Save').click();
  await expect(page.getByText('Changed since you opened it')).toBeInViewport();
  await checkScreen(page, 'member-conflict');
  await button(page, 'End membership').click();
  await page
    .getByRole('dialog', { name: 'End this membership?' })
    .getByRole('button', { name: 'End membership' })
    .click();
  await expect(card).toContainText('Expired');
});

test('a renewal shows the present expiry, and offers a year from it', async ({
  page,
  persona,
  staff,
}) => {
  await clearOlderRequests(staff);
  const member = await persona('member');
  await member.post('/verification', {
    ...member.profile,
    national_id: '00000000T',
  });
  await openApp(page, { as: staff, path: '/app/more/verifications' });
  await page.getByRole('button', { name: member.profile.email }).click();
  await expect(page.getByText(`31 December ${nextYear}`)).toBeVisible();
  await expect(page.getByLabel('Membership valid until')).toHaveValue(
    `${nextYear + 1}-12-31`,
  );
  await checkScreen(page, 'renewal-review');
});

test('acceptance check 12: after deletion the same e-mail gets a fresh profile with no markers', async ({
  page,
  server,
  persona,
  staff,
}) => {
  const member = await persona('member');
  const { email, id } = member.profile;
  await member.post('/markers', {
    type: 'feeder',
    name: 'Oak feeder',
    lat: 42.8,
    lon: -1.45,
  });
  await openApp(page, { as: member, path: '/app/more/markers' });
  await expect(page.getByText('Oak feeder')).toBeVisible();
  await button(page, 'Back').click();
  await checkScreen(page, 'more');
  await button(page, 'Profile').click();
  await checkScreen(page, 'profile');
  await button(page, 'Delete account').click();
  await checkScreen(page, 'delete-account');
  await button(page, 'Delete for good').click();
  await expect(page.getByText('Account deleted')).toBeVisible();
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [id, email, 'Oak feeder'])
    expect(stored).not.toContain(trace);

  await tab(page, 'More').click();
  await button(page, 'Sign in').click();
  await field(page, 'Sign-in code').fill(await askForCode(page, email));
  await expect(field(page, 'Full name')).toHaveValue('');

  const fresh = await become('member', await signIn(server.url, email), staff);
  expect(fresh.profile.id).not.toBe(id);
  await page.goto('/app/more/markers');
  await expect(page.getByText('No markers yet')).toBeVisible();
});

test('an address holds no position', async ({ page, persona }) => {
  await openApp(page, { as: await persona('member'), path: '/app/map' });
  await page.locator('.leaflet-container').click({ button: 'right' });
  await expect(page.getByRole('heading', { name: 'New marker' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/map\/marker-editor$/);
});
