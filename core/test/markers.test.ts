import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { offsetPoint } from '../src/geometry';
import {
  importKeyOf,
  markerChangesSchema,
  newMarkerSchema,
  overdueOn,
  twinsOfWaypoints,
  upkeepOf,
} from '../src/markers';

describe('upkeep', () => {
  const zone = 'Europe/Madrid';
  const marker = {
    check_interval_days: 7,
    checks: [],
    created_at: '2027-03-01T23:30:00Z',
  };

  test("a marker never checked counts from the federation's day of its making", () => {
    expect(upkeepOf(marker, '2027-03-05', zone)).toEqual({
      dueOn: '2027-03-09',
      daysOverdue: -4,
    });
  });

  test('it is overdue from the day after it is due', () => {
    const checked = {
      ...marker,
      checks: [
        { id: 'b', checked_on: '2027-03-25', note: '' },
        { id: 'a', checked_on: '2027-03-02', note: '' },
      ],
    };
    expect(overdueOn('2027-04-01', zone)(checked)).toBe(false);
    expect(overdueOn('2027-04-02', zone)(checked)).toBe(true);
  });

  test('the badge and the count of days agree, across midnight and summer time', () => {
    const made = fc.date({
      min: new Date('2027-03-20'),
      max: new Date('2027-04-02'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(made, fc.integer({ min: 1, max: 14 }), (at, days) => {
        const each = {
          checks: [],
          check_interval_days: days,
          created_at: at.toISOString(),
        };
        expect(overdueOn('2027-04-03', zone)(each)).toBe(
          upkeepOf(each, '2027-04-03', zone).daysOverdue > 0,
        );
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('with no interval it is never due', () => {
    const free = { ...marker, check_interval_days: null };
    expect(upkeepOf(free, '2040-01-01', zone)).toBeNull();
  });
});

describe('importing again', () => {
  const point = (name, lat = 42.8) =>
    ({ type: 'other', name, notes: '', lat, lon: -1.45 }) as const;
  const imported = (waypoint) => ({
    ...waypoint,
    import_key: importKeyOf(waypoint),
  });

  const newWaypoints = (file, markers) => {
    const twins = twinsOfWaypoints(file, markers);
    return file.filter((_, index) => !twins[index]);
  };

  test('a different waypoint on the same spot is new', () => {
    const camera = point('Camera');
    const markers = [
      imported(point('Feeder')),
      { ...point('Oak'), import_key: null },
    ];
    expect(newWaypoints([camera], markers)).toEqual([camera]);
  });

  test('the same name is a twin within 10 m and not beyond, anywhere on Earth', () => {
    const within = (most) => fc.double({ min: -most, max: most, noNaN: true });
    fc.assert(
      fc.property(
        within(80),
        within(179),
        within(9),
        within(9),
        (lat, lon, east, north) => {
          const marker = { name: 'Peña 1', lat, lon, import_key: null };
          const waypoint = {
            ...point('PENA 1'),
            ...offsetPoint(marker, east, north),
          };
          const metres = Math.hypot(east, north);
          fc.pre(Math.abs(metres - 10) > 0.01);
          expect(twinsOfWaypoints([waypoint], [marker])).toEqual([
            metres < 10 ? marker : undefined,
          ]);
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });

  test('a waypoint that the file repeats is a twin, unless its type differs', () => {
    const file = [
      point('Oak'),
      point('Oak', 42.8000005),
      { ...point('Oak'), type: 'blind' as const },
    ];
    expect(twinsOfWaypoints(file, [])).toEqual([
      undefined,
      'repeat',
      undefined,
    ]);
  });

  test('a marker whose key holds only the spot stands for one waypoint there', () => {
    const file = [point('Feeder'), point('Camera')];
    const marker = (name) => ({
      ...point(name),
      import_key: '4280000,-145000',
    });
    expect(newWaypoints(file, [marker('Renamed')])).toEqual([file[1]]);
    expect(newWaypoints(file, [marker('Camera')])).toEqual([file[0]]);
  });

  test('the longest key is one that the server takes', () => {
    const waypoint = { ...point('ß'.repeat(60), -89.5), lon: -179.5 };
    expect(newMarkerSchema.parse(imported(waypoint)).import_key).toBe(
      importKeyOf(waypoint),
    );
  });

  test('finds nothing new, even after a rename or a drag', () => {
    const file = [point('A'), point('B', 42.9), point('C', 43)];
    const markers = file.map(imported);
    markers[1].name = 'Renamed';
    markers[2].lat = 43.001;
    expect(newWaypoints(file, markers)).toEqual([]);
  });

  test('knows our own export of a marker made by hand', () => {
    const marker = { ...point('A'), import_key: null };
    expect(newWaypoints([point('A')], [marker])).toEqual([]);
  });

  test('brings back the one that was deleted from a shared spot', () => {
    const file = [point('Feeder'), point('Camera')];
    expect(newWaypoints(file, [])).toEqual(file);
    expect(newWaypoints(file, [imported(file[1])])).toEqual([file[0]]);
  });

  test('a namesake elsewhere is new', () => {
    const elsewhere = point('001', 42.81);
    expect(newWaypoints([elsewhere], [imported(point('001'))])).toEqual([
      elsewhere,
    ]);
  });
});

test('an edit holds only what was sent, and never half a position', () => {
  expect(markerChangesSchema.parse({ name: ' Oak ' })).toEqual({ name: 'Oak' });
  expect(markerChangesSchema.safeParse({ lat: 1 }).success).toBe(false);
});
