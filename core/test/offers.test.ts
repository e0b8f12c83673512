import { createHmac } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayIn } from '../src/dates';
import {
  endsInDays,
  isNewOn,
  isValidOn,
  makePass,
  nextSeason,
  offerCatalogue,
  offerInputSchema,
  passAge,
  readPassClaim,
  sponsorInputSchema,
} from '../src/offers';

describe('validity', () => {
  test.each([
    // Madrid leaves summer time on 31 October 2027, a day of 25 hours.
    ['2027-10-30T21:59:59Z', false],
    ['2027-10-30T22:00:00Z', true],
    ['2027-10-31T22:59:59Z', true],
    ['2027-10-31T23:00:00Z', false],
  ])('an offer for 31 October in Madrid at %s: %s', (instant, valid) => {
    const offer = { valid_from: '2027-10-31', valid_to: '2027-10-31' };
    expect(isValidOn(offer, dayIn('Europe/Madrid', instant))).toBe(valid);
  });

  test('is new for a week, and counts down its last week', () => {
    const offer = { valid_from: '2027-03-01', valid_to: '2027-03-31' };
    expect(isNewOn(offer, '2027-03-07')).toBe(true);
    expect(isNewOn(offer, '2027-03-08')).toBe(false);
    expect(endsInDays(offer, '2027-03-23')).toBeNull();
    expect(endsInDays(offer, '2027-03-28')).toBe(3);
    expect(endsInDays(offer, '2027-03-31')).toBe(0);
    expect(endsInDays(offer, '2027-04-01')).toBeNull();
  });

  test('next season is the first that is not over, leap days included', () => {
    const offer = { valid_from: '2023-10-01', valid_to: '2024-02-29' };
    expect(nextSeason(offer, '2024-01-10')).toEqual({
      valid_from: '2024-10-01',
      valid_to: '2025-02-28',
    });
    expect(nextSeason(offer, '2027-06-01')).toEqual({
      valid_from: '2027-10-01',
      valid_to: '2028-02-29',
    });
  });
});

describe('pass', () => {
  const key = {
    profile_id: '11111111-2222-4333-8444-555555555555',
    key: 'ab'.repeat(32),
  };
  const offerId = 'aaaaaaaa-bbbb-4ccc-8ddd-eeeeeeeeeeee';
  const at = Date.parse('2027-05-01T10:00:00Z');

  test("is signed as Node's own HMAC signs it", () => {
    const [ids, step, signature] = makePass(key, offerId, at).split('.');
    const expected = createHmac('sha256', Buffer.from(key.key, 'hex'))
      .update(`${ids}.${step}`)
      .digest('hex');
    expect(signature).toBe(expected.slice(0, 24).toUpperCase());
  });

  test('changes every 30 seconds', () => {
    const pass = makePass(key, offerId, at);
    expect(makePass(key, offerId, at + 29_999)).toBe(pass);
    expect(makePass(key, offerId, at + 30_000)).not.toBe(pass);
  });

  test('is accepted for five minutes', () => {
    const claim = readPassClaim(makePass(key, offerId, at));
    expect(passAge(claim, at + 300_000)).toBe('fresh');
    expect(passAge(claim, at + 300_001)).toBe('too_old');
    expect(passAge(claim, at - 60_000)).toBe('fresh');
    expect(passAge(claim, at - 60_001)).toBe('too_early');
  });

  test('reads back whatever it was made from', () => {
    const steps = fc.integer({ min: 0, max: 2e8 });
    fc.assert(
      fc.property(fc.uuid(), fc.uuid(), steps, (profileId, offer, step) => {
        const madeAt = step * 30_000;
        const pass = makePass({ ...key, profile_id: profileId }, offer, madeAt);
        expect(readPassClaim(pass)).toEqual({
          profileId,
          offerId: offer,
          madeAt,
        });
      }),
      { seed: 6 },
    );
  });
});

describe('catalogue', () => {
  const offer = (id, name, category, valid_from, valid_to) => ({
    id,
    sponsor_name: name,
    sponsor: { category },
    title: 'Boots',
    discount_text: '10% off',
    description: '',
    valid_from,
    valid_to,
  });
  const offers = [
    offer('old', 'Armería', 'gun_shop', '2027-01-01', '2027-05-02'),
    offer('new', 'Kennel', 'dogs', '2027-04-30', '2027-12-31'),
    offer('ended', 'Inn', 'food_and_lodging', '2027-01-01', '2027-04-30'),
  ];
  const find = (order, filter = {}) =>
    offerCatalogue(offers, '2027-05-01', order)
      .find({ query: '', category: null, ids: null, ...filter })
      .map(({ id }) => id);

  test('sorts, and leaves out what has ended', () => {
    expect(find('newest')).toEqual(['new', 'old']);
    expect(find('ending_soon')).toEqual(['old', 'new']);
    expect(offerCatalogue(offers, '2027-05-01', 'newest').categories).toEqual([
      'gun_shop',
      'dogs',
    ]);
  });

  test('filters by words, category and favourites', () => {
    expect(find('newest', { query: 'boots ARMERIA' })).toEqual(['old']);
    expect(find('newest', { category: 'dogs' })).toEqual(['new']);
    expect(find('newest', { ids: new Set(['old', 'ended']) })).toEqual(['old']);
  });
});

describe('input', () => {
  const website = (typed) =>
    sponsorInputSchema.safeParse({ name: 'Shop', website: typed });

  test.each([
    ['www.example.org', 'https://www.example.org'],
    [' HTTP://example.org/a?b ', 'http://example.org/a?b'],
    ['', null],
  ])('the website "%s" is stored as %s', (typed, stored) => {
    expect(website(typed).data.website).toBe(stored);
  });

  test.each([
    'javascript:alert(1)',
    'javascript:a.bc',
    'ftp://example.org',
    'mailto:a@example.org',
    'https://',
    'our shop',
  ])('the website "%s" is refused at its field', (typed) => {
    expect(website(typed).error.issues[0].path).toEqual(['website']);
  });

  test.each([
    [{ valid_to: '2027-04-30' }, 'valid_to'],
    [{ code: 'CAÑA' }, 'code'],
    [{ max_uses_per_member: 0 }, 'max_uses_per_member'],
  ])('%o is refused at %s', (change, field) => {
    const { error } = offerInputSchema.safeParse({
      sponsor_name: 'Shop',
      title: 'Boots',
      valid_from: '2027-05-01',
      valid_to: '2027-05-01',
      ...change,
    });
    expect(error.issues.map(({ path }) => path)).toEqual([[field]]);
  });
});
