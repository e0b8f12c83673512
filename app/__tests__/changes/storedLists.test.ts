import { File } from 'expo-file-system';
import { disk } from '../../__mocks__/device/disk';
import { applyPatch } from '../../src/api/storage/cache/patches';
import { loadList, storePatch } from '../../src/api/storage/cache/storedLists';
import { writeFile } from '../../src/helpers/storage/files';

const KEY = 'public/cache/rows';
const idOf = ({ id }) => id;
const rowsOf = (count: number) =>
  Array.from({ length: count }, (_, at) => ({ id: `row-${at}`, turn: 0 }));
const store = (patch, tidies = false) =>
  storePatch(KEY, patch, { idOf, rowCount: 1_500, tidies });

/** As format 1 keeps a long list. */
const storeAsOneFile = (rows) =>
  writeFile(
    `${KEY}.json`,
    JSON.stringify({ rows, etag: '"a"', fetched_at: 7 }),
  );

afterEach(() => jest.restoreAllMocks());

test('patches pile up on a list in one file, read back in the order shown, and stay few', async () => {
  let rows = rowsOf(1_500);
  await storeAsOneFile(rows);
  for (let turn = 1; turn <= 150; turn += 1) {
    const patch = {
      changed: [
        { id: `new-${turn}`, turn },
        { id: `row-${turn * 2}`, turn },
      ],
      removed: [`row-${turn * 2 + 1}`],
    };
    rows = applyPatch(rows, patch, idOf).rows;
    await store(patch);
    expect(disk.documents().length).toBeLessThan(70);
  }
  expect(rows).toHaveLength(1_500);
  expect(await loadList(KEY, idOf)).toMatchObject({ rows, fetched_at: 7 });
  expect(disk.documents()).not.toContain(`${KEY}.json`);
});

test('a kill at any point of tidying loses no row and brings none back', async () => {
  const rows = rowsOf(1_500);
  const byId = (list) => Object.fromEntries(list.map((row) => [row.id, row]));
  const changed = [{ id: 'row-1', turn: 1 }];
  const expected = byId([...rows.slice(1), ...changed]);
  const real = { write: File.prototype.write, delete: File.prototype.delete };

  for (let touches = 1, killed = true; killed; touches += 1) {
    disk.reset();
    await storeAsOneFile(rows);
    await store({ changed: [], removed: ['row-0'] });
    let left = touches;
    for (const name of ['write', 'delete'] as const) {
      jest.spyOn(File.prototype, name).mockImplementation(function (...given) {
        if (left-- <= 0) throw new Error('The app has been killed');
        return real[name].apply(this, given);
      });
    }
    await store({ changed, removed: [] }, true);
    jest.restoreAllMocks();
    killed = left < 0;
    const table = await loadList(KEY, idOf);
    expect(byId(table.rows)).toEqual(expected);
    expect(table.fetched_at).toBe(7);
  }
  expect(disk.documents()).toHaveLength(2);
});
