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
  Badge,
  Button,
  failureMessage,
  List,
  Notice,
  Row,
  Stack,
  Text,
  toast,
} from '../../../components/ui';
import { useSession } from '../../../context';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useAppDispatch } from '../../../hooks/data/useAppState';
import { useMarkers } from '../../../hooks/markers/useMarkers';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { markerFilterCleared } from '../../../reducers/markers';
import { imports } from '../../../api/resources/markers/writes';
import { WaypointMap } from './WaypointMap';
import { WaypointRow } from './WaypointRow';

type Line = { id: string } & (
  { waypoint: PreviewedWaypoint } | { name: string; reason?: string }
);

interface Props {
  name: string;
  preview: MarkerPreview;
  onChooseAnother: () => void;
}

export function WaypointReview({
  name,
  preview,
  onChooseAnother,
}: Props): ReactElement {
  const { importing: text } = strings.markers;
  const navigation = useAppNavigation();
  const accountId = useSession().accountId ?? '';
  const dispatch = useAppDispatch();
  const enqueue = useEnqueue();
  const markers = useMarkers({ refreshes: false }).items;
  const [fresh] = useState(() => newWaypoints(preview.items, markers));
  const [unticked, setUnticked] = useState<ReadonlySet<PreviewedWaypoint>>(
    new Set(),
  );
  const [fallbackType, setFallbackType] = useState<MarkerType>('other');
  const [saving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string>();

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
  const count = fresh.length - unticked.size;
  const known = preview.items.length - fresh.length;
  const shortened = fresh.filter(({ cut }) => cut.length > 0).length;

  function toggle(waypoint: PreviewedWaypoint): void {
    const next = new Set(unticked);
    if (!next.delete(waypoint)) next.add(waypoint);
    setUnticked(next);
  }

  async function save(): Promise<void> {
    const room = Math.max(0, limits.markersPerMember - markers.length);
    if (count > room)
      return setProblem(text.noRoom(room, limits.markersPerMember));
    const chosen = fresh
      .filter((each) => !unticked.has(each))
      .map((each) => ({ ...each, type: typeOf(each) }));
    setSaving(true);
    try {
      await enqueue(...imports(chosen, accountId));
      dispatch(markerFilterCleared());
      toast.success(text.done(count));
      navigation.goBack();
    } catch (failure) {
      setProblem(failureMessage(failure));
      setSaving(false);
    }
  }

  const summary = (
    <Stack>
      <Text role="heading" variant="title">
        {name}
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
      extraData={[unticked, fallbackType]}
      empty={{ title: text.chooseAnother, compact: true }}
      renderItem={(line) =>
        'waypoint' in line ? (
          <WaypointRow
            waypoint={line.waypoint}
            type={typeOf(line.waypoint)}
            ticked={!unticked.has(line.waypoint)}
            onToggle={() => toggle(line.waypoint)}
          />
        ) : (
          <Stack gap="xs">
            <Text>{line.name}</Text>
            {line.reason !== undefined && (
              <Text variant="caption">{line.reason}</Text>
            )}
          </Stack>
        )
      }
      footer={
        <>
          {problem !== undefined && (
            <Notice
              tone="danger"
              title={strings.common.notSaved}
              message={problem}
            />
          )}
          {count > 0 ? (
            <Button
              label={text.submit(count)}
              loading={saving}
              onPress={() => void save()}
            />
          ) : (
            <Button
              variant="secondary"
              label={text.chooseAnother}
              onPress={onChooseAnother}
            />
          )}
        </>
      }
    />
  );
}
