import { expect, test } from 'vitest';
import { offeredExpiry } from '../src/accounts';

test.each([
  [null, '2028-01-06'],
  ['2026-12-31', '2028-01-06'],
  ['2027-06-30', '2028-06-30'],
  ['2028-02-29', '2029-02-28'],
])(
  'on 6 January 2027, a membership that ends on %s is offered %s',
  (expires, offered) => {
    expect(offeredExpiry(expires, '2027-01-06')).toBe(offered);
  },
);
