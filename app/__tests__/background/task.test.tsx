import { act, screen, waitFor } from '@testing-library/react-native';
import { appState } from '../../__mocks__/device/appState';
import { disk } from '../../__mocks__/device/disk';
import { keychain } from '../../__mocks__/device/keychain';
import { network } from '../../__mocks__/device/network';
import { scheduler } from '../../__mocks__/device/scheduler';
import { tray } from '../../__mocks__/device/tray';
import { LONGEST_RUN_MS } from '../../src/context/backgroundRun';
import { demoDocument, expectOnCard, pdfRequests } from '../documents/library';
import { reportBy } from '../incidents/steps';
import { withFakeTime } from '../queue/rig';
import { goOffline, open, renderApp } from '../support/app';
import { press } from '../support/forms';
import { staff } from '../support/server';
import {
  inApp,
  leaveAndKillApp,
  leaveApp,
  startApp,
  wakeWithSignal,
  withUnsentMarker,
} from './steps';

const queued = () =>
  [...disk.values.keys()].filter((key) => key.includes('pending_uploads'));
const aboutReports = () =>
  tray.raised
    .map(({ content }) => content.title)
    .filter((title) => title.startsWith('Report'));
const comeBack = () => act(async () => appState.change('active'));
const ways = [
  ['asleep', leaveApp],
  ['closed', leaveAndKillApp],
] as const;

async function takenUpReport(member) {
  const { id, reference } = await reportBy(member);
  await (await staff()).put(`/staff/incidents/${id}`, { status: 'in_review' });
  return `Report ${reference}: In review`;
}

test('the system is asked to wake the app every 15 minutes, until sign-out', async () => {
  await startApp();
  expect([...scheduler.registered.values()]).toEqual([15]);
  await inApp(({ session }) => session.signOut());
  await waitFor(() => expect(scheduler.registered.size).toBe(0));
});

test.each(ways)(
  'with the app %s, a run sends a record and its photos once each',
  async (_, leave) => {
    const member = await withUnsentMarker(2);
    await leave();
    await wakeWithSignal();
    expect(queued()).toEqual([]);
    expect(network.writes()).toHaveLength(3);
    const [marker] = await member.list('/markers');
    expect(marker.photo_paths).toHaveLength(2);
  },
);

test('an app opened during a run joins it, and goes on after it', async () => {
  const member = await withUnsentMarker(1);
  await leaveAndKillApp();
  let release = () => {};
  const held = new Promise<undefined>((resolve) => {
    release = () => resolve(undefined);
  });
  network.intercept = ({ method }) => (method === 'POST' ? held : undefined);
  const run = wakeWithSignal();
  await waitFor(() => expect(network.writes()).toHaveLength(1));

  await comeBack();
  await renderApp();
  await open('Unsent');
  await screen.findByText('Sending');
  expect(network.writes()).toEqual(['POST /markers']);
  release();
  await run;
  expect(network.writes()).toHaveLength(2);
  await screen.findByText('Everything has been sent');

  const title = await takenUpReport(member);
  await leaveApp();
  await comeBack();
  await waitFor(() => expect(aboutReports()).toEqual([title]));
});

test('a run that gets no answer ends in time, and the next one sends', async () => {
  const member = await withUnsentMarker();
  await leaveAndKillApp();
  network.intercept = () => 'hang';
  await withFakeTime(async (pass) => {
    let ended = false;
    void wakeWithSignal().then(() => (ended = true));
    await waitFor(() => expect(network.writes()).toHaveLength(1));
    await pass(LONGEST_RUN_MS);
    expect(ended).toBe(true);
    const sent = network.requests.length;
    await pass(10 * LONGEST_RUN_MS);
    expect(network.requests).toHaveLength(sent);
  });
  expect(queued()).toHaveLength(1);

  network.intercept = null;
  await wakeWithSignal();
  expect(await member.list('/markers')).toHaveLength(1);
});

test('a run does not sit out a long Retry-After', async () => {
  await withUnsentMarker();
  await leaveAndKillApp();
  network.intercept = () => ({ status: 503, headers: { 'retry-after': '60' } });
  await wakeWithSignal();
  expect(network.writes()).toEqual(['POST /markers']);
});

test('a locked keychain puts the work off, and signs nobody out', async () => {
  const member = await withUnsentMarker();
  await leaveAndKillApp();
  keychain.locked = true;
  await wakeWithSignal();
  expect(network.requests).toEqual([]);
  expect(tray.scheduled.size).toBe(1);

  keychain.locked = false;
  await wakeWithSignal();
  expect(await member.list('/markers')).toHaveLength(1);
});

test('a run raises a notification, and the app does not raise it again', async () => {
  const member = await startApp();
  await leaveAndKillApp();
  const title = await takenUpReport(member);
  await wakeWithSignal();
  expect(aboutReports()).toEqual([title]);

  const later = await takenUpReport(member);
  await comeBack();
  await renderApp();
  await waitFor(() => expect(aboutReports()).toEqual([title, later]));
});

test('a run and the app that poll together raise a notification once', async () => {
  const member = await startApp();
  await leaveApp();
  const title = await takenUpReport(member);
  const runs = [wakeWithSignal(), scheduler.wake()];
  await comeBack();
  await Promise.all(runs);
  expect(aboutReports()).toEqual([title]);
});

test('with notifications refused, a run leaves the message for the app to show', async () => {
  tray.allows = false;
  const member = await startApp();
  await leaveAndKillApp();
  const title = await takenUpReport(member);
  await wakeWithSignal();
  await comeBack();
  await renderApp();
  await screen.findByText(title);
});

test.each(ways)(
  'with the app %s, a run leaves a waiting download for the next opening',
  async (way, leave) => {
    const document = await demoDocument('Sample Hunting Act');
    await startApp();
    await open('Regulations');
    await screen.findByTestId(`document-${document.id}`);
    await goOffline();
    await press(`Save offline: ${document.title}`);
    await waitFor(() =>
      expect(disk.documents().join()).toContain('/downloads/'),
    );
    await leave();
    await wakeWithSignal();
    expect(pdfRequests(document)).toEqual([]);

    await comeBack();
    if (way === 'closed') await renderApp();
    await open('Regulations');
    await expectOnCard(document, 'Saved');
  },
);
