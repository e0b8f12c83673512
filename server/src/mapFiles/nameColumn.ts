import { foldText } from '@hunting/core/text';

const NAME_HEADINGS = [
  /^(name|nombre|nom|nome|naam|nimi|namn|navn|nazwa|nazev|title|denominaci(on?)?)$/,
  /^(nom(bre)?|name).?(coto|acotado|ground)|^(coto|acotado|ground|revier).?(name|nom(bre)?)?$/,
  /name|nombre|naam|denomin/,
];

/** The column whose heading is likeliest to mean "name". */
export function nameColumnOf(fields: string[]): string | undefined {
  return NAME_HEADINGS.map((pattern) =>
    fields.find((field) => pattern.test(foldText(field))),
  ).find(Boolean);
}
