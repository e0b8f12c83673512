import { randomUUID } from 'node:crypto';
import { makePass } from '@hunting/core/offers';
import type { Account, Client } from '../client';
import { competitionInput, inDays } from '../competitionFixtures';
import type { Dice } from '../simulation/dice';

/** Where the moves put their markers and reports. */
export const PLACE = { lat: 42.8, lon: -1.45 };

export const BOUNDARY = {
  type: 'Polygon',
  coordinates: [
    [
      [-1.5, 42.7],
      [-1.4, 42.7],
      [-1.4, 42.9],
      [-1.5, 42.9],
      [-1.5, 42.7],
    ],
  ],
};

const SHOPS = ['First shop', 'Second shop'];
const RECENT = 4;

/** People at work on a federation, through its API. A move that is refused is a move like any other. */
export class Scene {
  /** The ids made so far, by the path that made them; a member's own are under `path:profile id`. */
  readonly made: Record<string, string[]> = {};
  /** The routes that have accepted a write, to show that the moves reach them. */
  readonly accepted = new Set<string>();

  constructor(
    readonly dice: Dice,
    readonly staff: Account,
    readonly members: Account[],
    /** The server to which the account's next request goes. */
    readonly reach: (account: Account) => Client = (account) => account,
  ) {}

  one<Item>(...items: Item[]): Item {
    return this.dice.pick(items) as Item;
  }

  word(): string {
    return `Text number ${this.dice.below(1e6)}`;
  }

  day(...daysAhead: number[]): string {
    return inDays(this.one(...daysAhead)).slice(0, 10);
  }

  /** One of the latest, so that several moves meet on one record. It may have been deleted. */
  idOf(kind: string): string | undefined {
    return this.dice.pick(this.made[kind]?.slice(-RECENT) ?? []);
  }

  async send(
    account: Account,
    method: string,
    path: string,
    body: object = {},
  ): Promise<{ id: string } | undefined> {
    const { status, data } = await this.reach(account).send(method, path, body);
    if (status >= 500) throw new Error(`${method} ${path} gave ${status}`);
    if (status >= 300) return undefined;
    this.accepted.add(`${method} ${path.replace(/[\w.-]{30,}/g, ':id')}`);
    return data;
  }

  /** Creates, changes or deletes a record. */
  async write(
    account: Account,
    path: string,
    fields: object,
    changes = fields,
  ): Promise<void> {
    const kind =
      account === this.staff ? path : `${path}:${account.profile.id}`;
    const id = this.idOf(kind);
    const method = this.dice.weighted({ POST: 3, PUT: 3, DELETE: 2 });
    if (id && method !== 'POST') {
      await this.send(account, method, `${path}/${id}`, changes);
      return;
    }
    const record = await this.send(account, 'POST', path, fields);
    if (record) (this.made[kind] ??= []).push(record.id);
  }
}

type Move = (scene: Scene, member: Account) => Promise<unknown>;

/** What a member does to their own records, as from another phone. */
export const memberMoves: Record<string, Move> = {
  marker: (scene, member) =>
    scene.write(member, '/markers', {
      ...PLACE,
      type: 'feeder',
      name: scene.word(),
      ground_id: scene.idOf(`/grounds:${member.profile.id}`) ?? null,
    }),
  ground: (scene, member) =>
    scene.write(member, '/grounds', { name: scene.word(), boundary: BOUNDARY }),
  incident: (scene, member) =>
    scene.write(member, '/incidents', {
      ...PLACE,
      category: 'other',
      description: scene.word(),
    }),
  topic: (scene, member) =>
    scene.send(member, 'PUT', '/me', {
      [`notify_${scene.one('news', 'competitions', 'incidents')}`]: scene.one(
        true,
        false,
      ),
    }),
  read: (scene, member) =>
    scene.send(member, 'POST', `/news/${scene.idOf('/news')}/read`),
  async register(scene, member) {
    const path = `/competitions/${scene.idOf('/competitions')}/register`;
    const made = await scene.send(member, 'POST', path, { category: 'Senior' });
    if (made)
      (scene.made[`/registrations:${member.profile.id}`] ??= []).push(made.id);
  },
  cancel: (scene, member) =>
    scene.send(
      member,
      'DELETE',
      `/registrations/${scene.idOf(`/registrations:${member.profile.id}`)}`,
    ),
  async useOffer(scene, member) {
    const key = await scene.reach(member).send('GET', '/offer-pass-key');
    if (key.status !== 200) return;
    const offerId = scene.idOf('/offers') ?? randomUUID();
    const pass = makePass(key.data, offerId, Date.now());
    await scene.send(member, 'POST', `/pass/${pass}`);
  },
};

