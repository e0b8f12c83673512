import type { Upload } from '../../../app/src/reducers/uploads/types';
import type { Build } from '../build';
import { SteppedClock } from '../clock';
import { Dice } from '../dice';
import { Link } from '../link';
import { Phone } from '../phone';
import type { Promised } from '../records';
import { Screens } from '../screens';
import { User } from '../user';
import type { Federation } from './federation';

const FATES = {
  delivered: 14,
  'lost request': 1,
  'lost reply': 3,
  '5xx': 1,
};

/** One of a member's phones, on a link that loses requests and replies. */
export class Handset {
  readonly clock = new SteppedClock();
  readonly phone: Phone;
  readonly link: Link;
  readonly screens: Screens;
  readonly user: User;
  /** No request is lost. */
  calm = true;

  constructor(
    build: Build,
    private readonly federation: Federation,
    private readonly dice: Dice,
    photo: Uint8Array,
    promised: Promised[],
    private readonly count: (event: string) => void,
  ) {
    const luck = new Dice(String(dice.fraction()));
    const { urls } = federation;
    this.phone = new Phone(build, urls[0] as string, this.clock, luck.fraction);
    this.link = new Link(this.phone);
    this.screens = new Screens(this.phone);
    this.user = new User(
      this.phone,
      this.screens,
      dice,
      photo,
      count,
      promised,
    );

    const { network } = this.phone.device;
    const hold = network.intercept;
    network.intercept = (request) => {
      network.apiUrl = luck.pick(urls) as string;
      if (request.path.startsWith('/auth/')) return undefined;
      if (request.method !== 'GET') return hold?.(request);
      if (this.calm || luck.below(6) > 0) return undefined;
      count('refresh cut');
      return 'lose_reply';
    };
  }

  get accountId(): string | undefined {
    return this.phone.life.runtime?.session.snapshot().profile?.id;
  }

  /** Whether a write to the record waits that the server has never acknowledged. */
  isChanging({ id }: Promised): boolean {
    const isNew = ({ replayOf, problem }: Upload): boolean =>
      !replayOf && !problem?.code?.startsWith('lost');
    return [...this.phone.queue, ...this.phone.storedQueue].some(
      (upload) => isNew(upload) && JSON.stringify(upload).includes(id),
    );
  }

  async signIn(email: string): Promise<void> {
    const code = await this.federation.codeFor(email);
    await this.phone.life.runtime?.session
      .signIn(email, code)
      .catch(() => undefined);
    await this.phone.settle();
  }

  async refresh(): Promise<void> {
    this.phone.life.app.refreshChanges().catch(() => undefined);
    await this.phone.settle();
  }

  async returnToApp(): Promise<void> {
    this.clock.advance(70_000);
    this.phone.device.appState.change('background');
    this.phone.device.appState.change('active');
    await this.phone.settle();
  }

  /** Lets up to this many of the queue's requests go. */
  async send(most: number): Promise<void> {
    await this.phone.settle();
    for (let sent = 0; sent < most && this.link.isHolding; sent++) {
      const fate = this.calm ? 'delivered' : this.dice.weighted(FATES);
      this.count(fate);
      this.link.release(fate);
      await this.phone.settle();
      if (fate === 'delivered') continue;
      this.clock.advance(40_000);
      await this.phone.settle();
    }
  }

  /** The server is asked what it lacks, and the phone has no room for the answer. */
  async refreshOnFullDisk(): Promise<void> {
    const { disk } = this.phone.device;
    disk.full = true;
    await this.refresh();
    if (this.link.next?.path === '/me/absent-ids') {
      this.count('restore heard on a full disk');
      this.link.release('delivered');
      await this.phone.settle();
    }
    disk.full = false;
  }
}
