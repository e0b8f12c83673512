import { hash } from 'node:crypto';
import { writeTextFile } from '@hunting/core/documents';
import { screen, waitFor } from '@testing-library/react-native';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { streams } from '../../__mocks__/expo/fetch';
import { uniqueWord } from '../../../testing/pdfFixtures';
import { pdfOf, ribbon } from '../../../testing/scanFixtures';
import { ReadingProgress } from '../../src/screens/documents/StaffDocumentsScreen/ReadingProgress';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  renderPart,
  restartApp,
} from '../support/app';
import { press } from '../support/forms';
import { staff } from '../support/server';
import {
  card,
  filesOf,
  openLibrary,
  pdfRequests,
  publish,
  save,
  search,
  uriOf,
} from './library';

const textRequests = ({ id }) =>
  network.requests.filter(({ path }) => path === `/documents/${id}/text`);

/** Makes the saved copy one from before the server read the PDF again. */
function giveOlderText(document, page: string) {
  const text = Buffer.from(writeTextFile({ outline: [], pages: [page] }));
  const older = {
    ...document,
    text_path: `/documents/${document.id}/text?version=1`,
    text_sha256: hash('sha256', text),
    text_size_bytes: text.length,
  };
  const [textUri, recordUri] = ['text', 'json'].map((end) =>
    uriOf(document, end),
  );
  const record = JSON.parse(String(disk.read(recordUri)));
  disk.files.delete(textUri);
  disk.write(
    textUri.replace(/\w+\.text$/, `${older.text_sha256.slice(0, 16)}.text`),
    text,
  );
  disk.write(
    recordUri,
    Buffer.from(JSON.stringify({ ...record, document: older, latest: older })),
  );
}

test('a saved copy gets a better text unseen and without its PDF, also while it is open', async () => {
  const word = uniqueWord();
  const document = await publish([`Zorzal ${word}`]);
  await openLibrary();
  await save(document);
  await waitFor(() => expect(filesOf(document)).toHaveLength(3));
  const before = textRequests(document).length;

  streams.stops.push({ path: /\/text$/, afterBytes: 10, then: 'hang' });
  await restartApp(() => {
    giveOlderText(document, 'Gluedwords');
    network.goOnline('cellular');
  });
  await open('Regulations');
  await waitFor(() =>
    expect(textRequests(document)[before].replyBytes).toBe(10),
  );
  await goOffline();
  expect(card(document).getByText('Saved')).toBeOnTheScreen();
  expect(card(document).queryByText(/Update|No signal|Waiting/)).toBeNull();
  await open('DocumentViewer', { id: document.id });
  await screen.findByText('PDF page 1 of 1');
  await press('Text view');
  await screen.findByText('Gluedwords');

  await goOnline('cellular');
  await screen.findByText(`Zorzal ${word}`);
  await waitFor(() =>
    expect(filesOf(document)).toEqual(['json', 'pdf', 'text']),
  );
  expect(pdfRequests(document)).toHaveLength(1);

  await restartApp(() => network.goOffline());
  await open('Regulations');
  await search(word);
  await screen.findByText(`${document.title} · Page 1`);
});

test('staff see how many scanned pages have been read', async () => {
  await renderPart(
    <ReadingProgress
      reading={{
        document_id: '',
        state: 'recognising',
        pages: 8,
        pages_done: 2,
        failed_pages: [],
      }}
    />,
  );
  expect(screen.getByText('Reading scans: 2 of 8 pages')).toBeOnTheScreen();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 25 });
});

test("the staff's list follows the server's reading, and names a page that failed", async () => {
  await renderApp({ as: await staff() });
  await publish(await pdfOf(ribbon));
  await open('StaffDocuments');
  await screen.findByText(
    /^Page 1 could not be read/,
    {},
    { timeout: 150_000 },
  );
}, 180_000);
