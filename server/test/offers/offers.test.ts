import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { multipart } from '../../../testing/client';
import { createOffer, passPath } from '../../../testing/offerFixtures';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile({
  FEDERATION_TIME_ZONE: 'Europe/Madrid',
  FEDERATION_COUNTRY: 'ES',
});
const idsIn = async (client, path) =>
  (await client.list(path)).map(({ id }) => id);

describe('dates', () => {
  test('acceptance check 11: an offer outside its dates is hidden by list, by id and in the database', async () => {
    const member = await server.create('member');
    const live = await createOffer(server.staff, { from: 0, to: 0 });
    const ended = await createOffer(server.staff, { to: -1 });
    const scheduled = await createOffer(server.staff, { from: 1 });

    const listed = await idsIn(member, '/offers');
    expect(listed).toContain(live.id);
    for (const { id, sponsor } of [ended, scheduled]) {
      expect(listed).not.toContain(id);
      expect((await member.send('GET', `/offers/${id}`)).status).toBe(404);
      expect(
        await server
          .dbAs(member)
          .rows(
            sql`select id from offers where id = ${id} union select id from sponsors where id = ${sponsor.id}`,
          ),
      ).toEqual([]);
    }
    for (const [stage, { id }] of Object.entries({ live, ended, scheduled })) {
      const staged = await server.staff.list(`/staff/offers?stage=${stage}`);
      expect(staged.map((offer) => offer.id)).toContain(id);
      expect(new Set(staged.map((offer) => offer.stage))).toEqual(
        new Set([stage]),
      );
    }
  });

  test.each([
    // The clocks go forward on 28 March 2027, a day of 23 hours.
    ['2027-03-27T22:59:59Z', 'scheduled'],
    ['2027-03-27T23:00:00Z', 'live'],
    ['2027-03-28T21:59:59Z', 'live'],
    ['2027-03-28T22:00:00Z', 'ended'],
  ])('an offer for 28 March in Madrid at %s is %s', async (instant, stage) => {
    const { id } = await createOffer(server.staff, {
      valid_from: '2027-03-28',
      valid_to: '2027-03-28',
    });
    expect(
      await server.system.one(
        sql`select app.offer_stage(offers, app.day_of(${instant})) as stage from offers where id = ${id}`,
      ),
    ).toEqual({ stage });
  });

  test("the policy judges by the federation's zone", async () => {
    const member = await server.create('member');
    const { id } = await createOffer(server.staff);
    await server.system.rows(
      sql`update offers set valid_to = (now() at time zone 'Pacific/Pago_Pago')::date where id = ${id}`,
    );
    const seenIn = (zone) =>
      server
        .dbAs(member)
        .rows(
          sql`select set_config('app.time_zone', ${zone}, true)`,
          sql`select id from offers where id = ${id}`,
        );
    expect(await seenIn('Pacific/Pago_Pago')).toHaveLength(1);
    // 25 hours ahead, so always on a later day.
    expect(await seenIn('Pacific/Kiritimati')).toHaveLength(0);
  });

  test('staff who are members get the same list as other members', async () => {
    const both = await server.create('staff');
    await server.system.rows(
      sql`update profiles set membership_status = 'active', membership_expires = app.today() + 9 where id = ${both.profile.id}`,
    );
    await createOffer(server.staff, { from: 3 });
    expect(await both.list('/offers')).toEqual(
      await (await server.create('member')).list('/offers'),
    );
  });

  test('withdrawing hides an offer on its first day, and editing does not bring it back', async () => {
    const member = await server.create('member');
    const offer = await createOffer(server.staff, { from: 0 });
    const { etag } = (await member.send('GET', '/offers')).headers;
    const refresh = () =>
      member.send('GET', '/offers', undefined, {
        headers: { 'if-none-match': etag },
      });
    expect((await refresh()).status).toBe(304);

    expect(
      await server.staff.post(`/offers/${offer.id}/withdraw`),
    ).toMatchObject({ stage: 'ended' });
    await server.staff.put(`/offers/${offer.id}`, offer);
    const { status, data } = await refresh();
    expect(status).toBe(200);
    expect(data.items.map(({ id }) => id)).not.toContain(offer.id);
  });
});

test('an edit keeps the discount and the limit unless it names them', async () => {
  const added = { discount_text: '15% off', max_uses_per_member: 1 };
  const offer = await createOffer(server.staff, added);
  const edit = (discount_text, max_uses_per_member) =>
    server.staff.put(`/offers/${offer.id}`, {
      ...offer,
      discount_text,
      max_uses_per_member,
    });
  expect(await edit(undefined, undefined)).toMatchObject(added);
  expect(await edit('', null)).toMatchObject({
    discount_text: '',
    max_uses_per_member: null,
  });
});

