import { useEffect, useRef } from 'react';
import type { MappedGround } from '../../../api/resources/basemap/savedMaps';
import { unwantedMapsPreference } from '../../../constants/mapPreferences';
import { bestEffort } from '../../../helpers/bestEffort';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { usePreference } from '../../../hooks/data/usePreference';
import { needsSaving, useSaveSize } from './useSaveSize';

/** Saves the chosen ground's map unasked on Wi-Fi. On mobile data it gives the size to ask about. */
export function useAutoSave(
  ground: MappedGround | null,
  groundMap: GroundMap,
): number | undefined {
  const { status, basemap, fetchedAt, download, save } = groundMap;
  const { connected, wifi } = useConnectivity();
  const [unwanted, , isRead] = usePreference(unwantedMapsPreference);
  const isDue =
    isRead &&
    ground !== null &&
    !!basemap &&
    (!download || download.problem === 'gone') &&
    needsSaving(status) &&
    !unwanted.includes(ground.id);

  // One try for each ground, word from the server and return to Wi-Fi, so that a failure cannot loop.
  const attemptKey = wifi ? `${ground?.id}-${fetchedAt}` : null;
  const tried = useRef<string>(null);
  useEffect(() => {
    if (tried.current !== attemptKey) tried.current = null;
    if (!isDue || attemptKey === null || tried.current !== null) return;
    tried.current = attemptKey;
    void bestEffort(save({ wifiOnly: true }));
  }, [isDue, attemptKey, save]);

  const asks = isDue && connected && !wifi;
  const size = useSaveSize(ground, groundMap, asks);
  return asks ? (size ?? undefined) : undefined;
}
