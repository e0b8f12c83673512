import {
  type RegisterImport,
  registerImportSchema,
} from '@hunting/core/grounds';
import { request } from '../../transport/client';
import { type FileReading, importMapFile } from '../mapFiles';
import { staffWrite } from '../staffRecords';

export const STAFF_GROUNDS = '/staff/grounds';
const IMPORTS = '/staff/register-imports';
const APPLY_DEADLINE_MS = 180_000;

export function registerChangesPath(importId: string): string {
  return `${IMPORTS}/${importId}/changes`;
}

export function readRegister(reading: FileReading): Promise<RegisterImport> {
  return importMapFile(IMPORTS, registerImportSchema, reading);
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
