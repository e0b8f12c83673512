import type { Point } from '@hunting/core/geometry';
import { hasLowAccuracy } from '@hunting/core/position';
import type { Zone } from '@hunting/core/zones';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { FieldReadySheet } from '../../../components/fieldReady/FieldReadySheet';
import { GroundPickerSheet } from '../../../components/grounds/GroundPickerSheet';
import { Legend } from '../../../components/land/Legend';
import { ZoneSheet } from '../../../components/land/ZoneSheet';
import {
  type MapPin,
  type MapRegion,
  MapView,
  type MapViewHandle,
} from '../../../components/map/MapView';
import { MarkerSheet } from '../../../components/markers/MarkerSheet';
import {
  Button,
  OfflineLabel,
  useRecordSheet,
  useSheet,
} from '../../../components/ui';
import { keepAwakePreference } from '../../../constants/mapPreferences';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import {
  type GroundMap,
  useGroundMap,
} from '../../../hooks/basemap/useGroundMap';
import { useLand } from '../../../hooks/land/useLand';
import { useLocation } from '../../../hooks/position/useLocation';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { usePreference } from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { pinColors } from '../../../theme/mapColors';
import { Banner } from './Banner';
import { Controls, type MapSaving } from './Controls';
import { FilterSheet } from './FilterSheet';
import { LayersSheet } from './LayersSheet';
import { PositionSheet } from './PositionSheet';
import { Prompt } from './Prompt';
import { type DialAction, SpeedDial } from './SpeedDial';
import { insetsUnder, styles } from './styles';
import { useAutoSave } from './useAutoSave';
import { useFraming } from './useFraming';
import { useKeepAwake } from './useKeepAwake';
import { useMapHeader } from './useMapHeader';
import { usePins } from './usePins';
import { usePrompt } from './usePrompt';
import { useShownZones } from './useShownZones';
import { useVerdict } from './useVerdict';
import { describeVerdict, factsOf } from './verdictContent';

const words = strings.map;

function savingOf(
  { status, holdUp }: GroundMap,
  hasFailed: boolean,
): MapSaving {
  if (hasFailed) return 'stopped';
  if (status !== 'saving') return null;
  return holdUp ? 'stopped' : 'running';
}

