import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { startOfDayIn } from '@hunting/core/dates';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { drawLogo } from '../server/src/demo/sponsorLogos';
import { signIn } from '../testing/client';
import { createOffer, daysFromToday, passPath } from '../testing/offerFixtures';
import {
  button,
  checkScreen,
  docsImage,
  downloaded,
  field,
  shown,
  expect,
  openApp,
  test,
  waitUntilKeptOffline,
} from './support';

const OFFERS = '/app/more/offers';
const HOUR = 3_600_000;

const cards = (page) =>
  page.getByTestId('offer-card').filter({ visible: true });

/** Reads a screenshot with ZXing, which shares no code with the app's encoders. */
async function scan(page): Promise<Record<string, string>> {
  const wasm = fileURLToPath(
    import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'),
  );
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(await readFile(wasm)).buffer },
  });
  const codes = await readBarcodes(await page.screenshot());
  return Object.fromEntries(codes.map(({ format, text }) => [format, text]));
}

test('a member finds an offer, keeps it, copies its code and opens its sponsor', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, {
    as: await signIn(server.url, 'member@demo.example'),
    path: '/app/more',
  });
  await button(page, 'Offers').click();
  await page.getByRole('searchbox').fill('demo');
  await expect(cards(page).first()).toContainText(
    'Boots and high-visibility jackets',
  );
  await expect(cards(page).first()).toContainText('New');
  await page.getByRole('searchbox').blur();
  await checkScreen(page, 'offers');
  await docsImage(page, 'offers');

  await page.getByRole('checkbox', { name: 'Ending soon' }).click();
  await expect(page.getByText('Ends in 3 days')).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Gun shops' }).click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Add Lead-free cartridges to favourites').click();
  await page.reload();
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expect(cards(page)).toHaveCount(1);

  await cards(page).getByText('Lead-free cartridges').click();
  await expect(shown(page, 'DEMO-10482')).toBeVisible();
  await checkScreen(page, 'offer-detail');
  await button(page, 'Show in store').click();
  await expect(
    page.getByRole('img', { name: 'QR pass for the shop' }),
  ).toBeVisible();
  await checkScreen(page, 'offer-in-store');
  await docsImage(page, 'offer-in-store');
  await button(page, 'Back').click();

  await button(page, 'About Demo Armoury').click();
  await expect(shown(page, '1 Demo Street, Demo Town').last()).toBeVisible();
  await expect(button(page, 'Open website')).toBeVisible();
  await checkScreen(page, 'sponsor');
  await button(page, 'Back').click();
  await button(page, 'Copy code').click();
  await expect(page.getByText('Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'FED-STEEL15',
  );
});

test('acceptance check 11: an offer that ended yesterday is not listed', async ({
  page,
  persona,
  staff,
}) => {
  const sponsor_name = `Eleven ${Date.now()}`;
  const live = await createOffer(staff, { sponsor_name, to: 0 });
  await createOffer(staff, { sponsor_name, to: -1 });
  await openApp(page, { as: await persona('member'), path: OFFERS });
  await page.getByRole('searchbox').fill(sponsor_name);
  await expect(cards(page)).toHaveCount(1);
  await expect(cards(page)).toContainText(live.title);
  await expect(cards(page)).toContainText('Ends today');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 360, height: 680 }, deviceScaleFactor: 2 });

  test('the longest words and code leave both codes on screen', async ({
    page,
    persona,
    staff,
  }) => {
    const code = 'FEDERATION-AUTUMN-SEASON-CARTRIDGES-2030';
    const { id } = await createOffer(staff, {
      code,
      sponsor_name: 'Long name '.repeat(12),
      title: 'Long title '.repeat(10),
    });
    await openApp(page, {
      as: await persona('member'),
      path: `/app/more/show-in-store?id=${id}`,
    });
    await expect
      .poll(() => scan(page))
      .toEqual({ Code128: code, QRCode: expect.stringContaining('/pass/') });
  });
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('offline and with a wrong clock, the codes scan and the shop records a use', async ({
    page,
    context,
    persona,
    staff,
    newPhone,
  }) => {
    const code = 'Autumn-2-for-1/00457';
    const offer = await createOffer(staff, {
      code,
      discount_text: '2 for 1',
      max_uses_per_member: 1,
    });
    await page.clock.setSystemTime(Date.now() - 3 * HOUR);
    // The member has never opened Offers.
    await openApp(page, { as: await persona('member') });
    await waitUntilKeptOffline(page);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);

    await page.goto(OFFERS);
    await page.getByRole('searchbox').fill('demo optics');
    await expect(cards(page)).toHaveCount(1);
    await expect
      .poll(() =>
        cards(page)
          .locator('img')
          .evaluate((logo: HTMLImageElement) => logo.naturalWidth),
      )
      .toBe(256);
    await page.getByRole('searchbox').fill(offer.title);
    await shown(page, offer.title).click();
    await button(page, 'Show in store').click();
    let codes: Record<string, string>;
    await expect
      .poll(async () => (codes = await scan(page)))
      .toEqual({ Code128: code, QRCode: expect.stringContaining('/pass/') });

    const shop = await newPhone({ javaScriptEnabled: false });
    await shop.goto(codes.QRCode);
    await expect(
      shop.getByRole('heading', { name: 'Valid', exact: true }),
    ).toBeVisible();
    await expect(shop.getByText(offer.title)).toBeVisible();
    await button(shop, 'Record use').click();
    await expect(
      shop.getByRole('heading', { name: 'Use recorded' }),
    ).toBeVisible();
    await shop.reload();
    await expect(
      shop.getByRole('heading', { name: 'Use recorded' }),
    ).toBeVisible();
    await shop.goto(codes.QRCode);
    await expect(
      shop.getByRole('heading', { name: 'Already used' }),
    ).toBeVisible();

    await page.clock.fastForward(30_000);
    await expect
      .poll(async () => (await scan(page)).QRCode ?? codes.QRCode)
      .not.toBe(codes.QRCode);

    await context.setOffline(false);
    await page.goto(OFFERS);
    await button(page, 'My uses').click();
    await expect(
      page.getByRole('heading', { name: offer.title }),
    ).toBeVisible();
    await checkScreen(page, 'offer-uses');
  });

  test("offline, an offer goes at the federation's midnight", async ({
    page,
    context,
    persona,
    staff,
  }) => {
    const offer = await createOffer(staff, { to: 1 });
    const { time_zone } = await staff.get('/federation');
    const midnight = startOfDayIn(time_zone, (await daysFromToday(staff))(2));
    await page.clock.install();
    await openApp(page, { as: await persona('member'), path: OFFERS });
    await page.getByRole('searchbox').fill(offer.title);
    await expect(cards(page)).toHaveText([/Ends tomorrow/]);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);

    await page.clock.pauseAt(midnight - 50_000);
    await page.clock.runFor(1000);
    await expect(cards(page)).toHaveText([/Ends today/]);
    await page.clock.runFor(90_000);
    await expect(cards(page)).toHaveCount(0);
  });
});

