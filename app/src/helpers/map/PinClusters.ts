import {
  boxOfPositions,
  growBox,
  TILE_SIZE,
  widenBox,
  worldX,
  worldY,
  type Box,
} from '@hunting/core/geometry';
import type { MapPin, MapRegion } from '../../constants/mapPins';
import { groupNear } from './groupNear';

/** Each pin is a native view, and Android's map slows down with many. */
export const MOST_PINS = 120;
/** Closer than this, one small pin would hide much of another's symbol. */
const OVERLAP_POINTS = 14;
const LEVELS_PER_ZOOM = 4;
/** From here on pins stand apart, however close, unless there are too many. */
const LOOSE_ZOOM = 17.5;
/** A pin just off screen is mounted already, so that a short pan shows no gap. */
const MARGIN = 0.2;
const LEAST_CLUSTER_METRES = 30;
const SAMPLE = 800;

export type ClusterLabel = (count: number, overdue: number) => string;

function radiusAt(level: number): number {
  return OVERLAP_POINTS / (TILE_SIZE * 2 ** (level / LEVELS_PER_ZOOM));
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
  private xs: number[] = [];
  private ys: number[] = [];
  /** Groups of indexes into `pins`. A group stands where its first pin does. */
  private readonly levels = new Map<number, number[][]>();
  private readonly clusters = new Map<
    string,
    { pin: MapPin; group: number[] }
  >();
  private readonly labelOf: ClusterLabel;

  constructor(labelOf: ClusterLabel) {
    this.labelOf = labelOf;
  }

  /** At most `MOST_PINS`. Unchanged pins and clusters keep their identity. */
  inView(pins: readonly MapPin[], region: MapRegion): MapPin[] {
    if (pins !== this.pins && !samePlaces(pins, this.pins)) {
      this.levels.clear();
      this.clusters.clear();
      this.xs = pins.map(({ lon }) => worldX(lon));
      this.ys = pins.map(({ lat }) => worldY(lat));
    }
    this.pins = pins;
    const box = widenBox(region.box, MARGIN);
    const [west, south, east, north] = box;
    const near: number[] = [];
    pins.forEach(({ lat, lon }, at) => {
      if (lon >= west && lon <= east && lat >= south && lat <= north)
        near.push(at);
    });
    if (region.zoom >= LOOSE_ZOOM && near.length <= MOST_PINS)
      return near.map((at) => this.pinAt(at));

    const isNear = new Set(near);
    const closest = Math.round(region.zoom * LEVELS_PER_ZOOM);
    for (let level = this.firstLikelyToFit(near, closest); ; level -= 2) {
      const found = this.groupsAt(level).filter((group) =>
        isNear.has(group[0] as number),
      );
      if (found.length <= MOST_PINS)
        return found.map((group) => this.pinOf(group, level));
    }
  }

  /** The box that takes a cluster apart. Undefined for any other id. */
  boxOf(pinId: string): Box | undefined {
    const pins = this.clusters.get(pinId)?.group.map((at) => this.pinAt(at));
    return (
      pins &&
      growBox(
        boxOfPositions(pins.map(({ lat, lon }) => [lon, lat])),
        LEAST_CLUSTER_METRES,
      )
    );
  }

  private pinAt(index = 0): MapPin {
    return this.pins[index] as MapPin;
  }

  /** Judged from a sample of the pins in view, since each level that is tried takes a pass over all. */
  private firstLikelyToFit(near: number[], closest: number): number {
    const step = Math.ceil(near.length / SAMPLE);
    const sample = near.filter((_, at) => at % step === 0);
    const xs = sample.map((at) => this.xs[at] as number);
    const ys = sample.map((at) => this.ys[at] as number);
    let level = closest;
    while (groupNear(xs, ys, radiusAt(level)).length > MOST_PINS) level -= 2;
    return level;
  }

  private groupsAt(level: number): number[][] {
    const groups =
      this.levels.get(level) ?? groupNear(this.xs, this.ys, radiusAt(level));
    this.levels.set(level, groups);
    return groups;
  }

  private pinOf(group: number[], level: number): MapPin {
    const first = this.pinAt(group[0]);
    const count = group.length;
    if (count === 1) return first;
    const id = `cluster/${level}/${group[0]}`;
    const overdue = group.filter((at) => this.pins[at]?.overdue).length;
    const label = this.labelOf(count, overdue);
    const badge = overdue > 0 ? 'overdue' : undefined;
    const before = this.clusters.get(id)?.pin;
    if (before?.label === label && before.badge === badge) return before;
    const { lat, lon } = first;
    const pin: MapPin = {
      id,
      symbol: 'cluster',
      label,
      count,
      badge,
      lat,
      lon,
    };
    this.clusters.set(id, { pin, group });
    return pin;
  }
}
