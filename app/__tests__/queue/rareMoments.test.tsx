import { act, waitFor } from '@testing-library/react-native';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { startRuntime, type Runtime } from '../../src/context/runtime';
import { wayOutOf } from '../../src/reducers/uploads/unsentState';
import { uploadOf } from '../../src/sagas/uploads/enqueue';
import {
  app,
  newMarker,
  renaming,
  save,
  sees,
  startAsMember,
  takePhotos,
} from './rig';

test('a waiting toast is called off before a decision touches the queue, so a dropped change is never called saved', async () => {
  await startAsMember();
  const marker = newMarker('Feeder');
  await save(marker);
  await sees('Feeder: Sent');
  network.intercept = ({ method }) => (method === 'PUT' ? 'hang' : undefined);
  await save(renaming(marker.recordId, 'Oak'));

  // The decision gets no further than its first write.
  disk.full = true;
  const outcome = app.outcomeOf(marker.recordId);
  await expect(app.giveUp(marker.recordId, 'drop_changes')).rejects.toThrow();
  expect(await outcome).toEqual({ is: 'overtaken' });
});

test('a photo sent on a full disk is not missed after a sign-out', async () => {
  const member = await startAsMember();
  let photosSent = 0;
  network.intercept = ({ path }) => {
    if (!path.endsWith('/photos'))
      return path === '/auth/sign-out' ? 'lose_request' : undefined;
    disk.full = true;
    return ++photosSent === 2 ? 'hang' : undefined;
  };
  await save(newMarker('Feeder', await takePhotos(member, 2)));
  await waitFor(() => expect(photosSent).toBe(2));
  await act(() => app.session.signOut());

  network.intercept = null;
  disk.full = false;
  const runtime = (await startRuntime()) as Runtime;
  await act(() => runtime.session.adopt(member));
  runtime.stop();
  await waitFor(() => expect([app.loaded, app.unsentCount]).toEqual([true, 0]));
  const [{ photo_paths }] = await member.list('/markers');
  expect(photo_paths).toHaveLength(2);
});

test('discarding a refused edit keeps a record whose arrival a full disk could not note', () => {
  const creation = uploadOf(newMarker('Feeder'), []);
  const edit = uploadOf(renaming(creation.recordId, 'Renamed'), [creation]);
  const problem = { type: 'refused', message: 'Too long' };
  expect(wayOutOf([creation, edit])).toBe('withdraw');
  expect(wayOutOf([{ ...creation, problem }, edit])).toBe('withdraw');
  expect(wayOutOf([creation, { ...edit, problem }])).toBe('drop_changes');
});
