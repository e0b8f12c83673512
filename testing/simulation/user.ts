import { photoIdOf } from '@hunting/core/photos';
import { randomUUID } from 'node:crypto';
import type { AppThunk } from '../../app/src/reducers';
import type { RecordKind, Write } from '../../app/src/reducers/uploads/types';
import type { UnsentRecord } from '../../app/src/reducers/uploads/unsentState';
import type { Dice } from './dice';
import type { Phone } from './phone';
import {
  leaveOpen,
  newRecord,
  noteValue,
  refusedText,
  someField,
  takesPhotos,
  uniqueText,
  type Promised,
} from './records';
import type { Claim, Screens } from './screens';

type Unlabelled<Each = Write> = Each extends Write
  ? Omit<Each, 'label'>
  : never;

/** Acts through the thunks that the screens call, and remembers what the app confirmed. */
export class User {
  /** Toasts that said "saved" or "deleted", and have not been checked yet. */
  readonly claims: Claim[] = [];

  constructor(
    private readonly phone: Phone,
    private readonly screens: Screens,
    private readonly dice: Dice,
    private readonly photo: Uint8Array,
    private readonly count: (event: string) => void,
    readonly promised: Promised[] = [],
  ) {}

  async create(
    kind: RecordKind,
    owner: string,
    mayBeRefused = true,
  ): Promise<void> {
    const count = takesPhotos(kind) ? this.dice.pick([0, 0, 1, 2]) : 0;
    const photoIds = await this.takePhotos(owner, count ?? 0);
    const record = newRecord(kind, owner, photoIds, this.dice);
    const payload: Record<string, unknown> = {
      ...record.base,
      ...record.fields,
    };
    if (mayBeRefused && this.dice.below(10) === 0) {
      const value = refusedText();
      payload[someField(record, this.dice)] = value;
      record.refusedValues.push(value);
    }
    if (
      await this.save({
        kind,
        action: 'create',
        recordId: record.id,
        payload,
        photoIds,
      })
    ) {
      this.promised.push(record);
    }
  }

  async importMarkers(owner: string): Promise<void> {
    const made = [1, 2].map(() => newRecord('markers', owner, [], this.dice));
    const items = made.map(({ id, base, fields }) => ({
      id,
      ...base,
      ...fields,
    }));
    const path = '/markers/batch';
    if (
      await this.save({
        kind: 'markers',
        action: 'import',
        path,
        payload: { items },
      })
    ) {
      this.promised.push(...made);
    }
  }

  /** As from an editor that was left open, so the record may no longer be listed. */
  async edit(record: Promised, valid: boolean): Promise<void> {
    const field = someField(record, this.dice);
    const value = valid ? uniqueText() : refusedText();
    const payload = { [field]: value };
    const backup = { ...record.base, ...record.fields, photo_ids: [] };
    const { kind, id: recordId } = record;
    if (!(await this.save({ kind, action: 'edit', recordId, payload, backup })))
      return;
    if (!valid || record.takenUp) record.refusedValues.push(value);
    else noteValue(record, field, value);
    if (record.deletedElsewhere) record.owed = { ...record.owed, ...payload };
    this.listen(record, payload);
  }

  /** Adds a photo, in place of the first if there is one. */
  async replacePhoto(record: Promised): Promise<void> {
    const listed = await this.screens.find(record);
    if (!listed) return;
    const { photo_paths = [], unsent } = listed.asTyped ?? listed;
    const shown = [
      ...new Set([...photo_paths.map(photoIdOf), ...(unsent?.photoIds ?? [])]),
    ];
    const removedPhotoIds = shown.splice(0, 1);
    const photoIds = await this.takePhotos(record.owner, 1);
    if (photoIds.length === 0) return;
    const { kind, id: recordId } = record;
    const payload =
      kind === 'incidents' ? { photo_ids: [...shown, ...photoIds] } : {};
    const saved = await this.save({
      kind,
      action: 'edit',
      recordId,
      payload,
      photoIds,
      removedPhotoIds,
    });
    if (saved) this.listen(record, {});
    if (!saved || record.takenUp) return;
    removedPhotoIds.forEach((id) => record.unsure.delete(id));
    record.photoIds = [
      ...record.photoIds.filter((id) => !removedPhotoIds.includes(id)),
      ...photoIds,
    ];
  }

  async delete(record: Promised): Promise<void> {
    if (!(await this.screens.find(record))) return;
    if (
      await this.save({
        kind: record.kind,
        action: 'delete',
        recordId: record.id,
      })
    ) {
      record.wish = 'deleted';
      this.listen(record, null);
    }
  }

