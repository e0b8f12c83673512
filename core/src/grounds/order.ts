import {
  centreOf,
  distanceMetres,
  distanceToBox,
  type Point,
} from '../geometry';
import { foldText } from '../text';
import type { GroundSummary } from './ground';

/** Nearest first, by each ground's box. With no position, by name. */
export function orderGrounds<Row extends GroundSummary>(
  grounds: readonly Row[],
  from: Point | null,
): Row[] {
  const keyOf = ({ name, bbox }: Row): number | string =>
    from
      ? // Among the boxes that hold the position, the one centred nearest wins.
        distanceToBox(from, bbox) ||
        -1 / (1 + distanceMetres(from, centreOf(bbox)))
      : foldText(name);
  return grounds
    .map((ground) => ({ ground, key: keyOf(ground) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)))
    .map(({ ground }) => ground);
}

export interface GroundGroups<Row> {
  mine: Row[];
  recent: Row[];
  others: Row[];
}

/** Each ground goes in one group. `recentIds` has the latest first. */
export function groupGrounds<Row extends GroundSummary>(
  ordered: readonly Row[],
  recentIds: readonly string[],
): GroundGroups<Row> {
  const groups: GroundGroups<Row> = { mine: [], recent: [], others: [] };
  for (const ground of ordered) {
    if (ground.owner_profile_id !== null) groups.mine.push(ground);
    else if (recentIds.includes(ground.id)) groups.recent.push(ground);
    else groups.others.push(ground);
  }
  groups.recent.sort(
    (a, b) => recentIds.indexOf(a.id) - recentIds.indexOf(b.id),
  );
  return groups;
}
