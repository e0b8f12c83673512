import { photoIdOf } from '@hunting/core/photos';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { RecordKind } from '../../app/src/reducers/uploads/types';
import type { Dice } from './dice';

/** A record as its owner was told it would be. */
export interface Promised {
  id: string;
  kind: RecordKind;
  owner: string;
  fields: Record<string, string>;
  photoIds: string[];
  deleted: boolean;
}

export interface Stored {
  id: string;
  photo_paths?: string[];
  [field: string]: unknown;
}

export type Verdict =
  'lost' | 'doubled' | 'resurrected' | 'wrong_account' | 'stuck';

export interface Violation {
  verdict: Verdict;
  detail: string;
}

export const KINDS: RecordKind[] = ['markers', 'grounds', 'incidents'];

const EDITABLE: Record<RecordKind, string[]> = {
  markers: ['name', 'notes'],
  grounds: ['name'],
  incidents: ['description'],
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

export function newRecord(
  kind: RecordKind,
  owner: string,
  photoIds: string[],
  dice: Dice,
): { record: Promised; payload: object } {
  const fields = Object.fromEntries(
    EDITABLE[kind].map((field) => [field, uniqueText()]),
  );
  const rest = {
    markers: { ...HERE, type: 'feeder' },
    grounds: { boundary: circle(dice.below(2) ? 4 : 400) },
    incidents: { ...HERE, category: 'other', photo_ids: photoIds },
  }[kind];
  return {
    record: { id: randomUUID(), kind, owner, fields, photoIds, deleted: false },
    payload: { ...rest, ...fields },
  };
}

export function someChange(
  { kind }: Promised,
  dice: Dice,
): Record<string, string> {
  return { [dice.pick(EDITABLE[kind]) as string]: uniqueText() };
}

/** Holds what the server has of one account's records against what was promised. */
export function compare(promised: Promised[], stored: Stored[]): Violation[] {
  const found: Violation[] = [];
  for (const { id } of stored) {
    if (!promised.some((record) => record.id === id)) {
      found.push({ verdict: 'doubled', detail: `nobody saved ${id}` });
    }
  }
  for (const { id, kind, fields, photoIds, deleted } of promised) {
    const note = (verdict: Verdict, what: string): number =>
      found.push({ verdict, detail: `${what} of /${kind}/${id}` });
    const row = stored.find((each) => each.id === id);
    if (deleted || !row) {
      if (deleted && row) note('resurrected', 'all');
      if (!deleted) note('lost', 'all');
      continue;
    }
    for (const [field, value] of Object.entries(fields)) {
      if (row[field] !== value) note('lost', `the latest ${field}`);
    }
    const photos = (row.photo_paths ?? []).map(photoIdOf);
    if (photoIds.some((photo) => !photos.includes(photo))) {
      note('lost', 'a photo');
    } else if (photos.some((photo) => !photoIds.includes(photo))) {
      note('resurrected', 'a photo');
    } else if (!isDeepStrictEqual(photos.toSorted(), photoIds.toSorted())) {
      note('doubled', 'a photo');
    }
  }
  return found;
}
