import type { TriageFilter } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import {
  MenuRow,
  Sheet,
  Text,
  useHeaderButton,
  useSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useExport } from '../../../hooks/files/useExport';
import { strings } from '../../../i18n';
import { styles } from './styles';

const { triage } = strings.incidents;

const formats = [
  {
    format: 'csv',
    icon: 'table',
    label: triage.csv,
    hint: triage.csvHint,
  },
  {
    format: 'geojson',
    icon: 'map-marker-multiple-outline',
    label: triage.geoJson,
    hint: triage.geoJsonHint,
  },
] as const;

/** Opens from its own button in the header. */
export function ExportSheet({ query }: { query: TriageFilter }): ReactElement {
  const { today } = useFederation();
  const { running: exporting, run: start } = useExport();
  const sheet = useSheet();
  useHeaderButton({
    icon: exporting ? 'timer-sand' : 'tray-arrow-down',
    label: triage.export,
    disabled: exporting,
    onPress: sheet.open,
  });

  return (
    <Sheet flush title={triage.export} {...sheet.props}>
      <Text variant="caption" style={styles.sheetHint}>
        {triage.exportHint}
      </Text>
      {formats.map(({ format, icon, label, hint }) => (
        <MenuRow
          key={format}
          icon={icon}
          label={label}
          description={hint}
          onPress={() =>
            sheet.closeThen(() =>
              start({
                path: `${TRIAGE_PATH}.${format}`,
                query,
                name: `incidents-${today}.${format}`,
                format,
              }),
            )
          }
        />
      ))}
    </Sheet>
  );
}
