import { Platform } from 'react-native';
import { gps, type Watcher } from './device/gps';

export const Accuracy = {
  Lowest: 1,
  Low: 2,
  Balanced: 3,
  High: 4,
  Highest: 5,
  BestForNavigation: 6,
};
export const PermissionStatus = {
  GRANTED: 'granted',
  UNDETERMINED: 'undetermined',
  DENIED: 'denied',
};

export async function hasServicesEnabledAsync() {
  return gps.switchedOn;
}

export async function getForegroundPermissionsAsync() {
  const isIos = Platform.OS === 'ios';
  const isCoarse = gps.permission === 'approximate';
  const status =
    isIos && !gps.switchedOn ? 'denied' : isCoarse ? 'granted' : gps.permission;
  const granted = status === 'granted';
  return {
    status,
    granted,
    canAskAgain: status !== 'denied',
    expires: 'never',
    ...(isIos
      ? {
          ios: {
            scope: granted ? 'whenInUse' : 'none',
            accuracy: isCoarse ? 'reduced' : 'full',
          },
        }
      : {
          android: {
            accuracy: !granted ? 'none' : isCoarse ? 'coarse' : 'fine',
          },
        }),
  };
}

export async function requestForegroundPermissionsAsync() {
  gps.asked += 1;
  if (gps.permission === 'undetermined') gps.permission = gps.answer;
  return getForegroundPermissionsAsync();
}

export async function watchPositionAsync(
  options: Watcher['options'],
  onLocation: (location: object) => void,
  onError?: (reason: string) => void,
) {
  if (!(await getForegroundPermissionsAsync()).granted) {
    throw new Error('Not authorized to use location services');
  }
  const watcher: Watcher = {
    options,
    deliver: ({ lat, lon, accuracy = 5, ageMs = 0, takenAt }) =>
      onLocation({
        coords: { latitude: lat, longitude: lon, accuracy },
        timestamp: takenAt ?? gps.now() - ageMs,
      }),
    fail() {
      gps.watchers.delete(watcher);
      if (Platform.OS === 'ios') onError?.('Cannot obtain current location');
    },
  };
  gps.watchers.add(watcher);
  if (gps.position && gps.switchedOn) watcher.deliver(gps.position);
  return { remove: () => void gps.watchers.delete(watcher) };
}
