import type { Session } from '@hunting/core/accounts';
import type { Upload } from '../../app/src/reducers/uploads/types';
import type { UnsentRecord } from '../../app/src/reducers/uploads/unsentState';
import { SteppedClock } from './clock';
import { Dice } from './dice';
import { Link, type Fate } from './link';
import { Phone } from './phone';
import {
  compare,
  KINDS,
  takesPhotos,
  leaveOpen,
  noteValue,
  pathOf,
  someField,
  uniqueText,
  type Promised,
  type Violation,
} from './records';
import { isTrue, Screens } from './screens';
import { User } from './user';
import { ask, storedRecords, type World } from './world';

const STEPS = 55;
/** Enough for a write to show Not sent. */
const FAILURES_IN_AN_OUTAGE = 7;
const MOST_STEPS_TO_DRAIN = 400;

const FATES: Record<Fate, number> = {
  delivered: 14,
  'lost request': 2,
  'lost reply': 4,
  'late request': 3,
  '5xx': 2,
  '429': 1,
  'captive portal': 2,
  '401': 1,
};

/** Deletes are few, and Undo is hardest when one is late. */
const FATES_OF_A_DELETE = { ...FATES, 'late request': 12 };

const KINDS_MADE = { markers: 2, grounds: 1, incidents: 3, zones: 1 };

const EVENTS = {
  create: 9,
  import: 1,
  edit: 7,
  'edit that is refused': 2,
  'replace a photo': 3,
  delete: 4,
  'decide in Unsent': 5,
  'staff take a report up': 4,
  refresh: 2,
  outage: 1,
  'background run': 2,
  'edit on another phone': 3,
  'delete on another phone': 2,
  wait: 10,
  'late arrival': 2,
  offline: 1,
  foreground: 2,
  'full disk': 2,
  'switch of account': 1,
  kill: 3,
};

/** One phone, two accounts and a seeded day of bad luck. */
export class Run {
  private readonly dice: Dice;
  private readonly clock = new SteppedClock();
  private readonly phone: Phone;
  private readonly link: Link;
  private readonly screens: Screens;
  private readonly user: User;
  private readonly violations: Violation[] = [];

  constructor(
    private readonly world: World,
    private readonly accounts: Session[],
    seed: number,
  ) {
    this.dice = new Dice(`run ${seed}`);
    const jitter = new Dice(`jitter ${seed}`).fraction;
    this.phone = new Phone(world.build, world.url, this.clock, jitter);
    this.link = new Link(this.phone);
    this.screens = new Screens(this.phone);
    this.user = new User(
      this.phone,
      this.screens,
      this.dice,
      world.photo,
      world.count,
    );
  }

  async play(): Promise<Violation[]> {
    await this.phone.start();
    for (let step = 0; step < STEPS; step++) {
      await this.step();
      await this.settleAndLook();
    }
    this.link.refreshes = false;
    this.phone.fuse = Infinity;
    this.phone.device.disk.full = false;
    this.phone.device.network.goOnline();
    for (const account of this.accounts) await this.drain(account);
    this.phone.kill();
    for (const request of this.link.late) await this.world.call(request);

    this.checkSenders();
    for (const account of this.accounts) await this.checkServer(account);
    return this.violations;
  }

  private get signedIn(): Session | undefined {
    const profile = this.phone.life.runtime?.session.snapshot().profile;
    return this.accounts.find((each) => each.profile.id === profile?.id);
  }

  /** Holds what the screens show, and what their toasts have said, against what is true. */
  private async settleAndLook(): Promise<void> {
    const { phone, user, world } = this;
    await phone.settle();
    for (const claim of user.claims.splice(0)) {
      const { kind, id, owner } = claim.record;
      const account = this.accounts.find(({ profile }) => profile.id === owner);
      const rows = await storedRecords(world, account as Session, kind);
      world.count('claims checked');
      if (
        !isTrue(
          claim,
          rows.find((row) => row.id === id),
        )
      ) {
        const detail = `${claim.outcome.is}, of ${pathOf(claim.record)}`;
        this.violations.push({ verdict: 'false_claim', detail });
      }
    }
    if (phone.life.dead || !this.signedIn) return;
    this.violations.push(...(await this.screens.check(user.promised)));
  }

