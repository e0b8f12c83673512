import { limits } from '@hunting/core/limits';
import {
  type Marker,
  type MarkerPreview,
  type PreviewedWaypoint,
  twinsOfWaypoints,
} from '@hunting/core/markers';
import { useMemo, useState, type ReactElement } from 'react';
import {
  ImportButton,
  type MapFile,
  TickAllRow,
  useTicks,
  PointFileCard,
} from '../../../components/mapFiles';
import { Badge, List, Notice, Row, Stack } from '../../../components/ui';
import { useSession } from '../../../context';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import { imports } from '../../../api/resources/markers/writes';
import { type GroupTypes, TypeGroups, typeOf } from './TypeGroups';
import { WaypointMap } from './WaypointMap';
import { WaypointRow } from './WaypointRow';

interface Line {
  id: string;
  waypoint: PreviewedWaypoint;
  remark?: string;
}

type Sorted = Record<'fresh' | 'known' | 'repeated', Line[]>;

function sortOut(
  waypoints: PreviewedWaypoint[],
  markers: readonly Marker[],
): Sorted {
  const sorted: Sorted = { fresh: [], known: [], repeated: [] };
  const twins = twinsOfWaypoints(waypoints, markers);
  waypoints.forEach((waypoint, index) => {
    const twin = twins[index];
    const line: Line = { id: String(index), waypoint };
    if (twin === undefined) sorted.fresh.push(line);
    else if (twin === 'repeat') sorted.repeated.push(line);
    else {
      if (twin.name !== waypoint.name) {
        line.remark = strings.markers.importing.nowCalled(twin.name);
      }
      sorted.known.push(line);
    }
  });
  // What was shortened comes first, so that it is seen.
  sorted.fresh.sort((a, b) => b.waypoint.cut.length - a.waypoint.cut.length);
  return sorted;
}

interface Props {
  preview: MarkerPreview;
  reading: MapFile<MarkerPreview>;
}

export function WaypointReview({ preview, reading }: Props): ReactElement {
  const { importing: text } = strings.markers;
  const accountId = useSession().accountId ?? '';
  const dispatch = useAppDispatch();
  const enqueue = useEnqueue();
  const markers = useMarkers().items;
  const { items } = preview;
  const [{ fresh, known, repeated }] = useState(() => sortOut(items, markers));
  const ticks = useTicks(fresh.map(({ id }) => id));
  const { ticked, toggle } = ticks;
  const [given, setGiven] = useState<GroupTypes>({});

  const sections = useMemo(
    () => [
      { title: text.freshSection, items: fresh },
      { title: text.knownSection, items: known },
      { title: text.repeatedSection, items: repeated },
    ],
    [fresh, known, repeated, text],
  );
  const typed = useMemo(
    () => items.map((each) => ({ ...each, type: typeOf(each, given) })),
    [items, given],
  );
  const count = ticked.size;
  const shortened = fresh.filter(({ waypoint }) => waypoint.cut[0]).length;

  async function save(): Promise<string> {
    const room = Math.max(0, limits.markersPerMember - markers.length);
    if (count > room)
      throw new Error(text.noRoom(room, limits.markersPerMember));
    const chosen = typed.filter((_, index) => ticked.has(String(index)));
    await enqueue(...imports(chosen, accountId));
    dispatch(markerFilterCleared());
    return text.done(count);
  }

  const summary = (
    <Stack>
      {items.length > 0 && <WaypointMap waypoints={typed} />}
      <PointFileCard report={preview} reading={reading} />
      {items.length > 0 && (
        <>
          <TypeGroups waypoints={items} given={given} onChange={setGiven} />
          <TickAllRow
            title={text.found(items.length)}
            ticks={ticks}
            all={items.map((_, index) => String(index))}
          />
          <Row wrap>
            <Badge
              tone={fresh.length > 0 ? 'success' : 'neutral'}
              label={text.fresh(fresh.length)}
            />
            {known.length > 0 && <Badge label={text.known(known.length)} />}
            {repeated.length > 0 && (
              <Badge label={text.repeated(repeated.length)} />
            )}
            {shortened > 0 && (
              <Badge tone="warning" label={text.cutCount(shortened)} />
            )}
          </Row>
          {fresh.length === 0 && <Notice message={text.nothingNew} />}
        </>
      )}
    </Stack>
  );

  return (
    <List
      sections={sections}
      header={summary}
      extraData={[ticked, given]}
      empty={{ title: text.noWaypoints, illustration: 'search', compact: true }}
      renderItem={({ id, waypoint, remark }) => (
        <WaypointRow
          waypoint={waypoint}
          type={typeOf(waypoint, given)}
          remark={remark}
          ticked={ticked.has(id)}
          onToggle={() => toggle(id)}
        />
      )}
      footer={
        items.length > 0 && (
          <ImportButton
            label={text.submit(count)}
            disabled={count === 0}
            onImport={save}
          />
        )
      }
    />
  );
}
