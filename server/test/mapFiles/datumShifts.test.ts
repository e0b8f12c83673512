import { expect, test, vi } from 'vitest';
import { fromEpsg, fromWkt } from '../../src/mapFiles/coordinateSystems';
import { ED50_UTM_30, metresOff } from './support';

// A server with no national grids installed.
vi.mock('node:fs/promises', async (original) => ({
  ...(await original()),
  readdir: () => Promise.reject(new Error('ENOENT')),
}));

const placeOf = async (code, [x, y]) => (await fromEpsg(code))([[x, y]])[0];

test.each([
  ['Lugo', 23029, [630535, 4762270], [-7.3999946, 42.9999973]],
  ['Lugo', 23030, [141445, 4770422], [-7.3999972, 42.9999986]],
  ['Ourense', 23030, [92872, 4695123], [-7.9399433, 42.3000141]],
  ['León', 23030, [289271, 4719805], [-5.5699975, 42.5999969]],
  ['Mallorca', 23031, [491511, 4383572], [2.9000045, 39.5999963]],
  ['Menorca', 23031, [594058, 4422992], [4.1000029, 39.9499999]],
  ['Huelva', 23029, [681817, 4130324], [-6.9499993, 37.2999975]],
  ['Girona', 23031, [483530, 4650001], [2.7999942, 42.0000038]],
  ['Melilla', 23030, [504660, 3905411], [-2.950003, 35.2899978]],
])(
  'ED50 in %s, as EPSG:%i, lands where cs2cs 9.1 puts it',
  async (_, code, written, expected) => {
    expect(metresOff(await placeOf(code, written), expected)).toBeLessThan(3);
  },
);

test("ED50 in north-west Spain is as near to that region's own shift, which later releases take", async () => {
  const place = await placeOf(23030, [289271, 4719805]);
  expect(metresOff(place, [-5.5700265, 42.6000021])).toBeLessThan(3);
});

test('ED50 in a .prj is placed as its code is', async () => {
  const written = [270000, 4800000];
  const [place] = (await fromWkt(ED50_UTM_30))([[...written]]);
  const coded = await placeOf(23030, written);
  expect(metresOff(place, coded)).toBeLessThan(0.05);
});

test('a place is refused where equally good shifts lie far apart', () =>
  expect(placeOf(4307, [1.7, 28.1])).rejects.toThrow(/shifts .* disagree/));

test("an island's shift is not disputed by the mainland's, whose box surrounds it", async () => {
  expect(
    metresOff(await placeOf(4265, [9, 40]), [8.9996427, 40.0006233]),
  ).toBeLessThan(0.05);
});

test.each([
  [27572, [600000, 2200000]],
  [27200, [2600000, 6100000]],
])('EPSG:%i is refused for want of its grid', (code, written) =>
  expect(placeOf(code, written)).rejects.toThrow(/needs the package proj-data/),
);
