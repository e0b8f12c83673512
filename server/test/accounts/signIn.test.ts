import { describe, expect, test } from 'vitest';
import { Client, newEmail } from '../../../testing/client';
import { sql } from '../../src/database';
import {
  postgresUrl,
  serverForFile,
  startTestServer,
} from '../support/testServer';

const server = serverForFile({ TRUST_PROXY: 'loopback' });

async function askForCode(email) {
  await server.guest.post('/auth/code', { email });
  return /\d{6}/.exec(server.mail.inbox.at(-1).text)[0];
}
const answer = (email, code) =>
  server.guest.send('POST', '/auth/verify', { email, code });
const another = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

describe('the code', () => {
  test('arrives by SMTP and signs in once, however the address is typed', async () => {
    const code = await askForCode('  First.Time@Test.Example ');
    expect(server.mail.inbox.at(-1).to).toBe('first.time@test.example');

    const { data } = await answer(
      'FIRST.time@test.example',
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );
    expect(await new Client(server.url, data.token).get('/me')).toMatchObject({
      email: 'first.time@test.example',
      membership_status: 'none',
      role: 'user',
    });
    expect((await answer('first.time@test.example', code)).data.code).toBe(
      'code_expired',
    );
  });

  test.each([
    [4, 200],
    [5, 400],
  ])(
    'after %i wrong tries at once, the right one gives %i',
    async (tries, status) => {
      const email = newEmail();
      const code = await askForCode(email);
      await Promise.all(
        Array.from({ length: tries }, () => answer(email, another(code))),
      );
      expect((await answer(email, code)).status).toBe(status);
    },
  );

  test.each([
    ['9 minutes', 200],
    ['10 minutes', 400],
  ])('after %s gives %i', async (age, status) => {
    const email = newEmail();
    const code = await askForCode(email);
    await server.system.rows(
      sql`update sign_in_codes set expires_at = expires_at - ${age}::interval`,
    );
    expect((await answer(email, code)).status).toBe(status);
  });

  test('is answered alike for a known and an unknown address, and never shown', async () => {
    const known = await server.create('member');
    for (const email of [known.profile.email, newEmail()]) {
      expect(await server.guest.post('/auth/code', { email })).toEqual({
        sent: true,
      });
    }
  });

  test('and the token are neither stored nor logged as they are', async () => {
    const email = newEmail();
    const code = await askForCode(email);
    const { data } = await answer(email, code);
    const stored = JSON.stringify(
      await server.system.batch([
        sql`select * from sign_in_codes`,
        sql`select * from tokens`,
      ]),
    );
    for (const secret of [`"${code}"`, data.token, email]) {
      expect(stored + server.logLines.join()).not.toContain(secret);
    }
  });
});

describe('limits', () => {
  const ask = (target, email, ip) =>
    target.guest.send(
      'POST',
      '/auth/code',
      { email },
      { headers: { 'x-forwarded-for': ip } },
    );

  test('an address gets five codes in a quarter of an hour, from any network', async () => {
    const email = newEmail();
    for (let n = 1; n <= 5; n += 1)
      expect((await ask(server, email, `192.0.2.${n}`)).status).toBe(200);
    const refused = await ask(server, email, '192.0.2.9');
    expect(refused.status).toBe(429);
    expect(Number(refused.headers['retry-after'])).toBeGreaterThan(600);
  });

  test('a code that cannot be sent says why, and costs nothing', async () => {
    for (let n = 1; n <= 7; n += 1) {
      const { status, data } = await ask(
        server,
        'nobody@test.example',
        '192.0.2.1',
      );
      expect([status, data.field]).toEqual([400, 'email']);
    }
  });

  test('a refused request writes nothing', async () => {
    const email = newEmail();
    for (let n = 1; n <= 5; n += 1) await ask(server, email, '192.0.2.30');
    await ask(server, newEmail(), '192.0.2.31');
    await server.system.rows(sql`update rate_limits set uses = 300
      where key = ${server.services.keyedHash('network-codes', '192.0.2.31')}`);
    const rowVersions = () =>
      server.system.rows(
        sql`select key, xmin::text, xmax::text from rate_limits order by key`,
      );
    const before = await rowVersions();
    const refused = [
      await ask(server, email, '192.0.2.30'),
      await ask(server, email, '192.0.2.32'),
      await ask(server, newEmail(), '192.0.2.31'),
    ];
    expect(refused.map(({ status }) => status)).toEqual([429, 429, 429]);
    expect(await rowVersions()).toEqual(before);
  });

  test('a network is an IPv6 /64', async () => {
    await ask(server, newEmail(), '2001:db8:0:1::1');
    await server.system.rows(sql`update rate_limits set uses = 300
      where key = ${server.services.keyedHash('network-codes', '2001:db8:0:1::/64')}`);
    expect((await ask(server, newEmail(), '2001:db8:0:1::2')).status).toBe(429);
    expect((await ask(server, newEmail(), '2001:db8:0:2::1')).status).toBe(200);
  });

  test.runIf(postgresUrl)('hold across two servers', async () => {
    const second = await startTestServer(server.environment);
    const email = newEmail();
    const answers = await Promise.all(
      Array.from({ length: 12 }, (_, n) =>
        ask(n % 2 ? server : second, email, '192.0.2.50'),
      ),
    );
    await second.stop();
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(5);
  });
});

describe('a token', () => {
  const age = (account, interval) =>
    server.system
      .rows(sql`update tokens set last_used_at = last_used_at - ${interval}::interval
      where profile_id = ${account.profile.id}`);

  test('lasts 180 days from its last use', async () => {
    const account = await server.create('user');
    for (let season = 0; season < 2; season += 1) {
      await age(account, '179 days');
      expect((await account.send('GET', '/me')).status).toBe(200);
    }
    await age(account, '181 days');
    expect((await account.send('GET', '/me')).data.code).toBe(
      'unauthenticated',
    );
  });

  test("is revoked by signing out, and the other phone's is not", async () => {
    const phone = await server.create('user');
    const otherPhone = await server.signIn(phone.profile.email);
    await phone.post('/auth/sign-out');
    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await otherPhone.send('GET', '/me')).status).toBe(200);
  });
});
