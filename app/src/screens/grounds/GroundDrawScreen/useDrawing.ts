import {
  areaHectares,
  type Boundary,
  crossesAntimeridian,
  type Point,
  type Position,
  ringsOf,
  toPosition,
} from '@hunting/core/geometry';
import { closeRing, crossesItself } from '@hunting/core/grounds';
import { useMemo, useState } from 'react';
import {
  type Preference,
  usePreference,
} from '../../../hooks/data/usePreference';
import { strings } from '../../../i18n';

const SMALLEST_HECTARES = 0.0001;

/** Walking a boundary takes hours, and the system may close the app meanwhile. */
const unfinishedDrawing: Preference<Position[]> = {
  name: 'drawing',
  initial: [],
  perAccount: true,
  unsent: true,
};

export interface Drawing {
  corners: Position[];
  /** Null until there are three corners. */
  boundary: Boundary | null;
  /** Why the corners make no ground. */
  fault: string | null;
  /** Null while the corners do not make a ground. */
  hectares: number | null;
  add: (point: Point) => void;
  move: (index: number, point: Point) => void;
  /** Takes back the last corner added or moved. */
  undo: () => void;
  clear: () => void;
}

function faultOf(boundary: Boundary): string | null {
  if (ringsOf(boundary).some(crossesAntimeridian))
    return strings.shared.rule.antimeridian;
  return crossesItself(boundary) ? strings.grounds.draw.crossing : null;
}

export function useDrawing(): Drawing {
  const [corners, setCorners] = usePreference(unfinishedDrawing);
  const [earlier, setEarlier] = useState<Position[][]>([]);

  function change(edit: (corners: Position[]) => Position[]): void {
    setCorners((before) => {
      setEarlier((steps) => [...steps, before]);
      return edit(before);
    });
  }

  const shape = useMemo(() => {
    const ring = closeRing(corners);
    const boundary: Boundary | null = ring && {
      type: 'Polygon',
      coordinates: [ring],
    };
    const fault = boundary && faultOf(boundary);
    const area = boundary && !fault ? areaHectares(boundary) : 0;
    return {
      boundary,
      fault,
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
    undo: () => {
      // After a restart only the corners are known, and not how they were moved.
      setCorners(earlier[earlier.length - 1] ?? corners.slice(0, -1));
      setEarlier(earlier.slice(0, -1));
    },
    clear: () => setCorners([]),
  };
}
