import {
  type Boundary,
  type Box,
  boxOf,
  centreOf,
  joinBoxes,
  METRES_PER_DEGREE,
  RADIANS,
} from '@hunting/core/geometry';
import { GROUND_NAME_LENGTH, type ShapeNotes } from '@hunting/core/grounds';
import { cutTo } from '@hunting/core/text';

/** The parts of a real ground lie closer than this. */
const FAR_APART_METRES = 2_000;
const MOST_NAMES = 5;

function widestGap(boxes: Box[], from: 0 | 1, to: 2 | 3): number {
  const sorted = boxes.toSorted((a, b) => a[from] - b[from]);
  let reach = sorted[0]?.[to] ?? 0;
  let widest = 0;
  for (const box of sorted) {
    widest = Math.max(widest, box[from] - reach);
    reach = Math.max(reach, box[to]);
  }
  return widest * METRES_PER_DEGREE;
}

/** The widest empty strip between the boxes, from north to south or from east to west. */
function metresApart(boxes: Box[]): number {
  const squeeze = Math.cos(centreOf(joinBoxes(boxes)).lat * RADIANS);
  return Math.max(widestGap(boxes, 0, 2) * squeeze, widestGap(boxes, 1, 3));
}

/** What to check of a ground made of the `kept` rows, when `count` rows have its code. */
export function doubtsAbout(
  kept: { name: string; boundary: Boundary }[],
  count: number,
): Pick<ShapeNotes, 'apart_m' | 'other_names' | 'rows_skipped'> {
  if (count === 1) return {};
  const apart = metresApart(kept.map(({ boundary }) => boxOf(boundary)));
  const names = new Set(kept.map(({ name }) => name).filter(Boolean));
  return {
    ...(count > kept.length && { rows_skipped: count - kept.length }),
    ...(apart > FAR_APART_METRES && {
      apart_m: Math.round(apart),
      other_names: [...names]
        .slice(1, 1 + MOST_NAMES)
        .map((name) => cutTo(name, GROUND_NAME_LENGTH)),
    }),
  };
}