test("the shop's page is plain in each verdict", async ({
  page,
  persona,
  staff,
}) => {
  const member = await persona('member');
  const offer = await createOffer(staff, { discount_text: '15% off' });
  await page.goto(await passPath(member, offer.id));
  await checkScreen(page, 'shop-valid');
  await page.goto(await passPath(member, offer.id, Date.now() - HOUR));
  await expect(
    page.getByRole('heading', { name: 'Pass too old' }),
  ).toBeVisible();
  await expect(button(page, 'Record use')).toHaveCount(0);
  await checkScreen(page, 'shop-refused');
});

test('staff add a sponsor and an offer, preview it, withdraw it and duplicate it', async ({
  page,
  staff,
}) => {
  const name = `Peña ${Date.now()}`;
  const day = await daysFromToday(staff);
  await openApp(page, { as: staff, path: '/app/more/staff-sponsors' });
  await expect(shown(page, 'Demo Armoury')).toBeVisible();
  await checkScreen(page, 'staff-sponsors');
  await button(page, 'New sponsor').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Website').fill('javascript:alert(1)');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose a picture').click(),
  ]);
  await chooser.setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawLogo({ emblem: 'peaks', ground: 'teal', ink: 'white' }),
  });
  await expect(button(page, 'Remove picture')).toBeVisible();
  await button(page, 'Save').click();
  await expect(
    page.getByText('Enter a web address that starts with'),
  ).toBeVisible();
  await checkScreen(page, 'sponsor-editor');
  await field(page, 'Website').fill('www.example.org');
  await button(page, 'Save').click();
  await page.getByRole('searchbox').fill(name);
  await expect(page.getByRole('button', { name }).locator('img')).toBeVisible();

  await page.goto('/app/more/staff-offers');
  await expect(cards(page).first()).toBeVisible();
  await checkScreen(page, 'staff-offers');
  await button(page, 'New offer').click();
  await field(page, 'Sponsor').fill(name.replace('ñ', 'n'));
  await page.getByRole('radio', { name }).click();
  await field(page, 'Title').fill('Knives');
  await field(page, 'Discount').fill('30% off');
  await page.getByLabel('Last day').fill(day(-1));
  await button(page, 'Save').click();
  await expect(
    page.getByText('The last day cannot be before the first'),
  ).toBeVisible();
  await checkScreen(page, 'offer-editor');
  await page.getByLabel('Last day').fill(day(3));
  await button(page, 'Preview').click();
  await expect(page.getByText('Ends in 3 days').first()).toBeVisible();
  await expect(page.getByText('No code is needed')).toBeVisible();
  await checkScreen(page, 'offer-preview');
  await button(page, 'Close').last().click();
  await button(page, 'Save').click();

  await button(page, 'Withdraw').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Withdraw' })
    .last()
    .click();
  await expect(shown(page, 'Withdrawn')).toBeVisible();
  await button(page, 'Duplicate for next season').click();
  await expect(field(page, 'Title')).toHaveValue('Knives');
  await button(page, 'Save').click();
  await expect(page.getByText('Figures start on its first day.')).toBeVisible();
  const offers = (await staff.list('/staff/offers')).filter(
    (offer) => offer.sponsor_name === name,
  );
  expect(offers).toMatchObject([
    { stage: 'ended', sponsor: { website: 'https://www.example.org' } },
    { stage: 'scheduled', discount_text: '30% off' },
  ]);
});

test("staff see an offer's uses per month, and export the same figures", async ({
  page,
  staff,
}) => {
  const { id } = (await staff.list('/staff/offers')).find(
    ({ code }) => code === 'FED-STEEL15',
  );
  const months = await staff.list(`/staff/offers/${id}/uses`);
  await openApp(page, { as: staff, path: `/app/more/staff-offer?id=${id}` });
  await expect(page.getByRole('img', { name: /\d{4}: \d+ uses/ })).toHaveCount(
    months.length,
  );
  await checkScreen(page, 'staff-offer');
  const csv = await downloaded(page, () => button(page, 'Share CSV').click());
  expect(csv.trimEnd().split('\r\n').slice(1)).toEqual(
    months.map(
      ({ month, uses }) => `Demo Armoury;Lead-free cartridges;${month};${uses}`,
    ),
  );
});
