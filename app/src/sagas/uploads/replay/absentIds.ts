import { absentIdsSchema, MOST_IDS_TO_CHECK } from '@hunting/core/replay';
import { request } from '../../../api/transport/client';

export interface Absent {
  missing: Set<string>;
  deleted: Set<string>;
}

/** Of the member's records, photos and edits. The rest are on the server. */
export async function askWhatIsAbsent(
  accountId: string,
  ids: string[],
  keys: string[] = [],
): Promise<Absent> {
  const absent: Absent = { missing: new Set(), deleted: new Set() };
  const [idsLeft, keysLeft] = [[...new Set(ids)], [...new Set(keys)]];
  while (idsLeft.length + keysLeft.length > 0) {
    const { missing, deleted } = await request({
      method: 'POST',
      path: '/me/absent-ids',
      body: {
        ids: idsLeft.splice(0, MOST_IDS_TO_CHECK),
        keys: keysLeft.splice(0, MOST_IDS_TO_CHECK),
      },
      schema: absentIdsSchema,
      accountId,
    });
    missing.forEach((id) => absent.missing.add(id));
    deleted.forEach((id) => absent.deleted.add(id));
  }
  return absent;
}
