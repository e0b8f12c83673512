import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { limits } from '@hunting/core/limits';
import sharp from 'sharp';
import { expect, vi } from 'vitest';
import {
  become,
  Client,
  multipart,
  STAFF_EMAIL,
} from '../../../testing/client';
import type { MailServer } from '../../../testing/mailServer';
import { signInByMail } from '../../../testing/signInByMail';

const LOOPS = 3;
/** Each loop takes turns over this many members, since each may file only so many reports. */
const MEMBERS_PER_LOOP = 5;
const ROUNDS_PER_REPORT = 4;
const MOST_ROUNDS =
  MEMBERS_PER_LOOP * ROUNDS_PER_REPORT * limits.incidentsPerDay;

/** Members who keep saving markers, incidents and photos, and remember what was acknowledged. */
export async function startMixedLoad(urls: () => string[], mail: MailServer) {
  const staff = await signInByMail(urls()[0], mail, STAFF_EMAIL);
  const members = [];
  for (let n = 0; n < LOOPS * MEMBERS_PER_LOOP; n += 1) {
    const { token } = await become(
      'member',
      await signInByMail(urls()[0], mail),
      staff,
    );
    members.push({ token, records: new Map(), photos: new Map() });
  }
  const photo = await sharp({
    create: {
      width: 200,
      height: 150,
      channels: 3,
      background: 'green',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  })
    .jpeg()
    .toBuffer();
  const refusals = new Set<string>();
  let turn = 0;
  let photosSaved = 0;
  let running = true;

  async function send(member, method, path, body?) {
    const client = new Client(urls()[turn++ % urls().length], member.token);
    const { status, data } = await client.send(method, path, body, {
      timeout: 60_000,
    });
    if (status < 300) return data;
    refusals.add(`${status} ${data.code}`);
    throw new Error(data.code);
  }

  async function saveRecord(member, round) {
    const [id, photoId] = [randomUUID(), randomUUID()];
    const [path, fields] =
      round % ROUNDS_PER_REPORT
        ? ['/markers', { type: 'feeder', name: `Feeder ${round}` }]
        : [
            '/incidents',
            {
              category: 'other',
              description: `A fallen tree, number ${round}`,
              photo_ids: [photoId],
            },
          ];
    await send(member, 'POST', path, { id, lat: 42.8, lon: -1.45, ...fields });
    member.records.set(id, path);
    await send(member, 'GET', '/events');
    const stored = await send(
      member,
      'POST',
      `${path}/${id}/photos`,
      multipart({ id: photoId }, { bytes: photo }),
    );
    member.photos.set(stored.path, stored.sha256);
    photosSaved += 1;
  }

  const loops = Array.from({ length: LOOPS }, async (_, loop) => {
    for (let round = 0; running && round < MOST_ROUNDS; round += 1) {
      const member =
        members[loop * MEMBERS_PER_LOOP + (round % MEMBERS_PER_LOOP)];
      // Failing is what the faults are for. What counts is whatever was acknowledged.
      await saveRecord(member, round).catch(() => {});
      await sleep(150);
    }
  });

  async function stop() {
    running = false;
    await Promise.all(loops);
  }

  return {
    refusals,
    stop,
    incidentCount: () =>
      members
        .flatMap(({ records }) => [...records.values()])
        .filter((path) => path === '/incidents').length,
    /** Waits until whole records, photo included, are being saved again. */
    async untilServing() {
      const before = photosSaved;
      await vi.waitFor(
        () => expect(photosSaved).toBeGreaterThan(before + LOOPS),
        90_000,
      );
    },
    untilRefused: (refusal: string) =>
      vi.waitFor(() => expect([...refusals]).toContain(refusal), 90_000),
    /** Every acknowledged record and photo is there, and no record names a missing file. */
    async expectNothingLost() {
      await stop();
      for (const { token, records, photos } of members) {
        const client = new Client(urls()[0], token);
        const stored = [
          ...(await client.list('/markers')),
          ...(await client.list('/incidents')),
        ];
        const ids = new Set(stored.map(({ id }) => id));
        expect(records.size).toBeGreaterThan(0);
        expect([...records.keys()].filter((id) => !ids.has(id))).toEqual([]);
        const hashes = new Map();
        for (const path of stored.flatMap(({ photo_paths }) => photo_paths)) {
          hashes.set(
            path,
            createHash('sha256')
              .update(await client.bytes(path))
              .digest('hex'),
          );
          await client.bytes(`${path}/thumbnail`);
        }
        expect(
          [...photos].filter(([path, sha256]) => hashes.get(path) !== sha256),
        ).toEqual([]);
      }
      expect(
        [...refusals].filter(
          (refusal) => !/^503 \w+_unavailable$/.test(refusal),
        ),
      ).toEqual([]);
    },
  };
}
