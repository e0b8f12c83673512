import { documentSchema, type LibraryDocument } from '@hunting/core/documents';
import { defineList } from '../../storage/cache';
import type { StaffKind } from '../staffRecords';

const PATH = '/documents';
export const DOCUMENT_SEARCH_PATH = `${PATH}/search`;
export const DOCUMENT_READINGS_PATH = '/staff/document-readings';

export const documentList = defineList({
  name: 'documents',
  item: documentSchema,
  access: 'anyone',
});

export const staffDocuments: StaffKind<LibraryDocument> = {
  path: PATH,
  record: documentSchema,
  list: documentList,
};
