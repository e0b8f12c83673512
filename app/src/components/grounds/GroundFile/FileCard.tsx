import type { FileReport } from '@hunting/core/grounds';
import { useState, type ReactElement } from 'react';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import type { MapFile } from '../../mapFiles';
import {
  Card,
  Divider,
  Icon,
  IconButton,
  MenuRow,
  Row,
  Stack,
  Text,
} from '../../ui';
import { ColumnPickers } from './ColumnPickers';
import { SkippedRow } from './SkippedRow';
import { styles } from './styles';

interface Props {
  reading: MapFile<unknown>;
  report: FileReport;
  needsCode?: boolean;
}

/** The file that was read, the columns in use and what was skipped. */
export function FileCard({
  reading,
  report,
  needsCode = false,
}: Props): ReactElement {
  const words = strings.grounds.file;
  const { name_field, code_field } = reading.choices;
  // Folded away while the guess stands, so that the grounds themselves are in view.
  const [open, setOpen] = useState(
    needsCode ||
      report.name_field === null ||
      (name_field ?? code_field) !== undefined,
  );
  return (
    <Card flush>
      <Row style={styles.fileRow}>
        <Text variant="strong" style={styles.fileName}>
          {reading.file?.name}
        </Text>
        <IconButton
          icon="folder-open-outline"
          label={strings.mapFiles.chooseAnother}
          onPress={reading.pick}
        />
      </Row>
      {report.fields.length > 0 && (
        <>
          <Divider />
          <MenuRow
            icon="table-column"
            label={words.columns}
            description={words.columnsInUse(
              report.name_field,
              report.code_field,
            )}
            trailing={
              <Icon
                name={open ? 'chevron-up' : 'chevron-down'}
                color={colors.muted}
              />
            }
            onPress={() => setOpen(!open)}
          />
          {open && (
            <Stack style={styles.pickers}>
              <ColumnPickers report={report} onChange={reading.reread} />
            </Stack>
          )}
        </>
      )}
      <SkippedRow skipped={report.skipped} />
    </Card>
  );
}
