import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Text } from 'react-native';
import { disk } from '../../__mocks__/device/disk';
import { handover } from '../../__mocks__/device/handover';
import { network } from '../../__mocks__/device/network';
import { pdfLog } from '../../__mocks__/react-native-pdf';
import { makePdf, uniqueWord } from '../../../testing/pdfFixtures';
import { pdfOf, scanned } from '../../../testing/scanFixtures';
import { useSeasonOrdersReadiness } from '../../src/hooks/documents/useSeasonOrdersReadiness';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  renderPart,
  reopenApp,
  restartApp,
} from '../support/app';
import { press } from '../support/forms';
import { guest, staff } from '../support/server';
import {
  demoDocument,
  openLibrary,
  publish,
  save,
  search,
  uriOf,
} from './library';

const ORDER = 'Sample order for this season';
const hitsShown = () =>
  screen
    .queryAllByText(/ · Page \d+$/)
    .map((hit) => hit.props.children.join(''));

async function openOrder() {
  const document = await demoDocument(ORDER);
  await renderApp();
  await open('DocumentViewer', { id: document.id });
  await screen.findByText('PDF page 1 of 4');
  return document;
}

test('search covers everything online, and the saved documents offline, and opens at the page', async () => {
  const order = await demoDocument(ORDER);
  await openLibrary();
  await save(order);
  await search('WILD BOAR jabali');
  await waitFor(() =>
    expect(hitsShown()).toEqual([
      `${ORDER} · Page 3`,
      'Sample order for last season · Page 3',
    ]),
  );

  await goOffline();
  await screen.findByText(/searches inside your 1 saved document only/);
  await waitFor(() => expect(hitsShown()).toEqual([`${ORDER} · Page 3`]));
  expect(screen.getByText('Wild boar (jabalí')).toHaveStyle({
    fontWeight: '700',
  });
  await press(/Page 3/);
  await screen.findByText('PDF page 3 of 4');
});

test('with no signal, a hit in a table is one row with its headings, in the text view too', async () => {
  await openLibrary();
  await save(await demoDocument(ORDER));
  await goOffline();
  await search('limit hare');
  await press(/Page 2/);
  await screen.findByText('PDF page 2 of 4');
  await screen.findByText(
    /^Species: Hare · Opens: [^·]+ · Closes: [^·]+ · Bag limit: 1 a day$/,
  );
  await press('Text view');
  const row = (await screen.findAllByTestId('table-row')).find((row) =>
    within(row).queryByText('Hare'),
  );
  expect(row).toHaveTextContent(/^SpeciesHareOpens.*Bag limit1 a day$/);
});

test('a hit on a scan is marked and opens the picture, even for a reader of the text view', async () => {
  const { id } = await publish(
    await pdfOf(
      scanned('Queda prohibida la captura\ndel urogallo en toda la provincia'),
    ),
  );
  await waitFor(
    async () =>
      expect(
        (await guest.get('/documents/search?q=urogallo')).items,
      ).toMatchObject([{ document_id: id }]),
    { timeout: 90_000, interval: 250 },
  );
  await openOrder();
  await press('Text view');
  await open('Regulations');
  await search('urogallo');
  await screen.findByText('Read from a scan');
  await press(/Page 1/);
  await screen.findByText('PDF page 1 of 1');
  await press('Text view');
  await screen.findByText(/^This text was read from a scan/);
  expect(screen.queryByText('PDF page 1 of 1')).toBeNull();
}, 120_000);

test('on a link that never answers, the saved documents do', async () => {
  await openLibrary();
  await save(await demoDocument(ORDER));
  network.intercept = () => 'hang';
  await search('lead shot');
  await waitFor(() => expect(hitsShown()).toEqual([`${ORDER} · Page 4`]));
});

test('a title is found without its accents, and the Saved filter leaves it out', async () => {
  const word = uniqueWord();
  await publish(['Text'], { title: `Órdenes ${word}` });
  await openLibrary();
  await search(`ordenes ${word}`);
  await screen.findByText('Titles');
  expect(screen.getByText(`Órdenes ${word}`)).toBeOnTheScreen();
  await press('Saved', 'radio');
  await screen.findByText(/^Nothing found/);
});

test('the viewer gets a local file and trusts no certificate', async () => {
  await openOrder();
  expect(pdfLog.loads).toMatchObject([
    { trustAllCerts: false, source: { uri: expect.stringMatching(/^file:/) } },
  ]);
});

