import type {
  PinBadge,
  PinLook,
  PlaceSymbol,
  RoundSymbol,
} from '../../../constants/mapPins';
import { colors } from '../../../theme/colors';
import { mapColors, pinColors } from '../../../theme/mapColors';
import { badgeArtwork, circle, placeArtwork } from './artwork';

/** A full pin is drawn on this canvas, in points. It is also the area that takes a press. */
const PIN_WIDTH = 48;
export const PIN_HEIGHT = 56;
const SMALL_SIZE = 28;
/** The squares of that canvas which a small pin shows. */
const SMALL_PLACE_VIEW = '0 -1 48 48';
const SMALL_ROUND_VIEW = '0 4 48 48';
const TIP_Y = 53;
const CENTRE_Y = PIN_HEIGHT / 2;
const TAIL = 'M20 37h8l-4 11z';
const GLYPH_PLACEMENT = 'translate(13.2 12.2) scale(0.9)';

/** A phone needs a ready image of each pin, so a cluster shows one of a few counts. */
export const CLUSTER_STEPS = [
  2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100, 200, 500, 1000,
];

export interface Layer {
  d: string;
  fill?: string;
  stroke?: string;
  width?: number;
  transform?: string;
}

function isPlaceSymbol(symbol: string): symbol is PlaceSymbol {
  return symbol in placeArtwork;
}

function clusterStep(count = 0): number {
  return Math.max(2, ...CLUSTER_STEPS.filter((step) => step <= count));
}

/** In points. `anchorY` is how far below its top the pin touches its position. */
export function pinFrame({ symbol, small }: PinLook): {
  width: number;
  height: number;
  anchorY: number;
} {
  if (small)
    return { width: SMALL_SIZE, height: SMALL_SIZE, anchorY: SMALL_SIZE / 2 };
  const anchorY = isPlaceSymbol(symbol) ? TIP_Y : CENTRE_Y;
  return { width: PIN_WIDTH, height: PIN_HEIGHT, anchorY };
}

/** Names one picture: its file, and the key under which a map keeps it. */
export function pinName({ symbol, badge, count, small }: PinLook): string {
  const name = symbol === 'cluster' ? `cluster_${clusterStep(count)}` : symbol;
  return [name, badge, small && 'small'].filter(Boolean).join('_');
}

function badgeLayers(badge: PinBadge): Layer[] {
  const { body, lines } = badgeArtwork[badge];
  return [
    { d: body, fill: pinColors[badge], stroke: colors.onDark, width: 2 },
    {
      d: lines,
      stroke: badge === 'unsent' ? colors.black : colors.onDark,
      width: 1.7,
    },
  ];
}

/** A plain symbol suits a list. On a map it is cased in white, and at full size it has a tail. */
export function placeLayers(
  symbol: PlaceSymbol,
  badge: PinBadge | undefined,
  form: 'plain' | 'cased' | 'tailed',
): Layer[] {
  const { colour, body, solid = '', lines = '' } = placeArtwork[symbol];
  const outline = form === 'tailed' ? [TAIL, body] : [body];
  const coat = (paint: string, width: number): Layer[] =>
    outline.map((d) => ({ d, fill: paint, stroke: paint, width }));
  return [
    ...(form === 'plain'
      ? []
      : [...coat(pinColors.edge, 9), ...coat(colors.onDark, 7.5)]),
    ...coat(colour, 3.5),
    { d: solid, fill: colors.onDark, transform: GLYPH_PLACEMENT },
    { d: lines, stroke: colors.onDark, width: 2, transform: GLYPH_PLACEMENT },
    ...(badge ? badgeLayers(badge) : []),
  ].filter(({ d }) => d !== '');
}

function disc(radius: number, fill: string): Layer {
  return { d: circle(PIN_WIDTH / 2, CENTRE_Y, radius), fill };
}

function ringedDisc(radius: number, fill: string): Layer[] {
  return [
    disc(radius + 4, pinColors.edge),
    disc(radius + 3, colors.onDark),
    disc(radius, fill),
  ];
}

const roundLayers: Record<RoundSymbol, Layer[]> = {
  cluster: ringedDisc(18, pinColors.cluster),
  corner: [...ringedDisc(8, colors.action), disc(3, colors.onDark)],
  dot: ringedDisc(8.5, mapColors.dot),
  stale_dot: [...ringedDisc(8.5, mapColors.staleDot), disc(4.5, colors.onDark)],
  halo: [{ ...disc(20, mapColors.halo), stroke: colors.action, width: 2.5 }],
};

function clusterText({ count, small }: PinLook): string {
  const step = clusterStep(count);
  const text = step < 10 ? `${step}` : step < 1000 ? `${step}+` : '1k+';
  const size = (small ? [23, 20, 19, 15] : [18, 16, 15, 12])[
    text.length - 1
  ] as number;
  return `<text x="${PIN_WIDTH / 2}" y="${CENTRE_Y + size * 0.36}" text-anchor="middle" font-family="Liberation Sans,Arial,sans-serif" font-weight="700" font-size="${size}" fill="${colors.onDark}">${text}</text>`;
}

function svgPaths(layers: Layer[]): string {
  return layers
    .map(
      ({ d, fill = 'none', stroke = 'none', width = 0, transform }) =>
        `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${width}"${transform ? ` transform="${transform}"` : ''}/>`,
    )
    .join('');
}

export function pinSvg(look: PinLook): string {
  const { symbol, badge, small } = look;
  const { width, height } = pinFrame(look);
  const isPlace = isPlaceSymbol(symbol);
  const body = isPlace
    ? placeLayers(symbol, undefined, small ? 'cased' : 'tailed')
    : roundLayers[symbol];
  const smallView = isPlace ? SMALL_PLACE_VIEW : SMALL_ROUND_VIEW;
  const view = small ? smallView : `0 0 ${width} ${height}`;
  // A badge keeps its corner, and shrinks less than its pin.
  const badgePlace = small
    ? `translate(-10 ${isPlace ? -2 : 3}) scale(1.22)`
    : undefined;
  const badged = (badge ? badgeLayers(badge) : []).map((layer) => ({
    ...layer,
    transform: badgePlace,
  }));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${view}" fill-rule="evenodd" stroke-linejoin="round" stroke-linecap="round" aria-hidden="true">${svgPaths(body)}${svgPaths(badged)}${symbol === 'cluster' ? clusterText(look) : ''}</svg>`;
}
