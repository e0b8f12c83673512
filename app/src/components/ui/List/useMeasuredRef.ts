import type { Ref } from 'react';
import type { View } from 'react-native';

/** The ref by which FlashList measures a row. On a phone a covered row keeps its size. */
export function useMeasuredRef(
  ref: Ref<View> | undefined,
): Ref<View> | undefined {
  return ref;
}
