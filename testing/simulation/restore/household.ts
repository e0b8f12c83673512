import { isDeepStrictEqual } from 'node:util';
import type { UnsentRecord } from '../../../app/src/reducers/uploads/unsentState';
import { listsOf } from '../../changes/Mirror';
import { type Account, become, newEmail } from '../../client';
import type { Build } from '../build';
import { Dice } from '../dice';
import {
  compare,
  KINDS,
  takesPhotos,
  newRecord,
  pathOf,
  type Promised,
  type Stored,
  type Violation,
} from '../records';
import type { User } from '../user';
import type { Federation } from './federation';
import { Handset } from './handset';

/** Few, so that the two phones often change the same field. */
const MOST_RECORDS = 7;
const MOST_STEPS_TO_DRAIN = 60;

const MOVES = {
  create: 5,
  import: 1,
  'make on a third phone': 2,
  edit: 14,
  'replace a photo': 5,
  delete: 2,
  'send again': 1,
  'staff take a report up': 1,
  'membership ends': 1,
  refresh: 6,
  'return to the app': 2,
  'full disk': 2,
  kill: 3,
};

/** A member with two phones, and a seeded week in which the server is restored. */
export class Household {
  private readonly dice: Dice;
  private readonly email = newEmail();
  private readonly promised: Promised[] = [];
  private readonly handsets: [Handset, Handset];
  /** By a phone that never comes back, so only Send again restores them. */
  private readonly madeElsewhere = new Set<string>();
  /** Each report's reference and time, or null if its sender had not heard them at a restore. */
  private readonly filed = new Map<string, string | null>();
  private readonly unpromised = new Set<string>();
  private readonly violations: Violation[] = [];
  /** The run's own view of the server. */
  member!: Account;
  private hasLapsed = false;

  constructor(
    build: Build,
    private readonly federation: Federation,
    photo: Uint8Array,
    readonly seed: number,
    private readonly count: (event: string) => void,
  ) {
    this.dice = new Dice(`restore ${seed}`);
    const handset = (): Handset =>
      new Handset(build, federation, this.dice, photo, this.promised, count);
    this.handsets = [handset(), handset()];
  }

  /** Signs in each phone that has not started yet, up to this many. */
  async join(phones: number): Promise<void> {
    if (phones > 0) await this.admit();
    for (const handset of this.handsets.slice(0, phones)) {
      if (handset.phone.life) continue;
      await handset.phone.start();
      await handset.signIn(this.email);
    }
    if (phones > 0 && this.promised.length === 0) {
      for (let count = 0; count < 3; count++)
        await this.calmly(0, (user, owner) =>
          user.create('incidents', owner, false),
        );
    }
  }

  /** One of each thing that a restore can spoil, so that no run depends on luck for it. */
  async makeWorkToLose(): Promise<void> {
    const reports = this.promised.slice(0, 3);
    const whileKept = (
      phone: 0 | 1,
      index: number,
      act: (user: User, record: Promised) => Promise<void>,
    ): Promise<void> =>
      this.calmly(phone, async (user) => {
        const record = reports[index] as Promised;
        if ((await this.changeable(this.handsets[phone])).includes(record))
          await act(user, record);
      });
    for (const [phone, index] of [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ] as const) {
      await whileKept(phone, index, (user, record) => user.edit(record, true));
    }
    await whileKept(0, 0, (user, record) => user.replacePhoto(record));
    await whileKept(1, 2, (user, record) => user.delete(record));
    await this.calmly(1, (user, owner) =>
      user.create('incidents', owner, false),
    );
    await this.calmly(0, () => this.makeElsewhere(this.handsets[0]));
  }

  async live(steps: number): Promise<void> {
    const started = this.handsets.filter(({ phone }) => phone.life);
    for (let step = 0; step < steps && started.length > 0; step++) {
      const handset = this.dice.pick(started) as Handset;
      handset.calm = false;
      if (this.hasLapsed && this.dice.below(3) === 0) await this.admit();
      if (await this.isReady(handset)) await this.move(handset);
      await handset.send(this.dice.pick([0, 1, 3, 3, 6]) ?? 0);
    }
  }

  async beforeRestore(): Promise<void> {
    await this.admit();
    for (const report of await this.member.list('/incidents')) {
      const record = this.promised.find(({ id }) => id === report.id);
      const unheard = record && this.isChanging(record);
      if (!this.filed.has(report.id))
        this.filed.set(report.id, unheard ? null : filingOf(report));
    }
  }

  async afterRestore(): Promise<void> {
    const before = this.member.profile.id;
    await this.admit();
    if (this.member.profile.id !== before) this.count('account lost');
    for (const { clock } of this.handsets) clock.advance(3_600_000);
    for (const { phone } of this.handsets) await phone.settle();
  }