test('turning pages, bookmarking, searching and refreshing do not load it again', async () => {
  await openOrder();
  await press('Next page');
  await press('Bookmark this page');
  await press('Find in this document');
  fireEvent.changeText(
    await screen.findByLabelText('Find in this document'),
    'wild boar',
  );
  await screen.findByText('PDF page 3 of 4');
  await screen.findByText('1 of 2 pages');
  await press('Next hit');
  await screen.findByText('PDF page 4 of 4');
  await press('Previous hit');
  await screen.findByText('PDF page 3 of 4');
  await reopenApp();
  await goOffline();
  expect(pdfLog.loads).toHaveLength(1);

  await press('Zoom in');
  await waitFor(() =>
    expect(pdfLog.loads[1]).toMatchObject({ page: 3, scale: 1.5 }),
  );
});

test('contents, go to page, bookmarks and the text view; it reopens where it was left', async () => {
  const { id } = await openOrder();
  await press('Contents and bookmarks');
  await press('Article 5. Woodcock, Page 2');
  await screen.findByText('PDF page 2 of 4');
  await press('Bookmark this page');

  await press('Page 2 of 4. Go to page');
  fireEvent.changeText(await screen.findByLabelText('Page number'), '5');
  await press('Go');
  expect(
    screen.getByText('PDF page 2 of 4', { includeHiddenElements: true }),
  ).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Page number'), '4');
  await press('Go');
  await press('Text view');
  await screen.findByText(/^Lead shot may not be fired/);
  await waitFor(() =>
    expect(disk.values.has('public/preferences/reading-style')).toBe(true),
  );

  await restartApp();
  await open('DocumentViewer', { id });
  await screen.findByText(/^Lead shot may not be fired/);
  await press('Contents and bookmarks');
  await press('Bookmarks', 'radio');
  await press('Section 2. Small game, Page 2');
  await screen.findByText(/^Each woodcock is entered/);
});

test('Share hands over the PDF under its title', async () => {
  const document = await openOrder();
  await press('Save, share and details');
  await press('Share or print');
  await waitFor(() => expect(handover.shared).toHaveLength(1));
  expect(handover.shared[0]).toMatchObject({
    name: `${ORDER}.pdf`,
    mimeType: 'application/pdf',
  });
  expect(
    handover.shared[0].content.equals(await guest.bytes(document.file_path)),
  ).toBe(true);
});

test('a document that is not saved says so offline, and opens when the signal is back', async () => {
  await openLibrary();
  await screen.findByText(ORDER);
  await goOffline();
  await press(new RegExp(`^${ORDER}`));
  await screen.findByText('This document is not on your phone');
  await goOnline('cellular');
  await screen.findByText('PDF page 1 of 4');
});

test('readiness is judged from the season orders’ files, and fixed', async () => {
  let readiness;
  function Probe() {
    readiness = useSeasonOrdersReadiness();
    return (
      <Text>{`${readiness.status} ${readiness.missing}/${readiness.total}`}</Text>
    );
  }
  const order = await demoDocument(ORDER);
  await renderPart(<Probe />);
  await screen.findByText('missing 1/1');
  await act(() => readiness.fix());
  await screen.findByText('ready 0/1');

  await restartApp(() => (disk.files.get(uriOf(order))[500] ^= 1));
  await screen.findByText('missing 1/1');
  await waitFor(() =>
    expect(String(disk.read(uriOf(order, 'json')))).toContain('"damaged":true'),
  );
  await screen.findByText('missing 1/1');
  await act(() => readiness.fix());
  await screen.findByText('ready 0/1');
});

test('staff publish a version: a refusal stands beside the file, and what they typed stays', async () => {
  const document = await publish(['First']);
  await renderApp({ as: await staff() });
  await open('StaffDocuments');
  await press(new RegExp(`^${document.title}`));
  handover.document = {
    name: 'order.pdf',
    mimeType: 'application/pdf',
    content: 'Not a PDF',
  };
  await press('Choose a PDF');
  await screen.findByText('order.pdf');
  await press('Save');
  await screen.findByText('What changed is required');
  fireEvent.changeText(screen.getByLabelText('What changed'), 'New dates');
  await press('Save');
  await screen.findAllByText(/This file is not a PDF/);

  handover.document = {
    name: 'second.pdf',
    mimeType: 'application/pdf',
    content: await makePdf(['Second', 'Annex']),
  };
  await press('Choose another PDF');
  await screen.findByText('second.pdf');
  await press('Save');
  await screen.findByText('Document saved');
  expect(await demoDocument(document.title)).toMatchObject({
    version: 2,
    page_count: 2,
    change_note: 'New dates',
  });
});
