import { boxAround, boxContains } from '@hunting/core/geometry';
import { useMemo, useState, type ReactElement } from 'react';
import { openTab, useAppNavigation } from '../../../helpers/ui/navigation';
import { useMarker } from '../../../hooks/markers/useMarkers';
import { strings } from '../../../i18n';
import { Button, Divider, MenuRow, Row, Sheet, Text } from '../../ui';
import { CheckForm } from './CheckForm';
import { CheckHistory } from './CheckHistory';
import { MarkerFacts } from './MarkerFacts';
import { styles } from './styles';

/** Pins this close cover each other at any zoom. */
const SAME_SPOT_METRES = 5;
const MOST_NEIGHBOURS = 5;

interface Props {
  /** Null while closed. */
  markerId: string | null;
  onClose: () => void;
  offersMap?: boolean;
}

export function MarkerSheet({
  markerId,
  onClose,
  offersMap,
}: Props): ReactElement {
  const { sheet: text, upkeep, types } = strings.markers;
  const navigation = useAppNavigation();
  // The marker stays drawn while the sheet slides away, and a neighbour may take its place.
  const [view, setView] = useState({
    asked: markerId,
    id: markerId,
    checking: false,
  });
  if (view.asked !== markerId) {
    setView({ asked: markerId, id: markerId ?? view.id, checking: false });
  }
  const { marker, source } = useMarker(view.id);

  const neighbours = useMemo(() => {
    if (!marker) return [];
    const spot = boxAround(marker, SAME_SPOT_METRES);
    return source.items
      .filter((other) => other !== marker && boxContains(spot, other))
      .slice(0, MOST_NEIGHBOURS);
  }, [marker, source.items]);

  function setChecking(checking: boolean): void {
    setView((now) => ({ ...now, checking }));
  }

  function leaveFor(open: () => void): void {
    onClose();
    open();
  }

  const footer =
    marker &&
    (view.checking ? (
      <CheckForm
        marker={marker}

        onDone={() => setChecking(false)}
      />
    ) : (
      <Row wrap>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={strings.common.edit}
          onPress={() =>
            leaveFor(() =>
              navigation.navigate('MarkerEditor', { id: marker.id }),
            )
          }
          style={styles.action}
        />
        <Button
          icon="check"
          label={upkeep.check}
          onPress={() => setChecking(true)}
          style={styles.action}
        />
      </Row>
    ));

  return (
    <Sheet
      visible={markerId !== null}
      title={marker?.name ?? strings.markers.title}
      onClose={onClose}
      footer={footer}
    >
      {marker ? (
        <>
          <MarkerFacts marker={marker} />
          {offersMap && !view.checking && (
            <Button
              variant="text"
              icon="map-outline"
              label={text.showOnMap}
              onPress={() =>
                leaveFor(() =>
                  openTab('Map', { lat: marker.lat, lon: marker.lon }),
                )
              }
              style={styles.link}
            />
          )}
          <Divider />
          <CheckHistory key={marker.id} marker={marker} />
          {!view.checking &&
            neighbours.map(({ id, name, type }) => (
              <MenuRow
                key={id}
                label={name}
                description={`${text.alsoHere} · ${types[type]}`}
                onPress={() => setView({ ...view, id })}
              />
            ))}
        </>
      ) : (
        <Text>
          {source.loading
            ? strings.common.loading
            : source.fetchedAt === null
              ? strings.common.loadFailed
              : strings.common.notFound}
        </Text>
      )}
    </Sheet>
  );
}
