import { randomUUID } from 'node:crypto';
import type { RecordKind, Write } from '../../app/src/reducers/uploads/types';
import type { Dice } from './dice';
import type { Phone } from './phone';
import { newRecord, someChange, uniqueText, type Promised } from './records';

type Unlabelled<Each = Write> = Each extends Write
  ? Omit<Each, 'label'>
  : never;

/** Saves through the app's queue, and remembers what the app confirmed. */
export class User {
  readonly promised: Promised[] = [];
  confirmed = 0;

  constructor(
    private readonly phone: Phone,
    private readonly dice: Dice,
    private readonly photo: Uint8Array,
  ) {}

  async create(kind: RecordKind, owner: string): Promise<void> {
    const count = kind === 'grounds' ? 0 : this.dice.pick([0, 0, 1, 2]);
    const photoIds = await this.takePhotos(owner, count ?? 0);
    const { record, payload } = newRecord(kind, owner, photoIds, this.dice);
    await this.save(
      { kind, action: 'create', recordId: record.id, payload, photoIds },
      () => this.promised.push(record),
    );
  }

  async importMarkers(owner: string): Promise<void> {
    const made = [1, 2].map(() => newRecord('markers', owner, [], this.dice));
    const items = made.map(({ record, payload }) => ({
      ...payload,
      id: record.id,
    }));
    await this.save(
      {
        kind: 'markers',
        action: 'import',
        path: '/markers/batch',
        payload: { items },
      },
      () => this.promised.push(...made.map(({ record }) => record)),
    );
  }

  async edit(record: Promised): Promise<void> {
    const payload = someChange(record, this.dice);
    await this.save(
      { kind: record.kind, action: 'edit', recordId: record.id, payload },
      () => Object.assign(record.fields, payload),
    );
  }

  /** Adds a photo to a marker, in place of its first if it has one. */
  async replacePhoto(record: Promised): Promise<void> {
    const photoIds = await this.takePhotos(record.owner, 1);
    await this.save(
      {
        kind: record.kind,
        action: 'edit',
        recordId: record.id,
        payload: {},
        photoIds,
        removedPhotoIds: record.photoIds.slice(0, 1),
      },
      () => (record.photoIds = [...record.photoIds.slice(1), ...photoIds]),
    );
  }

  async delete(record: Promised): Promise<void> {
    await this.save(
      { kind: record.kind, action: 'delete', recordId: record.id },
      () => (record.deleted = true),
    );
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

  private async save(
    write: Unlabelled,
    remember: () => unknown,
  ): Promise<void> {
    const { life, device } = this.phone;
    const label = uniqueText();
    const confirmed = await life.runtime?.store
      .dispatch(life.app.enqueue({ ...write, label }))
      .then(
        () => !life.dead,
        () => false,
      );
    if (confirmed) this.confirmed += 1;
    // Killed before it could say so, the app may or may not have saved it.
    const savedAnyway =
      life.dead &&
      [...device.disk.values.values()].some((row) => row.includes(label));
    if (confirmed || savedAnyway) remember();
  }
}
