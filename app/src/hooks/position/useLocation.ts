import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import {
  currentLocation,
  type LocationReading,
  requestLocation,
  subscribeToLocation,
} from '../../helpers/position/positionWatcher';

export type {
  LocationReading,
  LocationState,
} from '../../helpers/position/positionWatcher';

interface Options {
  /** Ask for permission, once, when the screen opens. */
  ask?: boolean;
  /** False while the position is not needed, as in a closed sheet. */
  enabled?: boolean;
}

const IDLE: LocationReading = { state: 'checking', fix: null, lastFix: null };
const subscribeToNothing = () => (): void => undefined;
const idleLocation = (): LocationReading => IDLE;

/** The phone's position while this screen is in front. It never leaves the device by itself. */
export function useLocation({
  ask = false,
  enabled = true,
}: Options = {}): LocationReading {
  const isActive = useIsFocused() && enabled;
  const reading = useSyncExternalStore(
    isActive ? subscribeToLocation : subscribeToNothing,
    isActive ? currentLocation : idleLocation,
  );
  useEffect(() => {
    if (ask && enabled) void requestLocation();
  }, [ask, enabled]);
  return reading;
}
