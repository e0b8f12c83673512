import type { Session } from '@hunting/core/accounts';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Client } from '../../../testing/client';
import { appState } from '../../__mocks__/device/appState';
import { network, type ConnectionType } from '../../__mocks__/device/network';
import App from '../../App';
import { KitProvider } from '../../src/components/ui';
import { DataProvider } from '../../src/context';
import { saveToken } from '../../src/helpers/storage/keychain';
import {
  navigationRef,
  openScreen,
  type ScreenName,
  type ScreenParams,
} from '../../src/helpers/ui/navigation';
import { writeValue } from '../../src/helpers/storage/keyValues';

interface Start {
  /** Who is signed in on the phone. By default, whoever was. */
  as?: Session;
  /** Shows Welcome, as a fresh install does. */
  firstRun?: boolean;
}

let startAgain: () => Promise<void>;

async function prepare({ as, firstRun }: Start): Promise<void> {
  if (!firstRun) {
    await writeValue('public/preferences/welcome-seen', { value: true });
  }
  if (as) {
    await saveToken(as.profile.id, as.token);
    await writeValue('profile', as.profile);
  }
}

/** The whole app, once its first screen is there. */
export async function renderApp(start: Start = {}): Promise<void> {
  await prepare(start);
  startAgain = async () => {
    render(<App />);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  };
  await startAgain();
}

/** One component or hook, inside the app's providers and with no navigation. */
export async function renderPart(
  part: ReactElement,
  start: Start = {},
): Promise<void> {
  await prepare(start);
  startAgain = async () => {
    let started = false;
    const Started = (): null => ((started = true), null);
    render(
      <SafeAreaProvider>
        <KitProvider>
          <DataProvider>
            {part}
            <Started />
          </DataProvider>
        </KitProvider>
      </SafeAreaProvider>,
    );
    await waitFor(() => expect(started).toBe(true));
  };
  await startAgain();
}

/** Keeps only the disk and the keychain. `meanwhile` runs while the app is closed. */
export async function restartApp(meanwhile?: () => unknown): Promise<void> {
  screen.unmount();
  network.cut();
  await meanwhile?.();
  await startAgain();
}

export function open<Name extends ScreenName>(
  name: Name,
  params?: ScreenParams[Name],
): Promise<void> {
  return act(async () => openScreen(name, params));
}

export function goOffline(): Promise<void> {
  return act(async () => network.goOffline());
}

export function goOnline(type?: ConnectionType): Promise<void> {
  return act(async () => network.goOnline(type));
}

/** Leaves the app and comes back to it. */
export async function reopenApp(): Promise<void> {
  await act(async () => appState.change('background'));
  await act(async () => appState.change('active'));
}

/** The server answers the next refresh at once, and the phone hears it when `arrive` is called. */
export function delayNextChanges(): Promise<{ arrive: () => void }> {
  return new Promise((answered) => {
    network.intercept = async ({ path, url, headers }) => {
      if (path !== '/changes') return undefined;
      network.intercept = null;
      const { status, data } = await new Client(network.apiUrl).send(
        'GET',
        url.slice(network.apiUrl.length),
        undefined,
        { headers },
      );
      await new Promise<void>((arrive) => answered({ arrive }));
      return { status, body: data };
    };
  });
}

/** The server acts on the next request of this method, and the phone hears nothing. */
export function loseNextReply(method: string): void {
  network.intercept = (request) => {
    if (request.method !== method) return undefined;
    network.intercept = null;
    return 'lose_reply';
  };
}

/** Waits until the app has asked for the changes since its latest write. */
export function refreshFollowsWrite(): Promise<void> {
  return waitFor(() => {
    const { requests } = network;
    const write = requests.findLastIndex(({ method }) => method !== 'GET');
    expect(requests.slice(write).map(({ path }) => path)).toContain('/changes');
  });
}
