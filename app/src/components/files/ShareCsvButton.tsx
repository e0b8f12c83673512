import type { ReactElement } from 'react';
import { useExport } from '../../hooks/files/useExport';
import { strings } from '../../i18n';
import { Button } from '../ui';

interface Props {
  path: string;
  fileName: string;
}

/** Fetches a CSV file from the server and opens the share sheet with it. */
export function ShareCsvButton({ path, fileName }: Props): ReactElement {
  const { run, running } = useExport();
  return (
    <Button
      variant="secondary"
      icon="share-variant-outline"
      label={strings.offers.staff.shareCsv}
      loading={running}
      onPress={() => run({ format: 'csv', path, name: fileName })}
    />
  );
}
