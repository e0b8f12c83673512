import {
  type Ground,
  groundSchema,
  type GroundSummary,
  groundSummarySchema,
} from '@hunting/core/grounds';
import { saveRecord, saveRows } from '../../api/storage/cache';
import { forgetGround } from '../../api/resources/grounds/choice';
import { groundList, groundRecord } from '../../api/resources/grounds';
import type { UploadKind } from './types';

export const groundUploads: UploadKind<GroundSummary, Ground> = {
  list: groundList,
  answer: groundSchema,
  async save(grounds, accountId) {
    for (const ground of grounds) {
      await saveRecord(groundRecord(ground.id), ground, accountId);
    }
    const summaries = grounds.map((ground) =>
      groundSummarySchema.parse(ground),
    );
    await saveRows(groundList, summaries, accountId);
  },
  forget: forgetGround,
};
