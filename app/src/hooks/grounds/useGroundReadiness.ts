import { useQuery } from '@tanstack/react-query';
import {
  checkStoredGround,
  downloadGround,
  groundChoice,
  type StoredGroundStatus,
} from '../../api/resources/grounds/choice';
import { useSession } from '../../context';
import { useGround } from './useGround';
import type { Freshness } from '../data/useCached';
import { usePreference } from '../data/usePreference';

export interface GroundReadiness {
  status: 'checking' | 'none' | StoredGroundStatus;
  freshness: Freshness;
  /** Downloads the boundary again. Rejects with a message fit to show. */
  fix: () => Promise<void>;
}

/** Whether the chosen ground's boundary is in its file on the device, and is the latest. */
export function useGroundReadiness(): GroundReadiness {
  const { accountId } = useSession();
  const [{ chosenId }, , read] = usePreference(groundChoice);
  const { ground, freshness } = useGround(chosenId);
  // The queue keeps a new ground's boundary until the server has it.
  const queued = ground?.unsent?.recordArrived === false;
  const { data, refetch } = useQuery({
    queryKey: [
      'device',
      accountId,
      'ground-check',
      chosenId,
      ground?.updated_at,
    ],
    queryFn: () => checkStoredGround(chosenId as string, accountId as string),
    enabled: chosenId !== null && accountId !== null && !queued,
    gcTime: 0,
  });

  async function fix(): Promise<void> {
    if (chosenId === null || accountId === null || queued) return;
    await downloadGround(chosenId, accountId).finally(refetch);
  }

  if (read && chosenId === null) return { status: 'none', freshness, fix };
  if (queued) return { status: 'current', freshness: 'confirmed', fix };
  return { status: data ?? 'checking', freshness, fix };
}