  /** With the faults over, both phones must come to rest, on lists that have lost nothing. */
  async finish(): Promise<Violation[]> {
    await this.admit();
    for (const handset of this.handsets) {
      handset.calm = true;
      handset.phone.fuse = Infinity;
    }
    await this.drain();
    await this.checkServer();
    const lists = await listsOf(this.member);
    for (const handset of this.handsets) {
      await handset.refresh();
      await this.checkCopy(handset, lists);
      await handset.phone.start();
      await this.checkCopy(handset, lists);
      await handset.phone.settle();
      handset.phone.kill();
    }
    return this.violations;
  }

  /** Staff make the account a member's, whatever a lapse or a restore has made of it. */
  private async admit(): Promise<void> {
    const staff = this.federation.staff();
    this.member = await this.federation.signIn(this.email);
    const { id, membership_status } = this.member.profile;
    if (membership_status === 'none')
      await become('member', this.member, staff);
    if (membership_status === 'expired') {
      await staff.put(`/staff/members/${id}`, {
        membership_expires: `${new Date().getFullYear() + 1}-12-31`,
      });
    }
    this.hasLapsed = false;
  }

  private async isReady(handset: Handset): Promise<boolean> {
    const { phone } = handset;
    if (phone.life.dead) {
      this.count('app killed');
      await phone.start();
      await phone.settle();
    }
    if (!phone.life.dead && !handset.accountId) {
      this.count('signed in again');
      await handset.signIn(this.email);
    }
    return !phone.life.dead && handset.accountId !== undefined;
  }

  private async calmly(
    phone: 0 | 1,
    act: (user: User, owner: string) => Promise<void>,
  ): Promise<void> {
    const handset = this.handsets[phone];
    handset.calm = true;
    handset.phone.fuse = Infinity;
    await this.isReady(handset);
    await handset.refresh();
    await act(handset.user, handset.accountId as string);
    await handset.send(Infinity);
  }

  private isChanging(record: Promised, except?: Handset): boolean {
    return this.handsets.some(
      (handset) =>
        handset !== except && handset.phone.life && handset.isChanging(record),
    );
  }

  /** Of the records that the phone shows, those whose latest values the run will know after a change. */
  private async changeable(handset: Handset): Promise<Promised[]> {
    const records = [];
    for (const record of this.promised) {
      record.owner = handset.accountId as string;
      if (record.wish === 'deleted' || record.takenUp) continue;
      if (this.isChanging(record, handset)) continue;
      if (await handset.screens.find(record)) records.push(record);
    }
    return records;
  }

  private async move(handset: Handset): Promise<void> {
    const { dice } = this;
    const { user, phone } = handset;
    const owner = handset.accountId as string;
    const records = await this.changeable(handset);
    const record = dice.pick(records);
    const hasRoom =
      this.promised.filter(({ wish, takenUp }) => wish === 'kept' && !takenUp)
        .length < MOST_RECORDS;
    const move = dice.weighted(MOVES);
    switch (move) {
      case 'create':
        return hasRoom
          ? user.create(dice.pick(KINDS) ?? 'markers', owner, false)
          : undefined;
      case 'import':
        return hasRoom ? user.importMarkers(owner) : undefined;
      case 'make on a third phone':
        return this.makeElsewhere(handset);
      case 'edit':
        return record && user.edit(record, true);
      case 'replace a photo': {
        const pictured = dice.pick(
          records.filter(
            ({ kind, photoIds }) => takesPhotos(kind) && photoIds.length < 3,
          ),
        );
        return pictured && user.replacePhoto(pictured);
      }
      case 'delete':
        return record && user.delete(record);
      case 'send again':
        return this.sendAgain(handset, dice.pick(this.lostOn(handset)));
      case 'staff take a report up':
        return this.takeUp();
      case 'membership ends':
        if (this.hasLapsed) return;
        this.count(move);
        this.hasLapsed = true;
        await this.federation
          .staff()
          .post(`/staff/members/${this.member.profile.id}/end`);
        return;
      case 'refresh':
        return handset.refresh();
      case 'return to the app':
        return handset.returnToApp();
      case 'full disk':
        return handset.refreshOnFullDisk();
      case 'kill':
        phone.fuse = 1 + dice.below(120);
        return handset.refresh();
    }
  }

