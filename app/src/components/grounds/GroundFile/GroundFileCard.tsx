import type { FileReport } from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import { ColumnPicker, FileCard, type MapFile } from '../../mapFiles';

interface Props {
  reading: MapFile<unknown>;
  report: FileReport;
  needsCode?: boolean;
}

export function GroundFileCard({ needsCode, ...file }: Props): ReactElement {
  const words = strings.grounds.file;
  const { fields, code_field } = file.report;
  return (
    <FileCard {...file} inUse={words.codeInUse(code_field)} asks={needsCode}>
      {fields.length > 0 && (
        <ColumnPicker
          {...file}
          choice="code_field"
          label={words.codeColumn}
          value={code_field}
        />
      )}
    </FileCard>
  );
}
