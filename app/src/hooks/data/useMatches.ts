import { searchableList } from '@hunting/core/text';
import { useMemo } from 'react';

/** The items that hold every word of the query in one or two of their fields. */
export function useMatches<Item>(
  items: readonly Item[],
  query: string,
  field: keyof Item,
  otherField?: keyof Item,
): Item[] {
  // Kept between queries, so that each text is folded once.
  const search = useMemo(
    () =>
      searchableList(items, (item) =>
        [item[field], otherField && item[otherField]].join(' '),
      ),
    [items, field, otherField],
  );
  return useMemo(() => search(query), [search, query]);
}
