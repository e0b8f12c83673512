import { widenBox } from '@hunting/core/geometry';
import {
  type DrawableGround,
  type DrawableZone,
  drawLand,
  placeNames,
  type Steps,
} from '@hunting/core/land';
import { useEffect, useMemo, useState } from 'react';
import type { MapRegion } from '../../../constants/mapPins';
import { useInSteps } from '../../../hooks/data/useInSteps';
import type { LandDrawing } from './types';

/** The share of the view that is drawn beyond each side, so that following the dot seldom draws again. */
const MARGIN = 0.3;
/** Zooming by less leaves the drawing as it is. */
const ZOOM_SLACK = 0.6;
/** Names keep this share of the view's width and height from its sides, where the controls are. */
const NAME_INSETS = [0.15, 0.2] as const;
/** Each line is a view on a phone, so they come and go this many at a time. */
const LINES_A_STEP = 60;

const NOTHING: LandDrawing = { batches: [], names: [] };

function serves(drawn: MapRegion, { box, zoom }: MapRegion): boolean {
  const [west, south, east, north] = widenBox(drawn.box, MARGIN);
  return (
    Math.abs(zoom - drawn.zoom) < ZOOM_SLACK &&
    box[0] >= west &&
    box[1] >= south &&
    box[2] <= east &&
    box[3] <= north
  );
}

let lastKey = 0;

function* draw(
  neighbours: DrawableGround[],
  zones: DrawableZone[],
  { box, zoom }: MapRegion,
): Steps<LandDrawing> {
  const shapes = yield* drawLand(
    neighbours,
    zones,
    widenBox(box, MARGIN),
    zoom,
  );
  const batches: LandDrawing['batches'] = [];
  let lines = LINES_A_STEP;
  for (const shape of shapes) {
    if (lines >= LINES_A_STEP) {
      batches.push({ key: (lastKey += 1), shapes: [] });
      lines = 0;
    }
    batches.at(-1)?.shapes.push(shape);
    lines += shape.outlines.length + 1;
  }
  const clear = widenBox(box, -NAME_INSETS[0], -NAME_INSETS[1]);
  return { batches, names: yield* placeNames(neighbours, clear, zoom) };
}

/** Puts in one more batch of the new drawing, and takes out one of the old. */
function towards(shown: LandDrawing, wanted: LandDrawing): LandDrawing {
  const isWanted = new Set(wanted.batches);
  const kept = shown.batches.filter((batch) => isWanted.has(batch));
  const old = shown.batches.filter((batch) => !isWanted.has(batch)).slice(1);
  return old.length === 0 && kept.length + 1 >= wanted.batches.length
    ? wanted
    : {
        ...shown,
        batches: [...wanted.batches.slice(0, kept.length + 1), ...old],
      };
}

/** The neighbours and zones in view. Neither working them out nor showing them holds up the screen. */
export function useLandDrawing(
  neighbours: DrawableGround[],
  zones: DrawableZone[],
  region: MapRegion | null,
): LandDrawing {
  const hasLand = neighbours.length + zones.length > 0;
  const [view, setView] = useState(region);
  if (hasLand && region && region !== view && !(view && serves(view, region)))
    setView(region);

  const { value: wanted = NOTHING } = useInSteps(
    useMemo(
      () => (hasLand && view ? () => draw(neighbours, zones, view) : null),
      [hasLand, neighbours, zones, view],
    ),
  );

  const [shown, setShown] = useState(NOTHING);
  useEffect(() => {
    if (shown === wanted) return undefined;
    const timer = setTimeout(() => setShown(towards(shown, wanted)), 0);
    return () => clearTimeout(timer);
  }, [shown, wanted]);
  return shown;
}
