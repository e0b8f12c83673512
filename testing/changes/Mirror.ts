import type { Changes, ListName } from '@hunting/core/changes';
import type { Client } from '../client';

type Item = { id: string } & Record<string, unknown>;

/** Each list's records by their ids. A list with none is left out. */
export type Lists = Partial<Record<string, Record<string, Item>>>;

const ROUTES: Record<Exclude<ListName, 'profile'>, string> = {
  notifications: '/notifications',
  grounds: '/grounds',
  zones: '/zones',
  zone_extents: '/zone-extents',
  markers: '/markers',
  incidents: '/incidents',
  documents: '/documents',
  offers: '/offers',
  offer_uses: '/offer-uses',
  competitions: '/competitions',
  registrations: '/registrations',
  events: '/events',
  contacts: '/contacts',
  news: '/news',
  news_reads: '/news/reads',
};

/** What the list routes give this caller. */
export async function listsOf(client: Client): Promise<Lists> {
  const lists: Lists = {};
  if (client.token) {
    const profile = await client.get('/me');
    lists.profile = { [profile.id]: profile };
  }
  for (const [name, path] of Object.entries(ROUTES)) {
    const { status, data } = await client.send('GET', path);
    if (status === 401 || status === 403) continue;
    for (const item of data.next ? await client.list(path) : data.items) {
      const id = item.id ?? item.news_id;
      (lists[name] ??= {})[id] = { id, ...item };
    }
  }
  return lists;
}

/** The plainest client of `GET /changes`: it knows `changed`, `removed`, `more` and `reset`. */
export class Mirror {
  lists: Lists = {};
  cursor?: string;

  constructor(
    public client: Client,
    public ground?: string,
  ) {}

  /** Asks, and leaves the answer unapplied, as when a reply is lost. */
  ask(): Promise<Changes> {
    const params = { since: this.cursor, ground: this.ground };
    return this.client.call('GET', '/changes', undefined, { params });
  }

  async step(): Promise<Changes> {
    const answer = await this.ask();
    if (answer.reset) this.lists = {};
    for (const [name, { changed, removed }] of Object.entries(answer.lists)) {
      const list = (this.lists[name] ??= {});
      for (const item of changed as Item[]) list[item.id] = item;
      for (const id of removed) delete list[id];
      if (Object.keys(list).length === 0) delete this.lists[name];
    }
    this.cursor = answer.cursor;
    return answer;
  }

  /** Gives every page that it took. */
  async catchUp(): Promise<Changes[]> {
    const pages = [await this.step()];
    while (pages.at(-1)?.more) pages.push(await this.step());
    return pages;
  }
}
