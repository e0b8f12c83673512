import AsyncStorage from '@react-native-async-storage/async-storage';

// Small JSON values only: Android fails near 2 MB a row and 6 MB in all.

/** Null means that nothing is stored. A failed read rejects. */
export async function readValue<Value>(key: string): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as Value);
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export async function removeValues(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export async function keysUnder(folder: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(`${folder}/`));
}

export async function readValuesUnder<Value>(folder: string): Promise<Value[]> {
  const keys = await keysUnder(folder);
  if (keys.length === 0) return [];
  const rows = await AsyncStorage.multiGet(keys);
  return rows.flatMap(([, text]) =>
    text === null ? [] : [JSON.parse(text) as Value],
  );
}
