import { act, screen, waitFor } from '@testing-library/react-native';
import { appState } from '../../__mocks__/device/appState';
import { disk } from '../../__mocks__/device/disk';
import { network } from '../../__mocks__/device/network';
import { scheduler } from '../../__mocks__/device/scheduler';
import { startRuntime, type Runtime } from '../../src/context/runtime';
import { reminderSettled } from '../../src/context/unsentReminder';
import { enqueue } from '../../src/sagas/uploads';
import { newMarker, takePhotos } from '../queue/rig';
import { goOffline, renderApp } from '../support/app';
import { persona } from '../support/server';

/** Reaches the open app's runtime. */
export async function inApp(work: (runtime: Runtime) => Promise<unknown>) {
  const runtime = (await startRuntime()) as Runtime;
  await act(() => work(runtime));
  runtime.stop();
  await reminderSettled();
}

export async function startApp(as?) {
  const member = as ?? (await persona('member'));
  await renderApp({ as: member });
  await waitFor(() => expect(scheduler.registered.size).toBe(1));
  await waitFor(() =>
    expect([...disk.values.keys()].join()).toContain('handled-notifications'),
  );
  return member;
}

export async function withUnsentMarker(photos = 0, fields = {}) {
  const member = await startApp();
  await goOffline();
  const marker = newMarker('Snare', await takePhotos(member, photos));
  Object.assign(marker.payload, fields);
  await inApp(({ store }) => store.dispatch(enqueue(marker)));
  return member;
}

export async function leaveApp() {
  await act(async () => appState.change('background'));
  await reminderSettled();
}

/** The system ends the app in the pocket. */
export async function leaveAndKillApp() {
  await leaveApp();
  screen.unmount();
  network.cut();
}

/** Signal has come, which a sleeping app does not hear of. */
export function wakeWithSignal() {
  network.up = true;
  network.reported = 'cellular';
  network.requests = [];
  return scheduler.wake();
}
