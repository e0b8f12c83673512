import { limits } from '@hunting/core/limits';
import {
  newWaypoints,
  type MarkerPreview,
  type MarkerType,
  type PreviewedWaypoint,
} from '@hunting/core/markers';
import { useMemo, useState, type ReactElement } from 'react';
import { Select } from '../../../components/form';
import {
  ImportButton,
  type MapFile,
  useTicks,
} from '../../../components/mapFiles';
import {
  Badge,
  Button,
  List,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components/ui';
import { useSession } from '../../../context';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings, translated } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import { imports } from '../../../api/resources/markers/writes';
import { WaypointMap } from './WaypointMap';
import { WaypointRow } from './WaypointRow';

type Line = { id: string } & (
  { waypoint: PreviewedWaypoint } | { name: string; reason?: string }
);

interface Props {
  preview: MarkerPreview;
  reading: MapFile<MarkerPreview>;
}

export function WaypointReview({ preview, reading }: Props): ReactElement {
  const { importing: text } = strings.markers;
  const accountId = useSession().accountId ?? '';
  const dispatch = useAppDispatch();
  const enqueue = useEnqueue();
  const markers = useMarkers({ refreshes: false }).items;
  const [fresh] = useState(() => newWaypoints(preview.items, markers));
  const { ticked, toggle } = useTicks(fresh);
  const [fallbackType, setFallbackType] = useState<MarkerType>('other');

  const sections = useMemo(() => {
    const isFresh = new Set(fresh);
    const numbered = <Each,>(items: Each[]): (Each & { id: string })[] =>
      items.map((item, at) => ({ ...item, id: String(at) }));
    // What was shortened comes first, so that it is seen.
    const shortenedFirst = [...fresh].sort(
      (a, b) => b.cut.length - a.cut.length,
    );
    return [
      {
        title: text.freshSection,
        items: numbered(shortenedFirst.map((waypoint) => ({ waypoint }))),
      },
      {
        title: text.knownSection,
        items: numbered(preview.items.filter((item) => !isFresh.has(item))),
      },
      { title: text.skippedSection, items: numbered(preview.skipped) },
    ];
  }, [fresh, preview, text]);

  const typeOf = ({ type }: PreviewedWaypoint): MarkerType =>
    type === 'other' ? fallbackType : type;
  const count = ticked.size;
  const known = preview.items.length - fresh.length;
  const shortened = fresh.filter(({ cut }) => cut.length > 0).length;

  async function save(): Promise<string> {
    const room = Math.max(0, limits.markersPerMember - markers.length);
    if (count > room)
      throw new Error(text.noRoom(room, limits.markersPerMember));
    const chosen = fresh
      .filter((each) => ticked.has(each))
      .map((each) => ({ ...each, type: typeOf(each) }));
    await enqueue(...imports(chosen, accountId));
    dispatch(markerFilterCleared());
    return text.done(count);
  }

  const summary = (
    <Stack>
      <Text role="heading" variant="title">
        {reading.file?.name}
      </Text>
      <Row wrap>
        <Badge
          tone={fresh.length > 0 ? 'success' : 'neutral'}
          label={text.fresh(fresh.length)}
        />
        {known > 0 && <Badge label={text.known(known)} />}
        {shortened > 0 && (
          <Badge tone="warning" label={text.cutCount(shortened)} />
        )}
        {preview.skipped.length > 0 && (
          <Badge label={text.skippedCount(preview.skipped.length)} />
        )}
      </Row>
      {preview.items.length > 0 && <WaypointMap waypoints={preview.items} />}
      {fresh.length === 0 && (
        <Notice message={known > 0 ? text.nothingNew : text.noWaypoints} />
      )}
      {fresh.some(({ type }) => type === 'other') && (
        <Select
          label={text.fallbackType}
          options={markerTypeChoices}
          value={fallbackType}
          onChange={(type) => setFallbackType(type ?? 'other')}
        />
      )}
    </Stack>
  );

  return (
    <List<Line>
      sections={sections}
      header={summary}
      extraData={[ticked, fallbackType]}
      empty={{ title: strings.mapFiles.chooseAnother, compact: true }}
      renderItem={(line) =>
        'waypoint' in line ? (
          <WaypointRow
            waypoint={line.waypoint}
            type={typeOf(line.waypoint)}
            ticked={ticked.has(line.waypoint)}
            onToggle={() => toggle(line.waypoint)}
          />
        ) : (
          <Stack gap="xs">
            <Text>{line.name}</Text>
            {line.reason !== undefined && (
              <Text variant="caption">{translated(line.reason)}</Text>
            )}
          </Stack>
        )
      }
      footer={
        count > 0 ? (
          <ImportButton label={text.submit(count)} onImport={save} />
        ) : (
          <Button
            variant="secondary"
            label={strings.mapFiles.chooseAnother}
            onPress={reading.pick}
          />
        )
      }
    />
  );
}
