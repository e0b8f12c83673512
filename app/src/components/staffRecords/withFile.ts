import * as z from 'zod';
import type { RecordFile } from '../../api/resources/staffRecords';

/** Extends an input schema with the record's picture or PDF. */
export const withFile = { file: z.custom<RecordFile>() };
