import { daysBetween, formatDay } from '@hunting/core/dates';
import { useQuery } from '@tanstack/react-query';
import { useFederation, useSession } from '../../../context';
import { readLocationAccess } from '../../../helpers/position/locationAccess';
import { locationRemedy } from '../../../helpers/position/locationRemedy';
import { requestLocation } from '../../../helpers/position/positionWatcher';
import { useAppSelector } from '../../../hooks/data/useAppState';
import {
  useQueue,
  useQueueLoaded,
  useUnsentCount,
} from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { CHECKING, type Finding } from './readiness';

// The state of the member, the queue and the phone.

const { fieldReady } = strings;

/** A membership that ends during a long weekend would lock the map in the field. */
const TRIP_DAYS = 3;

export function useMembershipCheck(onContact: () => void): Finding {
  const text = fieldReady.membership;
  const { profile, refreshProfile } = useSession();
  const { today } = useFederation();
  // It refreshes the lists too, by which the sheet's other lines go.
  const { isFetching } = useQuery({
    queryKey: ['membership-check'],
    queryFn: refreshProfile,
    gcTime: 0,
    // A return to the app refreshes by itself.
    refetchOnWindowFocus: false,
  });
  if (isFetching) return CHECKING;
  const expires = profile?.membership_expires ?? today;
  return daysBetween(today, expires) >= TRIP_DAYS
    ? { state: 'ready', detail: text.valid(formatDay(expires)) }
    : {
        state: 'lacking',
        detail: text.ending(formatDay(expires)),
        action: { label: text.contact, onPress: onContact },
      };
}

export function useUnsentCheck(onReview: () => void): Finding {
  const text = fieldReady.unsent;
  const count = useUnsentCount();
  const loaded = useQueueLoaded();
  const sending = useAppSelector(({ uploads }) => uploads.sending !== null);
  const { retry } = useQueue();
  if (!loaded) return CHECKING;
  if (count === 0) return { state: 'ready', detail: text.none };
  const detail = text.waiting(count);
  if (sending) return { state: 'working', detail };
  return {
    state: 'lacking',
    detail,
    fix: () => retry(),
    action: { label: text.review, onPress: onReview },
  };
}

export function useLocationCheck(): Finding {
  // Read again on each return to the app, as from the settings.
  const { data: access, refetch } = useQuery({
    queryKey: ['location-access'],
    queryFn: () => readLocationAccess().catch(() => 'off' as const),
    gcTime: 0,
  });
  if (access === undefined) return CHECKING;
  if (access === 'granted')
    return { state: 'ready', detail: fieldReady.location.granted };
  const detail = strings.map.location[access].title;
  return access === 'not_asked'
    ? {
        state: 'lacking',
        detail,
        fix: () => requestLocation().finally(refetch),
      }
    : { state: 'lacking', detail, action: locationRemedy(access) };
}
