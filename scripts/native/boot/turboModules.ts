import { type Device, type Engine, standIn } from './device';

const WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };

/** The app needs these to exist, and needs no answer from them. */
const SILENT = [
  'ExceptionsManager',
  'FileReaderModule',
  'ImageLoader',
  'KeyboardObserver',
  'LinkingManager',
  'NativeAnimatedModule',
  'NativeAnimatedTurboModule',
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
  'RNGestureHandlerModule',
  'RNMapsAirModule',
  'ReactNativeBlobUtil',
  'SettingsManager',
  'StatusBarManager',
];

type Reply<Value> = (error: null, value?: Value) => void;

const withConstants = (constants: object): object => ({
  ...constants,
  getConstants: () => constants,
});

function asyncStorage({ values }: Device): object {
  return {
    multiGet: (keys: string[], reply: Reply<unknown>) =>
      reply(
        null,
        keys.map((key) => [key, values.get(key) ?? null]),
      ),
    multiSet(rows: [string, string][], reply: Reply<void>) {
      rows.forEach(([key, value]) => values.set(key, value));
      reply(null);
    },
    multiRemove(keys: string[], reply: Reply<void>) {
      keys.forEach((key) => values.delete(key));
      reply(null);
    },
    getAllKeys: (reply: Reply<string[]>) => reply(null, [...values.keys()]),
  };
}

function networking({ platform, replies }: Device, engine: Engine): object {
  function answer(id: number, url: string): void {
    const body = replies[new URL(url).pathname];
    engine.soon(() => {
      if (body) {
        const headers = { 'content-type': 'application/json' };
        engine.emit('didReceiveNetworkResponse', [id, 200, headers, url]);
        engine.emit('didReceiveNetworkData', [id, JSON.stringify(body)]);
      }
      engine.emit('didCompleteNetworkResponse', [id, body ? '' : 'No signal']);
    });
  }
  let lastId = 0;
  const sendRequest =
    platform === 'android'
      ? (_method: string, url: string, id: number) => answer(id, url)
      : ({ url }: { url: string }, onSent: (id: number) => void) => {
          onSent(++lastId);
          answer(lastId, url);
        };
  return { sendRequest };
}

/** React Native's own modules, and those of the libraries that are not Expo's. */
export function turboModules(
  device: Device,
  engine: Engine,
): Record<string, object> {
  const modules: Record<string, object> = {
    ...Object.fromEntries(SILENT.map((name) => [name, withConstants({})])),
    AppState: withConstants({ initialAppState: 'active' }),
    DeviceInfo: withConstants({
      Dimensions: { window: WINDOW, screen: WINDOW },
    }),
    NativeDOMCxx: { linkRootNode: () => ({}) },
    NativeMicrotasksCxx: { queueMicrotask },
    Networking: networking(device, engine),
    PlatformConstants: withConstants({
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
      Version: 36,
      osVersion: '27.0',
    }),
    RNCAsyncStorage: asyncStorage(device),
    RNCNetInfo: {
      getCurrentState: async () => ({
        type: 'cellular',
        isConnected: true,
        isInternetReachable: true,
      }),
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...WINDOW },
        insets: { top: 47, right: 0, bottom: 34, left: 0 },
      },
    }),
    RNKeychainManager: {
      getGenericPasswordForOptions: async () => device.keychain ?? false,
    },
    SourceCode: withConstants({ scriptURL: 'file:///main.jsbundle' }),
  };
  return {
    ...Object.fromEntries(
      Object.entries(modules).map(([name, members]) => [
        name,
        standIn(members),
      ]),
    ),
    // Each flag that it lacks keeps its default.
    NativeReactNativeFeatureFlagsCxx: {},
  };
}
