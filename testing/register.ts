import { setTimeout } from 'node:timers/promises';
import type { RegisterImport } from '@hunting/core/grounds';
import type { Client } from './client';

export const REGISTER_IMPORTS = '/staff/register-imports';

/** Uploads a register, and waits until it has been read or refused. */
export async function stageRegister(
  staff: Client,
  bytes: Uint8Array,
  choices: Record<string, string> = {},
): Promise<RegisterImport> {
  let state: RegisterImport = await staff.upload(REGISTER_IMPORTS, choices, {
    bytes,
  });
  while (state.status === 'reading') {
    await setTimeout(100);
    state = await staff.get(`${REGISTER_IMPORTS}/${state.id}`);
  }
  return state;
}

export function applyRegister(
  staff: Client,
  { id }: RegisterImport,
  archive_ids: string[] = [],
): Promise<RegisterImport> {
  return staff.post(`${REGISTER_IMPORTS}/${id}/apply`, { archive_ids });
}
