import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { bestEffort } from '../../../helpers/bestEffort';

const TAG = 'map';

export function useKeepAwake(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return undefined;
    // A browser may refuse, as it does on a low battery.
    const activated = bestEffort(activateKeepAwakeAsync(TAG));
    return () =>
      void bestEffort(activated.then(() => deactivateKeepAwake(TAG)));
  }, [isWanted]);
}
