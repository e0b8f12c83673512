import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** iCloud would copy members' private markers and photos off the phone. Android's manifest forbids its own backup. */
export async function keepFilesOutOfBackups(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library adds the scheme, and wants the rest escaped as it is.
  await BlobUtil.ios.excludeFromBackupKey(
    Paths.document.uri.replace('file://', ''),
  );
}
