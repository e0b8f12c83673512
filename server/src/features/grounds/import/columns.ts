import type { FileReport, ImportChoices } from '@hunting/core/grounds';
import { foldText } from '@hunting/core/text';
import type { MapFeature } from '../../../mapFiles';
import {
  chosenOrGuessed,
  fieldsOf,
  plainText,
  valueIn,
} from '../../../mapFiles/fields';
import { nameColumnOf } from '../../../mapFiles/nameColumn';

export type Columns = Omit<FileReport, 'skipped' | 'encoding'>;

const CODE_HEADING =
  /^(registry.?code|(cd|cod|n(o|um)?)?.?matricu(la?)?|code|codigo|cod|kod|(cod(igo)?|n(o|um(ero)?)?|mat(ricula)?)( de)?.?coto)$/;

/** The file's columns, and the ones that hold name and code: as chosen, or else guessed. */
export function chooseColumns(
  rows: MapFeature[],
  choices: ImportChoices,
): Columns {
  const { fields, examples } = fieldsOf(rows);
  const settle = (
    chosen: string | undefined,
    guess: () => string | undefined,
  ) => (rows.length === 0 ? null : chosenOrGuessed(chosen, fields, guess));

  // Rows that share a code become one ground, so a column that mostly repeats is never assumed.
  const code_field = settle(choices.code_field, () =>
    fields.find(
      (field) =>
        CODE_HEADING.test(foldText(field)) &&
        new Set(rows.map((row) => valueIn(row, field))).size * 2 >= rows.length,
    ),
  );
  const name_field = settle(choices.name_field, () =>
    nameColumnOf(rows, fields, { orSurroundings: code_field === null }),
  );
  return { fields, examples, name_field, code_field };
}

export function cellOf(feature: MapFeature, field: string | null): string {
  return field === null ? '' : plainText(valueIn(feature, field));
}