  /** It counts as promised once a phone that will come back has it on its disk. */
  private async makeElsewhere(handset: Handset): Promise<void> {
    if (this.hasLapsed) return;
    const kind = this.dice.below(2) ? 'markers' : 'incidents';
    const record = newRecord(kind, this.member.profile.id, [], this.dice);
    const { id, base, fields } = record;
    await this.member.post(`/${kind}`, { id, ...base, ...fields });
    this.promised.push(record);
    this.madeElsewhere.add(id);
    await handset.refresh();
    if (handset.phone.life.dead || !(await handset.screens.find(record))) {
      // Seen by nobody, it may rightly be lost, so it is taken back.
      await this.member.delete(pathOf(record));
      this.promised.pop();
      this.unpromised.add(id);
    }
  }

  /** Only a report that the server has whole, so that no refusal can cost anything. */
  private async takeUp(): Promise<void> {
    if (this.hasLapsed) return;
    const row = this.dice.pick<Stored>(await this.member.list('/incidents'));
    const report = this.promised.find(({ id }) => id === row?.id);
    if (!row || !report || report.wish !== 'kept' || this.isChanging(report))
      return;
    if (compare([report], [row]).length > 0) return;
    await this.federation
      .staff()
      .put(`/staff${pathOf(report)}`, { status: 'in_review' });
    this.count('report taken up');
    report.takenUp = true;
  }

  private lostOn({ screens, phone }: Handset): UnsentRecord[] {
    return screens
      .unsent()
      .filter(({ unsent }) => phone.life.app.canBeSentAgain(unsent));
  }

  private async sendAgain(
    { user, phone }: Handset,
    card: UnsentRecord | undefined,
  ): Promise<void> {
    if (!card) return;
    this.count('send again');
    await user.press(phone.life.app.retryUnsent(card.id));
  }

  /** Presses only what the member must: any other card has to leave by itself. */
  private async answerCards(handset: Handset): Promise<void> {
    const { user, phone, screens } = handset;
    for (const card of screens.unsent()) {
      const { id, unsent } = card;
      const record = this.promised.find((each) => each.id === id);
      if (!unsent.wayOut || !phone.life.app.needsOwner(unsent)) continue;
      if (unsent.wayOut === 'drop_lost') {
        if (this.madeElsewhere.has(id)) await this.sendAgain(handset, card);
      } else if (record?.takenUp || unsent.state === 'gone') {
        await user.press(phone.life.app.giveUp(id, unsent.wayOut));
      }
    }
  }

  private async drain(): Promise<void> {
    const isBusy = ({ phone, link, accountId }: Handset): boolean =>
      phone.life.dead || !accountId || link.isHolding || phone.queue.length > 0;
    for (let step = 0, quiet = 0; quiet < 2; step++) {
      quiet += 1;
      for (const handset of this.handsets) {
        await this.isReady(handset);
        await handset.returnToApp();
        await this.answerCards(handset);
        if (isBusy(handset)) quiet = 0;
        await handset.send(Infinity);
      }
      if (step < MOST_STEPS_TO_DRAIN) continue;
      const waiting = this.handsets.flatMap(({ phone }) => phone.queue);
      const detail = waiting
        .map(
          ({ action, kind, problem }) =>
            `${action} ${kind}: ${problem?.message}`,
        )
        .join();
      this.violations.push({ verdict: 'stuck', detail });
      return;
    }
  }

  private async checkServer(): Promise<void> {
    for (const kind of KINDS) {
      const stored: Stored[] = (await this.member.list(`/${kind}`)).filter(
        ({ id, owner_profile_id }) =>
          owner_profile_id !== null && !this.unpromised.has(id),
      );
      const promised = this.promised.filter((each) => each.kind === kind);
      this.violations.push(...compare(promised, stored));
      for (const row of stored) {
        const filed = this.filed.get(row.id);
        if (filed && filed !== filingOf(row))
          this.violations.push({ verdict: 'refiled', detail: filed });
      }
    }
  }

  private async checkCopy(
    { phone }: Handset,
    lists: Awaited<ReturnType<typeof listsOf>>,
  ): Promise<void> {
    const { readCached, keptLists } = phone.life.app;
    for (const [name, list] of Object.entries(keptLists)) {
      const byId = (rows: unknown[]): object =>
        Object.fromEntries(rows.map((row) => [list.idOf(row), row]));
      const served = Object.values(lists[name] ?? {});
      const wanted = byId(served.map((row) => list.item.parse(row)));
      const kept = byId((await readCached(list)) ?? []);
      if (isDeepStrictEqual(kept, wanted)) continue;
      const detail = `${name}: ${JSON.stringify(kept)} for ${JSON.stringify(wanted)}`;
      this.violations.push({ verdict: 'copy_differs', detail });
    }
  }
}

function filingOf({ reference, created_at }: Stored): string {
  return `${reference} at ${created_at}`;
}
