import { configure } from '@testing-library/react-native';
import { appState } from '../../__mocks__/device/appState';
import { camera } from '../../__mocks__/device/camera';
import { disk } from '../../__mocks__/device/disk';
import { handover } from '../../__mocks__/device/handover';
import { keychain } from '../../__mocks__/device/keychain';
import { network } from '../../__mocks__/device/network';
import { scheduler } from '../../__mocks__/device/scheduler';
import { tray } from '../../__mocks__/device/tray';
import { FakeXMLHttpRequest } from '../../__mocks__/device/XMLHttpRequest';
import { serverUrl } from './server';

jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('../../__mocks__/device/appState').appState,
}));

// FlashList draws only what fits, and nothing has a size here.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(4000),
    measureFirstChildLayout: sized(4000),
    measureItemLayout: sized(100),
  };
});

Object.assign(globalThis, {
  XMLHttpRequest: FakeXMLHttpRequest,
  FormData: require('react-native/Libraries/Network/FormData').default,
});

// A killed app's deadlines and Sentry's housekeeping outlive their test, and would hold the worker open.
for (const name of ['setTimeout', 'setInterval'] as const) {
  const start = globalThis[name];
  Object.assign(globalThis, {
    [name]: (...given: Parameters<typeof start>) => start(...given).unref(),
  });
}

configure({ asyncUtilTimeout: 30_000 });

// Real requests and sagas finish in their own time, outside any `act`.
const { error } = console;
console.error = (message, ...rest) => {
  if (!String(message).includes('not wrapped in act')) error(message, ...rest);
};

// react-native-modal still uses it.
const { warn } = console;
console.warn = (message, ...rest) => {
  if (!String(message).startsWith('InteractionManager')) warn(message, ...rest);
};

beforeEach(() => {
  network.cut();
  network.apiUrl = serverUrl;
  for (const part of [
    appState,
    camera,
    disk,
    handover,
    keychain,
    network,
    scheduler,
    tray,
  ]) {
    part.reset();
  }
});
