import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { camera } from '../../__mocks__/device/camera';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { SMALL_JPEG } from '../../__mocks__/expo-image-manipulator';
import { writeFile } from '../../src/helpers/storage/files';
import { accountFolder } from '../../src/helpers/storage/storagePaths';
import {
  goOffline,
  goOnline,
  open,
  renderApp,
  restartApp,
} from '../support/app';
import { answer, press } from '../support/forms';
import { persona, staff } from '../support/server';

const cardNamed = (name) => screen.findByRole('button', { name });

test('reading offline clears the dot, and the server learns after a restart', async () => {
  const member = await persona('member');
  const { id } = (await member.list('/news')).find(({ title }) =>
    title.startsWith('Volunteers'),
  );
  await renderApp({ as: member });
  await open('News');
  await cardNamed(/^Volunteers.*, Unread$/);
  await goOffline();
  await press(/^Volunteers/);
  await screen.findByText(/^Teams of two walk/);
  await waitFor(() =>
    expect([...disk.values.keys()].join()).toContain('unsent-news-reads'),
  );

  await restartApp();
  await open('News');
  await screen.findByText(/^Offline, last updated/);
  await cardNamed(/^Found a dead.*, Unread$/);
  await cardNamed(/^Volunteers.*\d{4}$/);
  expect(await member.list('/news/reads')).toEqual([]);

  await goOnline();
  await waitFor(async () =>
    expect(await member.list('/news/reads')).toEqual([{ news_id: id }]),
  );
  await cardNamed(/^Volunteers.*\d{4}$/);
});

test('a read not yet sent outlives signing out', async () => {
  const member = await persona('member');
  await renderApp({ as: member });
  await open('News');
  await cardNamed(/^Volunteers.*, Unread$/);
  await goOffline();
  await press(/^Volunteers/);
  await screen.findByText(/^Teams of two walk/);
  await open('Profile');
  await press('Sign out');
  await answer('Sign out?', 'Sign out');
  await screen.findByText('Signed out');

  screen.unmount();
  await renderApp({ as: member });
  await goOnline();
  await waitFor(async () =>
    expect(await member.list('/news/reads')).toHaveLength(1),
  );
});

test('what was read on another phone has no dot', async () => {
  const member = await persona('member');
  const { id } = (await member.list('/news')).find(({ title }) =>
    title.startsWith('Volunteers'),
  );
  await member.post(`/news/${id}/read`);
  await renderApp({ as: member });
  await open('News');
  await cardNamed(/^Found a dead.*, Unread$/);
  await cardNamed(/^Volunteers.*\d{4}$/);
});

test('staff publish once, even after a lost reply, and remove the image and delete', async () => {
  const editor = await staff();
  const title = `News ${randomUUID()}`;
  const stored = async () =>
    (await editor.list('/staff/news')).filter((item) => item.title === title);
  await renderApp({ as: editor });
  await open('StaffNews');
  await press('Write news');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await press('Save');
  await screen.findByText('Text is required');
  fireEvent.changeText(screen.getByLabelText('Text'), 'The office moves.');
  camera.next = [{ width: 2000, height: 1000 }];
  await press('Choose a picture');
  await cardNamed('Remove picture');

  network.intercept = ({ method }) =>
    method === 'POST' ? 'lose_reply' : undefined;
  await press('Save');
  await screen.findByText('No answer from the server');
  network.intercept = null;
  await press('Save');
  await screen.findByText('News saved');
  expect(await stored()).toMatchObject([
    { body: 'The office moves.', image_path: expect.any(String) },
  ]);

  await press(new RegExp(`^${title}`));
  await press('Remove picture');
  await press('Save');
  await waitFor(async () =>
    expect(await stored()).toMatchObject([{ image_path: null }]),
  );

  await press(new RegExp(`^${title}`));
  await press('Delete');
  await answer('Delete this news item?', 'Delete');
  await screen.findByText('News deleted');
  expect(await stored()).toEqual([]);
});

test('an item’s image opens whole in the photo viewer', async () => {
  const member = await persona('member');
  const { id } = (await member.list('/news')).find((item) => item.image_path);
  await renderApp({ as: member });
  await open('NewsDetail', { id });
  await press('See the whole image');
  expect(
    await screen.findByRole('img', { name: 'Photo 1 of 1' }),
  ).toBeVisible();
});

test('an image leaves the phone once no list names it, and the others still show offline', async () => {
  const [member, editor] = [await persona('member'), await staff()];
  const { id } = await editor.post('/news', {
    title: 'Short-lived',
    body: 'Text',
  });
  await editor.upload(`/news/${id}/image`, {}, { bytes: SMALL_JPEG });
  const stays = (await member.list('/news')).find(
    (item) => item.image_path && item.id !== id,
  );
  const folder = accountFolder(member.profile.id);
  const has = (part) =>
    disk
      .documents()
      .some(
        (path) =>
          path.startsWith(folder) && path.includes(part.replace(/-/g, '_')),
      );
  await renderApp({ as: member });
  for (const shown of [stays.id, id]) {
    await open('NewsDetail', { id: shown });
    await waitFor(() => expect(has(shown)).toBe(true));
  }

  await editor.delete(`/news/${id}`);
  await restartApp(async () => {
    await writeFile(`${folder}/images/_news_leftover`, SMALL_JPEG);
    await writeFile(`${folder}/logos/leftover.png`, SMALL_JPEG);
  });
  await open('News');
  await waitFor(() =>
    expect([has(id), has('leftover')]).toEqual([false, false]),
  );

  await restartApp(() => network.goOffline());
  await open('NewsDetail', { id: stays.id });
  await screen.findByTestId('server-image', { includeHiddenElements: true });
});
