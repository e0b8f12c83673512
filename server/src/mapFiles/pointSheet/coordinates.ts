import type { Cell } from '../../spreadsheets';

export type Axis = 'lat' | 'lon';

export interface Coordinate {
  value: number;
  /** What its letter says. */
  axis?: Axis | undefined;
  /** As written. An O is west in Spanish and east in German, so it is no sign. */
  letter?: string;
  /** It has a sign or a sure letter, which a heading does not overrule. */
  isSigned: boolean;
  /** It has a fraction or minutes, or enough digits to be metres. */
  isPrecise: boolean;
  /** The other reading of "626.746", where the mark groups thousands. */
  ifGrouped?: number | undefined;
  /** It is whole and has its thousands grouped, as "4.739.772". */
  isGrouped?: boolean;
}

const LONGEST = 80;
const LEAST_METRES = 10_000;
const LETTERED = /^([NSEWO]?) ?([-+]?) ?(\d.*?) ?(?:M ?)?([NSEWO]?)$/;
const PLAIN = /^(\d+)(?:([.,])(\d+)(E[-+]?\d{1,2})?)? ?°?$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)([.,])\d+)?$/;
const SEXAGESIMAL =
  /^(\d{1,3})(?: ?[°:] ?| )(?:(\d\d?[.,]\d+|\d\d?) ?'?|(\d\d?)(?: ?[':] ?| )(\d\d?(?:[.,]\d+)?) ?"?)$/;

function tidied(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–‑]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/^'|^="(.*)"$/, '$1')
    .trim()
    .toUpperCase();
}

const decimal = (text = '0'): number => Number(text.replace(',', '.'));

function magnitudeOf(text: string): Omit<Coordinate, 'isSigned'> | null {
  const grouped = GROUPED.exec(text);
  const plain = PLAIN.exec(text);
  if (plain) {
    const [, whole = '', mark, fraction = '0', exponent = ''] = plain;
    const value = Number(`${whole}.${fraction}${exponent}`);
    return {
      value,
      isPrecise: mark !== undefined || value >= LEAST_METRES,
      ifGrouped: grouped ? Number(whole + fraction) : undefined,
    };
  }
  if (grouped) {
    const [, thousands = '', mark] = grouped;
    const value = decimal(text.replaceAll(thousands, ''));
    return { value, isPrecise: true, isGrouped: mark === undefined };
  }
  const [, degrees, lastMinutes, minutes = lastMinutes, seconds] =
    SEXAGESIMAL.exec(text) ?? [];
  if (!degrees || decimal(minutes) >= 60 || decimal(seconds) >= 60) return null;
  const value = +degrees + decimal(minutes) / 60 + decimal(seconds) / 3600;
  return { value, isPrecise: true };
}

/** Reads decimal degrees, degrees with minutes and seconds, or metres. Null for anything else. */
export function coordinateOf(cell: Cell = ''): Coordinate | null {
  if (typeof cell === 'number') {
    const isPrecise = cell % 1 !== 0 || Math.abs(cell) >= LEAST_METRES;
    return { value: cell, isSigned: cell < 0, isPrecise };
  }
  const parts = cell.length <= LONGEST && LETTERED.exec(tidied(cell));
  if (!parts) return null;
  const [, before, sign, digits = '', after] = parts;
  const letter = `${before}${after}`;
  const found = magnitudeOf(digits);
  const isNegative = /[SW]/.test(letter);
  const isSure = /[NSEW]/.test(letter);
  if (!found || letter.length > 1) return null;
  if (isSure && sign && (sign === '-') !== isNegative) return null;
  // Beside metres, an S names the hemisphere of the zone and is no sign.
  if (/[SWO]/.test(letter) && found.value > 180) return null;
  const direction = isNegative || sign === '-' ? -1 : 1;
  return {
    ...found,
    value: direction * found.value,
    ifGrouped: found.ifGrouped && direction * found.ifGrouped,
    axis: letter ? (/[NS]/.test(letter) ? 'lat' : 'lon') : undefined,
    letter,
    isSigned: isSure || sign !== '',
  };
}

export interface Pair {
  halves: [string, string];
  /** Of "30T 626746 4739772". */
  zone?: string | undefined;
  /** Well-known text, in which longitude comes first. */
  isWkt: boolean;
}

const WRAPPED = /^(POINT ?)?[([] ?(.*?) ?[)\]]$/;
const ZONE_FIRST = /^(\d\d? ?[C-X])[ ,;]+(\d{6}\D.*)$/;
const GAPS = / ?[,;/|] ?| |(?<=[NSEWO])(?=\d)|(?<! )(?=[NSEWO]\d)/g;

/** The two numbers of one cell, when there is just one way to part them. */
export function pairOf(cell: Cell = ''): Pair | null {
  if (typeof cell === 'number' || cell.length > LONGEST) return null;
  const tidy = tidied(cell);
  const [, wkt, inner = tidy] = WRAPPED.exec(tidy) ?? [];
  const [, zone, text = inner] = ZONE_FIRST.exec(inner) ?? [];
  const ways = [...text.matchAll(GAPS)]
    .map(({ index, 0: gap }): Pair['halves'] => [
      text.slice(0, index),
      text.slice(index + gap.length),
    ])
    .filter((halves) => {
      const [first, second] = halves.map(coordinateOf);
      const isEven = !first?.axis === !second?.axis;
      return first?.isPrecise && second?.isPrecise && isEven;
    });
  const [halves] = ways;
  return halves && ways.length === 1
    ? { halves, zone, isWkt: wkt !== undefined }
    : null;
}

/** "626.746" counts as grouped only when the row's other number is. Otherwise null. */
export function metresOf(own: Coordinate, other: Coordinate): number | null {
  if (own.ifGrouped === undefined) return own.value;
  return other.isGrouped ? own.ifGrouped : null;
}
