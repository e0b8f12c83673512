import { formatInstant } from '@hunting/core/dates';
import { screen } from '@testing-library/react-native';
import { imports } from '../../src/api/resources/markers/writes';
import { goOffline, goOnline } from '../support/app';
import { press } from '../support/forms';
import {
  fillIn,
  HERE,
  postMarker,
  save,
  expectOnServer,
  startOn,
} from './steps';

const DAY = 86_400_000;
const trueNow = Date.now;
let clock;
let fastByMs;
beforeEach(() => {
  fastByMs = -3 * DAY;
  clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => trueNow() + fastByMs);
});
afterEach(() => clock.mockRestore());

test("a marker made offline keeps that time, by the server's clock", async () => {
  const member = await startOn('Markers');
  const before = await postMarker(member, { name: 'Before' });
  await goOffline();
  await press('New marker');
  await fillIn('Feeder', 'Waiting');
  await save();
  await screen.findByText('Feeder · right here');
  const [{ payload }] = imports(
    [{ type: 'other', name: 'A', notes: '', ...HERE }],
    'id',
  );
  const after = await postMarker(member, { name: 'After' });

  await goOnline();
  await expectOnServer(member, [{}, {}, {}]);
  const sent = (await member.list('/markers')).find(
    ({ name }) => name === 'Waiting',
  );
  for (const { created_at } of [sent, ...payload.items]) {
    expect(Date.parse(created_at)).toBeGreaterThan(
      Date.parse(before.created_at) - DAY,
    );
    expect(Date.parse(created_at)).toBeLessThan(Date.parse(after.created_at));
  }
});

test("the offline label goes by the federation's zone and the server's clock", async () => {
  fastByMs = -5.5 * 3_600_000;
  const from = trueNow() - 60_000;
  const member = await startOn('Markers');
  const { time_zone } = await member.get('/federation');
  await goOffline();
  const label = await screen.findByText(/^Offline, last updated/);
  const times = [];
  for (let at = from; at < trueNow() + 60_000; at += 30_000)
    times.push(formatInstant(time_zone, at, 'HH:mm'));
  expect(label).toHaveTextContent(new RegExp(`day at (${times.join('|')})$`));
});
