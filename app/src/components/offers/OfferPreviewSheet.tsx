import type { Offer } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { OfferCard } from './OfferCard';
import { OfferDetails } from './OfferDetails';
import { Sheet, type SheetControl } from '../ui';

/** The members' own card and detail, as they look today or on the offer's first day. */
export function OfferPreviewSheet({
  sheet,
  offer,
}: {
  sheet: SheetControl;
  offer: Offer;
}): ReactElement {
  const { today } = useFederation();
  const day = offer.valid_from > today ? offer.valid_from : today;
  return (
    <Sheet {...sheet.props} title={strings.offers.staff.previewTitle}>
      <OfferCard offer={offer} today={day} />
      <OfferDetails
        offer={offer}
        today={day}
        licence={strings.offers.staff.exampleLicence}
      />
    </Sheet>
  );
}
