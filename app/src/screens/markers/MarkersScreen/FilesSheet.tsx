import {
  markerExportFormats,
  type Marker,
  type MarkerExportFormat,
} from '@hunting/core/markers';
import type { ReactElement } from 'react';
import {
  Divider,
  MenuRow,
  Sheet,
  toast,
  type SheetControl,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { shareFile } from '../../../helpers/files/shareFile';
import { strings } from '../../../i18n';

const formats = Object.keys(markerExportFormats) as MarkerExportFormat[];

interface Props {
  sheet: SheetControl;
  /** What the list shows, and so what is exported. */
  markers: Marker[];
  /** False until a first load has ended. */
  isWhole: boolean;
}

export function FilesSheet({ sheet, markers, isWhole }: Props): ReactElement {
  const { exporting, importing, list } = strings.markers;
  const navigation = useAppNavigation();
  const { today } = useFederation();

  function share(format: MarkerExportFormat): void {
    const { mimeType, write } = markerExportFormats[format];
    shareFile({
      name: exporting.fileName(today, format),
      mimeType,
      content: write(markers, strings.markers.title),
    }).catch(() => toast.error(exporting.failed, exporting.failedDetail));
  }

  return (
    <Sheet {...sheet.props} flush title={list.files}>
      <MenuRow
        icon="tray-arrow-down"
        label={importing.title}
        description={importing.formats}
        onPress={() => {
          sheet.close();
          navigation.navigate('MarkerImport');
        }}
      />
      {markers.length > 0 && <Divider />}
      {markers.length > 0 &&
        formats.map((format) => (
          <MenuRow
            key={format}
            icon="export-variant"
            label={exporting.as(
              markers.length,
              exporting.formats[format].label,
            )}
            description={
              isWhole
                ? exporting.formats[format].description
                : exporting.partial
            }
            trailing={null}
            onPress={() => sheet.closeThen(() => share(format))}
          />
        ))}
    </Sheet>
  );
}
