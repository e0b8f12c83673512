import { bestEffort } from '../../helpers/bestEffort';
import { createSignal } from '../../helpers/signal';
import { readValue, writeValue } from '../../helpers/storage/keyValues';
import { PUBLIC_FOLDER } from '../../helpers/storage/storagePaths';

interface ServerClock {
  /** The server's time minus the phone's, good to about a second. */
  offsetMs: number;
  /** The server's time at the last contact. */
  contactAt: number;
}

const KEY = `${PUBLIC_FOLDER}/server-clock`;
const SAVE_EVERY_MS = 60_000;
const NOISE_MS = 5_000;

let clock: ServerClock | null = null;
let saved: ServerClock | null = null;
let answering = true;

/** The server answered after a request that it did not. */
export const contactRestored = createSignal();

export const clockChecked = createSignal();

export async function loadServerClock(): Promise<void> {
  clock = saved = await readValue<ServerClock>(KEY);
  answering = true;
}

/** Right even when the phone's date is wrong, and never before the last contact. */
export function serverNow(): number {
  if (!clock) return Date.now();
  return Math.max(onServerClock(Date.now()), clock.contactAt);
}

/** What the server's clock showed when the phone's showed this. */
export function onServerClock(phoneTime: number): number {
  return phoneTime + (clock?.offsetMs ?? 0);
}

export function noteSilence(): void {
  answering = false;
}

export function noteContact(dateHeader: string | undefined): void {
  const contactAt = Date.parse(dateHeader ?? '');
  if (!Number.isNaN(contactAt)) {
    clock = { contactAt, offsetMs: contactAt - Date.now() };
    if (
      !saved ||
      contactAt - saved.contactAt > SAVE_EVERY_MS ||
      Math.abs(clock.offsetMs - saved.offsetMs) > NOISE_MS
    ) {
      saved = clock;
      void bestEffort(writeValue(KEY, clock));
      clockChecked.emit();
    }
  }
  if (answering) return;
  answering = true;
  contactRestored.emit();
}