/** What staff publish and decide. Dates lie close to today, so that a moving clock passes them. */
export const staffMoves: Record<string, Move> = {
  event: (scene) =>
    scene.write(scene.staff, '/events', {
      title: scene.word(),
      category: 'competition',
      starts_at: inDays(1),
      ends_at: inDays(2),
      competition_id: scene.idOf('/competitions') ?? null,
    }),
  contact: (scene) =>
    scene.write(scene.staff, '/contacts', {
      name: scene.word(),
      group: 'other',
      phone_e164: '112',
    }),
  news: (scene) =>
    scene.write(scene.staff, '/news', {
      title: scene.word(),
      body: scene.word(),
      // The third is due in 50 milliseconds.
      published_at: inDays(scene.one(-3, 0, 6e-7, 1)),
    }),
  offer: (scene) =>
    scene.write(scene.staff, '/offers', {
      sponsor_name: scene.one(...SHOPS),
      title: scene.word(),
      description: scene.word(),
      valid_from: scene.day(-4, -4, 0, 1),
      valid_to: scene.day(-2, 1, 1, 3, 3),
    }),
  withdrawOffer: (scene) =>
    scene.send(
      scene.staff,
      'POST',
      `/offers/${scene.idOf('/offers')}/withdraw`,
    ),
  async sponsor(scene) {
    const sponsors = await scene.reach(scene.staff).list('/staff/sponsors');
    const path = `/sponsors/${scene.dice.pick(sponsors)?.id}`;
    await scene.send(scene.staff, 'PUT', path, { address: scene.word() });
  },
  competition: (scene) =>
    scene.write(
      scene.staff,
      '/competitions',
      competitionInput({
        title: scene.word(),
        venue: scene.word(),
        status: scene.one('draft', 'open', 'open'),
        registration_opens_at: inDays(scene.one(-0.5, -0.5, 1)),
      }),
    ),
  /** Making a PDF is slow, so this works on the documents that are there. */
  async document(scene) {
    const all = await scene.reach(scene.staff).list('/documents');
    const idOf = () => scene.dice.pick(all)?.id;
    const changes = scene.one<object>(
      { replaces_id: idOf() },
      { replaces_id: idOf() },
      { replaces_id: null },
      { withdrawn: scene.one(true, false) },
      { in_force_from: scene.day(-9, -8, -7) },
    );
    await scene.send(scene.staff, 'PUT', `/documents/${idOf()}`, changes);
  },
  review: (scene, { profile }) =>
    scene.send(
      scene.staff,
      'PUT',
      `/staff/incidents/${scene.idOf(`/incidents:${profile.id}`)}`,
      { status: scene.one('in_review', 'resolved'), staff_note: scene.word() },
    ),
};

function zoneAt(scene: Scene): object {
  return {
    name: scene.word(),
    kind: 'safety',
    geometry: BOUNDARY,
    buffer_m: scene.dice.below(500),
  };
}

export const zoneMoves: Record<string, Move> = {
  ownZone: (scene, member) => scene.write(member, '/zones', zoneAt(scene)),
  staffZone: (scene) => scene.write(scene.staff, '/staff/zones', zoneAt(scene)),
};

export const accessMoves = {
  lapse: (scene, { profile }) =>
    scene.send(scene.staff, 'POST', `/staff/members/${profile.id}/end`),
  renew: (scene, { profile }) =>
    scene.send(scene.staff, 'PUT', `/staff/members/${profile.id}`, {
      membership_expires: scene.day(1, 300, 300),
    }),
} satisfies Record<string, Move>;

/** Makes one of the moves, for or about one of the members. */
export async function play(
  scene: Scene,
  moves: Record<string, Move>,
): Promise<void> {
  const move = scene.one(...Object.values(moves));
  await move(scene, scene.one(...scene.members));
}
