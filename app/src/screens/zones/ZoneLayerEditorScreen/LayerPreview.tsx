import { type Box, centreOf, metresPerPoint } from '@hunting/core/geometry';
import {
  type ImportedZone,
  importedZoneSchema,
  isArea,
  type Zone,
  zoneImportSchema,
} from '@hunting/core/zones';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { ZONE_IMPORTS } from '../../../api/resources/zones/staff';
import {
  ShapeMap,
  useRegisterInView,
  useShapesInView,
} from '../../../components/map/ShapeMap';
import {
  Button,
  Card,
  List,
  SearchBar,
  Sheet,
  Text,
  useSearch,
  useSheet,
} from '../../../components/ui';
import { styles } from '../../../components/zones/styles';
import { useLiveRecord, usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

const words = strings.zones.layer;

/** From far out, a house's 100 metres would not be seen at all. */
const LEAST_REACH_POINTS = 2;

function ZoneList({
  path,
  onChoose,
}: {
  path: string;
  onChoose: (zone: ImportedZone) => void;
}): ReactElement {
  const { query, bar } = useSearch();
  const zones = usePagedList({
    path: `${path}/zones`,
    query: { q: query },
    item: importedZoneSchema,
  });
  return (
    <List
      source={zones}
      items={zones.items}
      toolbar={<SearchBar label={words.search} {...bar} />}
      empty={{ compact: true, title: words.noMatch }}
      renderItem={(zone) => (
        <Card gap="xs" onPress={() => onChoose(zone)}>
          <Text variant="strong">{zone.name || words.unnamed}</Text>
          <Text variant="caption">{strings.zones.shape.names[zone.shape]}</Text>
        </Card>
      )}
    />
  );
}

/** What an import holds, drawn with the kind and distance that are in the form. */
export function LayerPreview({
  importId,
  look: { kind, buffer_m },
}: {
  importId: string;
  look: Pick<Zone, 'kind' | 'buffer_m'>;
}): ReactElement {
  const path = `${ZONE_IMPORTS}/${importId}`;
  const report = useLiveRecord({ path, schema: zoneImportSchema }).record
    ?.report;
  const shapes = useShapesInView(`${path}/view`);
  // Among the grounds, a wrong coordinate system is seen at once.
  const register = useRegisterInView();
  const sheet = useSheet();
  const [chosenBox, setChosenBox] = useState<Box>();

  const { view, region } = shapes;
  const zones = useMemo(() => {
    const least = region
      ? LEAST_REACH_POINTS *
        metresPerPoint(centreOf(region.box).lat, region.zoom)
      : 1;
    return view?.items.map(({ geometry }) => ({
      kind,
      geometry,
      buffer_m: isArea(geometry) ? buffer_m : Math.max(buffer_m ?? 0, least),
    }));
  }, [view, region, kind, buffer_m]);

  return (
    <>
      {report && <Text variant="title">{words.contents(report.counts)}</Text>}
      {report && report.repaired > 0 && (
        <Text variant="caption" tone="warning">
          {words.repaired(report.repaired)}
        </Text>
      )}
      <View style={shapes.extent && styles.layerMap}>
        <ShapeMap
          label={words.map}
          shapes={shapes}
          neighbours={register.grounds}
          zones={zones}
          onRegionChange={register.onRegionChange}
          fitBox={chosenBox}
          empty={{ title: words.nothing }}
        />
      </View>
      <Button
        variant="text"
        icon="format-list-bulleted"
        label={words.list}
        onPress={sheet.open}
      />
      <Sheet tall flush title={words.listTitle} {...sheet.props}>
        <ZoneList
          path={path}
          onChoose={({ bbox }) => {
            setChosenBox(bbox);
            sheet.close();
          }}
        />
      </Sheet>
    </>
  );
}
