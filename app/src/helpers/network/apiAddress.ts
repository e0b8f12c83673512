import Constants from 'expo-constants';

export function apiAddress(): string {
  const address: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof address !== 'string') {
    throw new Error('This build has no API address');
  }
  return address.replace(/\/$/, '');
}
