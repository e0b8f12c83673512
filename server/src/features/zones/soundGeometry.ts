import { isArea, type ZoneGeometry } from '@hunting/core/zones';
import { ApiError } from '../../errors/ApiError';
import type { Ticket } from '../../WaitingLine';
import { soundColumns, withoutHeight } from '../grounds/soundColumns';

function blameGeometry(error: unknown): never {
  throw error instanceof ApiError && error.field ? error.at('geometry') : error;
}

/** A shape that was sent, without heights. An area is repaired as a ground is. */
export async function soundGeometry(
  given: ZoneGeometry,
  ticket: Ticket,
): Promise<ZoneGeometry> {
  if (isArea(given)) {
    const { boundary } = await soundColumns(given, ticket).catch(blameGeometry);
    return JSON.parse(boundary) as ZoneGeometry;
  }
  switch (given.type) {
    case 'Point':
      return { ...given, coordinates: withoutHeight(given.coordinates) };
    case 'MultiLineString':
      return {
        ...given,
        coordinates: given.coordinates.map((line) => line.map(withoutHeight)),
      };
    default:
      return { ...given, coordinates: given.coordinates.map(withoutHeight) };
  }
}
