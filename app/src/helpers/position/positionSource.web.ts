import type { Fix } from '@hunting/core/position';

// expo-location's web watcher drops errors, and loses its fixes once its ids differ from the browser's.
export async function watchFixes(
  onFix: (fix: Fix) => void,
  onFailure: () => void,
): Promise<() => void> {
  const id = navigator.geolocation.watchPosition(
    ({ coords, timestamp }) =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracy: coords.accuracy,
        at: timestamp,
      }),
    (error) => {
      // After any other error a browser keeps watching.
      if (error.code === error.PERMISSION_DENIED) onFailure();
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
}
