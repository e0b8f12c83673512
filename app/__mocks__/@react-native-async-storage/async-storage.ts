import { disk } from '../device/disk';

// Android's limits, held on both presets. A row past the first is written, and fails when read.
export const ROW_LIMIT = 2 * 1024 * 1024;
export const TOTAL_LIMIT = 6 * 1024 * 1024;

export function bytesStored(): number {
  let total = 0;
  for (const [key, value] of disk.values) {
    total += key.length + Buffer.byteLength(value);
  }
  return total;
}

function read(key: string): string | null {
  if (disk.unreadable?.test(key)) throw new Error('disk I/O error');
  const value = disk.values.get(key) ?? null;
  if (value !== null && Buffer.byteLength(value) > ROW_LIMIT) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write(key: string, value: string): void {
  const growth =
    Buffer.byteLength(value) - Buffer.byteLength(disk.values.get(key) ?? '');
  if (disk.full || bytesStored() + key.length + growth > TOTAL_LIMIT) {
    throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  }
  disk.values.set(key, value);
}

export default {
  getItem: async (key: string) => read(key),
  setItem: async (key: string, value: string) => write(key, value),
  removeItem: async (key: string) => void disk.values.delete(key),
  getAllKeys: async () => [...disk.values.keys()],
  multiGet: async (keys: string[]) => keys.map((key) => [key, read(key)]),
  multiRemove: async (keys: string[]) =>
    keys.forEach((key) => disk.values.delete(key)),
};