describe('sponsors', () => {
  test('an offer finds its sponsor whatever the case and accents', async () => {
    const first = await createOffer(server.staff, {
      sponsor_name: 'Armería Norte',
    });
    const second = await createOffer(server.staff, {
      sponsor_name: ' ARMERIA  norte',
    });
    expect(second).toMatchObject({
      sponsor_name: 'Armería Norte',
      sponsor: { id: first.sponsor.id },
    });
  });

  test('a phone number is stored in E.164 and shown in the national format', async () => {
    expect(
      await server.staff.post('/sponsors', {
        name: 'Phones',
        phone: '948-12.34.56',
      }),
    ).toMatchObject({
      phone_e164: '+34948123456',
      phone_display: '948 12 34 56',
    });
  });

  test.each([
    ['/sponsors', { name: 'Links', website: 'javascript:alert(1)' }, 'website'],
    ['/sponsors', { name: 'Calls', phone: 'ask for us' }, 'phone'],
    [
      '/offers',
      {
        sponsor_name: 'A',
        title: 'B',
        valid_from: '2027-02-02',
        valid_to: '2027-02-01',
      },
      'valid_to',
    ],
  ])('POST %s with %o is refused at %s', async (path, body, field) => {
    expect(await server.staff.send('POST', path, body)).toMatchObject({
      status: 400,
      data: { field },
    });
  });

  test('a name that is taken is refused at its field', async () => {
    await server.staff.post('/sponsors', { name: 'Twin' });
    expect(
      await server.staff.send('POST', '/sponsors', { name: 'twin' }),
    ).toMatchObject({ status: 409, data: { field: 'name' } });
  });

  test('a logo keeps its transparency, and a new one has a new path and frees the old file', async () => {
    const member = await server.create('member');
    const { sponsor } = await createOffer(server.staff);
    const setLogo = async (r) => {
      const background = { r, g: 0, b: 0, alpha: 0.5 };
      const bytes = await sharp({
        create: { width: 900, height: 450, channels: 4, background },
      })
        .png()
        .toBuffer();
      return (
        await server.staff.put(
          `/sponsors/${sponsor.id}/logo`,
          multipart({}, { bytes }),
        )
      ).logo_path;
    };
    const first = await setLogo(10);
    expect(await sharp(await member.bytes(first)).metadata()).toMatchObject({
      width: 256,
      height: 128,
      hasAlpha: true,
    });
    const { logo_key } = await server.system.one(
      sql`select logo_key from sponsors where id = ${sponsor.id}`,
    );

    expect(await setLogo(200)).not.toBe(first);
    expect((await member.send('GET', first)).status).toBe(404);
    expect(
      await server.system.rows(sql`select key from released_files`),
    ).toContainEqual({ key: logo_key });
  });

  test('a sponsor is deleted only once it has no offers', async () => {
    const { id, sponsor } = await createOffer(server.staff);
    expect(
      (await server.staff.send('DELETE', `/sponsors/${sponsor.id}`)).data.code,
    ).toBe('sponsor_has_offers');
    await server.staff.delete(`/offers/${id}`);
    await server.staff.delete(`/sponsors/${sponsor.id}`);
    expect(await idsIn(server.staff, '/staff/sponsors')).not.toContain(
      sponsor.id,
    );
  });
});

describe('figures', () => {
  test("count by the federation's months, with the empty ones", async () => {
    const member = await server.create('member');
    const { id } = await createOffer(server.staff, {
      valid_from: '2024-01-15',
      valid_to: '2024-03-10',
    });
    await server.system.batch([
      sql`update offers set created_at = '2024-01-01' where id = ${id}`,
      sql`insert into offer_uses (profile_id, offer_id, offer_title, sponsor_name, used_at)
        select ${member.profile.id}, ${id}, '', '', at
        from unnest(array['2024-01-31T22:59Z', '2024-02-29T23:00Z', '2024-03-05T10:00Z']::timestamptz[]) at`,
    ]);
    expect(await server.staff.list(`/staff/offers/${id}/uses`)).toEqual([
      { month: '2024-01', uses: 1 },
      { month: '2024-02', uses: 0 },
      { month: '2024-03', uses: 2 },
    ]);
  });

  test('the CSV holds totals only, keeps text inert, and outlives the account and the offer', async () => {
    const member = await server.create('member');
    const { id, sponsor } = await createOffer(server.staff, {
      title: '=1+1',
      sponsor_name: 'Peñón',
    });
    await server.guest.post(await passPath(member, id));
    const csv = async (path) =>
      (await server.staff.bytes(`${path}/uses.csv`)).toString();

    const before = await csv(`/staff/offers/${id}`);
    expect(before).toMatch(
      /^\ufeffSponsor,Offer,Month,"Uses \(recorded scans, not checked sales\)"\r\nPeñón,'=1\+1,\d{4}-\d\d,1\r\n$/,
    );
    await member.delete('/account');
    expect((await server.staff.send('DELETE', `/offers/${id}`)).data.code).toBe(
      'offer_used',
    );
    await server.staff.post(`/offers/${id}/withdraw`);
    expect(await csv(`/staff/offers/${id}`)).toBe(before);
    expect(await csv(`/staff/sponsors/${sponsor.id}`)).toBe(before);
    expect(
      await server.system.rows(
        sql`select from offer_uses where offer_id = ${id}`,
      ),
    ).toEqual([]);
  });
});
