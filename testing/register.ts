import { setTimeout } from 'node:timers/promises';
import type { RegisterImport } from '@hunting/core/grounds';
import type { Client } from './client';

export const REGISTER_IMPORTS = '/staff/register-imports';

/** Uploads a map file, and waits until it has been read or refused. */
export async function stageFile<State extends { id: string; status: string }>(
  path: string,
  staff: Client,
  bytes: Uint8Array,
  choices: Record<string, string> = {},
): Promise<State> {
  let state: State = await staff.upload(path, choices, { bytes });
  while (state.status === 'reading') {
    await setTimeout(100);
    state = await staff.get(`${path}/${state.id}`);
  }
  return state;
}

export function stageRegister(
  staff: Client,
  bytes: Uint8Array,
  choices?: Record<string, string>,
): Promise<RegisterImport> {
  return stageFile(REGISTER_IMPORTS, staff, bytes, choices);
}

export function applyRegister(
  staff: Client,
  { id }: RegisterImport,
  archive_ids: string[] = [],
): Promise<RegisterImport> {
  return staff.post(`${REGISTER_IMPORTS}/${id}/apply`, { archive_ids });
}
