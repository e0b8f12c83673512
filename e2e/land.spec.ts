import { offsetPoint, toPoint } from '@hunting/core/geometry';
import { at, demoGrounds } from '../server/src/demo/groundShapes';
import { demoZones } from '../server/src/demo/zones';
import {
  button,
  checkScreen,
  docsImage,
  expect,
  openApp,
  test,
} from './support';
import { chooseGround, saveTerrainForDocs, standAt } from './support/map';

const [ground, , , neighbour] = demoGrounds;
const house = toPoint(demoZones[2].geometry.coordinates as [number, number]);
test.use({
  permissions: ['geolocation'],
  viewport: { width: 360, height: 640 },
});

test('a hunter with no signal is told of a zone and of the next ground, in a banner that stays small', async ({
  page,
  context,
  persona,
}) => {
  const banner = page.getByTestId('banner');
  const expectBanner = async (text: string | RegExp) => {
    await expect(banner).toContainText(text);
    expect((await banner.boundingBox()).height).toBeLessThanOrEqual(84);
  };
  const member = await persona('member');
  await standAt(page, ground.inside);
  await saveTerrainForDocs(page, member);
  await openApp(page, { as: member, path: '/app/map' });
  await chooseGround(page, ground.name);
  for (const look of ['neighbour', 'no_hunting', 'safety', 'disease', 'hazard'])
    await expect(page.locator(`.outline-${look}`).first()).toBeAttached();
  await expect(page.locator('.outline-season')).toHaveCount(0);
  await context.setOffline(true);

  await standAt(page, offsetPoint(house, 0, 220));
  await expectBanner('Safety zone 120 m away: Demo mill house');
  await checkScreen(page, 'land-near');
  await button(page, 'Show the whole ground').click();
  await standAt(page, offsetPoint(house, 0, 110), 25);
  await expectBanner('Too close to be sure at ±25 m');
  await standAt(page, house);
  await expectBanner(`Inside ${ground.name}Safety zone: Demo mill house`);
  await docsImage(page, 'map-zone');
  await checkScreen(page, 'land-in-zone');

  const dot = await page
    .getByRole('img', { name: 'Your position' })
    .boundingBox();
  await page.mouse.click(dot.x + dot.width / 2, dot.y + dot.height / 2);
  await expect(page.getByRole('dialog')).toContainText('People live here.');
  await checkScreen(page, 'land-zone-sheet');
  await button(page, 'Close').click();

  await button(page, 'Layers and offline map').click();
  await checkScreen(page, 'land-legend');
  await page.getByRole('switch', { name: 'Show season zones' }).click();
  await expect(page.locator('.outline-season')).toBeAttached();
  await button(page, 'Close').click();

  await standAt(page, at(-0.99, -4.87));
  await expectBanner(`Outside ground boundaryIn ${neighbour.name}`);
  await checkScreen(page, 'land-next-ground');
  await button(page, `Choose ${neighbour.name}`).click();
  await expectBanner(`Inside ${neighbour.name}`);
  await checkScreen(page, 'land-chosen');
});
