import { type Point, type Position, toPosition } from '@hunting/core/geometry';
import { useMemo, useState } from 'react';
import {
  type DrawnShape,
  drawnShape,
  type ShapeKind,
} from '../../../helpers/map/drawnShape';

type Edit = (corners: Position[]) => Position[];

export interface Drawing extends DrawnShape {
  kind: ShapeKind;
  corners: Position[];
  add: (point: Point) => void;
  move: (index: number, point: Point) => void;
  /** Takes back the last corner added or moved. */
  undo: () => void;
}

/** The caller keeps the corners, and so decides how they outlive a restart. */
export function useDrawing(
  kind: ShapeKind,
  corners: Position[],
  setCorners: (edit: Edit) => void,
): Drawing {
  const [earlier, setEarlier] = useState<Position[][]>([]);

  function change(edit: Edit): void {
    setCorners((before) => {
      setEarlier((steps) => [...steps, before]);
      return edit(before);
    });
  }

  return {
    ...useMemo(() => drawnShape(kind, corners), [kind, corners]),
    kind,
    corners,
    add: (point) =>
      change((before) => [
        ...(kind === 'point' ? [] : before),
        toPosition(point),
      ]),
    move: (moved, point) =>
      change((before) =>
        before.map((corner, index) =>
          index === moved ? toPosition(point) : corner,
        ),
      ),
    undo: () => {
      // After a restart only the corners are known, and not how they were moved.
      setCorners(() => earlier[earlier.length - 1] ?? corners.slice(0, -1));
      setEarlier(earlier.slice(0, -1));
    },
  };
}
