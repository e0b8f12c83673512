import { formatDay } from '@hunting/core/dates';
import { endsInDays, isNewOn, type Validity } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import { Badge } from '../../ui';

export function offerDates({ valid_from, valid_to }: Validity): string {
  return strings.offers.dates(formatDay(valid_from), formatDay(valid_to));
}

export function OfferBadges({
  offer,
  today,
}: {
  offer: Validity;
  today: string;
}): ReactElement {
  const daysLeft = endsInDays(offer, today);
  return (
    <>
      {isNewOn(offer, today) && (
        <Badge
          tone="success"
          icon="star-four-points"
          label={strings.offers.new}
        />
      )}
      {daysLeft !== null && (
        <Badge
          tone="warning"
          icon="timer-sand"
          label={strings.offers.endsIn(daysLeft)}
        />
      )}
    </>
  );
}
