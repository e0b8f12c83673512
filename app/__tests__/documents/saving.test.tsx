import { act, screen, waitFor } from '@testing-library/react-native';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { disk } from '../../__mocks__/device/disk';
import { streams } from '../../__mocks__/expo/fetch';
import { pdfLog } from '../../__mocks__/react-native-pdf';
import {
  makePdf,
  publishVersion,
  uniqueWord,
} from '../../../testing/pdfFixtures';
import {
  goOffline,
  goOnline,
  open,
  reopenApp,
  restartApp,
} from '../support/app';
import { answer, press } from '../support/forms';
import { persona, staff } from '../support/server';
import {
  card,
  demoDocument,
  expectOnCard,
  filesOf,
  openLibrary,
  pdfRequests,
  publish,
  save,
  uriOf,
} from './library';

const COMPLETE = ['json', 'pdf', 'text'];
const sampleAct = () => demoDocument('Sample Hunting Act');
const stopPdf = ({ size_bytes }, then: 'cut' | 'hang') => {
  const afterBytes = Math.floor(size_bytes * 0.9);
  streams.stops.push({ path: /\/file$/, afterBytes, then });
  return afterBytes;
};

test('acceptance check 9: a document saved offline displays in airplane mode', async () => {
  const document = await sampleAct();
  await openLibrary();
  await save(document);
  await goOffline();
  await press(/^Sample Hunting Act/);
  await screen.findByText('PDF page 1 of 4');

  await restartApp(() => {
    disk.moveContainer();
    disk.emptyCache();
  });
  await open('Regulations');
  await expectOnCard(document, 'Saved');
  await press(/^Sample Hunting Act/);
  await screen.findByText('PDF page 1 of 4');
});

test("a document is fetched with its member's token, outlives sign-out, and goes when it is removed", async () => {
  const document = await sampleAct();
  const member = await persona('member');
  await openLibrary({ as: member });
  await save(document);
  expect(pdfRequests(document).at(-1).headers.authorization).toBe(
    `Bearer ${member.token}`,
  );
  await open('Profile');
  await press('Sign out');
  await answer('Sign out?', 'Sign out');
  await waitFor(() => expect(disk.values.has('profile')).toBe(false));
  await restartApp();
  await open('Regulations');
  await expectOnCard(document, 'Saved');

  await press(`Remove: ${document.title}`);
  await answer('Remove this copy?', 'Remove');
  await screen.findByRole('button', {
    name: `Save offline: ${document.title}`,
  });
  await waitFor(() => expect(filesOf(document)).toEqual([]));
});

test('a category is saved after its size is shown, without what no longer applies', async () => {
  const current = await demoDocument('Sample order for this season');
  const replaced = await demoDocument('Sample order for last season');
  await openLibrary();
  await press('Read with no signal');
  const choice = await screen.findByRole('button', { name: 'Season orders' });
  expect(choice).toHaveTextContent(/1 document, \d+ KB/);
  await press('Season orders');
  await expectOnCard(current, 'Saved');
  expect(card(replaced).getByText('Replaced')).toBeOnTheScreen();
  expect(filesOf(replaced)).toEqual([]);
  expect(screen.getByText(/^\d+ KB used on this phone/)).toBeOnTheScreen();
});

test('a download cut at 90% fetches only the rest, also after a restart', async () => {
  const document = await publish(
    await makePdf(['Large'], { padding: 300_000 }),
  );
  const had = stopPdf(document, 'hang');
  await openLibrary();
  await press(`Save offline: ${document.title}`);
  await waitFor(() => expect(pdfRequests(document)[0].replyBytes).toBe(had));
  await goOffline();
  await expectOnCard(document, /^No signal/);
  expect(filesOf(document)).not.toContain('pdf');

  await restartApp(() => network.goOnline('cellular'));
  await open('Regulations');
  await expectOnCard(document, 'Saved');
  const answered = pdfRequests(document).filter(({ status }) => status);
  expect(answered.map(({ replyBytes }) => replyBytes)).toEqual([
    had,
    document.size_bytes - had,
  ]);
  await waitFor(() => expect(filesOf(document)).toEqual(COMPLETE));
});

test('a cancelled download leaves nothing, and does not come back', async () => {
  const document = await sampleAct();
  const had = stopPdf(document, 'hang');
  await openLibrary();
  await press(`Save offline: ${document.title}`);
  await waitFor(() => expect(pdfRequests(document)[0].replyBytes).toBe(had));
  await waitFor(() => expect(filesOf(document)).toContain('text'));
  await press(`Cancel: ${document.title}`);
  await waitFor(() => expect(filesOf(document)).toEqual([]));
  await restartApp();
  await open('Regulations');
  await screen.findByRole('button', {
    name: `Save offline: ${document.title}`,
  });
  expect(filesOf(document)).toEqual([]);
});

