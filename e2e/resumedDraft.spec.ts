import {
  button,
  checkScreen,
  expect,
  field,
  openApp,
  shown,
  test,
} from './support';

test.use({ viewport: { width: 360, height: 640 } });

test('a report resumed at home shows its map at once, and waits to be placed', async ({
  page,
  context,
  persona,
}) => {
  const member = await persona('member');
  await openApp(page, { as: member, path: '/app/more/my-incidents' });
  await button(page, 'Report an incident').click();
  await field(page, 'Description').fill('A wire snare on the fence');
  await button(page, 'Back').click();
  await expect(shown(page, 'Kept as a draft')).toBeVisible();

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({
    latitude: 42.7,
    longitude: -1.6,
    accuracy: 5,
  });
  await page.reload();
  await button(page, 'Continue').click();
  const map = page.getByLabel('Position on the map');
  await expect(map).toBeInViewport({ ratio: 0.5 });
  await expect(shown(page, 'No position yet')).toBeInViewport();
  await expect(page.getByText(/^\d\d? km$/)).toBeVisible();
  await checkScreen(page, 'incident-draft-unplaced');

  await button(page, 'Use my position').click();
  await expect(shown(page, 'Position: where you are now')).toBeInViewport();
  await page.reload();
  await expect(map).toBeInViewport({ ratio: 0.7 });
  await checkScreen(page, 'incident-draft-placed');
});
