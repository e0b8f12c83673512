// Redraws the app's icons from its logo: npx tsx scripts/draw-icons.ts
import path from 'node:path';
import sharp from 'sharp';
import { logo } from '../app/src/constants/logo';
import { colors } from '../app/src/theme/colors';

const ASSETS = path.resolve(import.meta.dirname, '../app/assets');

function stag(colour: string): string {
  const half = `<path d="${logo.head}" fill="${colour}"/>
    <path d="${logo.antler}" fill="none" stroke="${colour}" stroke-width="${logo.antlerWidth}" stroke-linecap="round"/>`;
  return `${half}<g transform="${logo.mirror}">${half}</g>`;
}

const shield = `<path d="${logo.shield}" fill="${colors.onDark}"/>${stag(colors.welcome)}`;

// Android masks the adaptive icon to its middle, and uses only a notification icon's outline.
const icons = [
  { name: 'icon', size: 1024, margin: 16, drawing: shield, opaque: true },
  { name: 'icon-foreground', size: 512, margin: 42, drawing: shield },
  { name: 'splash', size: 512, margin: 0, drawing: shield },
  { name: 'notification', size: 96, margin: -14, drawing: stag(colors.onDark) },
];

for (const { name, size, margin, drawing, opaque } of icons) {
  const side = 100 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${side} ${side}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(opaque ? { background: colors.welcome } : false)
    .png({ palette: true })
    .toFile(path.join(ASSETS, `${name}.png`));
}
