import { addDays } from '@hunting/core/dates';
import { standingOf, type LibraryDocument } from '@hunting/core/documents';
import { useQuery } from '@tanstack/react-query';
import { readCached } from '../../api/storage/cache';
import { refreshChanges } from '../../api/storage/changes';
import { isCopyIntact } from '../../api/resources/documents/copies';
import { documentList } from '../../api/resources/documents';
import { useFederation } from '../../context';
import {
  damageSuspected,
  isSavedAndCurrent,
  jobIdOf,
  saveAsked,
  selectDocumentDownload,
} from '../../reducers/documents';
import { type HoldUp, selectHoldUp } from '../../reducers/downloads';
import { useAppDispatch, useAppSelector } from '../data/useAppState';
import type { Freshness } from '../data/useCached';
import { useDocuments } from './useDocuments';

/** An order that starts during a trip is needed as much as today's. */
const DAYS_AHEAD = 7;

export interface SeasonOrdersReadiness {
  /** `unknown` when this phone has never loaded the list. */
  status: 'checking' | 'unknown' | 'ready' | 'missing' | 'saving';
  total: number;
  missing: number;
  holdUp: HoldUp | undefined;
  freshness: Freshness;
  /** Starts the downloads; `status` follows them. Rejects if there is no list to go by. */
  fix: () => Promise<void>;
}

/** Whether the season orders in force are saved and current. It hashes the files at each mount. */
export function useSeasonOrdersReadiness(): SeasonOrdersReadiness {
  const dispatch = useAppDispatch();
  const { today } = useFederation();
  const { documents, copies, loading, fetchedAt, freshness } = useDocuments();
  const ordersAmong = (listed: LibraryDocument[]): LibraryDocument[] =>
    listed.filter(
      (document) =>
        document.category === 'season_order' &&
        [today, addDays(today, DAYS_AHEAD)].some(
          (day) => standingOf(document, day) === 'in_force',
        ),
    );

  const orders = ordersAmong(documents);

  async function isOnPhone(order: LibraryDocument): Promise<boolean> {
    const copy = copies[order.id];
    if (!copy || !isSavedAndCurrent(copy, order)) return false;
    if (await isCopyIntact(copy).catch(() => false)) return true;
    dispatch(damageSuspected(order.id));
    return false;
  }

  async function lacking(
    wanted: LibraryDocument[],
  ): Promise<LibraryDocument[]> {
    const verdicts = await Promise.all(wanted.map(isOnPhone));
    return wanted.filter((_, index) => !verdicts[index]);
  }

  const { data, isFetching } = useQuery({
    queryKey: [
      'season-orders',
      orders.map((order) => [order, copies[order.id]]),
    ],
    queryFn: () => lacking(orders),
    gcTime: 0,
  });
  const missing = data ?? [];
  const holdUp = useAppSelector((state) =>
    missing.map(({ id }) => selectHoldUp(state, jobIdOf(id))).find(Boolean),
  );
  const saving = useAppSelector((state) =>
    missing.some(
      ({ id }) =>
        selectDocumentDownload(state, id) && !selectHoldUp(state, jobIdOf(id)),
    ),
  );

  function statusNow(): SeasonOrdersReadiness['status'] {
    if (loading || !data || isFetching) return 'checking';
    if (fetchedAt === null) return 'unknown';
    if (missing.length === 0) return 'ready';
    return saving ? 'saving' : 'missing';
  }

  return {
    status: statusNow(),
    total: orders.length,
    missing: missing.length,
    holdUp,
    freshness,
    fix: async () => {
      if (fetchedAt === null) await refreshChanges();
      const listed =
        fetchedAt === null ? await readCached(documentList) : undefined;
      dispatch(saveAsked(await lacking(ordersAmong(listed ?? documents))));
    },
  };
}
