import { photoIdOf } from '@hunting/core/photos';
import { randomUUID } from 'node:crypto';
import type { RecordKind, Upload } from '../../app/src/reducers/uploads/types';
import type { Dice } from './dice';

/** A record as its owner was told it would be, and what has happened to it behind their back. */
export interface Promised {
  id: string;
  kind: RecordKind;
  owner: string;
  /** Its fields but for those that are edited. */
  base: object;
  fields: Record<string, string>;
  photoIds: string[];
  /** Fields and photos whose write was given up or overtaken, and so may or may not have arrived. */
  unsure: Set<string>;
  /** Every value that a field could rightly hold. */
  pastValues: string[];
  /** Values that the server will refuse. */
  refusedValues: string[];
  wish: 'kept' | 'deleted' | 'undeleted';
  deletedElsewhere?: boolean;
  takenUp?: boolean;
  /** Saved after another phone had deleted it, so it must be offered as a new record. */
  owed?: Record<string, string>;
  /** Its owner has been told that it is deleted, and offered the copy. */
  offered?: boolean;
}

export interface Stored {
  id: string;
  photo_paths?: string[];
  [field: string]: unknown;
}

export const VERDICTS = [
  'lost',
  'doubled',
  'resurrected',
  'wrong_account',
  'stuck',
  'two_senders',
  'shown_while_deleted',
  'refusal_shown',
  'false_claim',
  'photo_awaited',
] as const;
/** Only the runs through a restore look for the last two. */
export type Verdict = (typeof VERDICTS)[number] | 'refiled' | 'copy_differs';

export interface Violation {
  verdict: Verdict;
  detail: string;
}

export const KINDS: RecordKind[] = ['markers', 'grounds', 'incidents', 'zones'];

export function takesPhotos(kind: RecordKind): boolean {
  return kind === 'markers' || kind === 'incidents';
}

const EDITABLE: Record<RecordKind, string[]> = {
  markers: ['name', 'notes'],
  grounds: ['name'],
  incidents: ['description'],
  zones: ['name', 'note'],
};

const HERE = { lat: 42.8, lon: -1.45 };

/** With 400 corners its payload goes to a file. */
function circle(corners: number): object {
  const ring = Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    return [HERE.lon + Math.cos(angle) / 100, HERE.lat + Math.sin(angle) / 100];
  });
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

export function uniqueText(): string {
  return `Text ${randomUUID()}`;
}

/** Too long for any field. */
export function refusedText(): string {
  return uniqueText().repeat(60);
}

export function pathOf({ kind, id }: Promised): string {
  return `/${kind}/${id}`;
}

/** Whether these writes arrive is out of their owner's hands from here on. */
export function leaveOpen(record: Promised, uploads: Upload[]): void {
  for (const { action, payload, photos, removedPhotoIds } of uploads) {
    const fields = action === 'edit' ? Object.keys(payload) : [];
    const names = [
      ...fields,
      ...photos.map(({ id }) => id),
      ...removedPhotoIds,
    ];
    names.forEach((name) => record.unsure.add(name));
  }
}

export function newRecord(
  kind: RecordKind,
  owner: string,
  photoIds: string[],
  dice: Dice,
): Promised {
  const fields = Object.fromEntries(
    EDITABLE[kind].map((field) => [field, uniqueText()]),
  );
  const base = {
    markers: { ...HERE, type: 'feeder' },
    grounds: { boundary: circle(dice.below(2) ? 4 : 400) },
    incidents: { ...HERE, category: 'other', photo_ids: photoIds },
    zones: { kind: 'hazard', geometry: circle(4) },
  }[kind];
  return {
    id: randomUUID(),
    kind,
    owner,
    base,
    fields,
    photoIds,
    unsure: new Set(),
    pastValues: Object.values(fields),
    refusedValues: [],
    wish: 'kept',
  };
}

export function someField({ kind }: Promised, dice: Dice): string {
  return dice.pick(EDITABLE[kind]) as string;
}

export function noteValue(
  record: Promised,
  field: string,
  value: string,
): void {
  record.fields[field] = value;
  record.pastValues.push(value);
  record.unsure.delete(field);
}

function mustBeGone({
  takenUp,
  wish,
  deletedElsewhere,
  offered,
}: Promised): boolean {
  return !takenUp && Boolean(wish === 'deleted' || deletedElsewhere || offered);
}

function faultsOf(
  record: Promised,
  row: Stored | undefined,
): [Verdict, string][] {
  const { fields, photoIds, unsure, pastValues, wish } = record;
  if (mustBeGone(record)) {
    if (row) return [['resurrected', 'all']];
    const unoffered = record.owed && !record.offered && wish !== 'deleted';
    return unoffered ? [['lost', 'what was saved after the delete']] : [];
  }
  if (!row) return [['lost', 'all']];

  const faults: [Verdict, string][] = [];
  for (const [field, value] of Object.entries(fields)) {
    const right = unsure.has(field) ? pastValues : [value];
    if (!right.includes(row[field] as string))
      faults.push(['lost', `the latest ${field}`]);
  }
  const isSure = (photo: string): boolean => !unsure.has(photo);
  const photos = (row.photo_paths ?? []).map(photoIdOf);
  if (photoIds.filter(isSure).some((photo) => !photos.includes(photo))) {
    faults.push(['lost', 'a photo']);
  }
  if (photos.filter(isSure).some((photo) => !photoIds.includes(photo))) {
    faults.push(['resurrected', 'a photo']);
  }
  if (new Set(photos).size < photos.length) faults.push(['doubled', 'a photo']);
  if (row.photos_pending) faults.push(['photo_awaited', 'a photo']);
  return faults;
}

/** Holds what the server has of one account's records against what was promised. */
export function compare(promised: Promised[], stored: Stored[]): Violation[] {
  const found: Violation[] = [];
  for (const { id } of stored) {
    if (!promised.some((record) => record.id === id)) {
      found.push({ verdict: 'doubled', detail: `nobody saved ${id}` });
    }
  }
  for (const record of promised) {
    const row = stored.find(({ id }) => id === record.id);
    for (const [verdict, what] of faultsOf(record, row)) {
      found.push({ verdict, detail: `${what} of ${pathOf(record)}` });
    }
  }
  return found;
}
