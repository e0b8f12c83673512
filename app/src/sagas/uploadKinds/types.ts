import type * as z from 'zod';
import type { CachedList, Identified } from '../../api/storage/cache';

/** How the queue keeps the server's answers for one kind of record. */
export interface UploadKind<Row extends Identified, Answer = Row> {
  /** Where answers are saved, and where photo paths and deletions are applied. */
  list: CachedList<Row>;
  /** Needed when a write answers with more than a row of the list. */
  answer?: z.ZodType<Answer>;
  /** The server is told which photos will follow, and so must be told of any given up. */
  announcesPhotos?: boolean;
  /** Replaces saving the answers as rows of the list. */
  save?(answers: Answer[], accountId: string): Promise<void>;
  /** Tidies up whatever else the device holds of a deleted record. Its row is still in the list. */
  forget?(id: string, accountId: string): Promise<void>;
}
