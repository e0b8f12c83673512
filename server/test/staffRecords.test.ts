import { randomUUID } from 'node:crypto';
import { NEWS_BODY_LIMIT } from '@hunting/core/news';
import { beforeAll, describe, expect, test } from 'vitest';
import { multipart, withFile } from '../../testing/client';
import {
  competitionInput,
  createCompetition,
  registerFor,
} from '../../testing/competitionFixtures';
import { createOffer } from '../../testing/offerFixtures';
import { makePdf } from '../../testing/pdfFixtures';
import { jpegFile } from '../../testing/photoFixtures';
import { sql } from '../src/database';
import { removeReleasedFiles } from '../src/files/cleanUp';
import { serverForFile } from './support/testServer';

const server = serverForFile();
let colleague;
beforeAll(async () => void (colleague = await server.create('staff')));

const unique = () => `Text ${randomUUID().slice(0, 8)}`;
const pictures = {
  first: await jpegFile(40, 30),
  second: await jpegFile(50, 30),
};
const pdfs = {
  first: { bytes: await makePdf(['One']) },
  second: { bytes: await makePdf(['Two']) },
};
const UNREADABLE = { bytes: Buffer.from('Neither a picture nor a PDF') };

/** `label` is a text field, `other` changes another field, and `clash` does not fit the rest. */
const KINDS = [
  {
    kind: 'events',
    label: 'title',
    fields: {
      category: 'meeting',
      starts_at: '2030-05-04T10:00:00+02:00',
      ends_at: '2030-05-04T12:00:00+02:00',
      place: 'Hall',
      description: 'Agenda',
    },
    other: { place: 'Barn' },
    clash: { ends_at: '2030-05-04T09:00:00+02:00' },
  },
  {
    kind: 'contacts',
    label: 'name',
    fields: {
      group: 'other',
      phone_e164: '999 000 001',
      notes: 'Mornings',
      sort: 3,
    },
    other: { phone_e164: '112' },
  },
  {
    kind: 'zones',
    path: '/staff/zones',
    label: 'name',
    fields: {
      kind: 'safety',
      geometry: { type: 'Point', coordinates: [-1.45, 42.8] },
      buffer_m: 100,
      valid_from: '2030-01-01',
      note: 'A house',
    },
    other: { geometry: { type: 'Point', coordinates: [-1.46, 42.8] } },
    clash: { buffer_m: null },
  },
  {
    kind: 'news',
    label: 'title',
    fields: { body: 'Text' },
    other: { body: 'More text' },
    files: { ...pictures, path: 'image_path' },
  },
  {
    kind: 'competitions',
    label: 'title',
    fields: competitionInput(),
    other: { status: 'closed' },
    clash: { registration_closes_at: '2020-01-01T00:00:00Z' },
  },
  {
    kind: 'offers',
    label: 'title',
    fields: {
      sponsor_name: 'Shop',
      description: 'On stock',
      code: 'A1',
      conditions: 'In store',
      valid_from: '2030-01-01',
      valid_to: '2030-02-01',
    },
    other: { sponsor_name: 'Other shop' },
    clash: { valid_to: '2029-12-31' },
  },
  {
    kind: 'sponsors',
    label: 'name',
    fields: {
      category: 'dogs',
      address: 'Main street',
      phone: '999000001',
      website: 'example.org',
    },
    other: { phone: '999 00 00 02' },
    files: { ...pictures, path: 'logo_path' },
  },
  {
    kind: 'documents',
    label: 'title',
    fields: {
      category: 'forms',
      published_on: '2020-01-01',
      in_force_from: '2020-02-01',
    },
    other: { withdrawn: true },
    clash: { in_force_to: '2020-01-31' },
    files: {
      ...pdfs,
      path: 'file_path',
      required: true,
      note: { change_note: 'Dates moved' },
    },
  },
];

const outcome = ({ status, data }) =>
  [status, data.code, data.field].filter(Boolean);
const notices = () =>
  server.system.rows(sql`select * from notifications order by id`);

async function storedFiles() {
  await removeReleasedFiles(server.services);
  const keys = [];
  for await (const { key } of server.services.files.list()) keys.push(key);
  return keys.sort();
}

