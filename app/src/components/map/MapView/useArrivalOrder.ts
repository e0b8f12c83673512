import { type Key, type ReactElement, useState } from 'react';

/**
 * Keeps elements in the order in which they first came. On Android, react-native-maps overwrites its
 * record of a child when another is inserted before it, and then removes the wrong pins.
 */
export function useArrivalOrder(elements: ReactElement[]): ReactElement[] {
  const [known, setKnown] = useState<(Key | null)[]>([]);
  const byKey = new Map<Key | null, ReactElement>(
    elements.map((element) => [element.key, element]),
  );
  const order = [
    ...new Set([...known.filter((key) => byKey.has(key)), ...byKey.keys()]),
  ];
  if (
    order.length !== known.length ||
    order.some((key, index) => key !== known[index])
  ) {
    setKnown(order);
  }
  return order.map((key) => byKey.get(key) as ReactElement);
}
