import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayIn } from '../src/dates';
import {
  addMonths,
  eventInputSchema,
  eventsByDay,
  weeksOf,
} from '../src/events';

const daysShown = (starts_at, ends_at, month, zone = 'Europe/Madrid') => [
  ...eventsByDay([{ starts_at, ends_at }], month, zone).keys(),
];

describe('eventsByDay', () => {
  it('shows an event of several days on each, across the end of a month', () => {
    const span = ['2027-01-30T09:00:00Z', '2027-02-02T09:00:00Z'];
    expect(daysShown(...span, '2027-01')).toEqual(['2027-01-30', '2027-01-31']);
    expect(daysShown(...span, '2027-02')).toEqual(['2027-02-01', '2027-02-02']);
    expect(daysShown(...span, '2027-03')).toEqual([]);
  });

  it('counts days in the federation’s time zone', () => {
    const span = ['2027-01-31T23:15:00Z', '2027-01-31T23:45:00Z'];
    expect(daysShown(...span, '2027-02')).toEqual(['2027-02-01']);
    expect(daysShown(...span, '2027-01', 'Atlantic/Canary')).toEqual([
      '2027-01-31',
    ]);
  });

  it('leaves out the day at whose midnight an event ends, unless it starts then too', () => {
    const midnight = '2027-03-11T00:00:00+01:00';
    expect(daysShown('2027-03-10T20:00:00+01:00', midnight, '2027-03')).toEqual(
      ['2027-03-10'],
    );
    expect(daysShown(midnight, midnight, '2027-03')).toEqual(['2027-03-11']);
  });

  it('agrees with the day of each instant, around changes of the clocks', () => {
    const minutes = fc.integer({ min: 0, max: 365 * 24 * 60 });
    const zones = fc.constantFrom(
      'Europe/Madrid',
      'America/Santiago',
      'Pacific/Auckland',
    );
    fc.assert(
      fc.property(minutes, zones, (minute, zone) => {
        const instant = new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
        const day = dayIn(zone, instant);
        expect(daysShown(instant, instant, day.slice(0, 7), zone)).toEqual([
          day,
        ]);
      }),
      { seed: 7, numRuns: 200 },
    );
  });

  it('orders a day’s events by their start', () => {
    const at = (time) => ({
      starts_at: `2027-05-04T${time}:00Z`,
      ends_at: '2027-05-04T20:00:00Z',
    });
    expect(
      eventsByDay([at('15:00'), at('08:00')], '2027-05', 'UTC').get(
        '2027-05-04',
      ),
    ).toEqual([at('08:00'), at('15:00')]);
  });
});

describe('the month grid', () => {
  it('starts weeks on Monday and knows leap years', () => {
    const weeks = weeksOf('2028-02');
    expect(weeks[0].slice(0, 2)).toEqual([null, '2028-02-01']);
    expect(weeks.at(-1).slice(0, 3)).toEqual([
      '2028-02-28',
      '2028-02-29',
      null,
    ]);
    expect(weeksOf('2027-02')).toHaveLength(4);
    expect(weeksOf('2027-05')).toHaveLength(6);
  });

  it('steps over the end of a year', () => {
    expect(addMonths('2027-12', 1)).toBe('2028-01');
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});

it('refuses an event that ends before it starts, whatever the offsets', () => {
  const { error } = eventInputSchema.safeParse({
    title: 'Assembly',
    category: 'meeting',
    starts_at: '2027-05-04T10:00:00Z',
    ends_at: '2027-05-04T11:00:00+02:00',
  });
  expect(error.issues).toMatchObject([{ path: ['ends_at'] }]);
});
