import { type MarkerType, markerTypes } from '@hunting/core/markers';
import { cutTo, foldText } from '@hunting/core/text';

interface Language {
  /** Where the word that says what a thing is stands: "Feeder cam", but "Cámara comedero". */
  head: 'first' | 'last';
  /** Without accents. Under `other` are words that make the rest a place name, as in "Salt Creek". */
  words: Record<MarkerType, string>;
}

const LANGUAGES: Language[] = [
  {
    head: 'first',
    words: {
      feeder: 'comedero cebadero cebo tolva salegar salero sal pienso',
      water_point:
        'bebedero abrevadero agua aguadero charca balsa fuente manantial pilon bana banadero revolcadero',
      blind:
        'puesto postura aguardo apostadero torreta espera palomera tiradero acecho',
      trail_camera: 'camara fototrampeo fototrampa',
      track: 'huella rastro pisada excremento hozadura escodadura',
      other: 'camino cruce aparcamiento casa arroyo cerro',
    },
  },
  {
    head: 'last',
    words: {
      feeder: 'feeder feeding food bait salt mineral lick',
      water_point: 'water waterhole spring pond wallow trough guzzler',
      blind: 'blind stand treestand hide seat highseat',
      trail_camera: 'cam camera trailcam',
      track: 'track footprint scat dropping blood',
      other: 'creek river lake road ridge trailhead parking gate',
    },
  },
];

const VOCABULARY = new Map(
  LANGUAGES.flatMap(({ head, words }) =>
    markerTypes.flatMap((type) =>
      words[type]
        .split(' ')
        .flatMap((word) => [word, `${word}s`])
        .map((word) => [word, { type, head }] as const),
    ),
  ),
);
/** What follows only says where the thing is. */
const PREPOSITION = /^(at|by|near|on|over|of|to|de|del|en|junto)$/;
const LABEL_LENGTH = 40;
/** The waypoints of smaller groups join the rest of their type. */
const MOST_GROUPS = 16;

/** What a file says of a waypoint's kind. */
export interface Hints {
  /** Its own column, such as "Tipo". */
  type: string;
  symbol: string;
  name: string;
  /** Or its folder. */
  sheet: string;
}

export interface Kind {
  type: MarkerType;
  /** What its waypoints have in common, in the file's words. Empty for all the rest. */
  group: string;
}

function wordsIn(text: string): string[] {
  return text.normalize('NFC').match(/\p{L}+/gu) ?? [];
}

function kindIn(text: string): Kind | undefined {
  let kind: Kind | undefined;
  for (const word of wordsIn(text)) {
    const folded = foldText(word);
    if (kind && PREPOSITION.test(folded)) break;
    const known = VOCABULARY.get(folded);
    if (known) kind = { type: known.type, group: word };
    if (known?.head === 'first') break;
  }
  return kind?.type === 'other' ? undefined : kind;
}

function typedKind({ type, symbol, name, sheet }: Hints): Kind | undefined {
  const own = markerTypes.find((each) => each === type);
  if (own) return { type: own, group: '' };
  for (const label of [type, symbol]) {
    const kind = kindIn(label);
    if (kind) return { ...kind, group: label };
  }
  return kindIn(name) ?? kindIn(sheet);
}

function countOf(keys: string[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const key of keys) counts.set(key, (counts.get(key) ?? 0) + 1);
  return counts;
}

/** A type for each waypoint, and a group whose type the user can set in one go. */
export function kindsOf(waypoints: Hints[]): Kind[] {
  const firstWord = ({ name }: Hints) => wordsIn(name)[0] ?? '';
  const openings = countOf(waypoints.map((each) => foldText(firstWord(each))));
  const untypedGroup = (hints: Hints): string => {
    const word = firstWord(hints);
    const isShared = word.length > 2 && openings.get(foldText(word)) !== 1;
    return hints.type || (isShared ? word : hints.symbol);
  };

  const kinds = waypoints.map((hints) => {
    const { type, group } = typedKind(hints) ?? {
      type: 'other' as const,
      group: untypedGroup(hints),
    };
    const label = cutTo(group, LABEL_LENGTH);
    return { type, label, key: `${type} ${foldText(label)}` };
  });
  const labels = new Map<string, string>();
  for (const { key, label } of kinds.toReversed()) labels.set(key, label);
  const sizes = countOf(kinds.map(({ key }) => key));
  const bySize = [...sizes].sort((a, b) => b[1] - a[1]).map(([key]) => key);
  const kept = new Set(bySize.slice(0, MOST_GROUPS));
  return kinds.map(({ type, key }) => ({
    type,
    group: (kept.has(key) && labels.get(key)) || '',
  }));
}
