import { expect, test } from 'vitest';
import { canCancel, registrationWindow, statusAt } from '../src/competitions';

const clock = { now: Date.parse('2027-03-10T12:00:00Z'), today: '2027-03-10' };
const open = {
  status: 'open',
  date: '2027-03-10',
  registration_opens_at: '2027-03-01T00:00:00Z',
  registration_closes_at: '2027-03-20T00:00:00Z',
};
const closedAtNine = { registration_closes_at: '2027-03-10T09:00:00Z' };
const opensAtThree = { registration_opens_at: '2027-03-10T15:00:00Z' };

test.each([
  ['on its day', {}, 'open', 'open', true],
  ['before opening', opensAtThree, 'open', 'not_yet_open', true],
  ['past the closing time', closedAtNine, 'closed', 'closed', false],
  ['closed by staff', { status: 'closed' }, 'closed', 'closed', true],
  ['held yesterday', { date: '2027-03-09' }, 'finished', 'closed', false],
  [
    'left as a draft',
    { status: 'draft', date: '2027-03-09' },
    'draft',
    'closed',
    false,
  ],
])('a competition %s', (_name, fields, ...expected) => {
  const competition = { ...open, ...fields };
  expect(
    [statusAt, registrationWindow, canCancel].map((rule) =>
      rule(competition, clock),
    ),
  ).toEqual(expected);
});