test('text goes to files, and a failed read loses no copy', async () => {
  const word = uniqueWord();
  const document = await publish([word]);
  await openLibrary();
  await save(document);
  expect([...disk.values.values()].join()).not.toContain(word);

  await restartApp(() => (disk.unreadable = /documents\/.*json$/));
  await open('Regulations');
  await screen.findByTestId(`document-${document.id}`);
  expect(filesOf(document)).toEqual(COMPLETE);
  disk.unreadable = null;
  await reopenApp();
  await expectOnCard(document, 'Saved');
});

test.each(['before', 'during'])(
  'a phone that fills up %s a download says so and keeps no part',
  async (when) => {
    const document = await sampleAct();
    await openLibrary();
    await screen.findByTestId(`document-${document.id}`);
    disk.full = when === 'before';
    network.intercept = ({ path }) =>
      void (disk.full ||= path.endsWith('/file'));
    await press(`Save offline: ${document.title}`);
    await expectOnCard(document, /not enough space/);
    expect(card(document).queryByText('Saved')).toBeNull();
    await waitFor(() =>
      expect(filesOf(document).filter((kind) => kind !== 'json')).toEqual([]),
    );

    network.intercept = null;
    disk.full = false;
    await press(`Retry: ${document.title}`);
    await expectOnCard(document, 'Saved');
  },
);

test.each([
  ['a portal’s page', () => CAPTIVE_PORTAL, /^No signal/],
  ['an error page', () => ({ status: 404, body: 'Not found' }), /^No signal/],
  ['half a file', () => ({ status: 200, body: '%PDF-1.3' }), /arrived damaged/],
  [
    'other bytes of the right size',
    (size) => ({ status: 200, body: 'x'.repeat(size) }),
    /arrived damaged/,
  ],
])('%s is never saved as the PDF', async (_, reply, message) => {
  const document = await sampleAct();
  network.intercept = ({ path }) =>
    path.endsWith('/file') ? reply(document.size_bytes) : undefined;
  await openLibrary();
  await press(`Save offline: ${document.title}`);
  await expectOnCard(document, message);
  expect(filesOf(document)).not.toContain('pdf');
  expect(card(document).queryByText('Saved')).toBeNull();
});

test('a missing copy is noticed at the start, and offered again', async () => {
  const document = await sampleAct();
  await openLibrary();
  await save(document);
  await restartApp(() => disk.files.delete(uriOf(document)));
  await open('Regulations');
  await expectOnCard(document, 'Copy damaged');
  await press(`Save again: ${document.title}`);
  await expectOnCard(document, 'Saved');
});

test('a copy with one changed byte is not shown, and is fetched again once there is a signal', async () => {
  const document = await sampleAct();
  await openLibrary();
  await save(document);
  await goOffline();
  disk.files.get(uriOf(document))[500] ^= 1;
  await open('DocumentViewer', { id: document.id });
  await screen.findByText('The saved copy is missing or damaged');
  expect(pdfLog.loads).toEqual([]);
  await goOnline('cellular');
  await screen.findByText('PDF page 1 of 4');
});

test('a new version waits for Wi-Fi, and the old copy is readable until it is verified', async () => {
  const document = await publish(['One a day']);
  await openLibrary();
  await save(document);
  await goOnline('cellular');
  const revised = await publishVersion(
    await staff(),
    document.id,
    ['Cover', 'Two a day'],
    'The limit has changed.',
  );
  await reopenApp();
  await expectOnCard(document, 'Update available');
  await expectOnCard(document, /^Waiting for Wi-Fi/);
  await open('DocumentViewer', { id: document.id });
  await screen.findByText(/older version. The limit has changed./);
  await screen.findByText('PDF page 1 of 1');
  expect(pdfRequests(document)).toHaveLength(1);

  const had = stopPdf(revised, 'hang');
  await goOnline('wifi');
  await waitFor(() => expect(pdfRequests(document)[1].replyBytes).toBe(had));
  expect(screen.getByText('PDF page 1 of 1')).toBeOnTheScreen();
  await act(async () => network.cut());
  await screen.findByText('PDF page 1 of 2');
  expect(screen.queryByText(/older version/)).toBeNull();
  await waitFor(() => expect(filesOf(document)).toEqual(COMPLETE));
});

test('a replaced or deleted document stays on the phone, and never as current', async () => {
  const [replaced, deleted] = [
    await publish(['Old']),
    await publish(['Mistake']),
  ];
  await openLibrary();
  await save(replaced);
  await save(deleted);
  const replacement = await publish(['New', 'Annex'], {
    replaces_id: replaced.id,
  });
  await (await staff()).delete(`/documents/${deleted.id}`);
  await reopenApp();
  await expectOnCard(replacement, 'Saved');

  await goOffline();
  await restartApp();
  await open('Regulations');
  await expectOnCard(replaced, 'Replaced');
  await expectOnCard(deleted, 'Withdrawn');
  await open('DocumentViewer', { id: deleted.id });
  await screen.findByText(/has withdrawn this document/);
  await screen.findByText('PDF page 1 of 1');
  await open('DocumentViewer', { id: replaced.id });
  await press('Open the current one');
  await screen.findByText('PDF page 1 of 2');
});
