import * as Location from 'expo-location';

export type LocationAccess =
  'granted' | 'not_asked' | 'denied' | 'off' | 'approximate';

/** Only checks: asking shows a dialog, and closing that dialog resumes the app again. */
export async function readLocationAccess(): Promise<LocationAccess> {
  // First, because iOS reports every app as denied while location is off.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { status, ios, android } =
    await Location.getForegroundPermissionsAsync();
  if (status === Location.PermissionStatus.UNDETERMINED) return 'not_asked';
  if (status !== Location.PermissionStatus.GRANTED) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse'
    ? 'approximate'
    : 'granted';
}

/** Shows the system's question, if the system will still ask it. */
export async function askForLocation(): Promise<LocationAccess> {
  const access = await readLocationAccess();
  if (access !== 'not_asked' && access !== 'denied') return access;
  await Location.requestForegroundPermissionsAsync();
  return readLocationAccess();
}
