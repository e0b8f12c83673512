import { canOpenURL, openURL } from 'expo-linking';

/** Android answers truly only because the manifest declares the `tel` query. */
export function canDial(): Promise<boolean> {
  return canOpenURL('tel:112').catch(() => false);
}

/** False when the dialler did not open. */
export function dial(number: string): Promise<boolean> {
  return openURL(`tel:${number}`).catch(() => false);
}
