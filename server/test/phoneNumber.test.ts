import { expect, it } from 'vitest';
import { invalidInput } from '../src/errors/ApiError';
import { readPhoneNumber } from '../src/features/contacts/phoneNumber';

it.each([
  '999000001',
  '999 00 00 01',
  '999-000-001',
  '999.00.00.01',
  '(999) 00 00 01',
  '+34 999 000 001',
  '(+34) 999000001',
  '0034 999 000 001',
  'Tel. 999 00 00 01',
  '999\u00a000\u00a000\u00a001',
  '\u202a+34 999 00 00 01\u202c',
])('stores %j in E.164 and shows it in national format', (typed) => {
  expect(readPhoneNumber(typed, 'ES')).toEqual({
    phone_e164: '+34999000001',
    phone_display: '999 00 00 01',
  });
});

it('drops and restores a trunk prefix', () => {
  expect(readPhoneNumber('020 7946 0123', 'GB')).toEqual({
    phone_e164: '+442079460123',
    phone_display: '020 7946 0123',
  });
});

it('shows a foreign number with its country code', () => {
  expect(readPhoneNumber('+44 (0)20 7946 0123', 'ES')).toEqual({
    phone_e164: '+442079460123',
    phone_display: '+44 20 7946 0123',
  });
});

it.each([
  ['112', '112'],
  ['062', '062'],
  ['1-1-2', '112'],
  ['116 111', '116111'],
])('keeps the short number %s as it is dialled', (typed, dialled) => {
  expect(readPhoneNumber(typed, 'ES')).toEqual({
    phone_e164: dialled,
    phone_display: dialled,
  });
});

it.each([
  ['999', 'GB', '999'],
  ['15', 'FR', '15'],
  ['000', 'AU', '000'],
  ['712 345', 'AD', '+376712345'],
  ['062', 'GB', undefined],
])('reads %s by the plan of %s', (typed, country, dialled) => {
  expect(readPhoneNumber(typed, country).phone_e164).toBe(dialled);
});

it.each([
  ['ask at the office', /whole phone number/],
  ['999 00 00', /whole phone number/],
  ['948 12 3', /whole phone number/],
  ['12', /whole phone number/],
  ['999', /whole phone number/],
  ['999 00 0 abc', /whole phone number/],
  ['+34 112', /whole phone number/],
  ['999000001 / 999000002', /one whole/],
  ['999000001 or 999000002', /one whole/],
  ['999000001 ext. 12', /extension/],
])('refuses %j and says why', (typed, reason) => {
  expect(invalidInput(readPhoneNumber(typed, 'ES').problem).message).toMatch(
    reason,
  );
});
