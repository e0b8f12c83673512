import { randomUUID } from 'node:crypto';
import { RELEASE_SETTINGS } from '../release';
import { type Device, type Engine, standIn } from './device';

type Listener = (event: unknown) => void;

const GRANTED = { status: 'granted', granted: true };

/** The app needs these to exist, and needs no answer from them. */
const SILENT = [
  'ExpoApplication',
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBackgroundTask',
  'ExpoBadgeModule',
  'ExpoBrightness',
  'ExpoClipboard',
  'ExpoCrypto',
  'ExpoDocumentPicker',
  'ExpoImageManipulator',
  'ExpoKeepAwake',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationChannelManager',
  'ExpoNotificationPresenter',
  'ExpoNotificationScheduler',
  'ExpoNotificationsHandlerModule',
  'ExpoPushTokenManager',
  'ExpoSharing',
  'ExpoTaskManager',
  'ExponentImagePicker',
  'NotificationsServerRegistrationModule',
];

class EventEmitter {
  private readonly listeners = new Map<Listener, string>();

  addListener(event: string, listener: Listener): { remove: () => void } {
    this.listeners.set(listener, event);
    return { remove: () => this.listeners.delete(listener) };
  }

  emit(event: string, payload: unknown): void {
    for (const [listener, wanted] of this.listeners)
      if (wanted === event) listener(payload);
  }
}

const expoModule = (members: object = {}): EventEmitter =>
  standIn(Object.assign(new EventEmitter(), members));

function fileSystem(): object {
  const files = new Map<string, string>();
  class FileSystemEntry {
    constructor(public uri: string) {}
    validatePath(): void {}
    create(): void {}
    get exists(): boolean {
      return files.has(this.uri);
    }
    get size(): number {
      return Buffer.byteLength(files.get(this.uri) ?? '');
    }
    write(text: string): void {
      files.set(this.uri, text);
    }
    async text(): Promise<string | undefined> {
      return files.get(this.uri);
    }
    delete(): void {
      files.delete(this.uri);
    }
    moveSync(target: FileSystemEntry): void {
      target.write(files.get(this.uri) ?? '');
      this.delete();
      this.uri = target.uri;
    }
  }
  return expoModule({
    FileSystemFile: FileSystemEntry,
    FileSystemDirectory: FileSystemEntry,
    documentDirectory: 'file:///documents/',
  });
}

function location({ position }: Device, engine: Engine): object {
  const watchPositionImplAsync = async (watchId: number): Promise<void> =>
    engine.soon(() =>
      module.emit('Expo.locationChanged', {
        watchId,
        location: {
          coords: {
            latitude: position?.lat,
            longitude: position?.lon,
            accuracy: 5,
          },
          timestamp: Date.now(),
        },
      }),
    );
  const module = expoModule({
    hasServicesEnabledAsync: async () => position !== undefined,
    getForegroundPermissionsAsync: async () => GRANTED,
    watchPositionImplAsync,
  });
  return module;
}

/** The global `expo`, through which Expo's libraries reach their native halves. */
export function expoGlobal(device: Device, engine: Engine): object {
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: EventEmitter,
    SharedRef: EventEmitter,
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: {
      ...Object.fromEntries(SILENT.map((name) => [name, expoModule()])),
      ExponentConstants: {
        manifest: {
          extra: {
            apiUrl: RELEASE_SETTINGS.API_URL,
            // So that Sentry, of which Metro trims much, starts too.
            sentryDsn: 'https://key@sentry.example.org/1',
          },
        },
      },
      ExpoNotificationPermissionsModule: {
        getPermissionsAsync: async () => GRANTED,
      },
      ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
      ExpoFetchModule: { NativeResponse: class {}, NativeRequest: class {} },
      ExpoFontLoader: expoModule({ getLoadedFonts: () => [] }),
      ExpoAsset: { downloadAsync: async (url: string) => url },
      ExpoImage: { Image: class {}, ViewPrototypes: {} },
      ExpoLinking: expoModule({ getLinkingURL: () => null }),
      ExpoNotificationsEmitter: expoModule({
        getLastNotificationResponse: () => null,
      }),
      FileSystem: fileSystem(),
      ExpoLocation: location(device, engine),
    },
  };
}
