import {
  boxOfPositions,
  growBox,
  TILE_SIZE,
  type Box,
  type Position,
} from '@hunting/core/geometry';
import Supercluster from 'supercluster';
import type { MapPin, MapRegion } from '../../constants/mapPins';

/** Each pin is a native view, and Android's map slows down with many. */
export const MOST_PINS = 120;
const CLUSTER_RADIUS_POINTS = 48;
/** From here on pins stand apart, however close, unless there are too many. */
const LOOSE_ZOOM = 18;
/** A pin just off screen is mounted already, so that a short pan shows no gap. */
const MARGIN = 0.2;
const LEAST_CLUSTER_METRES = 30;

interface Level {
  index: Supercluster<{ at: number }>;
  clusters: Map<number, MapPin>;
}

function withMargin([west, south, east, north]: Box): Box {
  const x = (east - west) * MARGIN;
  const y = (north - south) * MARGIN;
  return [west - x, south - y, east + x, north + y];
}

function samePlaces(a: readonly MapPin[], b: readonly MapPin[]): boolean {
  return (
    a.length === b.length &&
    a.every((pin, at) => pin.lat === b[at]?.lat && pin.lon === b[at].lon)
  );
}

/**
 * Clusters one zoom level at a time, when it is first seen: a phone takes seconds to
 * build them all for 10,000 pins. A pin that changes only its look rebuilds nothing.
 */
export class PinClusters {
  private pins: readonly MapPin[] = [];
  private readonly levels = new Map<number, Level>();
  private readonly labelOf: (count: number) => string;

  constructor(labelOf: (count: number) => string) {
    this.labelOf = labelOf;
  }

  /** At most `MOST_PINS`. Unchanged pins and clusters keep their identity. */
  inView(pins: readonly MapPin[], region: MapRegion): MapPin[] {
    if (pins !== this.pins && !samePlaces(pins, this.pins)) this.levels.clear();
    this.pins = pins;
    const box = withMargin(region.box);
    let zoom = Math.min(Math.max(Math.round(region.zoom), 0), LOOSE_ZOOM);
    let found = this.at(zoom, box);
    while (found.length > MOST_PINS && zoom > 0) found = this.at(--zoom, box);
    return found;
  }

  /** The box that takes a cluster apart. Undefined for any other id. */
  boxOf(pinId: string): Box | undefined {
    const [, zoom, id] = pinId.split('/').map(Number);
    const level = this.levels.get(zoom ?? NaN);
    if (id === undefined || !level?.clusters.has(id)) return undefined;
    const positions = level.index
      .getLeaves(id, Infinity)
      .map(({ geometry }) => geometry.coordinates as Position);
    return growBox(boxOfPositions(positions), LEAST_CLUSTER_METRES);
  }

  private level(zoom: number): Level {
    let level = this.levels.get(zoom);
    if (!level) {
      const index = new Supercluster<{ at: number }>({
        minZoom: zoom,
        maxZoom: zoom,
        extent: TILE_SIZE,
        radius: CLUSTER_RADIUS_POINTS,
        minPoints: zoom === LOOSE_ZOOM ? MOST_PINS : 2,
      }).load(
        this.pins.map(({ lat, lon }, at) => ({
          type: 'Feature',
          properties: { at },
          geometry: { type: 'Point', coordinates: [lon, lat] },
        })),
      );
      level = { index, clusters: new Map() };
      this.levels.set(zoom, level);
    }
    return level;
  }

  private at(zoom: number, box: Box): MapPin[] {
    if (this.pins.length === 0) return [];
    const { index, clusters } = this.level(zoom);
    return index.getClusters(box, zoom).map(({ properties, geometry }) => {
      if ('at' in properties) return this.pins[properties.at] as MapPin;
      const { cluster_id: id, point_count: count } = properties;
      const [lon, lat] = geometry.coordinates as Position;
      const pin: MapPin = clusters.get(id) ?? {
        id: `cluster/${zoom}/${id}`,
        symbol: 'cluster',
        label: this.labelOf(count),
        count,
        lat,
        lon,
      };
      clusters.set(id, pin);
      return pin;
    });
  }
}
