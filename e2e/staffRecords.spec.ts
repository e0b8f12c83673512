import { createCompetition } from '../testing/competitionFixtures';
import { button, checkScreen, expect, openApp, test } from './support';

test('a save shows a colleague’s changes, and its second tap opens no tab', async ({
  page,
  staff,
}) => {
  const { id, title } = await createCompetition(staff);
  await openApp(page, {
    as: staff,
    path: `/app/more/registration-list?id=${id}`,
  });
  await button(page, 'Edit competition').click();
  await page.getByRole('textbox', { name: 'Title' }).fill(`${title} final`);
  await page.getByRole('textbox', { name: 'Venue' }).fill('South range');
  await staff.put(`/competitions/${id}`, {
    venue: 'Lakeside range',
    status: 'closed',
  });
  await button(page, 'Save').click();
  await expect(page.getByText('Changed since you opened it')).toBeInViewport();
  await checkScreen(page, 'editor-conflict');
  const phone = page.viewportSize();
  await page.setViewportSize({ width: 1280, height: 800 });
  await checkScreen(page, 'editor-conflict-desk');
  await page.setViewportSize(phone);
  await button(page, 'Keep their change: Venue').click();

  const save = await button(page, 'Save').boundingBox();
  // The second tap comes as soon as the tabs are back.
  await page.evaluate(({ x, y, width, height }) => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[role=tablist]')) return;
      observer.disconnect();
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    }).observe(document.body, { childList: true, subtree: true });
  }, save);
  await button(page, 'Save').click();
  await expect(page.getByText('Competition saved')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'More' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  expect(await staff.get(`/staff/competitions/${id}`)).toMatchObject({
    title: `${title} final`,
    venue: 'Lakeside range',
    status: 'closed',
  });
});

test('a list of choices near the bottom opens wholly on the screen', async ({
  page,
  staff,
}) => {
  await openApp(page, { as: staff, path: '/app/more/document-editor' });
  await button(page, /^Replaces/).click();
  const choices = page.getByRole('radiogroup');
  await expect(choices).toBeInViewport({ ratio: 1 });
  await expect(choices.getByRole('radio').nth(3)).toBeInViewport();
  await checkScreen(page, 'document-editor-replaces');
});
