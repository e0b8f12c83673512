import type { Session } from '@hunting/core/accounts';
import type { SentRequest } from '../../app/__mocks__/device/network';
import type { Upload } from '../../app/src/reducers/uploads/types';
import type { Build } from './build';
import { SteppedClock } from './clock';
import { Dice } from './dice';
import { Link, type Fate } from './link';
import { Phone } from './phone';
import {
  compare,
  KINDS,
  someChange,
  type Promised,
  type Stored,
  type Violation,
} from './records';
import { User } from './user';

export interface World {
  build: Build;
  url: string;
  photo: Uint8Array;
  /** Straight to the server, repeated until it answers. */
  call(request: Omit<SentRequest, 'url'>): Promise<unknown>;
  serverIsUp(): Promise<unknown>;
  count(event: string, times?: number): void;
}

const STEPS = 45;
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

const EVENTS = {
  create: 8,
  import: 1,
  edit: 7,
  'replace a photo': 2,
  delete: 3,
  'edit on another phone': 3,
  'delete on another phone': 1,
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
    this.user = new User(this.phone, this.dice, world.photo);
  }

  async play(): Promise<Violation[]> {
    await this.phone.start();
    for (let step = 0; step < STEPS; step++) {
      await this.step();
      await this.phone.settle();
    }
    this.phone.fuse = Infinity;
    this.phone.device.disk.full = false;
    this.phone.device.network.goOnline();
    for (const account of this.accounts) await this.drain(account);
    this.phone.kill();
    for (const request of this.link.late) await this.world.call(request);

    this.checkSenders();
    for (const account of this.accounts) await this.checkServer(account);
    this.world.count('confirmed writes', this.user.confirmed);
    return this.violations;
  }

  private get signedIn(): Session | undefined {
    const profile = this.phone.life.runtime?.session.snapshot().profile;
    return this.accounts.find((each) => each.profile.id === profile?.id);
  }

  private get queue(): Upload[] {
    return this.phone.life.runtime?.store.getState().uploads.items ?? [];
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

    const account = this.signedIn;
    if (!account) return this.signIn(dice.pick(this.accounts) as Session);
    if (this.link.isHolding && dice.below(10) < 7) {
      const fate = dice.weighted(FATES);
      world.count(fate);
      return this.link.release(fate);
    }
    await this.happen(dice.weighted(EVENTS), account);
  }

  private async happen(
    event: keyof typeof EVENTS,
    account: Session,
  ): Promise<void> {
    const { phone, dice, user, world } = this;
    const owner = account.profile.id;
    const own = user.promised.filter(
      (each) => each.owner === owner && !each.deleted,
    );
    const record = dice.pick(own);
    const marker = dice.pick(own.filter(({ kind }) => kind === 'markers'));
    switch (event) {
      case 'create':
        return user.create(dice.pick(KINDS) ?? 'markers', owner);
      case 'import':
        return user.importMarkers(owner);
      case 'edit':
        return record && user.edit(record);
      case 'replace a photo':
        return marker && user.replacePhoto(marker);
      case 'delete':
        return record && user.delete(record);
      case 'edit on another phone':
        return record && this.editElsewhere(record, account);
      case 'delete on another phone':
        if (!record) return;
        record.deleted = true;
        return void (await this.ask(account, 'DELETE', pathOf(record)));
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

  /** Only once this phone's own writes have gone, so that the latest value is known. */
  private async editElsewhere(record: Promised, as: Session): Promise<void> {
    const unsent = ({ recordId, action }: Upload): boolean =>
      recordId === record.id || action === 'import';
    if (this.queue.some(unsent)) return;
    const change = someChange(record, this.dice);
    await this.ask(as, 'PUT', pathOf(record), change);
    Object.assign(record.fields, change);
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

  /** With the faults over, the queue must empty with no Retry pressed. */
  private async drain(account: Session): Promise<void> {
    await this.phone.start();
    if (this.signedIn !== account) {
      await this.phone.life.runtime?.session.signOut();
      await this.signIn(account);
    }
    for (let step = 0; step < MOST_STEPS_TO_DRAIN; step++) {
      await this.phone.settle();
      if (this.queue.length === 0) return;
      await this.world.serverIsUp();
      if (this.link.isHolding) {
        this.link.release('delivered');
      } else {
        this.clock.advance(70_000);
        this.foreground();
      }
    }
    const [{ action, kind, problem }] = this.queue as [Upload];
    this.violations.push({
      verdict: 'stuck',
      detail: `${action} ${kind}: ${problem?.message}`,
    });
  }

  private checkSenders(): void {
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
      const page = await this.ask(account, 'GET', `/${kind}`);
      const stored = (page as { items: Stored[] }).items.filter(
        ({ owner_profile_id }) => owner_profile_id !== null,
      );
      const promised = this.user.promised.filter(
        (each) => each.kind === kind && each.owner === account.profile.id,
      );
      this.violations.push(...compare(promised, stored));
      // The lane's next run starts from empty lists.
      for (const { id } of stored) {
        await this.ask(account, 'DELETE', `/${kind}/${id}`);
      }
    }
  }

  private ask(
    { token }: Session,
    method: string,
    path: string,
    json?: object,
  ): Promise<unknown> {
    return this.world.call({
      method,
      path,
      headers: {
        authorization: `Bearer ${token}`,
        ...(json && { 'content-type': 'application/json' }),
      },
      body: Buffer.from(json ? JSON.stringify(json) : ''),
    });
  }
}

function pathOf({ kind, id }: Promised): string {
  return `/${kind}/${id}`;
}
