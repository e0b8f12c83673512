import type { Position } from '@hunting/core/geometry';
import { inDegrees } from './coordinateSystems';

/** Positions that follow each other in a ground's outline or a track lie closer than this. */
const LONGEST_STEP_DEGREES = 2;
const DECIMAL_COMMAS = /^(-?\d+),(\d+),(-?\d+),(\d+)(,-?\d+(,\d+)?)?$/;

/**
 * The positions in a KML's `coordinates`, or null when they cannot be read. Besides
 * the standard "lon,lat,height lon,lat,height", programs write decimal commas, spaces beside the
 * commas, and commas or spaces alone.
 */
export function readCoordinates(text: string): Position[] | null {
  const tuples = tuplesOf(text);
  const hasDecimalCommas =
    !text.includes('.') && tuples.some((tuple) => DECIMAL_COMMAS.test(tuple));
  const lists = tuples.map((tuple) =>
    hasDecimalCommas ? withDecimalCommas(tuple) : positionsIn(tuple),
  );
  if (lists.includes(null)) return null;
  const positions = (lists as Position[][]).flat();
  return positions.every(([x, y]) => inDegrees(x, y)) ? positions : null;
}

/** The same for one position alone, where a space parts its numbers and so a comma can be decimal. */
export function readPosition(text: string): Position[] | null {
  const isSpaced = /^\s*-?\d+(,\d+)?\s+-?\d/.test(text);
  const positions = readCoordinates(
    isSpaced ? text.replaceAll(',', '.') : text,
  );
  return positions && positions.length < 2 ? positions : null;
}

function tuplesOf(text: string): string[] {
  const words = text
    .split(/[\s;]+/)
    .filter((word) => word !== '' && !/^,,+0?$|^nan(,nan)*(,0)?$/i.test(word));
  if (!words.some((word) => word.includes(','))) {
    return words.length > 0 ? [words.join()] : [];
  }
  return words.join(' ').replace(/ ?, ?/g, ',').split(' ');
}

function withDecimalCommas(tuple: string): Position[] | null {
  const parts = DECIMAL_COMMAS.exec(tuple);
  if (!parts) return null;
  const [, lon, lonDecimals, lat, latDecimals] = parts;
  return [[Number(`${lon}.${lonDecimals}`), Number(`${lat}.${latDecimals}`)]];
}

/** A run of more than three numbers is cut where each position lies near the one before it. */
function positionsIn(tuple: string): Position[] | null {
  const numbers = tuple
    .replace(/,+$/, '')
    .split(',')
    .map((number) => (number === '' ? NaN : Number(number)));
  for (const size of [2, 3, 4]) {
    if (numbers.length % size !== 0) continue;
    const positions = Array.from(
      { length: numbers.length / size },
      (_, index) => numbers.slice(index * size, index * size + 2) as Position,
    );
    if (positions.every((at, index) => isNear(at, positions[index - 1]))) {
      return positions;
    }
  }
  return null;
}

function isNear(
  [lon, lat]: Position,
  [lastLon, lastLat]: Position = [lon, lat],
): boolean {
  return Math.hypot(lon - lastLon, lat - lastLat) < LONGEST_STEP_DEGREES;
}
