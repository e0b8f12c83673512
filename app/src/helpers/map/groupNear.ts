/**
 * Gives each point's index to a group whose first point is within `radius`, or starts a group with it.
 * The first points are therefore more than `radius` apart. Coordinates run from 0 to 1.
 */
export function groupNear(
  xs: number[],
  ys: number[],
  radius: number,
): number[][] {
  const side = 2 * radius;
  const columns = Math.ceil(1 / side) + 2;
  const cells = new Map<number, number[][]>();
  const groups: number[][] = [];

  function near(cell: number, x: number, y: number): number[] | undefined {
    const candidates = cells.get(cell);
    if (!candidates) return undefined;
    for (let at = 0; at < candidates.length; at += 1) {
      const first = (candidates[at] as number[])[0] as number;
      const dx = (xs[first] as number) - x;
      const dy = (ys[first] as number) - y;
      if (dx * dx + dy * dy <= radius * radius) return candidates[at];
    }
    return undefined;
  }

  xs.forEach((x, index) => {
    const y = ys[index] as number;
    const column = Math.floor(x / side);
    const row = Math.floor(y / side);
    const cell = row * columns + column;
    // A cell is two radii wide, so only the three cells at the nearest corner are in reach.
    const across = x / side - column < 0.5 ? -1 : 1;
    const down = y / side - row < 0.5 ? -columns : columns;
    const joined =
      near(cell, x, y) ??
      near(cell + across, x, y) ??
      near(cell + down, x, y) ??
      near(cell + across + down, x, y);
    if (joined) {
      joined.push(index);
      return;
    }
    const group = [index];
    groups.push(group);
    cells.set(cell, [...(cells.get(cell) ?? []), group]);
  });
  return groups;
}
