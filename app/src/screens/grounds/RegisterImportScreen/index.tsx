import type { ReactElement } from 'react';
import { readRegister } from '../../../api/resources/grounds/register';
import { GroundFileCard } from '../../../components/grounds/GroundFile';
import { FileStep, useMapFile } from '../../../components/mapFiles';
import { Notice, Screen } from '../../../components/ui';
import { strings } from '../../../i18n';
import { Review } from './Review';

export function RegisterImportScreen(): ReactElement {
  const words = strings.grounds.register;
  const reading = useMapFile(readRegister);
  const { result } = reading;
  if (!result?.report)
    return (
      <FileStep
        reading={reading}
        title={words.prompt}
        message={`${strings.grounds.file.formats} ${words.promptHint}`}
      />
    );

  const { report, counts } = result;
  const fileCard = (
    <GroundFileCard
      reading={reading}
      report={report}
      needsCode={report.code_field === null}
    />
  );
  return report.code_field !== null && counts ? (
    <Review
      importId={result.id}
      counts={{ ...counts, to_check: result.to_check, unread: result.unread }}
      fileCard={fileCard}
      onReread={() => reading.reread({})}
    />
  ) : (
    <Screen>
      <Notice tone="warning" message={words.needsCode} />
      {fileCard}
    </Screen>
  );
}
