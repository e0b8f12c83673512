import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { postMarkers } from '../../../testing/manyRecords';
import { polygon, square } from '../../../testing/mapFixtures';
import { handover } from '../../__mocks__/device/handover';
import { downloadGround } from '../../src/api/resources/grounds/choice';
import { queueFolder, readRows } from '../../src/sagas/uploads/pendingUploads';
import { tap } from '../grounds/steps';
import {
  goOffline,
  goOnline,
  open,
  reopenApp,
  restartApp,
} from '../support/app';
import { answer, type } from '../support/forms';
import { staff } from '../support/server';
import { expectOnServer, postMarker, startOn } from './steps';

const startWithThree = () =>
  startOn('Markers', async (member) => {
    await postMarker(member, { name: 'Oak', lat: 42.801 });
    await postMarker(member, { name: 'Elm', lat: 42.802 });
    await postMarker(member, { name: 'Pond', type: 'water_point' });
  });

async function select(...names) {
  await tap('Select');
  for (const name of names) fireEvent.press(screen.getByText(name));
  await screen.findByText(`${names.length} selected`);
}

const untilStored = () => screen.findByLabelText('Select');

test('type, interval and a check reach only the selected markers, after a restart offline', async () => {
  const member = await startWithThree();
  await goOffline();
  await select('Oak', 'Elm');
  await tap('Type');
  await tap('Blind');
  await screen.findByText('2 changes saved on this phone');

  await select('Oak', 'Pond');
  await tap('Interval');
  await type('Days between checks', '400');
  await tap('Set interval');
  await screen.findByText(/365/);
  await type('Days between checks', '14');
  await tap('Set interval');
  await untilStored();

  await select('Elm', 'Pond');
  await tap('Check');
  await type('Note (optional)', 'Round');
  await tap('Save check');
  await untilStored();

  await restartApp();
  await goOnline();
  const checks = [{ note: 'Round' }];
  await waitFor(async () => {
    const all = await member.list('/markers');
    expect(Object.fromEntries(all.map((m) => [m.name, m]))).toMatchObject({
      Oak: { type: 'blind', check_interval_days: 14, checks: [] },
      Elm: { type: 'blind', check_interval_days: null, checks },
      Pond: { type: 'water_point', check_interval_days: 14, checks },
    });
  });
});

test('waiting deletes are undone together, and a marker that a filter hides is spared', async () => {
  const member = await startWithThree();
  await goOffline();
  await tap('Select');
  await tap('Select all');
  await tap('Delete');
  await answer('Delete 3 markers?', 'Delete 3 markers');
  await screen.findByText('3 deletes not sent yet');
  await tap('Undo');
  await screen.findByText('Undo queued for 3 markers');
  await goOnline();
  await waitFor(async () =>
    expect(await readRows(member.profile.id)).toEqual([]),
  );
  await expectOnServer(member, [{}, {}, {}]);

  await tap('Select');
  await tap('Select all');
  await tap('Feeder');
  await tap('Delete');
  await answer('Delete 2 markers?', 'Delete 2 markers');
  await expectOnServer(member, [{ name: 'Pond' }]);
});

test('a phone that fills up half-way says how many it stored, and keeps the rest selected', async () => {
  const member = await startOn('Markers', (each) => postMarkers(each, 105));
  const { id } = member.profile;
  await goOffline();
  const { setItem } = AsyncStorage;
  let room = 102;
  const filling = jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementation(async (key, value) => {
      if (key.startsWith(queueFolder(id)) && room-- <= 0)
        throw new Error('database or disk is full');
      return setItem(key, value);
    });
  await tap('Select');
  await tap('Select all');
  await tap('Check');
  await tap('Save check');
  await screen.findAllByText(/^Only 100 of 105 saved/);
  await screen.findByText('5 selected');
  expect(await readRows(id)).toHaveLength(100);

  filling.mockRestore();
  await tap('Check');
  await tap('Save check');
  await untilStored();
  const marked = (await readRows(id)).map(({ recordId }) => recordId);
  expect([marked.length, new Set(marked).size]).toEqual([105, 105]);
});

test("a lapsed member exports the phone's own markers and grounds offline, and hears what it lacks", async () => {
  const boundary = polygon(square(20, 61, 0.01));
  let wood;
  const member = await startOn('Markers', async (account) => {
    await postMarker(account);
    wood = await account.post('/grounds', { name: 'My wood', boundary });
    await account.post('/grounds', { name: 'Never opened', boundary });
  });
  await downloadGround(wood.id, member.profile.id);
  await (await staff()).post(`/staff/members/${member.profile.id}/end`);
  await reopenApp();
  await screen.findByText('Your membership has expired');
  await goOffline();
  await restartApp();
  await open('Map');

  await tap('Export my markers and grounds');
  await screen.findByText(/does not have the boundary: Never opened\.$/);
  await tap('Export 1 ground as GeoJSON');
  await waitFor(() => expect(handover.shared).toHaveLength(1));
  await tap('Export my markers and grounds');
  await tap('Export 1 marker as GPX');
  await waitFor(() => expect(handover.shared).toHaveLength(2));
  const [grounds, markers] = handover.shared.map(({ content }) =>
    Buffer.from(content).toString(),
  );
  expect(JSON.parse(grounds).features).toMatchObject([
    { properties: { name: 'My wood' }, geometry: wood.boundary },
  ]);
  expect(markers).toContain('<wpt lat="42.8" lon="-1.45"><name>Oak</name>');
});
