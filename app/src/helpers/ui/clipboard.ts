import { setStringAsync } from 'expo-clipboard';

/** False when a browser refuses: say "Copied" only after true. */
export function copyText(text: string): Promise<boolean> {
  return setStringAsync(text);
}
