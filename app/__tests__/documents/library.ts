import { screen, waitFor, within } from '@testing-library/react-native';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { publishPdf } from '../../../testing/pdfFixtures';
import { open, renderApp } from '../support/app';
import { press, type } from '../support/forms';
import { guest, staff } from '../support/server';

const published: string[] = [];

/** Publishes a document that is deleted again after the test. */
export async function publish(
  pages: string[] | Uint8Array,
  fields?: Record<string, string>,
) {
  const document = await publishPdf(await staff(), pages, fields);
  published.push(document.id);
  return document;
}

afterEach(async () => {
  for (const id of published.splice(0))
    await (await staff()).delete(`/documents/${id}`);
});

export async function demoDocument(title: string) {
  return (await guest.list('/documents')).find(
    (document) => document.title === title,
  );
}

export async function openLibrary(start?: Parameters<typeof renderApp>[0]) {
  await renderApp(start);
  await open('Regulations');
}

export const card = ({ id }) => within(screen.getByTestId(`document-${id}`));
export const expectOnCard = (document, text: string | RegExp) =>
  waitFor(() => card(document).getByText(text));

export async function save(document) {
  await press(`Save offline: ${document.title}`);
  await expectOnCard(document, 'Saved');
}

export const search = (typed: string) => type('Search titles and text', typed);

/** The extensions of the files that the phone holds for a document. */
export const filesOf = ({ id }) =>
  disk
    .documents()
    .filter((path) => path.includes(id) && !path.includes('preferences'))
    .map((path) => path.split('.').pop())
    .sort();

export const uriOf = ({ id }, extension = 'pdf') =>
  [...disk.files.keys()].find(
    (uri) => uri.includes(id) && uri.endsWith(extension),
  );

export const pdfRequests = ({ id }) =>
  network.requests.filter(({ path }) => path === `/documents/${id}/file`);
