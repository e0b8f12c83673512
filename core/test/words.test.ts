import { expect, test } from 'vitest';
import * as z from 'zod';
import { requiredText } from '../src/api';
import {
  type Catalogue,
  en,
  english,
  phraseOf,
  plainRule,
  translate,
  wordsFor,
} from '../src/words';

const other: Catalogue = {
  ...en,
  rule: { ...en.rule, length: 'No more than {most} in {@label}' },
  label: { ...en.label, title: 'the heading' },
  error: { ...en.error, too_many_markers: 'Only {#most}' },
  notification: {
    ...en.notification,
    movedBody: '{venue}, {@month} {#day}, {year}: {title}',
  },
  month: { ...en.month, oct: 'Tenth' },
  number: { thousands: '.' },
};

test("a schema's message is translated with its label", () => {
  const [{ message }] = requiredText('title', 3).safeParse('long').error.issues;
  expect(message).toBe('Title can have at most 3 characters');
  expect(translate(other, message)).toBe('No more than 3 in the heading');
});

test('stored English is translated with its numbers, months and the names in it', () => {
  expect(
    translate(
      other,
      'A member can have at most 10,000 markers. Delete some first.',
    ),
  ).toBe('Only 10.000');
  expect(
    translate(
      other,
      'Cup {year} $& is now on 2 October 2027 at Camp at Soria.',
    ),
  ).toBe('Camp at Soria, Tenth 2, 2027: Cup {year} $&');
});

test('text that only resembles the catalogue stays as it is', () => {
  expect(phraseOf('A dog is required')).toBeUndefined();
  expect(translate(other, 'A dog is required')).toBe('A dog is required');
});

test.each([
  ['one phrase', ' is now on 1 at '.repeat(20_000)],
  [
    'phrases inside each other',
    `${'Report 1: '.repeat(100)}a dog${' is required'.repeat(100)}`,
  ],
])('a long text that keeps resembling %s is read to its end', (_, text) => {
  expect(phraseOf(text)).toBeUndefined();
});

test.each([
  {},
  { key: 'error.newer' },
  { key: 'error.constructor' },
  { key: 'error.same_file' },
])('there are no words for %j', (phrase) =>
  expect(wordsFor(en, phrase)).toBeUndefined(),
);

test.each([
  [z.number().min(-90), -91, 'Enter -90 or more'],
  [z.number().max(90), 91, 'Enter 90 or less'],
  [z.string().max(1), 'ab', 'This is too long'],
  [z.number(), null, 'This value is not valid'],
])("zod's own wording is replaced: case %#", (schema, value, message) => {
  expect(
    schema.safeParse(value, { error: plainRule }).error.issues[0].message,
  ).toBe(message);
});

test('a key takes its parameters', () => {
  expect(english('error.too_many_pages', { most: 2000, pages: 12345 })).toBe(
    'A PDF can have at most 2,000 pages, and this one has 12,345. Split it into parts.',
  );
});
