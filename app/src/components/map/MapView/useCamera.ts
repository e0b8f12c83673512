import { type Box, type Point, zoomOfBox } from '@hunting/core/geometry';
import { type RefObject, useMemo, useRef, useState } from 'react';
import type { MapRegion } from '../../../constants/mapPins';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import type { CanvasHandle, Size } from './types';
import {
  type Insets,
  MAX_ZOOM,
  middleOfView,
  MIN_ZOOM,
  NO_INSETS,
  viewAround,
  viewFitting,
} from './viewport';

export interface MapViewHandle {
  fit: (box: Box) => void;
  /** Keeps the zoom, unless it is further out than `leastZoom`. */
  centreOn: (point: Point, leastZoom?: number) => void;
  zoomBy: (levels: number) => void;
  /** Null until the map has a size. */
  middle: () => Point | null;
}

interface Camera {
  canvas: RefObject<CanvasHandle | null>;
  region: MapRegion | null;
  controls: MapViewHandle;
  onReady: (size: Size) => void;
  onMoved: (box: Box) => void;
}

type Move = (size: Size, current: MapRegion) => Box;

/** Moves asked for before the map has a size wait for it: a phone's map ignores them, or crashes. */
export function useCamera(
  initialBox: Box,
  insets: Insets,
  onRegionChange?: (region: MapRegion) => void,
): Camera {
  const canvas = useRef<CanvasHandle>(null);
  const view = useRef<{ size: Size; region: MapRegion }>(null);
  const waiting = useRef<Move>(null);
  const [region, setRegion] = useState<MapRegion | null>(null);

  const report = useStableHandler((box: Box, size: Size) => {
    const next = { box, zoom: zoomOfBox(box, size.width) };
    view.current = { size, region: next };
    setRegion(next);
    onRegionChange?.(next);
  });

  const move = useStableHandler((next: Move) => {
    if (!view.current) {
      waiting.current = next;
      return;
    }
    const box = next(view.current.size, view.current.region);
    report(box, view.current.size);
    canvas.current?.show(box, true);
  });

  const onReady = useStableHandler((size: Size) => {
    const before = view.current?.region;
    const start = before
      ? viewAround(middleOfView(before.box), before.zoom, size, NO_INSETS)
      : viewFitting(initialBox, size, insets);
    const box =
      waiting.current?.(size, {
        box: start,
        zoom: zoomOfBox(start, size.width),
      }) ?? start;
    waiting.current = null;
    report(box, size);
    canvas.current?.show(box, false);
  });

  const onMoved = useStableHandler((box: Box) => {
    if (view.current) report(box, view.current.size);
  });

  const fit = useStableHandler((box: Box) =>
    move((size) => viewFitting(box, size, insets)),
  );
  const centreOn = useStableHandler(
    (point: Point, leastZoom: number = MIN_ZOOM) =>
      move((size, { zoom }) =>
        viewAround(point, Math.max(zoom, leastZoom), size, {
          ...insets,
          left: 0,
          right: 0,
        }),
      ),
  );
  const zoomBy = useStableHandler((levels: number) =>
    move((size, { box, zoom }) =>
      viewAround(
        middleOfView(box),
        Math.min(Math.max(zoom + levels, MIN_ZOOM), MAX_ZOOM),
        size,
        NO_INSETS,
      ),
    ),
  );
  const middle = useStableHandler(
    () => view.current && middleOfView(view.current.region.box),
  );
  const controls = useMemo(
    () => ({ fit, centreOn, zoomBy, middle }),
    [fit, centreOn, zoomBy, middle],
  );

  return { canvas, region, controls, onReady, onMoved };
}
