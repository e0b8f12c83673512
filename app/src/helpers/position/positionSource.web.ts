import type { Fix } from '@hunting/core/position';

let running: number | undefined;

// expo-location's web watcher drops errors, and loses its fixes once its ids differ from the browser's.
export async function watchFixes(
  onFix: (fix: Fix) => void,
  onFailure: () => void,
): Promise<() => void> {
  // Chromium repeats a position that stands still only to a watcher that starts alone.
  if (running !== undefined) navigator.geolocation.clearWatch(running);
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({
        lat: coords.latitude,
        lon: coords.longitude,
        accuracy: coords.accuracy,
        // `maximumAge: 0` rules out a remembered position, and a still one keeps its first time stamp.
        at: Date.now(),
      }),
    (error) => {
      // After any other error a browser keeps watching.
      if (error.code === error.PERMISSION_DENIED) onFailure();
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  running = id;
  return () => navigator.geolocation.clearWatch(id);
}