  private async step(): Promise<void> {
    const { phone, dice, world } = this;
    const { disk, network } = phone.device;
    if (phone.life.dead) {
      world.count('app killed');
      return phone.start();
    }
    if (dice.below(3) === 0) disk.full = false;
    if (!network.up && dice.below(4) === 0) network.goOnline();

    const request = this.link.next;
    if (request && dice.below(10) < 7) {
      const fate = dice.weighted(
        request.method === 'DELETE' ? FATES_OF_A_DELETE : FATES,
      );
      world.count(fate);
      this.link.release(fate);
      const inDoubt = fate === 'late request' || fate === 'lost reply';
      if (inDoubt && dice.below(2)) await this.regret(request.path);
      return;
    }
    if (!phone.life.runtime) {
      return dice.below(2) ? phone.open() : this.clock.advance(3_000);
    }
    const account = this.signedIn;
    if (!account) return this.signIn(dice.pick(this.accounts) as Session);
    await this.happen(dice.weighted(EVENTS), account);
  }

  private async happen(
    event: keyof typeof EVENTS,
    account: Session,
  ): Promise<void> {
    const { phone, dice, user, world } = this;
    const owner = account.profile.id;
    const own = user.promised.filter(
      (each) =>
        each.owner === owner &&
        !each.offered &&
        (each.wish !== 'deleted' || this.isUnsent(each)),
    );
    const record = dice.pick(own);
    const pictured = dice.pick(own.filter(({ kind }) => takesPhotos(kind)));
    switch (event) {
      case 'create':
        return user.create(dice.weighted(KINDS_MADE), owner);
      case 'import':
        return user.importMarkers(owner);
      case 'edit':
      case 'edit that is refused':
        return record && user.edit(record, event === 'edit');
      case 'replace a photo':
        return pictured && user.replacePhoto(pictured);
      case 'delete':
        return record && user.delete(record);
      case 'edit on another phone':
        return record && this.editElsewhere(record, account);
      case 'delete on another phone':
        return record && this.deleteElsewhere(record, account);
      case 'staff take a report up':
        return this.takeUp(account);
      case 'decide in Unsent': {
        // Most cards are of new records, which would otherwise seldom live to be sent.
        const card = dice.pick(this.screens.unsent());
        if (card?.unsent.wayOut === 'withdraw' && dice.below(2)) return;
        return card && user.decide(card);
      }
      case 'refresh':
        return void phone.life.app.refreshChanges().catch(() => undefined);
      case 'outage':
        return this.outage();
      case 'background run':
        world.count(event);
        return phone.runInBackground(dice.below(2) === 0);
      case 'wait':
        return this.clock.advance(dice.pick([3_000, 20_000, 70_000]) ?? 0);
      case 'late arrival':
        for (const late of this.link.late.splice(0, 1)) await world.call(late);
        return;
      case 'offline':
        return phone.device.network.goOffline();
      case 'foreground':
        return this.foreground();
      case 'full disk':
        world.count(event);
        phone.device.disk.full = true;
        return;
      case 'switch of account':
        world.count(event);
        return phone.life.runtime?.session.signOut().catch(() => undefined);
      case 'kill':
        phone.fuse = 1 + dice.below(30);
    }
  }

  /** The worst moment for Undo or Discard: the phone cannot know whether the write arrives. */
  private async regret(path: string): Promise<void> {
    await this.settleAndLook();
    const card = this.screens.unsent().find(({ id }) => path.includes(id));
    if (card && !this.phone.life.dead) await this.user.decide(card);
  }

  private isUnsent({ id }: Promised): boolean {
    return this.phone.queue.some(
      ({ recordId, action }) => recordId === id || action === 'import',
    );
  }

  /** Only once this phone's own writes have gone, so that the latest value is known. */
  private async editElsewhere(record: Promised, as: Session): Promise<void> {
    if (this.isUnsent(record)) return;
    const field = someField(record, this.dice);
    const value = uniqueText();
    const { status } = await ask(this.world, as, 'PUT', pathOf(record), {
      [field]: value,
    });
    if (status === 200) noteValue(record, field, value);
  }

