import { randomUUID } from 'node:crypto';
import type { Incident } from '@hunting/core/incidents';
import { en } from '@hunting/core/words';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { STAFF_EMAIL } from '../../../testing/client';
import { startMailServer } from '../../../testing/mailServer';
import { createDatabase } from '../../../testing/postgres';
import { migrate, sql } from '../../src/database';
import { openEmbeddedMemory } from '../../src/database/embedded';
import { knownMigrations } from '../../src/database/migrate';
import { createMailer } from '../../src/mail';
import { deliverOutbox } from '../../src/mail/outbox';
import { openStores } from '../../src/stores';
import { report } from '../incidents/support';
import { postgresUrl, serverForFile } from '../support/testServer';

const SECOND = 'second-staff@test.example';
const server = serverForFile();
let member;

const deliver = (services = {}) =>
  deliverOutbox({ ...server.services, ...services });
const mailTo = (address) =>
  server.mail.inbox.filter(({ to }) => to === address);
const waiting = () =>
  server.system.rows(sql`select recipient from mail_outbox`);
const linkTo = (id) =>
  `${server.services.publicUrl}/app/more/incident-case?id=${id}`;
const ordinary = () => report(member, { category: 'other' });
const pass = (time) =>
  server.system.rows(sql`
    update mail_outbox set created_at = created_at - ${time}::interval, due_at = due_at - ${time}::interval`);

/** Reports as other members would file them, without the time that it takes. */
const flood = (count, category = 'other') =>
  server.system.rows(sql`
    select app.mail_staff('new_incident', jsonb_build_object(
      'id', gen_random_uuid(), 'reference', 'INC-' || 90000 + n, 'category', ${category}::text), false)
    from generate_series(1, ${count}::int) n`);

beforeEach(async () => {
  member = await server.create('member');
  await server.system.rows(sql`delete from mail_outbox`);
  server.mail.refusals.clear();
  for (const list of [server.mail.inbox, server.mail.asked, server.logLines])
    list.length = 0;
});

describe('folding', () => {
  test('a lone fire report goes at once, to every address', async () => {
    const { id, reference } = await report(member);
    await deliver();
    for (const to of [STAFF_EMAIL, SECOND]) {
      expect(mailTo(to)).toEqual([
        {
          to,
          subject: `New incident report ${reference}`,
          text: `Category: Fire risk\n\nRead it in the staff console:\n${linkTo(id)}\n`,
        },
      ]);
    }
    expect(await waiting()).toEqual([]);
  });

  test('a burst waits until it is over, and goes as one message that names every report', async () => {
    const reports = [];
    for (let n = 0; n < 3; n += 1) {
      await pass('4 seconds');
      reports.push(await ordinary());
      await deliver();
    }
    expect(server.mail.inbox).toEqual([]);

    await pass('6 seconds');
    await Promise.all([deliver(), deliver()]);
    expect(mailTo(STAFF_EMAIL)).toMatchObject([
      { subject: '3 new incident reports' },
    ]);
    for (const { id, reference } of reports)
      expect(mailTo(STAFF_EMAIL)[0].text).toContain(
        `${reference}: Other\n${linkTo(id)}`,
      );
  });

  test('a burst that does not end is sent after a minute', async () => {
    await ordinary();
    await pass('61 seconds');
    await ordinary();
    await deliver();
    expect(mailTo(STAFF_EMAIL)).toMatchObject([
      { subject: '2 new incident reports' },
    ]);
  });

  test('a fire report in a burst goes at once, named in the subject and listed first', async () => {
    await flood(20);
    const { id, reference } = await report(member);
    await deliver();
    const [{ subject, text }] = mailTo(STAFF_EMAIL);
    expect(subject).toBe('FIRE RISK in 1 of 21 new incident reports');
    expect(text.split('\n\n').slice(0, 3)).toEqual([
      'FIRE RISK, read first:',
      `${reference}: Fire risk\n${linkTo(id)}`,
      'Other reports:',
    ]);
  });

  test('a fire report behind 14,000 waiting mails is in the first message, of eight to an address', async () => {
    await flood(7_000);
    await pass('2 minutes');
    const { reference } = await report(member);
    const sent = [];
    const send = (to, message) => {
      sent.push(message);
      return server.services.mail.send(to, message);
    };
    await deliver({ mail: { send } });
    expect(sent[0].text).toContain(`FIRE RISK, read first:\n\n${reference}:`);
    expect(mailTo(STAFF_EMAIL)).toHaveLength(8);
    const named = mailTo(STAFF_EMAIL).flatMap(({ subject, text }) =>
      (subject + text).match(/INC-\d+/g),
    );
    expect([named.length, new Set(named).size]).toEqual([7_001, 7_001]);
  });
});

