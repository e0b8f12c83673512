import {
  markerExportFormats,
  type Marker,
  type MarkerExportFormat,
} from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { useFederation } from '../../context';
import { shareFile, type SharedFile } from '../../helpers/files/shareFile';
import { strings } from '../../i18n';
import { MenuRow, toast, type SheetControl } from '../ui';

const formats = Object.keys(markerExportFormats) as MarkerExportFormat[];
const { exporting } = strings.markers;

export function shareExport(file: SharedFile): void {
  shareFile(file).catch(() =>
    toast.error(exporting.failed, exporting.failedDetail),
  );
}

interface Props {
  sheet: SheetControl;
  markers: Marker[];
  /** False until a first load has ended. */
  isWhole: boolean;
}

/** A sheet's row for each format. The files are written on the phone. */
export function MarkerExportRows({
  sheet,
  markers,
  isWhole,
}: Props): ReactElement[] {
  const { today } = useFederation();

  function share(format: MarkerExportFormat): void {
    const { mimeType, write } = markerExportFormats[format];
    shareExport({
      name: exporting.fileName(today, format),
      mimeType,
      content: write(markers, strings.markers.title),
    });
  }

  return (markers.length > 0 ? formats : []).map((format) => (
    <MenuRow
      key={format}
      icon="export-variant"
      label={exporting.as(markers.length, exporting.formats[format].label)}
      description={
        isWhole ? exporting.formats[format].description : exporting.partial
      }
      trailing={null}
      onPress={() => sheet.closeThen(() => share(format))}
    />
  ));
}
