import { compareText } from '@hunting/core/text';

/** Orders by a day or an instant, earliest first, and ties by id, as the server's lists do. */
export function byTime<Field extends string>(
  field: Field,
): (
  a: Record<Field | 'id', string>,
  b: Record<Field | 'id', string>,
) => number {
  return (a, b) =>
    Date.parse(a[field]) - Date.parse(b[field]) || compareText(a.id, b.id);
}
