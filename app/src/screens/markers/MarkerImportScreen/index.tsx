import type { ReactElement } from 'react';
import { previewWaypoints } from '../../../api/resources/markers';
import { FileStep, useMapFile } from '../../../components/mapFiles';
import { strings } from '../../../i18n';
import { WaypointReview } from './WaypointReview';

export function MarkerImportScreen(): ReactElement {
  const { introTitle, intro } = strings.markers.importing;
  const reading = useMapFile(previewWaypoints);
  return reading.result ? (
    <WaypointReview preview={reading.result} reading={reading} />
  ) : (
    <FileStep reading={reading} title={introTitle} message={intro} />
  );
}
