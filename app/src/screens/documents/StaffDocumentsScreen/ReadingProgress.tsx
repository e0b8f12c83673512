import type { DocumentReading } from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { ProgressBar, Stack, Text } from '../../../components/ui';
import { strings } from '../../../i18n';

/** How far the server has come with a document's text, or what it could not read. */
export function ReadingProgress({
  reading,
}: {
  reading?: DocumentReading;
}): ReactElement | null {
  if (!reading) return null;
  const { state, pages, pages_done, failed_pages } = reading;
  const text = strings.documents.staff.reading;
  if (state === 'waiting') return <Text variant="caption">{text.waiting}</Text>;
  if (state === 'recognising')
    return (
      <Stack gap="xs">
        <ProgressBar label={text.label} progress={pages_done / pages} />
        <Text variant="caption">{text.progress(pages_done, pages)}</Text>
      </Stack>
    );
  return (
    <Text variant="label" tone="danger">
      {state === 'failed' ? text.failed : text.failedPages(failed_pages)}
    </Text>
  );
}
