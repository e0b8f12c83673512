import { unreadable } from './MapFileError';

export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(
      `The file's text is not valid ${encoding.toUpperCase()}. Save it again as UTF-8.`,
    );
  }
}
