import {
  Client,
  createPersona,
  staffOf,
  type Account,
  type Persona,
} from '../../../testing/client';

export type { Account };

/** This file's own stand-in, with the demo data. */
export const serverUrl = process.env.STAND_IN_URL as string;

/** These calls go round the fake phone, so they work while it is offline. */
export const guest = new Client(serverUrl);

export function persona(name: Persona): Promise<Account> {
  return createPersona(serverUrl, name);
}

export function staff(): Promise<Account> {
  return staffOf(serverUrl);
}

let modeIsSet = false;

/** Lasts until the end of the test. */
export async function setServerMode(mode: Parameters<Client['setMode']>[0]) {
  modeIsSet = true;
  await guest.setMode(mode);
}

afterEach(async () => {
  if (modeIsSet) await guest.setMode({});
  modeIsSet = false;
});
