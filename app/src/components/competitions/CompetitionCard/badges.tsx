import {
  registrationWindow,
  statusAt,
  type Competition,
  type RegistrationStatus,
} from '@hunting/core/competitions';
import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { useFederation } from '../../../context';
import { useClock } from '../../../hooks/competitions/useClock';
import { strings } from '../../../i18n';
import { Badge } from '../../ui';

export const registrationLooks = {
  confirmed: { tone: 'success', icon: 'check-circle-outline' },
  waitlisted: { tone: 'warning', icon: 'timer-sand' },
  cancelled: { tone: 'neutral', icon: 'close-circle-outline' },
} as const;

export function RegistrationBadge({
  status,
}: {
  status: RegistrationStatus;
}): ReactElement {
  return (
    <Badge
      {...registrationLooks[status]}
      label={strings.competitions.registrationStatuses[status]}
    />
  );
}

export function AvailabilityBadge({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const text = strings.competitions;
  const { timeZone } = useFederation();
  const window = registrationWindow(competition, useClock());
  if (window === 'closed')
    return <Badge icon="lock-outline" label={text.closed} />;
  if (window === 'not_yet_open') {
    return (
      <Badge
        tone="info"
        icon="clock-outline"
        label={text.opensOn(
          formatInstant(timeZone, competition.registration_opens_at),
        )}
      />
    );
  }
  return competition.places_left > 0 ? (
    <Badge tone="brand" label={text.placesLeft(competition.places_left)} />
  ) : (
    <Badge tone="warning" label={text.full} />
  );
}

export function StaffBadges({
  competition,
}: {
  competition: Competition;
}): ReactElement {
  const text = strings.competitions.staff;
  const { capacity, places_left } = competition;
  const status = statusAt(competition, useClock());
  return (
    <>
      <Badge
        tone={status === 'open' ? 'success' : 'neutral'}
        label={text.statuses[status]}
      />
      <Badge
        tone="brand"
        label={text.confirmedOf(capacity - places_left, capacity)}
      />
    </>
  );
}
