import { checkScreen, expect, openApp, test } from './support';

test('a member reads news with no signal, and the server learns later', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  const card = page.getByRole('button', {
    name: /^The bag limit for wild boar/,
  });
  await openApp(page, { as: member, path: '/app/more/news' });
  await expect(card).toHaveAccessibleName(/, Unread$/);
  await expect(card.locator('img')).toBeVisible();
  await checkScreen(page, 'news');

  await context.setOffline(true);
  await card.click();
  await expect(page.getByText(/revised after the autumn counts/)).toBeVisible();
  await checkScreen(page, 'news-detail');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(card).not.toHaveAccessibleName(/, Unread$/);
  expect(await member.list('/news/reads')).toEqual([]);

  await context.setOffline(false);
  await expect.poll(() => member.list('/news/reads')).toHaveLength(1);
});

test('staff edit an item and see the change in their list', async ({
  page,
  staff,
}) => {
  const { id } = await staff.post('/news', {
    title: 'Office hours',
    body: 'Mornings.',
    published_at: '2099-01-01T08:00:00Z',
  });
  await openApp(page, { as: staff, path: '/app/more/staff-news' });
  await page.getByRole('button', { name: /^Office hours.*Scheduled$/ }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('New office hours');
  await checkScreen(page, 'news-editor');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: /^New office hours/ }),
  ).toBeVisible();
  await checkScreen(page, 'staff-news');
  await staff.delete(`/news/${id}`);
});
