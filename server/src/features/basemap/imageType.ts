/** From the tile itself: exporters mix JPEG with PNG at a map's transparent edge. */
export function imageTypeOf(image: Uint8Array): string | undefined {
  const start = Buffer.from(image.subarray(0, 12)).toString('latin1');
  if (start.startsWith('\x89PNG')) return 'image/png';
  if (start.startsWith('\xff\xd8')) return 'image/jpeg';
  return start.endsWith('WEBP') ? 'image/webp' : undefined;
}
