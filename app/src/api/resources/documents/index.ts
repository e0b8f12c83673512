import {
  documentSchema,
  type DocumentChange,
  type DocumentInput,
  type LibraryDocument,
} from '@hunting/core/documents';
import type { PickedDocument } from '../../../helpers/files/pickDocument';
import { defineList, removeRow, saveRows } from '../../storage/cache';
import { request, requestDone, upload } from '../../transport/client';
import { savingCall } from '../editableList';
import { refreshPaths } from '../../storage/queryClient';

const PATH = '/documents';
export const DOCUMENT_SEARCH_PATH = `${PATH}/search`;
/** The server reads the whole PDF before it answers. */
const READING_DEADLINE_MS = 180_000;

export const documentList = defineList({
  name: 'documents',
  path: PATH,
  item: documentSchema,
  access: 'anyone',
});

export function refreshDocuments(): void {
  void refreshPaths(PATH);
}

/** A change to one document can change the standing of another, so the list is asked for too. */
async function keep(
  answer: Promise<LibraryDocument>,
): Promise<LibraryDocument> {
  const document = await answer;
  await saveRows(documentList, [document]);
  refreshDocuments();
  return document;
}

export function uploadPdf(
  target:
    | { details: DocumentInput; writeKey: string }
    | { id: string; change_note: string },
  { uri, name }: PickedDocument,
  onProgress: (fraction: number) => void,
): Promise<LibraryDocument> {
  const creating = 'details' in target;
  const fields = creating
    ? target.details
    : { change_note: target.change_note };
  return keep(
    upload({
      ...(creating
        ? savingCall(PATH, target)
        : { path: `${PATH}/${target.id}/versions` }),
      fields: Object.fromEntries(
        Object.entries(fields).map(([field, value]) => [
          field,
          value?.toString(),
        ]),
      ),
      file: { uri, name, type: 'application/pdf' },
      schema: documentSchema,
      deadlineMs: READING_DEADLINE_MS,
      onProgress,
    }),
  );
}

export function changeDocument(
  id: string,
  body: DocumentChange,
): Promise<LibraryDocument> {
  return keep(
    request({
      method: 'PUT',
      path: `${PATH}/${id}`,
      body,
      schema: documentSchema,
    }),
  );
}

export async function deleteDocument(id: string): Promise<void> {
  await requestDone({ method: 'DELETE', path: `${PATH}/${id}` });
  await removeRow(documentList, id);
  refreshDocuments();
}
