import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startBucket } from '../../../testing/bucket';
import { Client, newEmail, STAFF_EMAIL } from '../../../testing/client';
import { startMailServer } from '../../../testing/mailServer';
import { createDatabase, startCluster } from '../../../testing/postgres';
import { signInByMail } from '../../../testing/signInByMail';
import { startServerProcess } from '../../../testing/standIn';
import { removeUnusedFiles } from '../../src/files/cleanUp';
import { openServices } from '../../src/services';
import { readSettings } from '../../src/settings';
import { startMixedLoad } from './mixedLoad';

// Two servers on one PostgreSQL and one bucket. The tests share one load, and run in order.
let cluster, bucket, mail, settings, servers, load;
const earlierMail = [];
const startServer = () => startServerProcess(['serve'], settings);

beforeAll(async () => {
  [cluster, bucket, mail] = await Promise.all([
    startCluster(),
    startBucket(),
    startMailServer(),
  ]);
  settings = {
    DATABASE_URL: await createDatabase(cluster.url),
    S3_URL: bucket.url,
    SMTP_URL: mail.url,
    APP_SECRET: 'a-secret-for-tests-and-nothing-else',
    STAFF_EMAILS: STAFF_EMAIL,
  };
  // Started together on an empty database, so both want to migrate it.
  servers = await Promise.all([startServer(), startServer()]);
  load = await startMixedLoad(() => servers.map(({ url }) => url), mail);
});

afterAll(async () => {
  await load?.stop();
  await Promise.all([
    ...(servers ?? []).map((server) => server.stop()),
    bucket?.remove(),
    mail?.stop(),
  ]);
  cluster?.remove();
});

test('a server is killed 50 times', async () => {
  await load.untilServing();
  for (let kill = 0; kill < 50; kill += 1) {
    await sleep(150 + ((kill * 137) % 400));
    await servers[kill % 2].stop('SIGKILL');
    servers[kill % 2] = await startServer();
  }
  await load.untilServing();
});

test('PostgreSQL crashes: errors say so, and service returns by itself', async () => {
  cluster.control('stop', 'immediate');
  await load.untilRefused('503 database_unavailable');
  expect((await new Client(servers[0].url).send('GET', '/health')).status).toBe(
    503,
  );
  cluster.control('start');
  await load.untilServing();
  cluster.control('restart');
  await load.untilServing();
});

test('the bucket stops: errors say so, and service returns by itself', async () => {
  await bucket.stop();
  await load.untilRefused('503 file_store_unavailable');
  await bucket.start();
  await load.untilServing();
});

test('the mail server stops: sign-in says so, and reports are still taken', async () => {
  await mail.stop();
  earlierMail.push(...mail.inbox);
  const { status, data } = await new Client(servers[0].url).send(
    'POST',
    '/auth/code',
    { email: newEmail() },
  );
  expect([status, data.code]).toEqual([503, 'mail_unavailable']);
  const before = load.incidentCount();
  await vi.waitFor(
    () => expect(load.incidentCount()).toBeGreaterThan(before),
    60_000,
  );
  mail = await startMailServer(mail.port);
  await signInByMail(servers[1].url, mail);
});

test('clearing unused files takes a stray one, and nothing else in the bucket', async () => {
  await load.stop();
  const services = await openServices(readSettings('serve', settings));
  await services.files.put('aa/stray', Buffer.from('left by a crash'));
  await removeUnusedFiles(services, new Date(Date.now() + 60_000));
  await expect(services.files.size('aa/stray')).rejects.toThrow();
  await services.close();
  await bucket.client.headObject({ Bucket: 'federation', Key: 'not-ours.txt' });
});

test('no acknowledged write was lost, and no record points at a missing file', () =>
  load.expectNothingLost());

test('staff were mailed about every report', async () => {
  const reports = () =>
    new Set(
      [...earlierMail, ...mail.inbox]
        .filter(
          ({ to, subject }) =>
            to === STAFF_EMAIL && !subject.includes('sign-in'),
        )
        .flatMap(({ subject, text }) => `${subject} ${text}`.match(/INC-\d+/g)),
    );
  await vi.waitFor(
    () => expect(reports().size).toBeGreaterThanOrEqual(load.incidentCount()),
    180_000,
  );
});
