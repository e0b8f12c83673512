import { limits } from '@hunting/core/limits';
import { type Queries, sql } from '../server/src/database';

/** Official grounds with the most vertices allowed: circles of 2.4 MB of GeoJSON each. */
export async function insertLargeGrounds(db: Queries, count: number) {
  const ring = Array.from({ length: limits.verticesPerGround }, (_, index) => {
    const angle = (2 * Math.PI * index) / (limits.verticesPerGround - 1);
    return [-1.5 + Math.cos(angle) / 10, 42.5 + Math.sin(angle) / 10].map(
      (degrees) => Number(degrees.toFixed(7)),
    );
  });
  await db.rows(sql`
    insert into grounds (name, registry_code, boundary, area_ha, bbox)
    select 'Large ' || n, 'LARGE-' || n, ${{ type: 'Polygon', coordinates: [ring] }}::json,
      28000, array[-1.6, 42.4, -1.4, 42.6]
    from generate_series(1, ${count}::int) as n`);
}
