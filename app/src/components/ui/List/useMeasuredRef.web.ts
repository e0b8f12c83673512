import { type Ref, useImperativeHandle, useRef } from 'react';

type Measured = Pick<HTMLElement, 'clientWidth' | 'clientHeight'>;

/** For a row that has not been seen yet. */
const LIKELY_HEIGHT = 100;

/**
 * A row of a covered screen has no size in a browser, so FlashList would draw every row of the
 * list to fill its window. This gives it the height that the row last had.
 */
export function useMeasuredRef(
  ref: Ref<Measured> | undefined,
): Ref<HTMLElement> {
  const row = useRef<HTMLElement>(null);
  const height = useRef(LIKELY_HEIGHT);
  useImperativeHandle(
    ref,
    () => ({
      get clientWidth() {
        return row.current?.clientWidth ?? 0;
      },
      get clientHeight() {
        if (row.current?.offsetParent)
          height.current = row.current.clientHeight;
        return height.current;
      },
    }),
    [],
  );
  return row;
}
