import type { Fix } from '@hunting/core/position';
import * as Location from 'expo-location';

/** Reports every fix until the returned function is called, or until `onFailure`. */
export async function watchFixes(
  onFix: (fix: Fix) => void,
  onFailure: () => void,
): Promise<() => void> {
  const subscription = await Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.Highest,
      // iOS ignores the time, and Android waits for both the time and the distance.
      timeInterval: 1_000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    ({ coords, timestamp }) =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        // Android gives 0 for an unknown accuracy, and iOS a negative number for an invalid fix.
        accuracy:
          coords.accuracy !== null && coords.accuracy > 0
            ? coords.accuracy
            : null,
        at: timestamp,
      }),
    onFailure,
  );
  return () => subscription.remove();
}