  /** Presses Keep as new, Undo or Discard on a card in Unsent. */
  async decide({ id, unsent }: UnsentRecord): Promise<void> {
    const record = this.promised.find((each) => each.id === id);
    const { wayOut } = unsent;
    if (!record || !wayOut) return;
    if (unsent.state === 'gone') {
      record.offered = true;
      this.claims.push({ record, outcome: { is: 'gone' }, fields: null });
      if (unsent.keepable && this.dice.below(4) > 0)
        return this.keepAsNew(record);
    }
    const { phone } = this;
    const before = phone.queue.filter(({ recordId }) => recordId === id);
    const isDeleting = (): boolean =>
      phone.storedQueue.some(
        ({ recordId, action }) => recordId === id && action === 'delete',
      );
    const confirmed = await this.press(phone.life.app.giveUp(id, wayOut));
    if (confirmed) this.count(wayOut.replaceAll('_', ' '));

    if (wayOut === 'undo_delete') {
      if (!confirmed && isDeleting()) return;
      record.wish = 'undeleted';
      this.listen(record, {});
    } else if (
      unsent.action === 'create' &&
      !unsent.recordArrived &&
      unsent.state !== 'gone'
    ) {
      if (!confirmed && !isDeleting()) return;
      record.wish = 'deleted';
      this.listen(record, null);
    } else {
      const stored = phone.storedQueue;
      const dropped = before.filter(
        (upload) =>
          !stored.some(
            (row) => row.id === upload.id && row.action === upload.action,
          ),
      );
      leaveOpen(record, dropped);
      if (dropped.length > 0) record.owed = undefined;
    }
  }

  private async keepAsNew(record: Promised): Promise<void> {
    const { phone } = this;
    const own = phone.queue.filter(({ recordId }) => recordId === record.id);
    const id = own.at(-1)?.id as string;
    const confirmed = await this.press(phone.life.app.keepAsNew(record.id));
    const stored = phone.storedQueue.some(({ recordId }) => recordId === id);
    if (!confirmed && !stored) return;
    this.count('keep as new');
    const earlier = this.promised.find((each) => each.id === id);
    if (earlier) {
      if (earlier.wish === 'deleted') earlier.wish = 'undeleted';
      return;
    }

    // What was typed last and the photos that never left must be there; the rest is as the phone knew it.
    const { owed = {}, unsure } = record;
    const waiting = own.flatMap(({ photos }) =>
      photos.map((photo) => photo.id),
    );
    this.promised.push({
      id,
      kind: record.kind,
      owner: record.owner,
      base: record.base,
      fields: { ...record.fields },
      photoIds: record.photoIds,
      unsure: new Set([
        ...unsure,
        ...Object.keys(record.fields).filter((field) => !(field in owed)),
        ...record.photoIds.filter((photo) => !waiting.includes(photo)),
      ]),
      pastValues: [...record.pastValues],
      refusedValues: [...record.refusedValues],
      wish: 'kept',
    });
  }

  private listen(record: Promised, fields: Claim['fields']): void {
    const { life } = this.phone;
    void life.runtime?.store
      .dispatch(life.app.outcomeOf(record.id))
      .then((outcome) => {
        if (life.dead || (outcome.is !== 'done' && outcome.is !== 'gone'))
          return;
        this.claims.push({ record, outcome, fields });
      });
  }

  private async takePhotos(owner: string, count: number): Promise<string[]> {
    const { writeFile, unsentPhotoPath } = this.phone.life.app;
    const ids = Array.from({ length: count }, () => randomUUID());
    try {
      for (const id of ids) {
        await writeFile(unsentPhotoPath(owner, id), this.photo);
      }
      return ids;
    } catch {
      return [];
    }
  }

  /** True if the app lived to confirm it. */
  async press(thunk: AppThunk): Promise<boolean> {
    const { life } = this.phone;
    const done = await life.runtime?.store.dispatch(thunk).then(
      () => true,
      () => false,
    );
    return Boolean(done) && !life.dead;
  }

  private async save(write: Unlabelled): Promise<boolean> {
    const { phone } = this;
    const label = uniqueText();
    const confirmed = await this.press(
      phone.life.app.enqueue({ ...write, label }),
    );
    if (confirmed) this.count('confirmed writes');
    // Killed before it could say so, the app may or may not have saved it.
    return (
      confirmed ||
      (phone.life.dead && phone.storedQueue.some((row) => row.label === label))
    );
  }
}
