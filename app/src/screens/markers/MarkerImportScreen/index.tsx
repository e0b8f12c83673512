import type { ReactElement } from 'react';
import { previewWaypoints } from '../../../api/resources/markers';
import {
  FileStep,
  useMapFile,
  PointFileCard,
} from '../../../components/mapFiles';
import { Screen } from '../../../components/ui';
import { strings } from '../../../i18n';
import { WaypointReview } from './WaypointReview';

export function MarkerImportScreen(): ReactElement {
  const { introTitle, intro } = strings.markers.importing;
  const reading = useMapFile(previewWaypoints);
  const { result } = reading;
  if (result?.position?.question && result.items.length === 0) {
    return (
      <Screen>
        <PointFileCard report={result} reading={reading} />
      </Screen>
    );
  }
  return result ? (
    <WaypointReview preview={result} reading={reading} />
  ) : (
    <FileStep reading={reading} title={introTitle} message={intro} />
  );
}
