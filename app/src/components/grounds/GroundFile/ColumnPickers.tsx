import {
  type FileReport,
  type ImportChoices,
  NO_COLUMN,
} from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import { Select } from '../../form';

interface Props {
  report: FileReport;
  onChange: (choices: ImportChoices) => void;
}

export function ColumnPickers({ report, onChange }: Props): ReactElement {
  const words = strings.grounds.file;
  const options = report.fields.map((field) => ({
    value: field,
    label: words.column(field, report.examples[field] ?? ''),
  }));
  const pickers = [
    ['name_field', words.nameColumn],
    ['code_field', words.codeColumn],
  ] as const;
  return (
    <>
      {pickers.map(([choice, label]) => (
        <Select
          key={choice}
          label={label}
          options={options}
          noneLabel={words.noColumn}
          value={report[choice]}
          onChange={(field) => {
            if (field !== report[choice])
              onChange({ [choice]: field ?? NO_COLUMN });
          }}
        />
      ))}
    </>
  );
}
