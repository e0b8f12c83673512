import type { OfferStage, StaffOffer } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { OfferCard } from '.';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import type { Tone } from '../../../theme';
import { Badge } from '../../ui';

const stageTones: Record<OfferStage, Tone> = {
  live: 'success',
  scheduled: 'info',
  ended: 'neutral',
};

export function StaffOfferCard({
  offer,
  onPress,
}: {
  offer: StaffOffer;
  onPress?: () => void;
}): ReactElement {
  const text = strings.offers.staff;
  const { today } = useFederation();
  return (
    <OfferCard
      offer={offer}
      today={today}
      onPress={onPress}
      badges={
        <>
          <Badge
            tone={stageTones[offer.stage]}
            label={
              offer.withdrawn_at ? text.withdrawn : text.stages[offer.stage]
            }
          />
          <Badge tone="brand" label={text.uses(offer.uses)} />
        </>
      }
    />
  );
}
