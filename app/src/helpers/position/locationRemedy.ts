import { strings } from '../../i18n';
import { openLocationSettings } from './locationSettings';
import { type LocationState, requestLocation } from './positionWatcher';

export interface Remedy {
  label: string;
  onPress: () => void;
}

/** What the user can do about a state, if anything. */
export function locationRemedy(state: LocationState): Remedy | undefined {
  if (state === 'not_asked') {
    return {
      label: strings.map.allowLocation,
      onPress: () => void requestLocation(),
    };
  }
  if (state === 'denied' || state === 'off' || state === 'approximate') {
    return {
      label: strings.map.openSettings,
      onPress: () => void openLocationSettings(state),
    };
  }
  return undefined;
}
