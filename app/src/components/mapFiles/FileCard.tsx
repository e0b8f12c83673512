import { type FileReport, NO_COLUMN } from '@hunting/core/grounds';
import type { ReactElement, ReactNode } from 'react';
import { strings } from '../../i18n';
import { Select } from '../form';
import { Card, Divider, IconButton, Row, Text } from '../ui';
import { FoldedFields } from './FoldedFields';
import { EncodingPicker, EpsgField } from './readingFields';
import { SkippedRow } from './SkippedRow';
import { styles } from './styles';
import type { MapFile } from './useMapFile';

interface FileProps {
  reading: MapFile<unknown>;
  report: Omit<FileReport, 'code_field'> & { skipped_count?: number };
}

export function ColumnPicker({
  reading,
  report,
  choice,
  label,
  value,
}: FileProps & {
  choice: 'name_field' | 'code_field';
  label: string;
  value: string | null;
}): ReactElement {
  const words = strings.mapFiles;
  return (
    <Select
      label={label}
      options={report.fields.map((field) => ({
        value: field,
        label: words.column(field, report.examples[field] ?? ''),
      }))}
      noneLabel={words.noColumn}
      value={value}
      onChange={(field) => {
        if (field !== value) reading.reread({ [choice]: field ?? NO_COLUMN });
      }}
    />
  );
}

interface Props extends FileProps {
  /** The pickers of columns other than the name's. */
  children?: ReactNode;
  /** What those say at present. */
  inUse?: string | undefined;
  /** One of them must be chosen. */
  asks?: boolean | undefined;
}

/** The file that was read, how it was read and what was skipped. */
export function FileCard({
  reading,
  report,
  children,
  inUse,
  asks = false,
}: Props): ReactElement {
  const words = strings.mapFiles;
  const { epsg, encoding, ...columns } = reading.choices;
  const hasChoices = report.fields.length > 0 || Boolean(children || epsg);
  return (
    <Card flush>
      <Row style={styles.fileRow}>
        <Text variant="strong" style={styles.fileName}>
          {reading.file?.name}
        </Text>
        <IconButton
          icon="folder-open-outline"
          label={words.chooseAnother}
          onPress={reading.pick}
        />
      </Row>
      {hasChoices && <Divider />}
      {hasChoices && (
        <FoldedFields
          icon="table-column"
          label={words.settings}
          description={[
            report.fields.length > 0 && words.nameInUse(report.name_field),
            inUse,
          ]
            .filter(Boolean)
            .join(' · ')}
          startsOpen={
            asks ||
            (report.name_field === null && report.fields.length > 0) ||
            Object.keys(columns).length > 0 ||
            encoding !== undefined
          }
        >
          {report.fields.length > 0 && (
            <ColumnPicker
              reading={reading}
              report={report}
              choice="name_field"
              label={words.nameColumn}
              value={report.name_field}
            />
          )}
          {children}
          {report.encoding && (
            <EncodingPicker reading={reading} used={report.encoding} />
          )}
          {epsg !== undefined && <EpsgField reading={reading} />}
        </FoldedFields>
      )}
      <SkippedRow skipped={report.skipped} count={report.skipped_count} />
    </Card>
  );
}
