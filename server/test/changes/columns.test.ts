import { gunzipSync } from 'node:zlib';
import { fromColumns } from '@hunting/core/changes';
import { beforeAll, expect, test } from 'vitest';
import { postMarkers } from '../../../testing/manyRecords';
import { serverForFile } from '../support/testServer';
import { MARKER } from './support';

const server = serverForFile();
let member;

beforeAll(async () => {
  member = await server.create('member');
  await postMarkers(member, 500);
  await member.post('/markers', {
    ...MARKER,
    name: '"Peña" \\ 🦌',
    lat: 42.800000000000004,
    lon: -1e-9,
  });
});

async function wholeLoad(params = {}) {
  const { data } = await member.send('GET', '/changes', undefined, {
    params,
    decompress: false,
    responseType: 'arraybuffer',
  });
  return { ...JSON.parse(String(gunzipSync(data))), bytes: data.length };
}

const byId = (a, b) => a.id.localeCompare(b.id);

test('a long list comes as columns only when asked, as the same records in fewer bytes', async () => {
  const markers = (await member.list('/markers')).sort(byId);
  const plain = await wholeLoad();
  expect(plain.lists.markers.columns).toBeUndefined();
  expect(plain.lists.markers.changed.sort(byId)).toEqual(markers);

  const { lists, bytes } = await wholeLoad({ columns: true });
  expect(lists.markers.changed).toEqual([]);
  expect(fromColumns(lists.markers.columns).sort(byId)).toEqual(markers);
  expect(lists.profile).toEqual(plain.lists.profile);
  expect(bytes).toBeLessThan(0.95 * plain.bytes);
});
