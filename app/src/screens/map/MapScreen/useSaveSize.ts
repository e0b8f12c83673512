import { useQuery } from '@tanstack/react-query';
import {
  type MappedGround,
  planGroundMap,
} from '../../../api/resources/basemap/savedMaps';
import { useSession } from '../../../context';
import { useAppSelector } from '../../../hooks/data/useAppState';
import type { GroundMap } from '../../../hooks/basemap/useGroundMap';

export function needsSaving(
  status: GroundMap['status'],
): status is 'missing' | 'partial' | 'outdated' {
  return status === 'missing' || status === 'partial' || status === 'outdated';
}

/** How many bytes saving would fetch. Undefined while that is being asked, and null if it cannot be. */
export function useSaveSize(
  ground: MappedGround | null,
  { status, basemap }: GroundMap,
  isShown: boolean,
): number | null | undefined {
  const { accountId } = useSession();
  const revision = useAppSelector((state) => state.basemap.revision);
  const isConnected = useAppSelector(({ device }) => device.connected);
  const { data, isError } = useQuery({
    queryKey: [
      'basemap-size',
      accountId,
      ground?.id,
      basemap?.version,
      revision,
      isConnected,
    ],
    queryFn: async () =>
      accountId && ground && basemap && isConnected
        ? (await planGroundMap(accountId, ground, basemap)).missingBytes
        : null,
    enabled: isShown && needsSaving(status),
    retry: false,
    gcTime: 0,
  });
  return isError ? null : data;
}