describe.each(KINDS)(
  '$kind',
  ({ kind, label, fields, other, clash, files, path: base = `/${kind}` }) => {
    const bodyOf = (record, file) => (file ? withFile(record, file) : record);
    const post = (
      text,
      {
        key = randomUUID(),
        sender = server.staff,
        file = files?.required && files.first,
      } = {},
    ) =>
      sender.send('POST', base, bodyOf({ ...fields, [label]: text }, file), {
        headers: { 'idempotency-key': key },
      });
    const create = async (text = unique(), options = {}) => {
      const { status, data } = await post(text, options);
      expect(status).toBe(201);
      return data;
    };
    const put = ({ id }, change, file?) =>
      server.staff.send('PUT', `${base}/${id}`, bodyOf(change, file));
    const read = ({ id }) => server.staff.get(`/staff/${kind}/${id}`);
    const all = () => server.staff.list(`/staff/${kind}`);

    test('a change touches only what it names, and moves the version by one', async () => {
      const record = await create();
      expect(record.edit_version).toBe(1);
      expect(await all()).toContainEqual(record);
      expect((await put(record, {})).data).toEqual(record);
      expect((await put(record, await read(record))).data).toEqual(record);

      const change = { [label]: unique() };
      const { data } = await put(record, { ...change, edit_version: 1 });
      // A sponsor's name_key follows its name.
      expect(data).toEqual({
        ...record,
        ...change,
        edit_version: 2,
        name_key: data.name_key,
      });
      expect(await read(record)).toEqual(data);
    });

    test("a stale save is refused, and keeps the colleague's change when it is sent on the new version", async () => {
      const record = await create();
      const theirs = await colleague.put(`${base}/${record.id}`, other);
      const mine = { [label]: unique() };
      for (const change of [mine, record, ...(clash ? [clash] : [])])
        expect(
          outcome(await put(record, { ...change, edit_version: 1 })),
        ).toEqual([409, 'changed']);
      expect(await read(record)).toEqual(theirs);
      expect(
        (await put(record, { ...mine, edit_version: 2 })).data,
      ).toMatchObject({ ...other, ...mine, edit_version: 3 });
    });

    test('a save that is repeated succeeds, and changes nothing more', async () => {
      const record = await create();
      const change = {
        ...fields,
        ...other,
        [label]: unique(),
        edit_version: 1,
      };
      const { data } = await put(record, change);
      const told = await notices();
      const repeat = await put(record, change);
      expect([repeat.status, repeat.data]).toEqual([
        200,
        { ...data, edit_version: 2 },
      ]);
      expect(await notices()).toEqual(told);
    });

    test('of saves made at once on one version, one wins', async () => {
      const record = await create();
      const answers = await Promise.all(
        [1, 2, 3, 4].map(() =>
          put(record, { [label]: unique(), edit_version: 1 }),
        ),
      );
      expect(answers.map(({ status }) => status).sort()).toEqual([
        200, 409, 409, 409,
      ]);
      expect(await read(record)).toEqual(
        answers.find(({ status }) => status === 200).data,
      );
    });

    if (clash)
      test('a rule across fields is judged with those that were not sent', async () => {
        const record = await create();
        expect(outcome(await put(record, clash))).toEqual([
          400,
          'invalid_input',
          ...Object.keys(clash),
        ]);
        expect(await read(record)).toEqual(record);
      });

    test('a create that is repeated makes one record, as last typed', async () => {
      const [key, text, corrected] = [randomUUID(), unique(), unique()];
      const [first, second] = await Promise.all([
        create(text, { key }),
        create(text, { key }),
      ]);
      expect(second).toEqual(first);
      expect(await create(corrected, { key })).toMatchObject({
        id: first.id,
        [label]: corrected,
        edit_version: 2,
      });
      expect(await create(text, { key })).toMatchObject({
        id: first.id,
        [label]: text,
        edit_version: 3,
      });
      expect((await create(unique(), { key, sender: colleague })).id).not.toBe(
        first.id,
      );
    });

    test('a repeated create undoes neither an edit nor a delete, and a repeated delete succeeds', async () => {
      const [key, text] = [randomUUID(), unique()];
      const record = await create(text, { key });
      const path = `${base}/${record.id}`;
      const theirs = await colleague.put(path, other);
      expect(await create(text, { key })).toEqual(theirs);
      expect(outcome(await post(unique(), { key }))).toEqual([409, 'changed']);
      expect(await read(record)).toEqual(theirs);

      expect(await colleague.delete(path)).toEqual({ done: true });
      expect(await colleague.delete(path)).toEqual({ done: true });
      expect(outcome(await post(text, { key }))).toEqual([410, 'deleted']);
      expect(outcome(await put(record, other))).toEqual([404, 'not_found']);
      expect((await all()).map(({ id }) => id)).not.toContain(record.id);
    });

    if (!files) return;

    test('a refused file saves and announces nothing', async () => {
      const record = await create(unique(), { file: files.first });
      const state = async () => [
        await all(),
        await notices(),
        await storedFiles(),
      ];
      const before = await state();
      for (const { status, data } of [
        await post(unique(), { file: UNREADABLE }),
        await put(record, { [label]: unique(), ...files.note }, UNREADABLE),
      ])
        expect([status, data.field]).toEqual([415, 'file']);
      expect(await state()).toEqual(before);
    });

    test('fields and a file are saved as one change, once', async () => {
      const record = await create(unique(), { file: files.first });
      const { length } = await storedFiles();
      const change = { [label]: unique(), ...files.note, edit_version: 1 };
      const { data } = await put(record, change, files.second);
      expect(data).toMatchObject({ ...change, edit_version: 2 });
      expect(data[files.path]).not.toBe(record[files.path]);

      expect((await put(record, change, files.second)).data).toEqual(data);
      expect(outcome(await put(record, change, files.first))).toEqual([
        409,
        'changed',
      ]);
      expect((await server.staff.send('GET', data[files.path])).status).toBe(
        200,
      );
      expect(await storedFiles()).toHaveLength(length);
    });

    if (files.required)
      test('a record needs a file, and a new one needs a note', async () => {
        expect(outcome(await post(unique(), { file: null }))).toEqual([
          400,
          'invalid_input',
          'file',
        ]);
        expect(outcome(await put(await create(), {}, files.second))).toEqual([
          400,
          'invalid_input',
          'change_note',
        ]);
      });
    else
      test('a picture is removed with the rest of a change', async () => {
        const before = await storedFiles();
        const record = await create(unique(), { file: files.first });
        expect(
          (await put(record, { ...other, remove_file: true })).data,
        ).toMatchObject({ ...other, [files.path]: null, edit_version: 2 });
        expect(await storedFiles()).toEqual(before);
      });
  },
);

