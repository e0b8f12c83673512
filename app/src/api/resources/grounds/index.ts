import {
  type Ground,
  type GroundPreview,
  groundPreviewSchema,
  groundSchema,
  groundSummarySchema,
  type ImportChoices,
} from '@hunting/core/grounds';
import type * as z from 'zod';
import type { UploadFile } from '../../../helpers/storage/fileTypes';
import {
  type CachedSource,
  defineList,
  defineRecord,
} from '../../storage/cache';
import { upload } from '../../transport/client';

/** The server may take this long to read a map file at the size limit. */
const READING_DEADLINE_MS = 180_000;

export const groundList = defineList({
  name: 'grounds',
  path: '/grounds',
  item: groundSummarySchema,
  access: 'member',
  freshForMs: 10_000,
});

/** One ground with its boundary at full precision. */
export function groundRecord(id: string): CachedSource<Ground> {
  return defineRecord({
    name: `grounds/${id}`,
    path: `/grounds/${id}`,
    schema: groundSchema,
    access: 'member',
  });
}

export type ReadingProgress =
  | { step: 'sending'; fraction: number }
  | { step: 'reading'; done?: number; total?: number };

export interface FileReading {
  file: UploadFile;
  choices: ImportChoices;
  signal: AbortSignal;
  onProgress: (progress: ReadingProgress) => void;
}

export function sendGroundFile<Result>(
  path: string,
  schema: z.ZodType<Result>,
  { file, choices, signal, onProgress }: FileReading,
): Promise<Result> {
  return upload({
    path,
    schema,
    file,
    signal,
    fields: choices,
    deadlineMs: READING_DEADLINE_MS,
    onProgress: (fraction) =>
      onProgress(
        fraction < 1 ? { step: 'sending', fraction } : { step: 'reading' },
      ),
  });
}

export function previewGrounds(reading: FileReading): Promise<GroundPreview> {
  return sendGroundFile('/grounds/preview', groundPreviewSchema, reading);
}
