import {
  type FileReport,
  type ImportChoices,
  NO_COLUMN,
} from '@hunting/core/grounds';
import { foldText } from '@hunting/core/text';
import { refusal } from '../../../errors/ApiError';
import { type MapFeature, nameColumnOf } from '../../../mapFiles';

export type Columns = Omit<FileReport, 'skipped'>;

const CODE_HEADING =
  /^(registry.?code|matricula|code|codigo|cod|kod|(cod(igo)?|num|mat(ricula)?).?coto)$/;
const EXAMPLE_LENGTH = 60;
const MOST_FIELDS = 255;

/** The file's columns, and the ones that hold name and code: as chosen, or else guessed. */
export function chooseColumns(
  rows: MapFeature[],
  choices: ImportChoices,
): Columns {
  const examples = new Map<string, string>();
  for (const { properties } of rows) {
    for (const [field, value] of Object.entries(properties)) {
      if (!examples.has(field) && examples.size < MOST_FIELDS) {
        examples.set(field, plainText(value).slice(0, EXAMPLE_LENGTH));
      }
    }
  }
  const fields = [...examples.keys()];
  const distinct = (field: string) =>
    new Set(rows.map(({ properties }) => properties[field])).size;

  const guessName = () =>
    nameColumnOf(fields) ??
    fields.find(
      (field) =>
        /\p{L}{4}/u.test(examples.get(field) ?? '') &&
        distinct(field) * 2 > rows.length,
    );
  // Rows that share a code become one ground, so a column that mostly repeats is never assumed.
  const guessCode = () =>
    fields.find(
      (field) =>
        CODE_HEADING.test(foldText(field)) &&
        distinct(field) * 2 >= rows.length,
    );
  const settle = (chosen: string | undefined, guess: typeof guessName) => {
    if (chosen === undefined) return guess() ?? null;
    return chosen === NO_COLUMN || rows.length === 0
      ? null
      : named(chosen, fields);
  };

  return {
    fields,
    examples: Object.fromEntries(examples),
    name_field: settle(choices.name_field, guessName),
    code_field: settle(choices.code_field, guessCode),
  };
}

function named(chosen: string, fields: string[]): string {
  const field = fields.includes(chosen)
    ? chosen
    : fields.find((candidate) => foldText(candidate) === foldText(chosen));
  if (field !== undefined) return field;
  throw fields.length > 0
    ? refusal('unknown_column', { column: chosen, columns: fields.join(', ') })
    : refusal('unknown_column.none', { column: chosen });
}

/** One line, without the control characters and broken pairs that the database refuses. */
function plainText(value: string): string {
  return value
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function cellOf(feature: MapFeature, field: string | null): string {
  return field !== null && Object.hasOwn(feature.properties, field)
    ? plainText(feature.properties[field] ?? '')
    : '';
}
