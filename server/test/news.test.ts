import sharp from 'sharp';
import { expect, test } from 'vitest';
import { jpegFile } from '../../testing/photoFixtures';
import { removeReleasedFiles } from '../src/files/cleanUp';
import { serverForFile } from './support/testServer';

const server = serverForFile();

const inHours = (hours) =>
  new Date(Date.now() + hours * 3_600_000).toISOString();
const publish = (fields = {}) =>
  server.staff.post('/news', {
    title: 'Counts',
    body: 'Two\nlines',
    ...fields,
  });
const noticesOf = async (member, { id }) =>
  (await member.get('/notifications')).items.filter(
    (notice) => notice.record_id === id,
  );

test('members get news newest first, and are notified once however it is edited', async () => {
  const member = await server.create('member');
  const archived = await publish({ published_at: inHours(-48) });
  const item = await publish();
  const notices = await noticesOf(member, item);
  expect(notices).toMatchObject([
    { title: 'Counts', body: 'Two lines', opens: 'news' },
  ]);
  expect(await noticesOf(member, archived)).toEqual([]);

  await server.staff.put(`/news/${item.id}`, { title: 'Autumn counts' });
  expect(await member.list('/news')).toEqual([
    { ...item, title: 'Autumn counts', edit_version: 2 },
    archived,
  ]);
  expect(await noticesOf(member, item)).toEqual(notices);

  await server.staff.delete(`/news/${item.id}`);
  expect(await member.list('/news')).toEqual([archived]);
  expect(await noticesOf(member, item)).toEqual([]);
});

test('a member who has switched news off is not notified', async () => {
  const member = await server.create('member');
  await member.put('/me', { notify_news: false });
  expect(await noticesOf(member, await publish())).toEqual([]);
});

test('a scheduled item, its image and its notification wait for their time', async () => {
  const member = await server.create('member');
  const { id } = await publish({ published_at: inHours(5) });
  const item = await server.staff.upload(
    `/news/${id}/image`,
    {},
    await jpegFile(),
  );
  expect(await server.staff.list('/staff/news')).toContainEqual(item);
  expect(await member.list('/news')).not.toContainEqual(item);
  expect((await member.send('GET', item.image_path)).status).toBe(404);
  expect((await member.send('POST', `/news/${id}/read`, {})).status).toBe(404);
  expect(await noticesOf(member, item)).toEqual([]);

  await server.staff.put(`/news/${id}`, { published_at: inHours(-0.1) });
  expect(await noticesOf(member, item)).toHaveLength(1);
  expect(
    (await sharp(await member.bytes(item.image_path)).metadata()).format,
  ).toBe('jpeg');
  await server.staff.delete(`/news/${id}`);
});

test('a read is the member’s own, and can be sent twice', async () => {
  const [reader, other] = [
    await server.create('member'),
    await server.create('member'),
  ];
  const { id } = await publish();
  await reader.post(`/news/${id}/read`);
  await reader.post(`/news/${id}/read`);
  expect(await reader.list('/news/reads')).toEqual([{ news_id: id }]);
  expect(await other.list('/news/reads')).toEqual([]);
});

test('a new image has a new path, and a removed one leaves no file', async () => {
  const { id } = await publish();
  const setImage = async (width) =>
    server.staff.upload(`/news/${id}/image`, {}, await jpegFile(width));
  expect((await setImage(40)).image_path).not.toBe(
    (await setImage(50)).image_path,
  );
  expect(await server.staff.delete(`/news/${id}/image`)).toMatchObject({
    image_path: null,
  });
  await removeReleasedFiles(server.services);
  const left = [];
  for await (const file of server.services.files.list()) left.push(file);
  expect(left).toEqual([]);
});
