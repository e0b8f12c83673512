import {
  type RegisterImport,
  registerImportSchema,
} from '@hunting/core/grounds';
import { request } from '../../transport/client';
import { ApiFailure } from '../../transport/failure';
import { type FileReading, sendMapFile } from '../mapFiles';
import { staffWrite } from '../staffRecords';

const IMPORTS = '/staff/register-imports';
const POLL_MS = 500;
const MISSED_POLLS = 10;
const APPLY_DEADLINE_MS = 180_000;

export function registerChangesPath(importId: string): string {
  return `${IMPORTS}/${importId}/changes`;
}

/** Sends the file, then follows the server's progress until the import is ready to review. */
export async function readRegister(
  reading: FileReading,
): Promise<RegisterImport> {
  const { signal, onProgress } = reading;
  let state = await sendMapFile(IMPORTS, registerImportSchema, reading);
  for (let missed = 0; state.status === 'reading' && !signal.aborted;) {
    onProgress({ step: 'reading', done: state.done, total: state.total });
    await new Promise<void>((resolve) => setTimeout(resolve, POLL_MS));
    try {
      state = await request({
        path: `${IMPORTS}/${state.id}`,
        schema: registerImportSchema,
        signal,
      });
      missed = 0;
    } catch (failure) {
      // One lost answer must not cost a second upload of 100 MB.
      if (++missed >= MISSED_POLLS) throw failure;
    }
  }
  if (state.failure) throw new ApiFailure('refused', state.failure);
  return state;
}

/** Safe to repeat. */
export function applyRegister(
  importId: string,
  archiveIds: string[],
): Promise<RegisterImport> {
  return staffWrite(() =>
    request({
      method: 'POST',
      path: `${IMPORTS}/${importId}/apply`,
      body: { archive_ids: archiveIds },
      schema: registerImportSchema,
      deadlineMs: APPLY_DEADLINE_MS,
    }),
  );
}