export function MapScreen({
  navigation,
  route: { params },
}: ScreenProps<'Map'>): ReactElement {
  const map = useRef<MapViewHandle>(null);
  const location = useLocation({ ask: true });
  const { fix } = location;
  const chosen = useChosenGround();
  const { ground } = chosen;
  const groundMap = useGroundMap(ground);
  const autoSave = useAutoSave(ground, groundMap);
  const [bannerHeight, setBannerHeight] = useState(0);
  const known = useLand(ground);
  const shown = useShownZones(known);
  const verdict = useVerdict(ground?.boundary, known, fix);
  const told =
    verdict && fix && ground && describeVerdict(verdict, fix, ground, known);
  const framing = useFraming(map, ground, chosen.loading, fix);
  const [keepsAwake] = usePreference(keepAwakePreference);
  useKeepAwake(useIsFocused() && keepsAwake === true);

  const { offline, fetchedAt } = useMarkers();
  const [region, setRegion] = useState<MapRegion | null>(null);
  const [markerId, setMarkerId] = useState<string | null>(null);
  const { pins, boxOfCluster } = usePins(
    region,
    markerId ?? params?.markerId ?? null,
  );
  const areas = useMemo(
    () => (ground ? [{ id: ground.id, boundary: ground.boundary }] : []),
    [ground],
  );

  const groundSheet = useSheet();
  const positionSheet = useSheet();
  const layersSheet = useSheet();
  const filterSheet = useSheet();
  const readySheet = useSheet();
  const zoneSheet = useRecordSheet<Zone[]>();

  const { showPlace, groundBox } = framing;
  useEffect(() => {
    if (params?.lat !== undefined && params.lon !== undefined)
      showPlace({ lat: params.lat, lon: params.lon });
  }, [params, showPlace]);

  const prompt = usePrompt({
    groundId: ground?.id,
    groundMap,
    autoSave,
    hasVerdict: verdict !== null,
    onOpenLayers: layersSheet.open,
  });
  useMapHeader(ground?.name, groundSheet.open, readySheet.open);

  function mark(point: Point | null): void {
    navigation.navigate(
      'MarkerEditor',
      point ? { lat: point.lat, lon: point.lon } : {},
    );
  }

  function openPin({ id, symbol }: MapPin): void {
    const cluster = symbol === 'cluster' && boxOfCluster(id);
    if (cluster) framing.fit(cluster);
    else if (symbol.startsWith('incident'))
      navigation.navigate('IncidentDetail', { id });
    else if (symbol.startsWith('marker')) setMarkerId(id);
  }

  function openZones(point: Point): void {
    const zones = region ? shown.under(point, region.zoom) : [];
    if (zones.length > 0) zoneSheet.show(zones);
  }

  const actions: DialAction[] = [
    {
      label: words.markHere,
      icon: 'map-marker-plus',
      colour: colors.action,
      // Without a good fix the editor waits for one, and lets the marker be placed by hand.
      onPress: () => mark(fix && !hasLowAccuracy(fix) ? fix : null),
    },
    {
      label: words.reportIncident,
      icon: 'alert',
      colour: pinColors.incident,
      onPress: () => navigation.navigate('IncidentReport', {}),
    },
  ];

  return (
    <View style={styles.grow}>
      <OfflineLabel offline={offline} fetchedAt={fetchedAt} />
      <View testID="map-area" style={styles.grow}>
        <MapView
          ref={map}
          initialBox={groundBox}
          insets={insetsUnder(bannerHeight)}
          neighbours={known.neighbours}
          zones={shown.zones}
          areas={areas}
          pins={pins}
          fix={fix}
          staleFix={location.lastFix}
          onPress={openZones}
          onLongPress={mark}
          onPinPress={openPin}
          onRegionChange={setRegion}
          onUserPan={() => framing.setFollowing(false)}
        />
        <View style={styles.overlay}>
          <View
            style={styles.top}
            onLayout={({ nativeEvent }) =>
              setBannerHeight(nativeEvent.layout.height)
            }
          >
            <Banner
              location={location}
              chosen={chosen}
              verdict={told}
              neighbour={verdict?.neighbour?.ground}
              onPress={positionSheet.open}
            />
          </View>
          {prompt && <Prompt line={prompt} />}
          <Controls
            map={map}
            isFollowing={framing.isFollowing}
            hasPrompt={prompt !== undefined}
            saving={savingOf(groundMap, autoSave.hasFailed)}
            onFollow={framing.setFollowing}
            onFitGround={groundBox && (() => framing.fit(groundBox))}
            onLayers={layersSheet.open}
            onFilter={filterSheet.open}
          >
            {!ground && (
              <Button
                icon="vector-polygon"
                label={words.chooseGround}
                onPress={groundSheet.open}
              />
            )}
          </Controls>
        </View>
        <SpeedDial actions={actions} />
      </View>

      <GroundPickerSheet
        visible={groundSheet.props.visible}
        onClose={groundSheet.close}
      />
      <MarkerSheet markerId={markerId} onClose={() => setMarkerId(null)} />
      <FieldReadySheet
        visible={readySheet.props.visible}
        onClose={readySheet.close}
      />
      <ZoneSheet
        sheet={zoneSheet}
        actionsOf={({ id, name, owner_profile_id }) =>
          owner_profile_id !== null && (
            <Button
              variant="secondary"
              icon="pencil-outline"
              label={strings.common.edit}
              accessibilityLabel={strings.zones.own.edit(name)}
              onPress={() => {
                zoneSheet.close();
                navigation.navigate('ZoneEditor', { id });
              }}
            />
          )
        }
      />
      <PositionSheet
        sheet={positionSheet}
        location={location}
        facts={told ? factsOf(told, verdict) : []}
      />
      <FilterSheet sheet={filterSheet} />
      <LayersSheet sheet={layersSheet} ground={ground} groundMap={groundMap}>
        <Legend />
        <Button
          variant="secondary"
          icon="map-marker-radius-outline"
          label={strings.zones.own.title}
          onPress={() =>
            layersSheet.closeThen(() => navigation.navigate('MyZones'))
          }
        />
      </LayersSheet>
    </View>
  );
}
