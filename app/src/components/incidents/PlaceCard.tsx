import { boxAround, formatCoordinates } from '@hunting/core/geometry';
import { type Incident } from '@hunting/core/incidents';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { incidentSymbol, type MapPin } from '../../constants/mapPins';
import { strings } from '../../i18n';
import { MapView, type MapArea } from '../map/MapView';
import { Card, Fact, MetaLine } from '../ui';
import { styles } from './styles';

const { detail } = strings.incidents;
const SURROUNDINGS_M = 700;

interface Props {
  incident: Pick<
    Incident,
    | 'id'
    | 'reference'
    | 'category'
    | 'lat'
    | 'lon'
    | 'accuracy_m'
    | 'ground_name'
  >;
  areas: MapArea[];
  tilesByView?: boolean;
  children?: ReactNode;
}

export function PlaceCard({
  incident,
  areas,
  tilesByView,
  children,
}: Props): ReactElement {
  const { id, category, lat, lon } = incident;
  const box = useMemo(
    () => boxAround({ lat, lon }, SURROUNDINGS_M),
    [lat, lon],
  );
  const pins = useMemo<MapPin[]>(
    () => [
      {
        id,
        lat,
        lon,
        symbol: incidentSymbol(category),
        label: strings.shared.incidentCategory[category],
      },
    ],
    [id, lat, lon, category],
  );
  return (
    <Card title={detail.place}>
      <MapView
        label={detail.map}
        initialBox={box}
        fitBox={box}
        areas={areas}
        pins={pins}
        interactive={false}
        tilesByView={tilesByView}
        style={styles.map}
      />
      <Fact label={detail.coordinates} value={formatCoordinates(incident)} />
      <MetaLine
        icon="crosshairs-gps"
        text={detail.accuracy(incident.accuracy_m)}
      />
      {incident.reference !== '' && (
        <Fact
          label={detail.ground}
          value={incident.ground_name ?? detail.noGround}
        />
      )}
      {children}
    </Card>
  );
}