test("a member's registration is no edit, and a repeated move tells them once", async () => {
  const [member, competition] = [
    await server.create('member'),
    await createCompetition(server.staff),
  ];
  await registerFor(member, competition);
  const move = () =>
    server.staff.put(`/competitions/${competition.id}`, {
      venue: 'South range',
      edit_version: 1,
    });
  expect(await move()).toMatchObject({ places_left: 0, edit_version: 2 });
  await move();
  const { items } = await member.get('/notifications');
  expect(
    items.filter(({ title }) => title === 'New date or venue'),
  ).toHaveLength(1);
});

test('withdrawing an offer is an edit, and a refused save leaves no new sponsor', async () => {
  const { id } = await createOffer(server.staff);
  await server.staff.post(`/offers/${id}/withdraw`);
  const answer = await server.staff.send('PUT', `/offers/${id}`, {
    sponsor_name: 'Never made',
    edit_version: 1,
  });
  expect(outcome(answer)).toEqual([409, 'changed']);
  expect(
    (await server.staff.list('/staff/sponsors')).map(({ name }) => name),
  ).not.toContain('Never made');
});

test('the longest news goes with a picture, and broken JSON is refused', async () => {
  const body = '€'.repeat(NEWS_BODY_LIMIT);
  const send = (form) => server.staff.send('POST', '/news', form);
  expect(
    (await send(withFile({ title: 'Long', body }, pictures.first))).data.body,
  ).toBe(body);
  expect(
    outcome(await send(multipart({ record: '{"title":' }, pictures.first))),
  ).toEqual([400, 'invalid_input', 'record']);
});
