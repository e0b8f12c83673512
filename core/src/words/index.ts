import type * as z from 'zod';
import { en } from './en';
import type { Catalogue, Key, Params, ParamsFor, Phrase } from './types';

export { en };
export type * from './types';

const SLOT = /\{([#@]?)(\w+)\}/g;

function templateOf(words: Catalogue, key: string): string | undefined {
  const [, group = '', name = ''] = /^(\w+)\.(.+)$/.exec(key) ?? [];
  const template = (words as Record<string, Record<string, unknown>>)[group]?.[
    name
  ];
  return typeof template === 'string' ? template : undefined;
}

/** Nothing for a key that the catalogue lacks or a slot with no value: the server may be newer. */
export function wordsFor(
  words: Catalogue,
  { key = '', params = {} }: Partial<Phrase>,
): string | undefined {
  let whole = true;
  const text = templateOf(words, key)?.replace(SLOT, (_slot, kind, name) => {
    whole &&= name in params;
    const value = String(params[name]);
    if (kind === '@') return translate(words, value);
    return kind === '#'
      ? value.replace(/\B(?=(\d{3})+$)/g, words.number.thousands)
      : value;
  });
  return whole ? text : undefined;
}

/** For what travels as text, such as a schema's message. Whoever shows it calls `translate`. */
export function english<K extends Key>(
  key: K,
  ...[params]: ParamsFor<K>
): string {
  return wordsFor(en, { key, params: params as Params }) ?? key;
}

/** A value ends where the words before the next slot first appear, so that no text is slow to read. */
function readerOf(key: string, template: string) {
  const slots = [...template.matchAll(SLOT)];
  const source = template
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(SLOT, (slot, kind, _name, at: number, whole: string) => {
      if (kind === '#') return '([\\d,]+)';
      const [following, nextSlot] = whole.slice(at + slot.length).split('{');
      return nextSlot ? `([^](?:(?!${following})[^])*)` : '([^]+)';
    });
  return { key, slots, pattern: new RegExp(`^${source}$`) };
}

/** How deep the catalogue puts its phrases inside each other. */
const DEEPEST = 2;

let readers: ReturnType<typeof readerOf>[] | undefined;

/** Finds the key and parameters of English text: zod, SQL and stored rows carry nothing else. */
export function phraseOf(text: string, depth = 0): Phrase | undefined {
  readers ??= Object.entries(en)
    .flatMap(([group, names]) =>
      Object.entries(names).map(([name, template]) =>
        readerOf(`${group}.${name}`, template),
      ),
    )
    .sort((a, b) => a.slots.length - b.slots.length);
  for (const { key, slots, pattern } of readers) {
    const values = pattern.exec(text)?.slice(1);
    if (!values) continue;
    if (slots.length === 0) return { key };
    const params: Params = {};
    const fits = slots.every(([, kind, name = ''], index) => {
      const value = values[index] ?? '';
      params[name] = kind === '#' ? Number(value.replace(/,/g, '')) : value;
      return kind !== '@' || (depth < DEEPEST && phraseOf(value, depth + 1));
    });
    if (fits) return { key, params };
  }
}

/** English text of the catalogue in another language. Any other text stays as it is. */
export function translate(words: Catalogue, text: string): string {
  return words === en ? text : (wordsFor(words, phraseOf(text) ?? {}) ?? text);
}

/** Stands in for zod's own wording, where a schema gives none. */
export function plainRule(
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
): string {
  if (issue.code === 'too_small') {
    return issue.origin === 'number' && issue.inclusive
      ? english('rule.atLeast', { least: Number(issue.minimum) })
      : english(issue.origin === 'string' ? 'rule.tooShort' : 'rule.invalid');
  }
  if (issue.code === 'too_big') {
    return issue.origin === 'number' && issue.inclusive
      ? english('rule.atMost', { most: Number(issue.maximum) })
      : english(issue.origin === 'string' ? 'rule.tooLong' : 'rule.invalid');
  }
  return english('rule.invalid');
}
