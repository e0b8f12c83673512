import type { ImportChoices } from '@hunting/core/grounds';
import type { WaypointChoices } from '@hunting/core/markers';
import type * as z from 'zod';
import type { UploadFile } from '../../helpers/storage/fileTypes';
import { upload } from '../transport/client';

/** The server may take this long to read a map file at the size limit. */
const READING_DEADLINE_MS = 180_000;

export type ReadingProgress =
  | { step: 'sending'; fraction: number }
  | { step: 'reading'; done?: number; total?: number };

export type FileChoices = ImportChoices & WaypointChoices;

export interface FileReading {
  file: UploadFile;
  choices: FileChoices;
  signal: AbortSignal;
  onProgress: (progress: ReadingProgress) => void;
}

export function sendMapFile<Result>(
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
