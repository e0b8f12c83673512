import type { ReactElement } from 'react';
import { formatSize } from '../../../helpers/files/formatSize';
import { strings } from '../../../i18n';
import type { Download } from '../../../reducers/downloads';
import { ProgressBar, Stack, Text } from '../../ui';

interface Props {
  label: string;
  download: Pick<Download, 'status' | 'received' | 'total' | 'problem'>;
}

/** How far a download has come, what it waits for, or why it failed. */
export function DownloadProgress({ label, download }: Props): ReactElement {
  const { status, received, total, problem } = download;
  const { problems, progress, statuses } = strings.downloads;
  if (status === 'failed')
    return (
      <Text role="alert" variant="label" tone="danger">
        {statuses.failed}. {problem && problems[problem]}
      </Text>
    );
  return (
    <Stack gap="xs">
      <ProgressBar label={label} progress={received / (total || 1)} />
      <Text variant="caption">
        {statuses[status]} · {progress(formatSize(received), formatSize(total))}
      </Text>
    </Stack>
  );
}
