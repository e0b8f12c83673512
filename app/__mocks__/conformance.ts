import type { Departures } from './device/departures';

/** Fails to compile, naming the path, when a fake offers what its library does not. `Omit` spares the tests' own handles. */
type Conforms<Found extends never> = Found;

export type Fakes = [
  Conforms<
    Departures<
      Omit<
        typeof import('./@react-native-async-storage/async-storage'),
        'ROW_LIMIT' | 'TOTAL_LIMIT' | 'bytesStored'
      >,
      typeof import('@react-native-async-storage/async-storage')
    >
  >,
  Conforms<
    Departures<
      typeof import('./@react-native-community/datetimepicker'),
      typeof import('@react-native-community/datetimepicker')
    >
  >,
  Conforms<
    Departures<
      typeof import('./@react-native-community/netinfo'),
      typeof import('@react-native-community/netinfo')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-background-task'),
      typeof import('expo-background-task')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-brightness'),
      typeof import('expo-brightness')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-clipboard'),
      typeof import('expo-clipboard')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-constants'),
      typeof import('expo-constants')
    >
  >,
  Conforms<
    Departures<typeof import('./expo-crypto'), typeof import('expo-crypto')>
  >,
  Conforms<
    Departures<
      typeof import('./expo-document-picker'),
      typeof import('expo-document-picker')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-file-system'),
      typeof import('expo-file-system')
    >
  >,
  Conforms<
    Departures<
      Omit<typeof import('./expo-image-manipulator'), 'SMALL_JPEG'>,
      typeof import('expo-image-manipulator')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-image-picker'),
      typeof import('expo-image-picker')
    >
  >,
  Conforms<
    Departures<
      typeof import('./expo-keep-awake'),
      typeof import('expo-keep-awake')
    >
  >,
  Conforms<
    Departures<typeof import('./expo-location'), typeof import('expo-location')>
  >,
  Conforms<
    Departures<
      typeof import('./expo-notifications'),
      typeof import('expo-notifications')
    >
  >,
  Conforms<
    Departures<typeof import('./expo-sharing'), typeof import('expo-sharing')>
  >,
  Conforms<
    Departures<
      typeof import('./expo-task-manager'),
      typeof import('expo-task-manager')
    >
  >,
  Conforms<
    Departures<
      Omit<typeof import('./expo/fetch'), 'streams'>,
      typeof import('expo/fetch')
    >
  >,
  Conforms<
    Departures<
      Omit<typeof import('./react-native-blob-util'), 'notBackedUp'>,
      typeof import('react-native-blob-util')
    >
  >,
  Conforms<
    Departures<
      typeof import('./react-native-keychain'),
      typeof import('react-native-keychain')
    >
  >,
  Conforms<
    Departures<
      Omit<typeof import('./react-native-maps'), 'MAP_SIZE' | 'mapLog'>,
      typeof import('react-native-maps')
    >
  >,
  Conforms<
    Departures<
      Omit<typeof import('./react-native-pdf'), 'pdfLog'>,
      typeof import('react-native-pdf')
    >
  >,
];
