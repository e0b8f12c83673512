import { useState } from 'react';

export interface Ticks<Key> {
  ticked: ReadonlySet<Key>;
  toggle: (key: Key) => void;
  set: (keys: Key[]) => void;
}

export function useTicks<Key>(initial: Key[]): Ticks<Key> {
  const [ticked, setTicked] = useState(() => new Set(initial));
  return {
    ticked,
    toggle: (key) =>
      setTicked((before) => {
        const after = new Set(before);
        if (!after.delete(key)) after.add(key);
        return after;
      }),
    set: (keys) => setTicked(new Set(keys)),
  };
}
