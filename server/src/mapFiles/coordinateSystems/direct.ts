import { type Cone, lambertInverse } from './lambert';
import { type CoordinateSystem, type Projection, SAME_DATUM } from './system';

// The fast path: the commonest systems on datums that equal WGS84. Whatever it does not
// recognise in full goes to GDAL.

const DEGREES_PER_RADIAN = 180 / Math.PI;
const AS_THEY_ARE: CoordinateSystem = { convert: () => undefined };

/** WGS84, ETRS89, NAD83 and REGCAN95. */
const DEGREE_CODES = [4326, 4258, 4269, 4081];
const WEB_MERCATOR_CODES = [3857, 900913, 102100];
const WEB_MERCATOR = '+proj=merc +a=6378137 +b=6378137';
/** A zone's code is `base` plus its number. */
const UTM_FAMILIES = [
  { base: 32600, zones: [1, 60], latitudes: [0, 84] },
  { base: 32700, zones: [1, 60], latitudes: [-80, 0] },
  { base: 25800, zones: [28, 37], latitudes: [35, 84] },
  { base: 26900, zones: [1, 23], latitudes: [15, 84] },
] as const;

const GREENWICH_IN_DEGREES =
  /PRIMEM\["Greenwich",\s*0(\.0*)?[,\]].*?UNIT\["[^"]*",\s*0\.0174532925/s;
const PLAIN_PROJECTION =
  /^PROJCS\[.*PROJECTION\["(Transverse_Mercator|Lambert_Conformal_Conic(_2SP)?)"/s;
const SPECIAL_PART =
  /TOWGS84\[[^\]]*[1-9]|EXTENSION|AXIS\[[^\]]*(SOUTH|WEST)|Standard_Parallel_2.*Scale_Factor/is;

export async function directByCode(
  code: number,
): Promise<CoordinateSystem | undefined> {
  if (DEGREE_CODES.includes(code)) return AS_THEY_ARE;
  if (WEB_MERCATOR_CODES.includes(code)) return projected(WEB_MERCATOR);
  const family = UTM_FAMILIES.find(
    ({ base, zones }) => code >= base + zones[0] && code <= base + zones[1],
  );
  if (!family) return undefined;
  const [south, north] = family.latitudes;
  const utm = `+proj=utm +zone=${code - family.base} +ellps=WGS84`;
  const system = await projected(south < 0 ? `${utm} +south` : utm);
  return system && { ...system, latitudes: [south, north] };
}

export async function directByWkt(
  wkt: string,
): Promise<CoordinateSystem | undefined> {
  if (
    !SAME_DATUM.test(wkt) ||
    !GREENWICH_IN_DEGREES.test(wkt) ||
    SPECIAL_PART.test(wkt)
  ) {
    return undefined;
  }
  if (wkt.startsWith('GEOGCS[')) return AS_THEY_ARE;
  return PLAIN_PROJECTION.test(wkt) ? projected(wkt) : undefined;
}

async function projected(
  definition: string,
): Promise<CoordinateSystem | undefined> {
  const { default: proj4 } = await import('proj4');
  let projection: Projection;
  try {
    projection = proj4.Proj(definition) as Projection;
  } catch {
    return undefined;
  }
  const metres = projection.to_meter ?? 1;
  const inverse = definition.includes('PROJECTION["Lambert')
    ? lambertInverse(projection as Projection & Cone)
    : projection.inverse.bind(projection);
  return {
    convert(positions) {
      for (const position of positions) {
        const radians = inverse({
          x: position[0] * metres,
          y: position[1] * metres,
        });
        position[0] = (radians?.x ?? NaN) * DEGREES_PER_RADIAN;
        position[1] = (radians?.y ?? NaN) * DEGREES_PER_RADIAN;
      }
    },
  };
}
