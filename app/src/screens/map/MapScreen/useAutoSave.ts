import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import type { MappedGround } from '../../../api/resources/basemap/savedMaps';
import { unwantedMapsPreference } from '../../../constants/mapPreferences';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';
import { usePreference } from '../../../hooks/data/usePreference';
import { needsSaving, useSaveSize } from './useSaveSize';

export interface AutoSave {
  /** On mobile data, the size to ask about. */
  offeredBytes: number | undefined;
  /** The last try failed. */
  hasFailed: boolean;
}

/** Saves the chosen ground's map unasked on Wi-Fi. */
export function useAutoSave(
  ground: MappedGround | null,
  groundMap: GroundMap,
): AutoSave {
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

  const groundId = ground?.id;
  const { mutate, isError, variables } = useMutation({
    mutationFn: (_groundId?: string) => save({ wifiOnly: true }),
  });

  // One try for each ground, word from the server and return to Wi-Fi, so that a failure cannot loop.
  const attemptKey = wifi ? `${groundId}-${fetchedAt}` : null;
  const tried = useRef<string>(null);
  useEffect(() => {
    if (tried.current !== attemptKey) tried.current = null;
    if (!isDue || attemptKey === null || tried.current !== null) return;
    tried.current = attemptKey;
    mutate(groundId);
  }, [isDue, attemptKey, groundId, mutate]);

  const asks = isDue && connected && !wifi;
  const size = useSaveSize(ground, groundMap, asks);
  return {
    offeredBytes: asks ? (size ?? undefined) : undefined,
    hasFailed:
      download?.status === 'failed' ||
      (isDue && isError && variables === groundId),
  };
}
