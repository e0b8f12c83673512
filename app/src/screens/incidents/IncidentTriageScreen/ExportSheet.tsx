import type { TriageFilter } from '@hunting/core/incidents';
import { useLayoutEffect, type ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import {
  IconButton,
  MenuRow,
  Sheet,
  Text,
  useSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useExport } from '../../../hooks/files/useExport';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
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
  const navigation = useAppNavigation();
  const { today } = useFederation();
  const { running: exporting, run: start } = useExport();
  const sheet = useSheet();
  const open = useStableHandler(sheet.open);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <IconButton
          variant="header"
          icon={exporting ? 'timer-sand' : 'tray-arrow-down'}
          label={triage.export}
          disabled={exporting}
          onPress={open}
        />
      ),
    });
  }, [navigation, exporting, open]);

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
