import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';
import { useMeasuredRef } from './useMeasuredRef';

interface ListCellProps extends ViewProps {
  ref?: Ref<View>;
  index: number;
}

/**
 * A FlashList row that ignores a measurement made for a row that has gone. Browsers deliver
 * those late, and FlashList throws when the list has shrunk past the row meanwhile.
 */
export function ListCell({
  index: _,
  ref,
  onLayout,
  ...props
}: ListCellProps): ReactElement {
  const measured = useMeasuredRef(ref);
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => {
      current.current = undefined;
    };
  }, [onLayout]);
  return (
    <View
      {...props}
      ref={measured}
      onLayout={(event) => current.current?.(event)}
    />
  );
}
