import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'session';

/** Rejects while the keychain is locked, which is not the same as no token. */
export async function readToken(accountId: string): Promise<string | null> {
  const saved = await getGenericPassword({ service });
  return saved && saved.username === accountId ? saved.password : null;
}

export async function saveToken(
  accountId: string,
  token: string,
): Promise<void> {
  const saved = await setGenericPassword(accountId, token, {
    service,
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  if (!saved) throw new Error('The keychain did not store the token');
}

export async function eraseToken(): Promise<void> {
  await resetGenericPassword({ service });
}
