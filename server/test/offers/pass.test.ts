import { makePass } from '@hunting/core/offers';
import { describe, expect, test } from 'vitest';
import { createOffer, passPath } from '../../../testing/offerFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

const verdictOf = (page: string) => /<title>(.*)<\/title>/.exec(page)[1];
const look = async (path) => verdictOf(await server.guest.get(path));
const tap = async (path) => verdictOf(await server.guest.post(path));
const usesOf = async ({ id }) =>
  (await server.staff.get(`/staff/offers/${id}`)).uses;
const letTimePass = ({ id }, minutes) =>
  server.system.rows(
    sql`update offer_uses set used_at = used_at - make_interval(mins => ${minutes}) where offer_id = ${id}`,
  );

async function atTheCounter(fields = {}) {
  const member = await server.create('member');
  const offer = await createOffer(server.staff, fields);
  return { member, offer, path: await passPath(member, offer.id) };
}

describe('the page', () => {
  test('shows the offer, the first name and the last digits, and nothing more', async () => {
    const { member, offer, path } = await atTheCounter({
      title: '<b>Boots</b> & more',
    });
    await server.staff.put(`/staff/members/${member.profile.id}`, {
      full_name: 'Surname Second, Given Middle',
      licence_number: 'NA-987654/B',
    });
    const { data: page, headers } = await server.guest.send('GET', path);

    expect(verdictOf(page)).toBe('Valid: Current member');
    expect(page).toContain('&lt;b&gt;Boots&lt;/b&gt; &amp; more');
    expect(page).toContain('<b>Given</b><br>Licence ending in 654<');
    for (const secret of [
      'Surname',
      'Middle',
      'NA-987',
      member.profile.email,
      offer.code,
    ]) {
      expect(page).not.toContain(secret);
    }
    expect(headers['cache-control']).toBe('no-store');
    expect(server.logLines.join()).not.toContain(path.slice(-24));
  });

  test('changes nothing by being opened', async () => {
    const { offer, path } = await atTheCounter({ max_uses_per_member: 1 });
    await server.guest.send('HEAD', path);
    expect([await look(path), await look(path)]).toEqual([
      'Valid: Current member',
      'Valid: Current member',
    ]);
    expect(await usesOf(offer)).toBe(0);
  });
});

describe('refusals', () => {
  test('a pass with any one character altered is refused', async () => {
    const { offer, path } = await atTheCounter();
    const verdicts = new Set();
    for (let at = '/pass/'.length; at < path.length; at += 1) {
      verdicts.add(
        await tap(
          path.slice(0, at) +
            (path[at] === '0' ? '1' : '0') +
            path.slice(at + 1),
        ),
      );
    }
    expect([...verdicts]).toEqual(['Not valid: Not a genuine pass']);
    expect(await usesOf(offer)).toBe(0);
  });

  test("one offer's signature does not fit another, nor one member's key another member", async () => {
    const { member, offer, path } = await atTheCounter();
    const other = await atTheCounter();
    const [ids, step] = (await passPath(member, other.offer.id)).split('.');
    expect(await tap([ids, step, path.split('.')[2]].join('.'))).toBe(
      'Not valid: Not a genuine pass',
    );

    const borrowed = {
      ...(await member.get('/offer-pass-key')),
      profile_id: other.member.profile.id,
    };
    expect(await tap(`/pass/${makePass(borrowed, offer.id, Date.now())}`)).toBe(
      'Not valid: Not a genuine pass',
    );
  });

  test('a stale pass is refused, and no longer names the member', async () => {
    const { member, offer } = await atTheCounter();
    const madeAgo = (minutes) =>
      passPath(member, offer.id, Date.now() - minutes * 60_000);
    expect(await look(await madeAgo(3))).toBe('Valid: Current member');
    const page = await server.guest.post(await madeAgo(5.1));
    expect(verdictOf(page)).toBe('Not valid: Pass too old');
    expect(page).not.toContain('Licence');
    expect(await tap(await madeAgo(-30))).toBe(
      "Not valid: The phone's clock is wrong",
    );
    expect(await usesOf(offer)).toBe(0);
  });

  test.each([
    [
      'Offer ended',
      ({ offer }) => server.staff.post(`/offers/${offer.id}/withdraw`),
    ],
    [
      'Offer ended',
      ({ offer }) =>
        server.system.rows(
          sql`update offers set valid_to = app.today() - 1 where id = ${offer.id}`,
        ),
    ],
    [
      'Offer not started',
      ({ offer }) =>
        server.system.rows(
          sql`update offers set valid_from = app.today() + 1 where id = ${offer.id}`,
        ),
    ],
    [
      'Membership lapsed',
      ({ member }) =>
        server.system.rows(
          sql`update profiles set membership_expires = app.today() - 1 where id = ${member.profile.id}`,
        ),
    ],
    ['Membership lapsed', ({ member }) => member.delete('/account')],
  ])('"%s" is judged when the pass is scanned (%#)', async (reason, change) => {
    const counter = await atTheCounter();
    await change(counter);
    expect(await tap(counter.path)).toBe(`Not valid: ${reason}`);
    expect(await usesOf(counter.offer)).toBe(0);
  });
});

describe('recording', () => {
  test('counts one use in ten minutes, up to the limit, and the member sees them', async () => {
    const { member, offer, path } = await atTheCounter({
      max_uses_per_member: 2,
    });
    expect(await tap(path)).toBe('Valid: Use recorded');
    await letTimePass(offer, 8);
    expect(
      await tap(await passPath(member, offer.id, Date.now() - 30_000)),
    ).toBe('Valid: Use already recorded');
    await letTimePass(offer, 2);
    expect(await tap(path)).toBe('Valid: Use recorded');
    await letTimePass(offer, 60);
    expect(await tap(path)).toBe('Not valid: Already used');

    await server.staff.post(`/offers/${offer.id}/withdraw`);
    const use = { offer_id: offer.id, offer_title: offer.title };
    expect(await member.list('/offer-uses')).toMatchObject([use, use]);
  });

  test('a second tap on the same page confirms the use, while another scan is refused', async () => {
    const { offer, path } = await atTheCounter({ max_uses_per_member: 1 });
    const openPage = async () => {
      const [, use_id] = /name="use_id" value="(.*?)"/.exec(
        await server.guest.get(path),
      );
      return async () =>
        verdictOf(
          await server.guest.post(path, new URLSearchParams({ use_id })),
        );
    };
    const [tapHere, tapAtAnotherTill] = [await openPage(), await openPage()];
    expect(await Promise.all([tapHere(), tapHere()])).toEqual([
      'Valid: Use recorded',
      'Valid: Use recorded',
    ]);
    expect(await tapAtAnotherTill()).toBe('Not valid: Already used');
    expect(await usesOf(offer)).toBe(1);
  });

  test.each([1, null])(
    '50 taps at once, with a limit of %s, record one use',
    async (limit) => {
      const { offer, path } = await atTheCounter({
        max_uses_per_member: limit,
      });
      const verdicts = await Promise.all(
        Array.from({ length: 50 }, () => tap(path)),
      );
      expect(
        verdicts.filter((verdict) => verdict === 'Valid: Use recorded'),
      ).toHaveLength(1);
      expect(await usesOf(offer)).toBe(1);
    },
  );
});
