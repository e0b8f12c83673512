/** Cells this far apart share a slot, which only costs a few more distances. */
const SLOTS_ACROSS = 128;
const WRAP = SLOTS_ACROSS - 1;

/**
 * Gives each point's index to a group whose first point is within `radius`, or starts a group with it.
 * The first points are therefore more than `radius` apart. It is written for a phone with no JIT.
 */
export function groupNear(
  xs: number[],
  ys: number[],
  radius: number,
): number[][] {
  const side = 2 * radius;
  const groups: number[][] = [];
  // Each slot chains its groups, by their number counted from 1.
  const newestIn = new Int32Array(SLOTS_ACROSS * SLOTS_ACROSS);
  const older = new Int32Array(xs.length + 1);
  const firstOf = new Int32Array(xs.length + 1);

  for (let index = 0; index < xs.length; index += 1) {
    const x = xs[index] as number;
    const y = ys[index] as number;
    // A cell is two radii wide, so whatever is in reach lies in a square of four.
    const left = (x - radius) / side;
    const top = (y - radius) / side;
    let joined = 0;
    for (let corner = 0; corner < 4 && joined === 0; corner += 1) {
      const column = (left + (corner & 1)) & WRAP;
      const row = (top + (corner >> 1)) & WRAP;
      let group = newestIn[row * SLOTS_ACROSS + column] as number;
      for (; group !== 0 && joined === 0; group = older[group] as number) {
        const first = firstOf[group] as number;
        const dx = (xs[first] as number) - x;
        const dy = (ys[first] as number) - y;
        if (dx * dx + dy * dy <= radius * radius) joined = group;
      }
    }
    if (joined !== 0) {
      (groups[joined - 1] as number[]).push(index);
      continue;
    }
    const started = groups.push([index]);
    const slot = ((y / side) & WRAP) * SLOTS_ACROSS + ((x / side) & WRAP);
    firstOf[started] = index;
    older[started] = newestIn[slot] as number;
    newestIn[slot] = started;
  }
  return groups;
}
