import type {
  ImportChoices,
  importProgressSchema,
} from '@hunting/core/grounds';
import type { WaypointChoices } from '@hunting/core/markers';
import type * as z from 'zod';
import type { UploadFile } from '../../helpers/storage/fileTypes';
import { ApiFailure, request, upload } from '../transport/client';

/** The server may take this long to read a map file at the size limit. */
const READING_DEADLINE_MS = 180_000;
const POLL_MS = 500;
const MISSED_POLLS = 10;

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

/** Sends the file, then follows the server's progress until the import is ready to review. */
export async function importMapFile<
  State extends z.infer<typeof importProgressSchema>,
>(
  path: string,
  schema: z.ZodType<State>,
  reading: FileReading,
): Promise<State> {
  const { signal, onProgress } = reading;
  let state = await sendMapFile(path, schema, reading);
  for (let missed = 0; state.status === 'reading' && !signal.aborted;) {
    onProgress({ step: 'reading', done: state.done, total: state.total });
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_MS));
    try {
      state = await request({ path: `${path}/${state.id}`, schema, signal });
      missed = 0;
    } catch (failure) {
      // One lost answer must not cost a second upload of 100 MB.
      if (++missed >= MISSED_POLLS) throw failure;
    }
  }
  if (state.failure) throw new ApiFailure('refused', state.failure);
  return state;
}
