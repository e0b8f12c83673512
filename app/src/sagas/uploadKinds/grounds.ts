import {
  type Ground,
  groundSchema,
  type GroundSummary,
  groundSummarySchema,
} from '@hunting/core/grounds';
import { saveRecord, saveRows } from '../../api/cache';
import { forgetGround } from '../../api/groundChoice';
import { groundList, groundRecord } from '../../api/grounds';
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
