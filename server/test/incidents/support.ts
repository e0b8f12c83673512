import { randomUUID } from 'node:crypto';
import { multipart } from '../../../testing/client';
import { jpegFile } from '../../../testing/photoFixtures';
import { insertValues, sql } from '../../src/database';

export const FIELDS = {
  category: 'fire_risk',
  description: 'Dry prunings under the line',
  lat: 42.8,
  lon: -1.45,
};

export const report = (member, fields = {}) =>
  member.post('/incidents', { ...FIELDS, ...fields });

export const sendPhoto = async (
  member,
  incidentId,
  id = randomUUID(),
  colour = 'green',
) =>
  member.send(
    'POST',
    `/incidents/${incidentId}/photos`,
    multipart({ id }, await jpegFile(64, 48, colour)),
  );

export const refusal = ({ status, data }) => [status, data.code];

/** A square of 0.02° with its south-west corner here. */
export function square(lat, lon) {
  const [north, east] = [lat + 0.02, lon + 0.02];
  return {
    type: 'Polygon',
    coordinates: [
      [
        [lon, lat],
        [east, lat],
        [east, north],
        [lon, north],
        [lon, lat],
      ],
    ],
  };
}

export async function addOfficialGround(server, name, lat, lon) {
  const id = randomUUID();
  await server.system.rows(
    sql`insert into grounds ${insertValues({
      id,
      name,
      registry_code: id.slice(0, 8),
      boundary: JSON.stringify(square(lat, lon)),
      area_ha: 360,
      bbox: [lon, lat, lon + 0.02, lat + 0.02],
    })}`,
  );
  return id;
}
