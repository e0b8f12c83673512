import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { readBytes } from './files';

// The browser's own digest exists only on HTTPS, and a demo on a local network has none.
export async function sha256OfFile(path: string): Promise<string | null> {
  const bytes = await readBytes(path);
  return bytes && bytesToHex(sha256(bytes));
}
