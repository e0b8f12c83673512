import { readValue, removeValues, writeValue } from './keyValues';

const KEY = 'token';

export async function readToken(accountId: string): Promise<string | null> {
  const saved = await readValue<{ accountId: string; token: string }>(KEY);
  return saved?.accountId === accountId ? saved.token : null;
}

export function saveToken(accountId: string, token: string): Promise<void> {
  return writeValue(KEY, { accountId, token });
}

export function eraseToken(): Promise<void> {
  return removeValues([KEY]);
}
