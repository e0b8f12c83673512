import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOffer } from '../../../testing/offerFixtures';
import { appState } from '../../__mocks__/device/appState';
import { display } from '../../__mocks__/device/display';
import { handover } from '../../__mocks__/device/handover';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { QrCode } from '../../src/components/offers/ScanCodes';
import { accountFolder } from '../../src/helpers/storage/storagePaths';
import { listFiles } from '../../src/helpers/storage/files';
import {
  goOffline,
  open,
  renderApp,
  reopenApp,
  restartApp,
} from '../support/app';
import { answer, press } from '../support/forms';
import { guest, persona, staff } from '../support/server';

const search = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('Search offers'), text);
const cardCount = () => screen.queryAllByTestId('offer-card').length;
const storedLogos = ({ profile }) =>
  listFiles(`${accountFolder(profile.id)}/logos`);
const answered = (path) =>
  network.requests.some(
    (request) => request.path === path && request.status === 200,
  );

afterEach(() => jest.restoreAllMocks());

test('acceptance check 11: an offer that ended yesterday is not listed', async () => {
  const sponsor_name = `Eleven ${Date.now()}`;
  const live = await createOffer(await staff(), { sponsor_name, to: 0 });
  const ended = await createOffer(await staff(), { sponsor_name, to: -1 });
  await renderApp({ as: await persona('member') });
  await open('Offers');
  await search(sponsor_name);

  await waitFor(() => expect(cardCount()).toBe(1));
  expect(screen.getByText(live.title)).toBeOnTheScreen();
  expect(screen.queryByText(ended.title)).toBeNull();
});

test('the detail copies the code, and shows the licence alone when there is none', async () => {
  const member = await persona('member');
  const withCode = await createOffer(await staff());
  const without = await createOffer(await staff(), { code: null });
  await renderApp({ as: member });
  await open('OfferDetail', { id: withCode.id });
  await press('Copy code');
  await waitFor(() => expect(handover.clipboard).toBe(withCode.code));

  await open('OfferDetail', { id: without.id });
  await screen.findByText(without.title);
  expect(screen.getByText(member.profile.licence_number)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Copy code' })).toBeNull();
});

test('after a restart with no signal, logos show and a wrong clock still makes a valid pass', async () => {
  const member = await persona('member');
  const offer = await createOffer(await staff());
  const logos = new Set(
    (await member.list('/offers')).flatMap(
      ({ sponsor }) => sponsor.logo_path ?? [],
    ),
  );
  const trueNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => trueNow() + 3_600_000);
  await renderApp({ as: member });
  await waitFor(async () =>
    expect(await storedLogos(member)).toHaveLength(logos.size),
  );
  await waitFor(() => expect(answered('/offer-pass-key')).toBe(true));
  await restartApp(() => network.goOffline());

  await open('Offers');
  await search('demo optics');
  await waitFor(() => expect(cardCount()).toBe(1));
  await screen.findByTestId('server-image', { includeHiddenElements: true });

  await open('ShowInStore', { id: offer.id });
  await screen.findByLabelText('QR pass for the shop');
  expect(screen.getByLabelText(`Barcode of ${offer.code}`)).toBeOnTheScreen();
  const { token } = screen.UNSAFE_getByType(QrCode).props;
  expect(await guest.post(`/pass/${token}`)).toContain('Valid: Use recorded');
});

test('an offer that ends while the phone is offline disappears', async () => {
  const offer = await createOffer(await staff(), { to: 1 });
  await renderApp({ as: await persona('member') });
  await open('ShowInStore', { id: offer.id });
  await screen.findByText(offer.code);
  await goOffline();

  const trueNow = Date.now.bind(Date);
  jest.spyOn(Date, 'now').mockImplementation(() => trueNow() + 50 * 3_600_000);
  await reopenApp();
  await screen.findByText('This offer is no longer available');
});

test("a captive portal's page is not kept as a logo", async () => {
  const member = await persona('member');
  network.intercept = ({ path }) =>
    path.includes('/logo/') ? CAPTIVE_PORTAL : undefined;
  await renderApp({ as: member });
  await waitFor(() =>
    expect(
      network.requests.some(
        ({ path, status }) => path.includes('/logo/') && status,
      ),
    ).toBe(true),
  );
  await open('Offers');
  await screen.findAllByTestId('offer-card');
  expect(await storedLogos(member)).toEqual([]);
});

test('the screen is bright and awake only while Show in store is in view', async () => {
  const offer = await createOffer(await staff());
  await renderApp({ as: await persona('member') });
  const usual = { brightness: 0.4, overridden: false, awake: false };
  const bright = { brightness: 1, awake: true };
  const becomes = (state) =>
    waitFor(() =>
      expect({ ...display, awake: display.awakeTags.size > 0 }).toMatchObject(
        state,
      ),
    );

  await open('OfferDetail', { id: offer.id });
  await becomes(usual);
  await press('Show in store');
  await becomes(bright);
  await act(async () => appState.change('background'));
  await becomes(usual);
  await act(async () => appState.change('active'));
  await becomes(bright);
  await press('Back');
  await becomes(usual);
});

test('staff share the figures, and withdraw an offer on its first day', async () => {
  const offer = await createOffer(await staff(), { from: 0 });
  await renderApp({ as: await staff() });
  await open('StaffOffer', { id: offer.id });
  await press('Share CSV');
  await waitFor(() =>
    expect(handover.shared).toMatchObject([
      { name: `Uses - ${offer.title}.csv`, mimeType: 'text/csv' },
    ]),
  );
  expect(handover.shared[0].content.toString()).toContain(
    'recorded scans, not checked sales',
  );

  await press('Withdraw');
  await answer('Withdraw this offer?', 'Withdraw');
  await screen.findByText('Withdrawn');
});
