// Phones draw map pins from ready images. Run this after changing the artwork in PinSymbol.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { placeArtwork } from '../app/src/components/map/PinSymbol/artwork';
import {
  CLUSTER_STEPS,
  pinName,
  pinSvg,
} from '../app/src/components/map/PinSymbol/drawing';
import type { PinLook, PlaceSymbol } from '../app/src/constants/mapPins';

const FOLDER = new URL('../app/assets/pins/', import.meta.url);
const LIST = new URL(
  '../app/src/components/map/MapView/pinImages.ts',
  import.meta.url,
);
const SCALE = 3;
const SVG_DENSITY = 72;

const clustered: PinLook[] = [
  ...(Object.keys(placeArtwork) as PlaceSymbol[]).flatMap(
    (symbol): PinLook[] => [
      { symbol },
      { symbol, badge: 'unsent' },
      ...(symbol.startsWith('marker')
        ? [{ symbol, badge: 'overdue' } as const]
        : []),
    ],
  ),
  ...CLUSTER_STEPS.flatMap((count): PinLook[] => [
    { symbol: 'cluster', count },
    { symbol: 'cluster', count, badge: 'overdue' },
  ]),
];
const looks: PinLook[] = [
  ...clustered.flatMap((look) => [look, { ...look, small: true }]),
  ...(['corner', 'dot', 'stale_dot', 'halo'] as const).map((symbol) => ({
    symbol,
  })),
];

await rm(FOLDER, { recursive: true, force: true });
await mkdir(FOLDER, { recursive: true });
for (const look of looks) {
  const image = await sharp(Buffer.from(pinSvg(look)), {
    density: SVG_DENSITY * SCALE,
  })
    .png({ palette: true })
    .toBuffer();
  await writeFile(new URL(`${pinName(look)}@${SCALE}x.png`, FOLDER), image);
}

const entries = looks
  .map(pinName)
  .map(
    (name) => `  ${name}: require('../../../../assets/pins/${name}.png'),\n`,
  );
await writeFile(
  LIST,
  `// Written by scripts/draw-pins.ts.
// prettier-ignore
export const pinImages: Record<string, number> = {
${entries.join('')}};
`,
);
