import {
  checkScreen,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';
import { findClipped } from './support/layout';

test('the app reloads offline, and the browser keeps no API reply for it', async ({
  page,
  context,
  persona,
}) => {
  await openApp(page, { as: await persona('member') });
  await waitUntilKeptOffline(page);
  await page.reload({ waitUntil: 'networkidle' });
  await context.setOffline(true);

  for (const path of ['/', '/app/more/offers']) {
    await page.goto(path);
    await expect(page.getByRole('tab', { name: 'Calendar' })).toBeVisible();
  }
  const answered = await page.evaluate(() =>
    fetch('/federation').then(
      () => true,
      () => false,
    ),
  );
  expect(answered).toBe(false);
  await expect(page.getByText(/^Offline, last updated/)).toBeVisible();
  await checkScreen(page, 'offers-offline');
});

test('the layout check tells what is cut off from what scrolls', async ({
  page,
}) => {
  await page.setContent(`
    <div style="width: 60px; overflow: hidden"><button style="width: 200px" aria-label="Clipped"></button></div>
    <div style="width: 60px; overflow: auto"><button style="width: 900px">Scrolls</button></div>
    <p style="white-space: nowrap; margin-left: 380px">Off the screen</p>`);
  expect(await page.evaluate(findClipped, '[inert]')).toEqual([
    '"Clipped" is cut off (overflowX)',
    '"Off the screen" is cut off (overflowX)',
  ]);
});
