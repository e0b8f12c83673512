import { refusal } from '../errors/ApiError';

export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw refusal('unreadable_map_file.text', {
      encoding: encoding.toUpperCase(),
    });
  }
}
