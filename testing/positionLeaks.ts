import { tilesInBox } from '@hunting/core/basemap';
import { type Point, toUtm } from '@hunting/core/geometry';

const NEAR_DEGREES = 0.006;

/** The texts that give one of these places away: as degrees, as UTM metres or as a close tile. */
export function positionsIn(texts: string[], places: Point[]): string[] {
  const tells = places.flatMap((place) => [
    String(Math.round(toUtm(place)!.northing)),
    ...[13, 14, 15, 16, 17].flatMap((zoom) => {
      const [[, x, y]] = tilesInBox(
        [place.lon, place.lat, place.lon, place.lat],
        zoom,
      );
      return [`${x}/${y}`, `${x}.${y}`];
    }),
  ]);
  const isNear = (degrees: number) =>
    places.some(
      ({ lat, lon }) =>
        Math.min(Math.abs(degrees - lat), Math.abs(degrees - lon)) <
        NEAR_DEGREES,
    );
  return texts.filter(
    (text) =>
      tells.some((tell) => text.includes(tell)) ||
      (text.match(/-?\d+\.\d{2,}/g) ?? []).map(Number).some(isNear),
  );
}