  private async deleteElsewhere(record: Promised, as: Session): Promise<void> {
    const { status } = await ask(this.world, as, 'DELETE', pathOf(record));
    if (status === 200) record.deletedElsewhere = true;
  }

  private async takeUp(reporter: Session): Promise<void> {
    const { world, phone, user } = this;
    const stored = await storedRecords(world, reporter, 'incidents');
    const report = this.dice.pick(
      user.promised.filter(
        ({ id, takenUp }) => !takenUp && stored.some((row) => row.id === id),
      ),
    );
    if (!report) return;
    await ask(world, world.staff, 'PUT', `/staff${pathOf(report)}`, {
      status: 'in_review',
    });
    world.count('report taken up');
    report.takenUp = true;
    leaveOpen(
      report,
      phone.queue.filter(
        ({ recordId, action }) => recordId === report.id && action === 'edit',
      ),
    );
  }

  private async outage(): Promise<void> {
    for (let failures = 0; failures < FAILURES_IN_AN_OUTAGE; failures++) {
      this.clock.advance(40_000);
      await this.phone.settle();
      while (this.link.isHolding) {
        this.link.release('5xx');
        await this.phone.settle();
      }
    }
  }

  private async signIn(account: Session): Promise<void> {
    await this.phone.life.runtime?.session
      .adopt(account)
      .catch(() => undefined);
  }

  private foreground(): void {
    this.phone.device.appState.change('background');
    this.phone.device.appState.change('active');
  }

  /** With the faults over, the queue must empty with no Retry pressed, and ask its owner only with cause. */
  private async drain(account: Session): Promise<void> {
    // Signing out has erased its lists, so it has nothing to show or send.
    const isAway = this.signedIn !== undefined && this.signedIn !== account;
    if (isAway && this.phone.storedQueue.length === 0) return;
    await this.phone.start();
    if (this.signedIn !== account) {
      await this.phone.life.runtime?.session.signOut();
      await this.signIn(account);
    }
    for (let step = 0; step < MOST_STEPS_TO_DRAIN; step++) {
      await this.settleAndLook();
      if (this.phone.queue.length === 0) return;
      await this.world.serverIsUp();
      const card = this.screens.unsent().find((each) => this.rightlyAsks(each));
      if (this.link.isHolding) {
        this.link.release('delivered');
      } else if (card) {
        await this.user.decide(card);
      } else {
        this.clock.advance(70_000);
        this.foreground();
      }
    }
    const [{ action, kind, problem }] = this.phone.queue as [Upload];
    this.violations.push({
      verdict: 'stuck',
      detail: `${action} ${kind}: ${problem?.message}`,
    });
  }

  private rightlyAsks({ id, unsent }: UnsentRecord): boolean {
    const record = this.user.promised.find((each) => each.id === id);
    if (!record || !this.phone.life.app.needsOwner(unsent)) return false;
    return (
      unsent.state === 'gone' ||
      Boolean(record.takenUp) ||
      record.refusedValues.length > 0
    );
  }

  private checkSenders(): void {
    if (this.phone.mostWritesAtOnce > 1) {
      this.violations.push({
        verdict: 'two_senders',
        detail: 'writes overlap',
      });
    }
    for (const { path, body, headers } of this.phone.device.network.requests) {
      const sender = this.accounts.find(
        ({ token }) => headers.authorization === `Bearer ${token}`,
      );
      const foreign = this.user.promised.find(
        ({ id, owner }) =>
          owner !== sender?.profile.id &&
          (path.includes(id) || body.includes(id)),
      );
      if (foreign) {
        this.violations.push({ verdict: 'wrong_account', detail: path });
      }
    }
  }

  private async checkServer(account: Session): Promise<void> {
    for (const kind of KINDS) {
      const stored = await storedRecords(this.world, account, kind);
      const promised = this.user.promised.filter(
        (each) => each.kind === kind && each.owner === account.profile.id,
      );
      this.violations.push(...compare(promised, stored));
      // The lane's next run starts from empty lists.
      for (const { id } of stored) {
        const { status } = await ask(
          this.world,
          account,
          'DELETE',
          `/${kind}/${id}`,
        );
        if (status !== 200) this.world.leftOver.add(id);
      }
    }
  }
}
