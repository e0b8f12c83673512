import { en, phraseOf } from '@hunting/core/words';
import { expect, test } from 'vitest';
import { sql } from '../../src/database';
import { serverForFile } from '../support/testServer';

const server = serverForFile();

/** A quoted sentence, and the `||` that joins a value to it. */
const QUOTED = /--.*|'((?:[^']|'')*)'(\s*\|\|)?/g;
const SENTENCE = /^[A-Z][a-z]*:? \S|^%s \w+ \w+/;

test('every sentence in the SQL functions is in the catalogue', async () => {
  const functions = await server.system.rows(sql`
    select pg_get_functiondef(oid) as source from pg_proc
    where pronamespace = 'app'::regnamespace and prokind in ('f', 'p')`);
  const sentences = functions.flatMap(({ source }) =>
    [...source.matchAll(QUOTED)]
      .filter(([, text]) => SENTENCE.test(text))
      .map(
        ([, text, joined]) => text.replaceAll("''", "'") + (joined ? '%s' : ''),
      ),
  );
  const isKnown = (sentence) =>
    ['Resolved', '2 May 2027'].some((value) =>
      phraseOf(sentence.replaceAll('%s', value)),
    );
  expect(sentences).toContain('Sign in to continue.');
  expect(sentences.filter((sentence) => !isKnown(sentence))).toEqual([]);
});

test('SQL names categories and statuses as the catalogue does', async () => {
  const names = {
    ...en.incidentCategory,
    ...en.incidentStatus,
    new_note: en.notification.newNote,
  };
  const rows = await server.system.rows(sql`
    select name, app.in_words(name) as words from unnest(${Object.keys(names)}::text[]) name`);
  expect(
    Object.fromEntries(rows.map(({ name, words }) => [name, words])),
  ).toEqual(names);
});

test('an error from SQL has its key', async () => {
  expect((await server.guest.send('GET', '/markers')).data).toEqual({
    code: 'unauthenticated',
    message: 'Sign in to continue.',
    key: 'error.unauthenticated',
  });
});

test("a guest's text that zod quotes is refused, however much it resembles the catalogue", async () => {
  const body = { [' is now on 1 at '.repeat(50_000)]: true };
  expect((await server.guest.send('PUT', '/me', body)).status).toBe(401);
  expect((await server.staff.send('PUT', '/me', body)).data.key).toBe(
    'rule.invalid',
  );
});

test("an error from a schema has its key and parameters, and zod's own wording gains a key", async () => {
  const news = await server.staff.send('POST', '/news', {
    id: crypto.randomUUID(),
    title: '',
    body: 'Text',
  });
  expect(news.data).toEqual({
    code: 'invalid_input',
    message: 'Title is required',
    field: 'title',
    key: 'rule.required',
    params: { label: 'Title' },
  });
  const list = await server.staff.send(
    'GET',
    `/staff/news?cursor=${'x'.repeat(2001)}`,
  );
  expect(list.data).toMatchObject({
    message: expect.stringMatching(/^cursor: Too big/),
    key: 'rule.tooLong',
  });
});
