import type { ReactElement } from 'react';
import { readRegister } from '../../api/groundRegister';
import {
  ColumnPickers,
  FileStep,
  SkippedRow,
  useGroundFile,
} from '../../components/GroundFile';
import { Button, Card, Notice, Screen } from '../../components/ui';
import { strings } from '../../i18n';
import { Review } from './Review';

export function RegisterImportScreen(): ReactElement {
  const words = strings.grounds.register;
  const reading = useGroundFile(readRegister);
  const { result } = reading;
  if (!result?.report)
    return (
      <FileStep
        reading={reading}
        title={words.prompt}
        hint={words.promptHint}
      />
    );

  const { report, counts } = result;
  const fileCard = (
    <Card title={reading.file?.name}>
      {report.code_field === null && (
        <Notice tone="warning" message={words.needsCode} />
      )}
      <ColumnPickers report={report} onChange={reading.reread} />
      <SkippedRow skipped={report.skipped} />
      <Button
        variant="text"
        label={strings.grounds.file.chooseAnother}
        onPress={reading.pick}
      />
    </Card>
  );
  return report.code_field !== null && counts ? (
    <Review
      importId={result.id}
      counts={{ ...counts, to_check: result.to_check }}
      fileCard={fileCard}
    />
  ) : (
    <Screen>{fileCard}</Screen>
  );
}
