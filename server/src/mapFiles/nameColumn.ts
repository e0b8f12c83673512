import { foldedWords } from '@hunting/core/text';
import { valueIn } from './fields';
import type { MapFeature } from './types';

const NAME =
  /^(name|nombre|nomb?|nome|naam|nimi|namn|navn|nazwa|nazev|title|titulo|label|etiqueta|libelle|bezeichnung|denom\w*|toponim[oe]?)$/;
/** Inside a heading such as SITENAME or NOMCOTO. */
const HOLDS_NAME = /name|naam|nombre|^nom(?!in)/;
/** What a row is. */
const THING =
  /^(nom(bre)?|name)?(coto|acotado|ground|revier|finca|site|sitio|area|unit|zona|zone|reserva|reserve|par(k|que)|espacio|point|punto|waypoint|wpt|puesto|stand|comedero|marker|lugar|paraje)(name|naam)?$/;
/** What a club knows by a number alone. */
const NUMBERED = /^(point|punto|waypoint|wpt|puesto|stand|comedero|marker)$/i;
/** Where a row is. A file of towns has no other name. */
const SURROUNDINGS =
  /muni|^(nom(bre)?|name)?(mun|tm|term|town|city|com$|commune|comun[ea]|comarca|concel|gemeinde|gemeente|prov|county|dep(art|t|$)|region|ccaa|state|district|parish|localidad|poblacion|country|pais)/;
/** Whose a row is, where it came from, and what is said of it. */
const NEVER =
  /^(nom(bre)?|name)?(owner|titular|tit$|propiet|propriet|prop$|eigent|pachter|arrend|gestor|gestion|manager|agency|holder|contact|responsab|socio|member|user|usuario|author|autor|creat|editor|file|fich|archivo|layer|capa$|folder|source|fuente$|url|web|link|e?mail|photo|foto|species|especie)|^(desc|description|cmt|notes?|notas?|comments?|comentarios?|observaciones|obs|remarks?|bemerkung|sym|icon|type|tipo|colou?r|style|status|estado)$/;
/** Marks a translation, which follows the name itself: NOMBRE_EUS. */
const SECOND_LANGUAGE = /^(eus?|cat|gal|gl|val|cy|ga)$/;
const NOT_A_NAME =
  /:\/\/|^www\.|\S@\S|\.(jpe?g|png|pdf|shp|kml)$|^\{?[\da-f]{8}-|^(true|false|null)$|^[a-z]+_\d+$|^(untitled )?(polygon|placemark|feature)( \d+)?$/i;
const LONGEST_NAME = 120;
const ROWS_TO_JUDGE_BY = 500;

/** "NOM_SITE" and "siteName" are each two words. */
export function headingWords(heading: string): string[] {
  return foldedWords(heading.replace(/(?<=[a-z])(?=[A-Z])|\d+/g, ' $& '));
}

/** Words, as opposed to a code, a number, a date or an address. */
function readsAsName(value: string): boolean {
  if (value.length > LONGEST_NAME || NOT_A_NAME.test(value)) return false;
  const digits = value.replace(/\D/g, '').length;
  return /\p{L}{3}/u.test(value) && digits * 2 <= value.length;
}

/** How surely a heading means the row's own name: 0 says nothing, and less says that it does not. */
function meritOfHeading(heading: string): number {
  const words = headingWords(heading);
  const has = (pattern: RegExp) => words.some((word) => pattern.test(word));
  if (has(NEVER)) return -2;
  if (has(SURROUNDINGS)) return -1;
  if (has(SECOND_LANGUAGE)) return 0;
  const saysName = has(HOLDS_NAME) || has(NAME);
  if (words.length === 1 && has(NAME)) return 6;
  if (saysName) return has(THING) ? 5.5 : 4;
  return words.length === 1 && has(THING) ? 3.5 : 0;
}

/** Whether a heading by itself says that its column is the name. */
export function isNameHeading(heading: string): boolean {
  return meritOfHeading(heading) > 5;
}

/**
 * The column that most likely holds each feature's own name, by its heading and its values.
 * With `orSurroundings`, a town's or province's name serves when there is no other.
 */
export function nameColumnOf(
  features: MapFeature[],
  fields: string[],
  { orSurroundings = false } = {},
): string | undefined {
  const step = Math.ceil(features.length / ROWS_TO_JUDGE_BY);
  const sample = features.filter((_, index) => index % step === 0);

  function meritOf(field: string): number {
    const heading = meritOfHeading(field);
    const values = sample
      .map((feature) => valueIn(feature, field).trim())
      .filter(Boolean);
    if (values.length === 0) return heading / 100;
    const wordy = values.filter(readsAsName).length / values.length;
    const distinct = new Set(values).size;
    const varied = distinct / values.length;
    const readsAsNames = wordy > 0.5 && varied > 0.5;
    if (heading < 0) {
      return heading === -1 && orSurroundings && readsAsNames ? varied / 10 : 0;
    }
    if (heading === 0 && !readsAsNames) return 0;
    // Numbers can be names, as on a handheld. One number on every row is a stopgap.
    const isStopgap =
      wordy === 0 &&
      ((distinct === 1 && values.length > 1) ||
        values.every((value) => NOT_A_NAME.test(value)));
    if (wordy === 0 && heading < 4) return NUMBERED.test(field) ? 1 : 0;
    const filled = values.length / sample.length;
    return isStopgap ? 1 : (heading + 3 * wordy + 2 * varied) * (1 + filled);
  }

  const merits = fields.map(meritOf);
  const best = Math.max(...merits);
  return best > 0 ? fields[merits.indexOf(best)] : undefined;
}
