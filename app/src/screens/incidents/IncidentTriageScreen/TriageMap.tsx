import { boxOfPositions, growBox } from '@hunting/core/geometry';
import { triageMapSchema, type TriageFilter } from '@hunting/core/incidents';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { MapButtons } from '../../../components/map/MapButtons';
import {
  MapView,
  type MapPin,
  type MapRegion,
  type MapViewHandle,
} from '../../../components/map/MapView';
import { ErrorState, Notice } from '../../../components/ui';
import { incidentSymbol } from '../../../constants/mapPins';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useClusters } from '../../../hooks/map/useClusters';
import { useGroundArea } from '../../../hooks/grounds/useGroundArea';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { styles } from './styles';

const { triage } = strings.incidents;
const MARGIN_M = 300;
/** A pin stands above its point, and the zoom buttons are at the right. */
const INSETS = { top: 48, right: 56, bottom: 0, left: 0 };

interface Props {
  query: TriageFilter;
}

export function TriageMap({ query }: Props): ReactElement {
  const navigation = useAppNavigation();
  const map = useRef<MapViewHandle>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);
  const { record, failure, refresh } = useLiveRecord({
    path: `${TRIAGE_PATH}/map`,
    query,
    schema: triageMapSchema,
  });

  const areas = useGroundArea(query.ground_id);
  const all = useMemo(
    () =>
      (record?.pins ?? []).map(
        ({ id, lat, lon, reference, category, status }): MapPin => ({
          id,
          lat,
          lon,
          symbol: incidentSymbol(category),
          label: [
            strings.shared.incidentCategory[category],
            reference,
            strings.shared.incidentStatus[status],
          ].join(', '),
        }),
      ),
    [record],
  );
  const fitBox = useMemo(
    () =>
      all.length === 0
        ? null
        : growBox(
            boxOfPositions(all.map(({ lat, lon }) => [lon, lat])),
            MARGIN_M,
          ),
    [all],
  );
  const { pins, boxOfCluster } = useClusters(all, region, triage.cluster);

  function open({ id }: MapPin): void {
    const cluster = boxOfCluster(id);
    if (cluster) map.current?.fit(cluster);
    else navigation.navigate('IncidentCase', { id });
  }

  if (failure) return <ErrorState failure={failure} onRetry={refresh} />;
  return (
    <View style={styles.map}>
      {record?.partial && (
        <Notice message={triage.newestOnly(record.pins.length)} />
      )}
      <View style={styles.map}>
        <MapView
          ref={map}
          label={triage.map}
          fitBox={fitBox}
          insets={INSETS}
          areas={areas}
          pins={pins}
          tilesByView
          onRegionChange={setRegion}
          onPinPress={open}
        />
        <MapButtons map={map} />
      </View>
    </View>
  );
}
