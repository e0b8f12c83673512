import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { watchForeground } from '../../../helpers/foreground';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';

/** The map is paused a moment before JavaScript hears of it. */
const PAUSE_LAG_MS = 1_000;

/**
 * Says when Android needs a new map. react-native-maps loses track of its children while another
 * screen covers it, and of those added while the app is paused, as by a permission dialog. It can
 * then never remove them. `children` is any text that changes when one comes or goes.
 */
export function useRenewal(children: string, onRenew: () => void): void {
  const navigation = use(NavigationContext);
  const renew = useStableHandler(onRenew);
  const changedAt = useRef(0);

  useEffect(() => {
    changedAt.current = Date.now();
  }, [children]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    let pausedAt = 0;
    return watchForeground((inForeground) => {
      if (!inForeground) pausedAt = Date.now();
      else if (changedAt.current > pausedAt - PAUSE_LAG_MS) renew();
    });
  }, [renew]);

  useEffect(() => {
    if (Platform.OS !== 'android' || !navigation) return undefined;
    let wasCovered = !navigation.isFocused();
    const stops = [
      navigation.addListener('blur', () => (wasCovered = true)),
      navigation.addListener('focus', () => wasCovered && renew()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, renew]);
}
