import { type Boundary, type Point, type Ring, polygonsOf } from './shapes';

export const RADIANS = Math.PI / 180;
export const WGS84 = {
  semiMajorAxis: 6_378_137,
  flattening: 1 / 298.257223563,
};
const MEAN_EARTH_RADIUS = 6_371_008.8;
export const METRES_PER_DEGREE = MEAN_EARTH_RADIUS * RADIANS;
const SQUARE_METRES_PER_HECTARE = 10_000;

/** Great-circle distance. */
export function distanceMetres(from: Point, to: Point): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lon - from.lon) * RADIANS) / 2);
  const chord =
    north * north +
    east * east * Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS);
  return 2 * MEAN_EARTH_RADIUS * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** Degrees clockwise from north, 0 to 360. */
export function bearingDegrees(from: Point, to: Point): number {
  const lon = (to.lon - from.lon) * RADIANS;
  const fromLat = from.lat * RADIANS;
  const toLat = to.lat * RADIANS;
  const angle = Math.atan2(
    Math.sin(lon) * Math.cos(toLat),
    Math.cos(fromLat) * Math.sin(toLat) -
      Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lon),
  );
  return (angle / RADIANS + 360) % 360;
}

/** For steps of up to some kilometres. */
export function offsetPoint(
  from: Point,
  eastMetres: number,
  northMetres: number,
): Point {
  return {
    lat: from.lat + northMetres / METRES_PER_DEGREE,
    lon:
      from.lon +
      eastMetres / (METRES_PER_DEGREE * Math.cos(from.lat * RADIANS)),
  };
}

const ECCENTRICITY_SQUARED = WGS84.flattening * (2 - WGS84.flattening);
const ECCENTRICITY = Math.sqrt(ECCENTRICITY_SQUARED);

/** The ellipsoid's area between the equator and a latitude, per radian of longitude. */
function areaFromEquator(lat: number): number {
  const sine = Math.sin(lat * RADIANS);
  return (
    ((WGS84.semiMajorAxis ** 2 * (1 - ECCENTRICITY_SQUARED)) / 2) *
    (sine / (1 - ECCENTRICITY_SQUARED * sine * sine) +
      Math.atanh(ECCENTRICITY * sine) / ECCENTRICITY)
  );
}

function ringSquareMetres(ring: Ring): number {
  const [first] = ring;
  if (!first) return 0;
  const base = areaFromEquator(first[1]);
  let lastLon = first[0];
  let lastHeight = 0;
  let sum = 0;
  for (const position of ring) {
    const height = areaFromEquator(position[1]) - base;
    sum += (position[0] - lastLon) * (height + lastHeight);
    lastLon = position[0];
    lastHeight = height;
  }
  return Math.abs((sum * RADIANS) / 2);
}

/** On the WGS84 ellipsoid, without the holes, whichever way the rings turn. */
export function areaHectares(boundary: Boundary): number {
  let squareMetres = 0;
  for (const rings of polygonsOf(boundary)) {
    rings.forEach((ring, index) => {
      squareMetres += (index === 0 ? 1 : -1) * ringSquareMetres(ring);
    });
  }
  return squareMetres / SQUARE_METRES_PER_HECTARE;
}
