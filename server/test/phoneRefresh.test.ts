import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPersona } from '../../testing/client';
import { postMarkers, scatteredWaypoints } from '../../testing/manyRecords';
import { buildApp } from '../../testing/simulation/build';
import { fastClock } from '../../testing/simulation/clock';
import { Phone } from '../../testing/simulation/phone';
import { startStandIn } from '../../testing/standIn';

let server, build;
beforeAll(async () => {
  [server, build] = await Promise.all([
    startStandIn({ empty: true }),
    buildApp(),
  ]);
});
afterAll(() => server?.stop());

const newPhone = () => new Phone(build, server.url, fastClock(1));
const refresh = (phone) => phone.life.app.refreshChanges();
const namesOf = (rows) => rows.map(({ name }) => name).sort();
const shownOn = async ({ life: { app } }) =>
  namesOf(await app.readCached(app.uploadKinds.markers.list));
const addMarker = (member, name) =>
  member.post('/markers', {
    ...scatteredWaypoints(1)[0],
    id: randomUUID(),
    name,
  });

async function phoneOfNewMember() {
  const member = await createPersona(server.url, 'member');
  // Enough to be kept in files.
  await postMarkers(member, 100);
  const phone = newPhone();
  await phone.start();
  await phone.life.runtime.session.adopt(member);
  await refresh(phone);
  return { member, phone };
}

test.each([
  ['a change', 7],
  ['a reset', 23],
])(
  'a kill during %s, at every %i touches of the disk, skips nothing',
  async (kind, step) => {
    const { member, phone } = await phoneOfNewMember();
    const { disk } = phone.device;
    const [gone, renamed] = await member.list('/markers');
    await member.delete(`/markers/${gone.id}`);
    await member.put(`/markers/${renamed.id}`, { name: 'Renamed' });
    await addMarker(member, 'New');
    const expected = namesOf(await member.list('/markers'));
    if (kind === 'a reset') {
      const key = `accounts/${member.profile.id}/changes`;
      const progress = JSON.parse(disk.values.get(key));
      disk.values.set(key, JSON.stringify({ ...progress, cursor: 'foreign' }));
    }
    const { files, values } = disk;

    let kills = 0;
    for (let fuse = 1, killed = true; killed; fuse += step) {
      phone.kill();
      Object.assign(disk, { files: new Map(files), values: new Map(values) });
      phone.device.network.up = false;
      await phone.start();
      await refresh(phone).catch(() => undefined);
      phone.device.network.up = true;
      phone.fuse = fuse;
      await refresh(phone).catch(() => undefined);
      killed = phone.life.dead;
      kills += Number(killed);

      phone.fuse = Infinity;
      await phone.start();
      await refresh(phone);
      expect(await shownOn(phone)).toEqual(expected);
    }
    expect(kills).toBeGreaterThan(3);
    phone.kill();
  },
);

test("a tab's late answer does not undo what another tab has stored", async () => {
  const { member, phone: first } = await phoneOfNewMember();
  const { network } = first.device;
  const second = Object.assign(newPhone(), { device: first.device });
  await second.start();
  await refresh(second);

  const { id } = await addMarker(member, 'Early');
  const answered = new Promise<() => void>((hold) => {
    network.intercept = async ({ url }) => {
      network.intercept = null;
      const body = await member.get(url.slice(server.url.length));
      await new Promise<void>(hold);
      return { status: 200, body };
    };
  });
  const late = refresh(second);
  const arrive = await answered;
  await member.put(`/markers/${id}`, { name: 'Late' });
  await refresh(first);
  arrive();
  await late;

  const expected = namesOf(await member.list('/markers'));
  expect(await shownOn(second)).toEqual(expected);
  await refresh(first);
  second.kill();
  network.up = false;
  await first.start();
  expect(await shownOn(first)).toEqual(expected);
  first.kill();
});