describe('a mailbox that is refused', () => {
  const logged = () =>
    server.logLines.map((line) => JSON.parse(line)).filter(({ err }) => err);

  test('for good is tried once, is named in the log by its place, and holds up no other', async () => {
    server.mail.refusals.set(SECOND, '550 5.1.1 User unknown');
    await report(member);
    await report(member);
    await deliver();
    await pass('2 hours');
    await deliver();
    expect(server.mail.asked.sort()).toEqual([SECOND, STAFF_EMAIL]);
    expect(mailTo(STAFF_EMAIL)).toHaveLength(1);
    expect(logged()).toMatchObject([
      {
        msg: 'mail_bad_mailbox',
        staffEmail: 2,
        dropped: 2,
        err: { code: 'EENVELOPE RCPT TO 550 5.1.1' },
      },
    ]);
  });

  test.each(['452 4.2.2 Mailbox full', '554 5.7.1 Relay access denied'])(
    'with "%s" keeps its mail, and gets all of it in one message once that is over',
    async (reply) => {
      server.mail.refusals.set(SECOND, reply);
      for (let n = 0; n < 2; n += 1) {
        await pass('4 days');
        await report(member);
        await deliver();
        await deliver();
      }
      expect(mailTo(STAFF_EMAIL)).toHaveLength(2);
      expect(server.mail.asked.filter((to) => to === SECOND)).toHaveLength(2);

      server.mail.refusals.clear();
      await pass('31 seconds');
      await deliver();
      expect(mailTo(SECOND)).toMatchObject([
        { subject: 'FIRE RISK in 2 of 2 new incident reports' },
      ]);
    },
  );

  test('for five days is given up', async () => {
    server.mail.refusals.set(SECOND, '452 4.2.2 Mailbox full');
    await report(member);
    await pass('5 days 1 minute');
    await report(member);
    await deliver();
    expect(await waiting()).toEqual([{ recipient: SECOND }]);
    expect(logged()).toMatchObject([{ msg: 'mail_refused', dropped: 1 }]);
  });
});

test('mail outlasts an outage of any length', async () => {
  const stopped = await startMailServer();
  await stopped.stop();
  const mail = createMailer({
    ...server.services.settings,
    SMTP_URL: stopped.url,
  });
  await ordinary();
  await pass('30 days');
  await expect(deliver({ mail })).rejects.toMatchObject({ reason: 'outage' });
  await pass('61 minutes');
  await deliver();
  expect(server.mail.inbox).toHaveLength(2);
});

test('mail that version 0.1.0 left waiting still goes', async () => {
  const DATABASE_URL = postgresUrl && (await createDatabase(postgresUrl));
  const { database, close } = await openStores(
    { ...server.services.settings, DATABASE_URL },
    DATABASE_URL ? undefined : await openEmbeddedMemory(),
  );
  onTestFinished(close);
  await migrate(database, (await knownMigrations()).slice(0, 12));
  const profile = randomUUID();
  await database.system.batch([
    sql`insert into staff_emails values (${STAFF_EMAIL})`,
    sql`insert into profiles (id, email) values (${profile}, 'member@test.example')`,
    sql`select set_config('app.caller_id', ${profile}, true), set_config('app.is_member', 'true', true)`,
    sql`select app.report_incident(id,
        jsonb_build_object('category', category, 'description', 'Seen', 'lat', 42, 'lon', -1),
        'http://localhost:3000/app/more/incident-case?id=' || id)
      from (select gen_random_uuid() as id, unnest(${Object.keys(en.incidentCategory)}::text[]) as category) given`,
  ]);
  await migrate(database);

  await deliver({ database });
  const [{ subject, text }] = server.mail.inbox;
  expect(subject).toBe('FIRE RISK in 1 of 5 new incident reports');
  for (const {
    id,
    reference,
    category,
  } of await database.system.rows<Incident>(sql`select * from incidents`))
    expect(text).toContain(
      `${reference}: ${en.incidentCategory[category]}\n${linkTo(id)}`,
    );
});
