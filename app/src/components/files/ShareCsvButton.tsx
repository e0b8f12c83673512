import type { ReactElement } from 'react';
import { fetchFile } from '../../api/transport/fetchFile';
import { shareFile } from '../../helpers/files/shareFile';
import { useAction } from '../../hooks/data/useAction';
import { strings } from '../../i18n';
import { Button } from '../ui';

const CSV = 'text/csv';

interface Props {
  path: string;
  fileName: string;
}

/** Fetches a CSV file from the server and opens the share sheet with it. */
export function ShareCsvButton({ path, fileName }: Props): ReactElement {
  const text = strings.offers.staff;
  const { run, running } = useAction(text.notShared, async () =>
    shareFile({
      name: fileName,
      mimeType: CSV,
      content: await fetchFile(path, {}, CSV),
    }),
  );
  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label={text.shareCsv}
      loading={running}
      onPress={run}
    />
  );
}
