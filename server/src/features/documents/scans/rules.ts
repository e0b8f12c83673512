import sharp from 'sharp';
import type { Rule } from '../layout/shapes';

/** In points. A dash or the stem of a letter is shorter. */
const SHORTEST = 12;
/** In points. A rule has paper this far off on both sides, which a shaded cell or a photo has not. */
const CLEARANCE = 1.5;
/** Of 255. A hairline scans as grey. */
const CONTRAST = 45;
/** Of 255. Where a letter or another rule touches a rule, there is no paper beside it. */
const INK = 170;
/** In points. Each piece is lengthened by this, to bridge the breaks in a faint rule. */
const OVERRUN = 4;

/** The level and upright lines in a picture of a page, in points from its top left corner. */
export async function rulesIn(
  picture: Buffer,
  pixelsPerPoint: number,
): Promise<Rule[]> {
  const { data, info } = await sharp(picture)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const reach = Math.ceil(CLEARANCE * pixelsPerPoint);

  /** `along` and `aside` are the steps in `data` from a pixel to its neighbours. */
  function strokes(
    count: number,
    length: number,
    along: number,
    aside: number,
  ) {
    const found: { at: number; from: number; to: number }[] = [];
    const grey = (pixel: number): number => data[pixel] ?? 0;
    for (let line = reach; line < count - reach; line++) {
      for (let step = 0, start = 0, clear = 0; step <= length; step++) {
        const pixel = line * aside + step * along;
        const paper = Math.min(
          grey(pixel - reach * aside),
          grey(pixel + reach * aside),
        );
        const isClear = paper - grey(pixel) > CONTRAST;
        if (step < length && (isClear || grey(pixel) < INK)) {
          if (isClear) clear++;
          continue;
        }
        if (
          step - start > SHORTEST * pixelsPerPoint &&
          2 * clear > step - start
        )
          found.push({
            at: line / pixelsPerPoint,
            from: start / pixelsPerPoint - OVERRUN,
            to: step / pixelsPerPoint + OVERRUN,
          });
        start = step + 1;
        clear = 0;
      }
    }
    return found;
  }

  return [
    ...strokes(height, width, 1, width).map(({ at, from, to }) => ({
      x1: from,
      x2: to,
      y1: -at,
      y2: -at,
    })),
    ...strokes(width, height, width, 1).map(({ at, from, to }) => ({
      x1: at,
      x2: at,
      y1: -from,
      y2: -to,
    })),
  ];
}
