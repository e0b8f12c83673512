import { distanceMetres, RADIANS } from '../geometry/measure';
import type { Point } from '../geometry/shapes';
import { cutTo, foldText } from '../text';
import type { Waypoint } from './importing';
import type { Marker } from './marker';

/** Two fixes of one place differ by about this much. */
const TWIN_METRES = 10;
/** Five decimals are about a metre, and all that some GPS apps write. */
const STEPS_PER_DEGREE = 1e5;
/** What is left of an `import_key` after the spot. */
const KEY_NAME_LENGTH = 44;
const CELL_DEGREES = 0.004;
/** Past `TWIN_METRES`, because the grid's columns lean away from Greenwich. */
const CELL_MARGIN = 0.0005;

function comparable(name: string): string {
  return cutTo(foldText(name) || name, KEY_NAME_LENGTH);
}

/** Where a waypoint was and what it was called, which outlast any edit of its marker. */
export function importKeyOf({
  lat,
  lon,
  name,
}: Pick<Marker, 'lat' | 'lon' | 'name'>): string {
  const steps = [lat, lon].map((each) => Math.round(each * STEPS_PER_DEGREE));
  return `${steps.join()},${comparable(name)}`;
}

/** Things by a label and a place, so that 10,000 are not each compared with 10,000. */
class Nearby<Thing> {
  private readonly cells = new Map<string, [Point, Thing][]>();

  private keys(label: string, { lat, lon }: Point, margin: number): string[] {
    const span = (degrees: number): number[] => {
      const first = Math.floor((degrees - margin) / CELL_DEGREES);
      const last = Math.floor((degrees + margin) / CELL_DEGREES);
      return first === last ? [first] : [first, last];
    };
    const columns = span(lon * Math.cos(lat * RADIANS));
    return span(lat).flatMap((row) =>
      columns.map((column) => `${row} ${column} ${label}`),
    );
  }

  add(label: string, place: Point, thing: Thing): void {
    const [key = ''] = this.keys(label, place, 0);
    const cell = this.cells.get(key);
    if (cell) cell.push([place, thing]);
    else this.cells.set(key, [[place, thing]]);
  }

  /** The first within `TWIN_METRES`. */
  find(label: string, place: Point): Thing | undefined {
    for (const key of this.keys(label, place, CELL_MARGIN)) {
      for (const [other, thing] of this.cells.get(key) ?? []) {
        if (distanceMetres(place, other) <= TWIN_METRES) return thing;
      }
    }
  }
}

type Placed = Pick<Marker, 'name' | 'lat' | 'lon' | 'import_key'>;

/** The member's marker that a waypoint seems to be, or `repeat` when it is in the file twice. */
export type WaypointTwin = Placed | 'repeat';

/**
 * For each waypoint, its likely twin: one with the same name within `TWIN_METRES`. A marker also
 * answers to the name and place that it was imported with. A feeder and a camera on one tree differ.
 */
export function twinsOfWaypoints(
  waypoints: readonly Waypoint[],
  markers: readonly Placed[],
): (WaypointTwin | undefined)[] {
  const owned = new Nearby<Placed>();
  // The keys of version 0.1.0 hold only the spot.
  const nameless = new Map<string, Placed[]>();
  for (const marker of markers) {
    const name = comparable(marker.name);
    owned.add(name, marker, marker);
    const [, spot, lat, lon, keyName] =
      /^((-?\d+),(-?\d+))(?:,([^]*))?$/.exec(marker.import_key ?? '') ?? [];
    if (spot === undefined) continue;
    const place = {
      lat: Number(lat) / STEPS_PER_DEGREE,
      lon: Number(lon) / STEPS_PER_DEGREE,
    };
    owned.add(keyName ?? name, place, marker);
    if (keyName !== undefined) continue;
    if (!nameless.get(spot)?.push(marker)) nameless.set(spot, [marker]);
  }

  const seen = new Nearby<'repeat'>();
  const twins = waypoints.map((waypoint) => {
    const name = comparable(waypoint.name);
    const label = `${waypoint.type} ${name}`;
    const twin = owned.find(name, waypoint) ?? seen.find(label, waypoint);
    if (!twin) seen.add(label, waypoint, 'repeat');
    return twin;
  });
  if (nameless.size === 0) return twins;

  // Such a marker that no waypoint is named like may be a renamed one.
  const matched = new Set(twins);
  return twins.map((twin, index) => {
    if (twin) return twin;
    const spot = importKeyOf(waypoints[index] as Waypoint).split(',', 2);
    const here = nameless.get(spot.join());
    let marker = here?.pop();
    while (marker && matched.has(marker)) marker = here?.pop();
    return marker;
  });
}
