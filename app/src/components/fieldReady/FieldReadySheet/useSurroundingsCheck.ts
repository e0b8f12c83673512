import { formatDay } from '@hunting/core/dates';
import { useQuery } from '@tanstack/react-query';
import {
  downloadSurroundings,
  readStoredStamp,
} from '../../../api/resources/land';
import { useSession } from '../../../context';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useSurroundings } from '../../../hooks/land/useSurroundings';
import { strings } from '../../../i18n';
import { CHECKING, type Finding, onceKnown } from './readiness';

const text = strings.fieldReady.surroundings;

/** Whether the chosen ground's neighbours and zones are in their file on the device, and are the latest. */
export function useSurroundingsCheck(): Finding {
  const accountId = useSession().accountId ?? '';
  const { ground, loading } = useChosenGround();
  const id = ground?.id ?? null;
  const { copy, state, checkedOn, freshness } = useSurroundings(id);
  const stored = useQuery({
    queryKey: ['device', accountId, 'surroundings-check', id, copy?.stamp],
    queryFn: () => readStoredStamp(id as string, accountId),
    enabled: id !== null,
    gcTime: 0,
  });

  if (loading) return CHECKING;
  if (!ground) return { state: 'lacking', detail: text.noGround };
  if (ground.unsent?.recordArrived === false)
    return { state: 'lacking', detail: text.unsentGround };
  if (state === 'loading' || stored.isPending) return CHECKING;
  const lacking = (detail: string): Finding => ({
    state: 'lacking',
    detail,
    fix: () =>
      downloadSurroundings(ground.id, accountId).finally(stored.refetch),
  });
  if (!copy || !stored.data) return lacking(text.missing);
  if (state === 'outdated' || stored.data !== copy.stamp)
    return lacking(text.outdated);
  if (state === 'old' && checkedOn && freshness !== 'asking')
    return lacking(strings.land.old(formatDay(checkedOn)));
  return onceKnown(freshness, {
    state: 'ready',
    detail: text.ready(copy.neighbours.length, copy.zones.length),
  });
}
