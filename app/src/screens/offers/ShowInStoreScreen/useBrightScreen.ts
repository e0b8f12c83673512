import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { brightenScreen } from '../../../helpers/offers/brightScreen';
import { isInForeground, watchForeground } from '../../../helpers/foreground';

/** Bright only while in view: iOS would keep the brightness in other apps too. */
export function useBrightScreen(): void {
  const focused = useIsFocused();
  const [inForeground, setInForeground] = useState(isInForeground);
  useEffect(() => watchForeground(setInForeground), []);
  const inView = focused && inForeground;
  useEffect(() => (inView ? brightenScreen() : undefined), [inView]);
}
