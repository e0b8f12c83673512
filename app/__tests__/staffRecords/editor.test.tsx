import { screen } from '@testing-library/react-native';
import { createOffer } from '../../../testing/offerFixtures';
import { makePdf, uniqueWord } from '../../../testing/pdfFixtures';
import { camera } from '../../__mocks__/device/camera';
import { network } from '../../__mocks__/device/network';
import { handover } from '../../__mocks__/device/handover';
import { goOffline, goOnline, open, renderApp } from '../support/app';
import { answer, press, type } from '../support/forms';
import { staff } from '../support/server';
import { edit, loseReplies } from './kinds';

async function choosePdf(content) {
  const name = `${uniqueWord()}.pdf`;
  handover.document = { name, mimeType: 'application/pdf', content };
  await press(/^Choose a(nother)? PDF/);
  await screen.findByText(name);
}

test('where both changed one field, either text can be kept', async () => {
  const { office, path, stored } = await edit('news');
  await type('Title', 'My title');
  await type('Text', 'My text');
  await office.put(path, { title: 'Their title', body: 'Their text' });
  await press('Save');
  await press('Keep their change: Text');
  expect(screen.getByLabelText('Text')).toHaveDisplayValue('Their text');
  expect(screen.getByText('Their title')).toBeVisible();
  expect(screen.getAllByText('Saving replaces that with yours')).toHaveLength(
    1,
  );

  await press('Back');
  await answer('Discard your changes?', 'Keep editing');
  await press('Save');
  await screen.findByText('News saved');
  expect(await stored()).toMatchObject({
    title: 'My title',
    body: 'Their text',
  });
});

test('a save with no answer after a conflict is not called unsaved', async () => {
  const { office, path } = await edit('news');
  await type('Title', 'My title');
  await office.put(path, { title: 'Their title' });
  await press('Save');
  await screen.findByText('Changed since you opened it');
  loseReplies(2);
  await press('Save');
  await screen.findByText('No answer from the server');
  expect(screen.queryByText(/not saved/i)).not.toBeOnTheScreen();
});

test('a save with no answer stays in doubt offline, and can be typed back', async () => {
  const { stored } = await edit('news');
  await type('Title', 'A slip');
  loseReplies(2);
  await press('Save');
  await screen.findByText('No answer from the server');
  await goOffline();
  await type('Title', 'Hours');
  await press('Save');
  await screen.findByText('No answer from the server');

  await goOnline();
  await press('Save');
  await screen.findByText('A slip');
  await press('Save');
  await screen.findByText('News saved');
  expect(await stored()).toMatchObject({ title: 'Hours' });
});

test('leaving a save that has no answer does not call it unsaved', async () => {
  await edit('news');
  await type('Title', 'Perhaps saved');
  loseReplies(2);
  await press('Save');
  await screen.findByText('No answer from the server');
  // A try that never leaves the phone settles nothing.
  await type('Title', '');
  await press('Save');
  await screen.findByText('Check the fields marked in red.');
  await press('Back');
  await screen.findByText(/has not said whether this was saved/);
  expect(screen.queryByText(/has not been saved/)).not.toBeOnTheScreen();
});

test('Back asks while a save is on its way, and a late answer closes no other screen', async () => {
  await edit('news');
  await type('Title', 'Slow');
  let release;
  const held = new Promise<undefined>((resolve) => (release = resolve));
  network.intercept = ({ method }) => (method === 'PUT' ? held : undefined);
  await press('Save');
  await press('Back');
  await answer('Leave without an answer?', 'Leave');
  await press('Write news');
  await screen.findByLabelText('Title');
  release();
  await screen.findByText('News saved');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a save that a busy server turned away is known not to be saved', async () => {
  await edit('news');
  await type('Title', 'Later');
  const body = { code: 'busy', message: 'The server is busy.' };
  network.intercept = ({ method }) =>
    method === 'PUT' ? { status: 503, body } : undefined;
  await press('Save');
  await screen.findByText('Not saved');
  expect(screen.getByText(body.message)).toBeVisible();
});

test('with no connection the editor offers Retry, never the stored copy', async () => {
  const office = await staff();
  const [contact] = await office.list('/contacts');
  await renderApp({ as: office });
  await open('StaffContacts');
  await screen.findByText(contact.name);
  await goOffline();
  await open('ContactEditor', { id: contact.id });
  await screen.findByText('This could not be loaded');
  await goOnline();
  await press('Retry');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue(contact.name);
});

test('a refused PDF saves nothing, and a good one whose reply is lost makes one version', async () => {
  const { stored } = await edit('documents');
  const before = await stored();
  await type('Title', 'Second edition');
  await choosePdf('Not a PDF');
  await press('Save');
  await screen.findByText('What changed is required');
  await type('What changed', 'The limit');
  await press('Save');
  await screen.findByText('Not saved');
  // Beside the file, and beside Save.
  expect(screen.getAllByText(/not a PDF/)).toHaveLength(2);
  expect(await stored()).toEqual(before);

  await choosePdf(Buffer.from(await makePdf(['Two a day'])));
  loseReplies(1);
  await press('Save');
  await screen.findByText('Document saved');
  expect(await stored()).toMatchObject({
    title: 'Second edition',
    change_note: 'The limit',
    version: 2,
  });
});

test('a news picture that the device cannot read is blamed, and nothing is saved', async () => {
  const { stored } = await edit('news');
  const before = await stored();
  await type('Title', 'With a picture');
  camera.next = [{ width: 64, height: 48, damaged: true }];
  await press('Choose a picture');
  await screen.findByText('Remove picture');
  await press('Save');
  await screen.findAllByText(/cannot read that picture/);
  expect(await stored()).toEqual(before);
});

test('a sponsor whose logo is refused is not added', async () => {
  const office = await staff();
  const name = uniqueWord();
  await renderApp({ as: office });
  await open('SponsorEditor');
  await type('Name', name);
  // What the fake picker gives is no picture until it is shrunk, and a logo is sent as picked.
  await press('Choose a picture');
  await screen.findByText('Remove picture');
  await press('Save');
  await screen.findByText('Check the fields marked in red.');
  expect(await office.list('/staff/sponsors')).not.toContainEqual(
    expect.objectContaining({ name }),
  );
});

test('a category keeps its comma, and a blank position is shown blank', async () => {
  const { office, stored } = await edit('competitions');
  await type('Categories', 'Calibre 5,6 mm\nJunior; under 18\n');
  await press('Save');
  await screen.findByText('Competition saved');
  expect((await stored()).categories).toEqual([
    'Calibre 5,6 mm',
    'Junior; under 18',
  ]);

  const { id } = await office.post('/contacts', {
    name: 'Vet',
    group: 'other',
    phone_e164: '999000056',
  });
  await open('ContactEditor', { id });
  expect(await screen.findByLabelText(/^Position/)).toHaveDisplayValue('');
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    '999 00 00 56',
  );
});

test('an offer is withdrawn though the reply is lost', async () => {
  const office = await staff();
  const { id } = await createOffer(office);
  await renderApp({ as: office });
  await open('StaffOffer', { id });
  loseReplies(1);
  await press('Withdraw');
  await answer('Withdraw this offer?', 'Withdraw');
  await screen.findByText('Withdrawn');
  expect(screen.queryByText('Not withdrawn')).not.toBeOnTheScreen();
});
