import {
  createCompetition,
  inDays,
  registerFor,
} from '../testing/competitionFixtures';
import {
  button,
  checkScreen,
  downloaded,
  expect,
  field,
  openApp,
  shown,
  test,
} from './support';

const detailOf = ({ id }) => `/app/competitions/competition-detail?id=${id}`;

async function register(page, category = 'Senior') {
  await button(page, 'Register').click();
  await page.getByRole('radio', { name: category }).click();
  await button(page, 'Confirm').click();
}

test('acceptance check 2: a pending member is told so, and has no register button', async ({
  page,
  persona,
}) => {
  await openApp(page, { as: await persona('pending') });
  await page.getByRole('tab', { name: /^Competitions/ }).click();
  await expect(
    shown(page, 'Your membership is awaiting verification'),
  ).toBeVisible();
  await expect(button(page, 'Register')).toHaveCount(0);
  await expect(page.getByTestId('competition-card')).toHaveCount(0);
});

test('a member registers from the list, and finds it under My registrations', async ({
  page,
  persona,
}) => {
  await openApp(page, {
    as: await persona('member'),
    path: '/app/competitions',
  });
  await expect(shown(page, 'Full: waitlist open').first()).toBeVisible();
  await expect(shown(page, 'Falconry meet')).toHaveCount(0);
  await checkScreen(page, 'competitions');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(shown(page, 'Small game championship')).toBeInViewport();
  await page.getByRole('tab', { name: 'Open' }).click();

  await page.getByRole('button', { name: /Regional clay shooting/ }).click();
  await expect(button(page, 'Rules document')).toBeVisible();
  await checkScreen(page, 'competition-detail');
  await button(page, 'Register').click();
  await page.getByRole('radio', { name: 'Veteran' }).click();
  await checkScreen(page, 'competition-register');
  await button(page, 'Confirm').click();
  await expect(
    shown(page, 'You have a place. Category: Veteran.'),
  ).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'My registrations' }).click();
  await expect(
    page.getByRole('button', { name: /Regional clay shooting/ }),
  ).toContainText('Confirmed');
});

test('acceptance check 7: the waitlisted member is confirmed and notified when the first cancels', async ({
  page,
  newPhone,
  persona,
  staff,
}) => {
  const competition = await createCompetition(staff, { capacity: 1 });
  const first = await persona('member');
  await registerFor(first, competition);

  await page.clock.install();
  await openApp(page, {
    as: await persona('member'),
    path: detailOf(competition),
  });
  await register(page);
  await expect(shown(page, 'Waitlisted').last()).toBeVisible();

  const firstPhone = await newPhone();
  await openApp(firstPhone, { as: first, path: detailOf(competition) });
  await button(firstPhone, 'Cancel registration').click();
  await firstPhone
    .getByRole('dialog')
    .getByRole('button', { name: 'Cancel registration' })
    .last()
    .click();
  await expect(button(firstPhone, 'Register')).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect(
    page.getByText(
      `Your registration for ${competition.title} is now confirmed.`,
    ),
  ).toBeVisible();
  await expect(shown(page, 'Confirmed').last()).toBeVisible();
});

test('acceptance check 8: after the closing time the button is disabled and says so', async ({
  page,
  persona,
  staff,
}) => {
  const competition = await createCompetition(staff, {
    registration_closes_at: inDays(-1),
  });
  await openApp(page, {
    as: await persona('member'),
    path: detailOf(competition),
  });
  await expect(button(page, 'Registration closed')).toBeDisabled();
  await expect(button(page, 'Register')).toHaveCount(0);
});

test('with 25 categories the missing choice is in view, and gone when the sheet is opened again', async ({
  page,
  persona,
  staff,
}) => {
  const categories = Array.from(
    { length: 25 },
    (_, index) => `Clay shooting, class ${index + 1}`,
  );
  const competition = await createCompetition(staff, { categories });
  await openApp(page, {
    as: await persona('member'),
    path: detailOf(competition),
  });
  await button(page, 'Register').click();
  await button(page, 'Confirm').click();
  await expect(page.getByText('Choose a category.')).toBeInViewport();
  await checkScreen(page, 'competition-register-many');
  await button(page, 'Close').click();
  await button(page, 'Register').click();
  await expect(button(page, 'Confirm')).toBeVisible();
  await expect(page.getByText('Choose a category.')).toHaveCount(0);
});

test('staff create a competition, follow its list and export it', async ({
  page,
  persona,
  staff,
}) => {
  const title = `Copa ${Date.now()}`;
  await openApp(page, { as: staff, path: '/app/more/staff-competitions' });
  await expect(shown(page, 'Falconry meet')).toBeVisible();
  await checkScreen(page, 'staff-competitions');
  await button(page, 'New competition').click();
  const typed = {
    Title: title,
    Modality: 'Trap',
    Venue: 'South range',
    Capacity: '2',
    Categories: 'Sénior\nJunior\n',
  };
  for (const [name, text] of Object.entries(typed))
    await field(page, name).fill(text);
  const days = {
    Date: 400,
    'Registration opens, date': -2,
    'Registration closes, date': 300,
  };
  for (const [label, offset] of Object.entries(days)) {
    await page
      .getByLabel(label, { exact: true })
      .fill(inDays(offset).slice(0, 10));
  }
  await page.getByRole('radio', { name: 'Open' }).click();
  await checkScreen(page, 'competition-editor');
  await button(page, 'Save').click();
  await expect(shown(page, title)).toBeVisible();

  const competition = (await staff.list('/staff/competitions')).find(
    (each) => each.title === title,
  );
  expect(competition.categories).toEqual(['Sénior', 'Junior']);
  for (const category of ['Sénior', 'Junior', 'Junior'])
    await registerFor(await persona('member'), competition, category);
  await shown(page, title).click();
  await expect(shown(page, 'Waitlisted')).toBeVisible();
  await checkScreen(page, 'registration-list');

  await button(page, 'Edit competition').click();
  await field(page, 'Capacity').fill('1');
  await button(page, 'Save').click();
  await expect(
    page.getByText('The capacity cannot be below the 2 already confirmed.'),
  ).toBeVisible();
  await field(page, 'Capacity').fill('3');
  await button(page, 'Save').click();
  await expect(shown(page, '3 of 3 confirmed').last()).toBeVisible();
  expect(
    await downloaded(page, () => button(page, 'Share CSV').click()),
  ).toContain(';Sénior;confirmed;');
});
