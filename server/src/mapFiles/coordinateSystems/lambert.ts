import type { Projection } from './system';

/** What proj4 works out for a Lambert conformal conic. */
export type Cone = Record<
  'a' | 'es' | 'k0' | 'x0' | 'y0' | 'long0' | 'ns' | 'f0' | 'rh',
  number
>;

/**
 * proj4 finds each latitude by iteration, which is a third of the time of a large import. Snyder's
 * series (Map Projections: A Working Manual, 3-5) gives it at once, to a millimetre.
 */
export function lambertInverse({
  a,
  es,
  k0,
  x0,
  y0,
  long0,
  ns,
  f0,
  rh,
}: Cone): Projection['inverse'] {
  const side = Math.sign(ns);
  const second = es / 2 + (5 * es ** 2) / 24 + es ** 3 / 12;
  const fourth = (7 * es ** 2) / 48 + (29 * es ** 3) / 240;
  const sixth = (7 * es ** 3) / 120;
  return ({ x, y }) => {
    const east = (side * (x - x0)) / k0;
    const fromApex = side * (rh - (y - y0) / k0);
    const radius = Math.sqrt(east * east + fromApex * fromApex);
    const t = Math.exp(Math.log((side * radius) / (a * f0)) / ns);
    const conformal = Math.PI / 2 - 2 * Math.atan(t);
    const sine = Math.sin(2 * conformal);
    const cosine = Math.cos(2 * conformal);
    const lon = Math.atan2(east, fromApex) / ns + long0;
    return {
      x: Math.abs(lon) > Math.PI ? lon - Math.sign(lon) * 2 * Math.PI : lon,
      y:
        conformal +
        sine * (second + 2 * fourth * cosine + sixth * (3 - 4 * sine * sine)),
    };
  };
}
