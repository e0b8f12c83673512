import type { Box } from '@hunting/core/geometry';
import { type ShapeView, shapeViewSchema } from '@hunting/core/zones';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import type { MapRegion } from '../../../constants/mapPins';
import type { CacheStatus } from '../../../hooks/data/useCached';
import { useLiveRecord } from '../../../hooks/data/useLive';

const SETTLE_MS = 200;

/** A map that is zoomed far out, or dragged round the world, shows more than there is. */
function bboxOf([west, south, east, north]: Box): string | undefined {
  const box = [
    Math.max(west, -180),
    Math.max(south, -90),
    Math.min(east, 180),
    Math.min(north, 90),
  ] as const;
  return box[0] < box[2]
    ? box.map((side) => side.toFixed(6)).join()
    : undefined;
}

export interface ShapesInView extends CacheStatus {
  /** The last answer, which stays while the next is on its way. */
  view: ShapeView | undefined;
  /** Around all the shapes. Null when there are none, and undefined until that is known. */
  extent: Box | null | undefined;
  /** Where the map came to rest. */
  region: MapRegion | null;
  onRegionChange: (region: MapRegion) => void;
}

/** The server picks and simplifies the shapes for each view, so their number never reaches the page. */
export function useShapesInView(path: string, enabled = true): ShapesInView {
  const [moving, onRegionChange] = useState<MapRegion | null>(null);
  const [region] = useDebounce(moving, SETTLE_MS);
  const bbox = region ? bboxOf(region.box) : undefined;
  const whole = useLiveRecord({ path, schema: shapeViewSchema, enabled });
  const part = useLiveRecord({
    path,
    query: { bbox },
    schema: shapeViewSchema,
    enabled: enabled && bbox !== undefined,
  });
  const { record, ...status } = bbox === undefined ? whole : part;
  const [view, setView] = useState(record);
  if (record && record !== view) setView(record);
  return {
    ...status,
    view,
    extent: whole.record?.bbox,
    region,
    onRegionChange,
  };
}
