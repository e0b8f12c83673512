import { checkScreen, expect, openApp, test } from './support';

test('a submitted report opens for editing with its text', async ({
  page,
  persona,
}) => {
  const member = await persona('member');
  const description = 'A gate off its hinges, by the upper ford';
  const { id } = await member.post('/incidents', {
    category: 'damaged_infrastructure',
    description,
    lat: 42.8,
    lon: -1.45,
  });

  await openApp(page, { as: member, path: `/app/more/incident-edit?id=${id}` });
  await expect(page.locator('textarea')).toHaveValue(description);
  await checkScreen(page, 'incident-edit');
});
