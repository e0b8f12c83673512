import { MEGABYTE } from '@hunting/core/limits';

export function formatSize(bytes: number): string {
  const megabytes = bytes / MEGABYTE;
  if (megabytes < 0.95) return `${Math.ceil(bytes / 1024)} KB`;
  return `${megabytes.toFixed(megabytes < 9.95 ? 1 : 0)} MB`;
}
