import { NO_COLUMN } from '@hunting/core/grounds';
import { cutTo, foldText } from '@hunting/core/text';
import { refusal } from '../errors/ApiError';
import type { MapFeature } from './types';

const EXAMPLE_LENGTH = 60;
const MOST_FIELDS = 255;

/** One line, without the control characters and broken pairs that the database refuses. */
export function plainText(value: string): string {
  return value
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function exampleOf(value: string): string {
  return cutTo(plainText(value), EXAMPLE_LENGTH);
}

/** The features' columns, each with its first value. */
export function fieldsOf(features: MapFeature[]): {
  fields: string[];
  examples: Record<string, string>;
} {
  const examples = new Map<string, string>();
  for (const { properties } of features) {
    for (const [field, value] of Object.entries(properties)) {
      if (!examples.has(field) && examples.size < MOST_FIELDS) {
        examples.set(field, exampleOf(value));
      }
    }
  }
  return {
    fields: [...examples.keys()],
    examples: Object.fromEntries(examples),
  };
}

/** The column that a request names, in any letter case. */
export function fieldNamed(chosen: string, fields: string[]): string {
  const field = fields.includes(chosen)
    ? chosen
    : fields.find((candidate) => foldText(candidate) === foldText(chosen));
  if (field !== undefined) return field;
  throw fields.length > 0
    ? refusal('unknown_column', { column: chosen, columns: fields.join(', ') })
    : refusal('unknown_column.none', { column: chosen });
}

export function chosenOrGuessed(
  chosen: string | undefined,
  fields: string[],
  guess: () => string | undefined,
): string | null {
  if (chosen === undefined) return guess() ?? null;
  return chosen === NO_COLUMN ? null : fieldNamed(chosen, fields);
}

export function valueIn({ properties }: MapFeature, field: string): string {
  return Object.hasOwn(properties, field) ? (properties[field] ?? '') : '';
}
