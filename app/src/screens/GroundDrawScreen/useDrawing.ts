import {
  areaHectares,
  type Boundary,
  type Point,
  type Position,
  toPosition,
} from '@hunting/core/geometry';
import { closeRing, crossesItself } from '@hunting/core/grounds';
import { useMemo, useState } from 'react';

const SMALLEST_HECTARES = 0.0001;

export interface Drawing {
  corners: Position[];
  /** Null until there are three corners. */
  boundary: Boundary | null;
  crossing: boolean;
  /** Null while the corners do not make a ground. */
  hectares: number | null;
  add: (point: Point) => void;
  move: (index: number, point: Point) => void;
  /** Takes back the last corner added or moved. */
  undo: () => void;
}

export function useDrawing(): Drawing {
  const [history, setHistory] = useState<Position[][]>([[]]);
  const corners = history[history.length - 1] as Position[];
  const change = (edit: (corners: Position[]) => Position[]): void =>
    setHistory((before) => [...before, edit(before[before.length - 1] ?? [])]);

  const shape = useMemo(() => {
    const ring = closeRing(corners);
    const boundary: Boundary | null = ring && {
      type: 'Polygon',
      coordinates: [ring],
    };
    const crossing = boundary !== null && crossesItself(boundary);
    const area = boundary && !crossing ? areaHectares(boundary) : 0;
    return {
      boundary,
      crossing,
      hectares: area < SMALLEST_HECTARES ? null : area,
    };
  }, [corners]);

  return {
    ...shape,
    corners,
    add: (point) => change((before) => [...before, toPosition(point)]),
    move: (moved, point) =>
      change((before) =>
        before.map((corner, index) =>
          index === moved ? toPosition(point) : corner,
        ),
      ),
    undo: () =>
      setHistory((before) =>
        before.length > 1 ? before.slice(0, -1) : before,
      ),
  };
}
