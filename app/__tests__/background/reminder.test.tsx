import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { scheduler } from '../../__mocks__/device/scheduler';
import { tray } from '../../__mocks__/device/tray';
import { appState } from '../../__mocks__/device/appState';
import { goOnline, renderApp, reopenApp } from '../support/app';
import {
  inApp,
  leaveAndKillApp,
  leaveApp,
  startApp,
  wakeWithSignal,
  withUnsentMarker,
} from './steps';

const isReminder = ({ content }) =>
  content.title === 'Unsent work on this phone';
const raised = () => tray.raised.filter(isReminder);
const showing = () => [...tray.showing.values()].filter(isReminder);

test('leaving with nothing unsent schedules nothing', async () => {
  await startApp();
  await leaveApp();
  expect(tray.scheduled.size).toBe(0);
});

test('one reminder comes an hour after the app was last left, and opens Unsent', async () => {
  await withUnsentMarker();
  await tray.passMinutes(50);
  // As behind the camera.
  await reopenApp();
  await leaveAndKillApp();
  await tray.passMinutes(59);
  expect(raised()).toEqual([]);
  await tray.passMinutes(1);
  expect(raised()).toHaveLength(1);
  if (Platform.OS === 'android') {
    expect(tray.channels).toContain(raised()[0].channelId);
  }

  tray.tap(raised()[0]);
  await act(async () => appState.change('active'));
  await renderApp();
  await screen.findByText('On its way');
});

test('it does not show over the open app', async () => {
  await withUnsentMarker();
  await tray.passMinutes(60);
  expect(raised()).toEqual([]);
  await leaveApp();
  await tray.passMinutes(60);
  expect(raised()).toHaveLength(1);
});

test('it comes after a kill that gave no warning', async () => {
  await withUnsentMarker();
  screen.unmount();
  appState.change('background');
  await tray.passMinutes(60);
  expect(raised()).toHaveLength(1);
});

test('runs that send nothing neither put it off nor repeat it, and one that sends takes it from the tray', async () => {
  await withUnsentMarker();
  await leaveAndKillApp();
  for (let run = 0; run < 5; run++) {
    await scheduler.wake();
    await tray.passMinutes(30);
  }
  expect(raised()).toHaveLength(1);
  expect(showing()).toHaveLength(1);
  await wakeWithSignal();
  expect(showing()).toEqual([]);
});

test('it is withdrawn when a run has sent the work', async () => {
  await withUnsentMarker();
  await leaveAndKillApp();
  expect(tray.scheduled.size).toBe(1);
  await wakeWithSignal();
  expect(tray.scheduled.size).toBe(0);
});

test('it is withdrawn when the open app has sent the work', async () => {
  await withUnsentMarker();
  expect(tray.scheduled.size).toBe(1);
  await goOnline();
  await waitFor(() => expect(tray.scheduled.size).toBe(0));
});

test('it is withdrawn at sign-out', async () => {
  await withUnsentMarker();
  expect(tray.scheduled.size).toBe(1);
  await inApp(({ session }) => session.signOut());
  await leaveApp();
  expect(tray.scheduled.size).toBe(0);
});

test('it stays for work that the server refused', async () => {
  await withUnsentMarker(0, { lat: 200 });
  await leaveAndKillApp();
  await wakeWithSignal();
  expect(network.writes()).toEqual(['POST /markers']);
  expect(tray.scheduled.size).toBe(1);
});

test('it stays when a run finds that the session has ended', async () => {
  const member = await withUnsentMarker();
  await leaveAndKillApp();
  await member.post('/auth/sign-out');
  await wakeWithSignal();
  await waitFor(() => expect(disk.values.has('profile')).toBe(false));
  await wakeWithSignal();
  expect(tray.scheduled.size).toBe(1);
});
