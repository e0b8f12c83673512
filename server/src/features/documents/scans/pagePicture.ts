import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import sharp from 'sharp';

const PIXELS_PER_POINT = 250 / 72;
/** A3 still fits. A larger sheet is drawn more coarsely. */
const MOST_PIXELS = 12_500_000;
/** In points. Larger text is a watermark, which has the scan's own words under it. */
const LARGEST_STAMP = 20;

export interface PagePicture {
  pixelsPerPoint: number;
  /** A grey PNG, turned clockwise. */
  turned(degrees: number): Promise<Buffer>;
}

/** A stamp's words are known already, and one set sideways would mislead the recogniser. */
async function coverStamps(
  page: PDFPageProxy,
  context: SKRSContext2D,
): Promise<void> {
  for (const item of (await page.getTextContent()).items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    if (item.height > LARGEST_STAMP) continue;
    const [a = 1, b = 0, , , x = 0, y = 0] = item.transform as number[];
    context.save();
    context.translate(x, y);
    context.rotate(Math.atan2(b, a));
    context.fillRect(-1, -0.3 * item.height, item.width + 2, 1.3 * item.height);
    context.restore();
  }
}

/** What a page shows, without the text that it has as text. */
export async function pictureOf(page: PDFPageProxy): Promise<PagePicture> {
  const sheet = page.getViewport({ scale: 1 });
  const scale = Math.min(
    PIXELS_PER_POINT,
    Math.sqrt(MOST_PIXELS / (sheet.width * sheet.height)),
  );
  const viewport = page.getViewport({ scale });
  const width = Math.ceil(viewport.width);
  const height = Math.ceil(viewport.height);
  const canvas = createCanvas(width, height);
  await page.render({ canvas: canvas as never, viewport }).promise;

  const context = canvas.getContext('2d');
  const [a = 1, b = 0, c = 0, d = 1, x = 0, y = 0] = viewport.transform;
  context.setTransform(a, b, c, d, x, y);
  context.fillStyle = 'white';
  await coverStamps(page, context);
  const { data } = context.getImageData(0, 0, width, height);
  return {
    pixelsPerPoint: scale,
    turned: (degrees) =>
      sharp(data, { raw: { width, height, channels: 4 } })
        .removeAlpha()
        .toColourspace('b-w')
        .rotate(degrees)
        .png({ compressionLevel: 1 })
        .toBuffer(),
  };
}
