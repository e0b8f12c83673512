import sharp, { type Sharp } from 'sharp';

/** A plain picture, to be given a format: `picture().jpeg().toBuffer()`. */
export function picture(width = 64, height = 48, background = 'green'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

export async function jpegFile(
  width?: number,
  height?: number,
  colour?: string,
): Promise<{ name: string; bytes: Buffer }> {
  return {
    name: 'photo.jpg',
    bytes: await picture(width, height, colour).jpeg().toBuffer(),
  };
}
