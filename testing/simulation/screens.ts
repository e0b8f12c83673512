import type {
  RecordKind,
  WithUnsent,
} from '../../app/src/reducers/uploads/types';
import type { UnsentRecord } from '../../app/src/reducers/uploads/unsentState';
import type { Outcome } from '../../app/src/sagas/uploads';
import type { Phone } from './phone';
import {
  KINDS,
  pathOf,
  type Promised,
  type Stored,
  type Violation,
} from './records';

/** What a toast said of a change. */
export interface Claim {
  record: Promised;
  outcome: Outcome;
  /** Null for a delete. */
  fields: Record<string, string> | null;
}

/** What the screens would show, through the functions that they draw with. */
export class Screens {
  constructor(private readonly phone: Phone) {}

  /** As the map and the lists draw them. */
  async list(kind: RecordKind): Promise<WithUnsent<Stored>[]> {
    const { phone } = this;
    const { app, runtime } = phone.life;
    if (!runtime) return [];
    // Looking must not bring a kill any nearer.
    const { fuse } = phone;
    phone.fuse = Infinity;
    const rows = await app
      .readCached(app.uploadKinds[kind].list)
      .catch(() => []);
    phone.fuse = fuse;
    const { items, sending } = runtime.store.getState().uploads;
    const own = items.filter((upload) => upload.kind === kind);
    return app.overlay((rows ?? []) as Stored[], own, sending);
  }

  async find({ kind, id }: Promised): Promise<WithUnsent<Stored> | undefined> {
    return (await this.list(kind)).find((row) => row.id === id);
  }

  unsent(): UnsentRecord[] {
    return this.phone.life.app.unsentRecordsOf(this.phone.queue, null);
  }

  async check(promised: Promised[]): Promise<Violation[]> {
    const found: Violation[] = [];
    const rows = [];
    for (const kind of KINDS) rows.push(...(await this.list(kind)));
    for (const record of promised) {
      const row = rows.find(({ id }) => id === record.id);
      const detail = pathOf(record);
      if (row && record.wish === 'deleted' && !record.takenUp) {
        found.push({ verdict: 'shown_while_deleted', detail });
      }
      if (row && this.showsRefusal(record, row)) {
        found.push({ verdict: 'refusal_shown', detail });
      }
    }
    return found;
  }

  /** A value that the server has refused, or will, may be drawn only while it is on its way. */
  private showsRefusal(record: Promised, row: WithUnsent<Stored>): boolean {
    return Object.keys(record.fields).some(
      (field) =>
        record.refusedValues.includes(row[field] as string) &&
        (!row.unsent ||
          this.phone.queue.some(
            ({ recordId, action, problem, payload }) =>
              recordId === record.id &&
              action === 'edit' &&
              problem?.type === 'refused' &&
              payload[field] === row[field],
          )),
    );
  }
}

export function isTrue(
  { outcome, fields }: Claim,
  row: Stored | undefined,
): boolean {
  if (outcome.is === 'gone' || fields === null) return row === undefined;
  return (
    row !== undefined &&
    Object.entries(fields).every(([field, value]) => row[field] === value)
  );
}
