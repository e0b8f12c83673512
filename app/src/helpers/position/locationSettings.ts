import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

/** Android keeps the switch for location on a page apart from the app's own. iOS opens only the app's. */
export async function openLocationSettings(access?: string): Promise<void> {
  await (access === 'off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings());
}
