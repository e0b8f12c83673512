import type { MarkerType, PreviewedWaypoint } from '@hunting/core/markers';
import { useMemo, type ReactElement } from 'react';
import { Select } from '../../../components/form';
import { FoldedFields } from '../../../components/mapFiles';
import { Card } from '../../../components/ui';
import { markerTypeChoices } from '../../../helpers/markers/markerText';
import { strings } from '../../../i18n';

/** The types that the user gave, by `groupKey`. */
export type GroupTypes = Record<string, MarkerType>;

function groupKey({ type, group }: PreviewedWaypoint): string {
  return `${type} ${group}`;
}

export function typeOf(
  waypoint: PreviewedWaypoint,
  given: GroupTypes,
): MarkerType {
  return given[groupKey(waypoint)] ?? waypoint.type;
}

function groupsOf(
  waypoints: PreviewedWaypoint[],
): { first: PreviewedWaypoint; size: number }[] {
  const groups = new Map<string, { first: PreviewedWaypoint; size: number }>();
  for (const waypoint of waypoints) {
    const key = groupKey(waypoint);
    const group = groups.get(key) ?? { first: waypoint, size: 0 };
    group.size += 1;
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.size - a.size);
}

interface Props {
  waypoints: PreviewedWaypoint[];
  given: GroupTypes;
  onChange: (given: GroupTypes) => void;
}

export function TypeGroups({
  waypoints,
  given,
  onChange,
}: Props): ReactElement {
  const { importing: text, types } = strings.markers;
  const groups = useMemo(() => groupsOf(waypoints), [waypoints]);
  const totals = new Map<MarkerType, number>();
  for (const { first, size } of groups) {
    const type = typeOf(first, given);
    totals.set(type, (totals.get(type) ?? 0) + size);
  }
  const labelOf = ({ type, group }: PreviewedWaypoint): string =>
    group || (type === 'other' ? text.untyped : types[type]);
  return (
    <Card flush>
      <FoldedFields
        icon="shape-outline"
        label={text.types}
        description={[...totals]
          .map(([type, count]) => text.groupSize(types[type], count))
          .join(' · ')}
        startsOpen={false}
      >
        {groups.map(({ first, size }) => (
          <Select
            key={groupKey(first)}
            label={text.groupSize(labelOf(first), size)}
            options={markerTypeChoices}
            value={typeOf(first, given)}
            onChange={(type) =>
              onChange({ ...given, [groupKey(first)]: type ?? first.type })
            }
          />
        ))}
      </FoldedFields>
    </Card>
  );
}
