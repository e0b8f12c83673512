import { type Basemap, basemapStatusSchema } from '@hunting/core/basemap';
import { useEffect, useMemo, useState } from 'react';
import { basemapStatus } from '../../api/resources/basemap';
import { request } from '../../api/transport/client';
import {
  checkGroundMap,
  type MapOnDevice,
  type MappedGround,
} from '../../api/resources/basemap/savedMaps';
import { useSession } from '../../context';
import { mapDownloadId } from '../../reducers/basemap';
import {
  type Download,
  type HoldUp,
  selectDownload,
  selectHoldUp,
} from '../../reducers/downloads';
import { saveGroundMap } from '../../sagas/basemap';
import { useAppDispatch, useAppSelector } from '../data/useAppState';
import type { Freshness } from '../data/useCached';
import { useSetting } from '../data/useFetched';
import { useStableHandler } from '../ui/useStableHandler';

export type GroundMapStatus =
  | 'checking'
  | 'unavailable'
  | 'missing'
  | 'partial'
  | 'outdated'
  | 'saving'
  | 'saved';

export interface GroundMap {
  status: GroundMapStatus;
  /** Why there is nothing to save. */
  obstacle?: 'no_ground' | 'no_basemap' | 'off_the_map' | 'too_large';
  /** Undefined until the server has been reached once. */
  basemap: Basemap | null | undefined;
  /** When the server last said so. */
  fetchedAt: number | null;
  freshness: Freshness;
  download: Download | undefined;
  holdUp: HoldUp | undefined;
  /** From 0 to 1, while saving. */
  progress: number | undefined;
  /** Resolves once the download is queued; rejects if the server cannot be reached. */
  save: (options?: { wifiOnly?: boolean }) => Promise<void>;
  /** Reads the files again. */
  recheck: () => void;
}

function useMapOnDevice(
  ground: MappedGround | null,
  basemap: Basemap | null | undefined,
  revision: string,
): MapOnDevice | undefined {
  const { accountId } = useSession();
  const { id, name, boundary } = ground ?? {};
  const question = useMemo(
    () =>
      accountId &&
      id &&
      boundary &&
      basemap && {
        accountId,
        ground: { id, name: name ?? '', boundary },
        basemap,
        revision,
      },
    [accountId, id, name, boundary, basemap, revision],
  );
  const [answer, setAnswer] = useState<{
    question: unknown;
    found: MapOnDevice;
  }>();
  useEffect(() => {
    if (!question) return undefined;
    let isCurrent = true;
    void checkGroundMap(question.accountId, question.ground, question.basemap)
      .catch((): MapOnDevice => 'missing')
      .then((found) => isCurrent && setAnswer({ question, found }));
    return () => {
      isCurrent = false;
    };
  }, [question]);
  return answer && answer.question === question ? answer.found : undefined;
}

/** Whether a ground's map is on the phone, judged from the tile files, and the way to save it. */
export function useGroundMap(ground: MappedGround | null): GroundMap {
  const dispatch = useAppDispatch();
  const { record, loading, refresh, fetchedAt, freshness } =
    useSetting(basemapStatus);
  const basemap = record?.basemap;
  const groundId = ground?.id ?? '';
  const download = useAppSelector((state) =>
    selectDownload(state, mapDownloadId(groundId)),
  );
  const isPreparing = useAppSelector((state) =>
    state.basemap.preparing.includes(groundId),
  );
  const holdUp = useAppSelector((state) =>
    isPreparing ? undefined : selectHoldUp(state, mapDownloadId(groundId)),
  );
  const revision = useAppSelector((state) => state.basemap.revision);
  const [checks, setChecks] = useState(0);
  const isSaving =
    isPreparing || (download !== undefined && download.status !== 'failed');
  const found = useMapOnDevice(
    isSaving ? null : ground,
    basemap,
    `${revision}-${checks}`,
  );

  function judge(): Pick<GroundMap, 'status' | 'obstacle'> {
    if (!ground) return { status: 'unavailable', obstacle: 'no_ground' };
    if (isSaving) return { status: 'saving' };
    if (basemap === null)
      return { status: 'unavailable', obstacle: 'no_basemap' };
    if (basemap === undefined)
      return { status: loading ? 'checking' : 'missing' };
    if (found === 'off_the_map' || found === 'too_large')
      return { status: 'unavailable', obstacle: found };
    return { status: found ?? 'checking' };
  }

  const save = useStableHandler(
    async ({ wifiOnly = false }: { wifiOnly?: boolean } = {}) => {
      const current =
        basemap ??
        (
          await request({
            path: basemapStatus.path,
            schema: basemapStatusSchema,
          })
        ).basemap;
      if (!basemap) refresh();
      if (ground && current)
        await dispatch(saveGroundMap(ground, current, wifiOnly));
    },
  );
  const recheck = useStableHandler(() => setChecks((count) => count + 1));

  return {
    ...judge(),
    basemap,
    fetchedAt,
    freshness,
    download,
    holdUp,
    progress:
      isSaving && download?.total
        ? download.received / download.total
        : undefined,
    save,
    recheck,
  };
}
