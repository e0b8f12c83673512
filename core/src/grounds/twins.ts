import { type Box, distanceMetres, METRES_PER_DEGREE } from '../geometry';
import { foldText } from '../text';

/** All that a phone knows of a ground whose boundary it has not fetched. */
export interface GroundOutline {
  name: string;
  area_ha: number;
  bbox: Box;
}

export interface GroundTwin {
  name: string;
  /** One of the member's grounds, or else an earlier one of the file. */
  isSaved: boolean;
  /** With another name it may be meant as a ground of its own. */
  isNamesake: boolean;
}

/** Room for another program's rounding and simplifying. */
const EDGE_METRES = 10;
const AREA_SHARE = 0.01;

function isSameShape(a: GroundOutline, b: GroundOutline): boolean {
  const apart = (lon: 0 | 2, lat: 1 | 3) =>
    distanceMetres(
      { lon: a.bbox[lon], lat: a.bbox[lat] },
      { lon: b.bbox[lon], lat: b.bbox[lat] },
    );
  return (
    Math.abs(a.area_ha - b.area_ha) <= AREA_SHARE * a.area_ha &&
    apart(0, 1) <= EDGE_METRES &&
    apart(2, 3) <= EDGE_METRES
  );
}

/** For each ground of a file, one with the same box and area, and if there is one, the same name. */
export function twinsOfGrounds(
  grounds: readonly GroundOutline[],
  saved: readonly GroundOutline[],
): (GroundTwin | undefined)[] {
  type Known = GroundOutline & { folded: string; isSaved: boolean };
  const bands = new Map<number, Known[]>();
  const bandOf = ({ bbox }: GroundOutline) =>
    Math.floor((bbox[1] * METRES_PER_DEGREE) / EDGE_METRES);
  function remember(ground: GroundOutline, isSaved: boolean): void {
    const known = { ...ground, folded: foldText(ground.name), isSaved };
    const band = bandOf(ground);
    if (!bands.get(band)?.push(known)) bands.set(band, [known]);
  }

  for (const ground of saved) remember(ground, true);
  return grounds.map((ground) => {
    const folded = foldText(ground.name);
    const near = [0, -1, 1].flatMap(
      (step) => bands.get(bandOf(ground) + step) ?? [],
    );
    const namesake = near.find(
      (known) => known.folded === folded && isSameShape(known, ground),
    );
    const twin = namesake ?? near.find((known) => isSameShape(known, ground));
    if (!namesake) remember(ground, false);
    return (
      twin && { name: twin.name, isSaved: twin.isSaved, isNamesake: !!namesake }
    );
  });
}
