import { picture } from '../testing/photoFixtures';
import { button, expect, openApp, test } from './support';
import { addPhotos } from './support/photos';

test('the photo viewer turns on a swipe, and zooms on a pinch or a double tap', async ({
  page,
  context,
  persona,
}) => {
  await openApp(page, {
    as: await persona('member'),
    path: '/app/more/incident-report',
  });
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  await addPhotos(page, jpeg, jpeg);
  await button(page, 'Photo 1 of 2').click();
  await button(page, /^View/).click();

  const photo = (number: number) =>
    page.getByRole('img', { name: `Photo ${number} of 2` });
  const { width } = await photo(1).boundingBox();
  const zoom = async () => (await photo(2).boundingBox()).width / width;
  const input = await context.newCDPSession(page);
  const touch = (type, xs: number[]) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: xs.map((x, id) => ({ x, y: 400, id })),
    });
  async function drag(...fingers: [from: number, to: number][]) {
    for (let step = 0; step <= 10; step++) {
      await touch(
        step === 0 ? 'touchStart' : 'touchMove',
        fingers.map(([from, to]) => from + ((to - from) * step) / 10),
      );
    }
    await touch('touchEnd', []);
  }

  await drag([300, 80]);
  await expect(photo(2)).toBeVisible();
  await drag([300, 80]);
  await expect(photo(2)).toBeVisible();

  await drag([160, 40], [220, 340]);
  await expect.poll(zoom).toBeGreaterThan(2);
  const { x } = await photo(2).boundingBox();
  await drag([80, 300]);
  await expect
    .poll(async () => (await photo(2).boundingBox()).x)
    .toBeGreaterThan(x);

  // On a busy machine two taps may come too far apart to count as one gesture.
  await expect(async () => {
    await page.mouse.dblclick(200, 400);
    await expect.poll(zoom, { timeout: 2_000 }).toBe(1);
  }).toPass();
  await drag([80, 300]);
  await expect(photo(1)).toBeVisible();
});
