import { strings } from '../../i18n';
import { openLocationSettings } from './locationSettings';
import { type LocationState, requestLocation } from './positionWatcher';

export interface Remedy {
  label: string;
  /** For where there is room for one word. */
  brief: string;
  onPress: () => void;
}

/** What the user can do about a state, if anything. */
export function locationRemedy(state: LocationState): Remedy | undefined {
  if (state === 'not_asked') {
    return {
      label: strings.map.allowLocation,
      brief: strings.map.allow,
      onPress: () => void requestLocation(),
    };
  }
  if (state === 'denied' || state === 'off' || state === 'approximate') {
    return {
      label: strings.map.openSettings,
      brief: strings.map.settings,
      onPress: () => void openLocationSettings(state),
    };
  }
  return undefined;
}
