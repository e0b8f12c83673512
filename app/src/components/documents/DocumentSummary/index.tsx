import { formatDay } from '@hunting/core/dates';
import {
  documentCategories,
  downloadSizeOf,
  type LibraryDocument,
} from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { formatSize } from '../../../helpers/files/formatSize';
import { strings } from '../../../i18n';
import type { DocumentCopy } from '../../../reducers/documents';
import { Stack, Text, type Section } from '../../ui';
import { DocumentBadges } from './DocumentBadges';

export { DocumentBadges };

export function sectionsByCategory(
  documents: LibraryDocument[],
): Section<LibraryDocument>[] {
  return documentCategories.map((category) => ({
    title: strings.documents.categories[category],
    items: documents.filter((document) => document.category === category),
  }));
}

interface Props {
  document: LibraryDocument;
  copy?: DocumentCopy;
}

export function DocumentHeading({
  document,
}: Pick<Props, 'document'>): ReactElement {
  const { in_force_from: from, in_force_to: to } = document;
  const facts = [
    formatDay(document.published_on),
    strings.documents.pages(document.page_count),
    formatSize(downloadSizeOf(document)),
  ];
  return (
    <Stack gap="xs">
      <Text variant="title">{document.title}</Text>
      <Text variant="caption">{facts.join(' · ')}</Text>
      {(from ?? to) !== null && (
        <Text variant="caption">
          {strings.documents.inForce(
            from && formatDay(from),
            to && formatDay(to),
          )}
        </Text>
      )}
    </Stack>
  );
}

export function DocumentSummary({ document, copy }: Props): ReactElement {
  return (
    <Stack gap="sm">
      <DocumentHeading document={document} />
      <DocumentBadges document={document} copy={copy} />
    </Stack>
  );
}
