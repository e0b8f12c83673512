import { type Box, centreOf, type Point } from '@hunting/core/geometry';
import { type Queries, sql } from '../database';
import { refusal } from '../errors/ApiError';

const abandoned = sql`status = 'reading' and touched_at < now() - interval '1 minute'`;

/** Of an import's row. One whose server has stopped reading it shows as failed. */
export const progressColumns = sql`id, done, total, report,
  case when ${abandoned} then 'failed' else status end as status,
  case when ${abandoned} then ${refusal('import_interrupted').body}::json else failure end as failure`;

/**
 * It settles which of a spreadsheet's two numbers is the latitude. It is the westernmost ground,
 * so that a territory on both sides of Greenwich takes no unsigned longitude for east.
 */
export async function placeInTerritory(
  db: Queries,
): Promise<Point | undefined> {
  const ground = await db.maybe<{ bbox: Box }>(
    sql`select bbox from grounds where owner_profile_id is null and archived_at is null
      order by bbox[1] limit 1`,
  );
  return ground && centreOf(ground.bbox);
}
