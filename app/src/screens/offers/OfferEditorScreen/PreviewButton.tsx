import {
  sponsorKey,
  type Offer,
  type OfferInput,
  type Sponsor,
} from '@hunting/core/offers';
import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { sponsorList } from '../../../api/resources/offers';
import { OfferPreviewSheet } from '../../../components/offers/OfferPreviewSheet';
import { Button, useSheet } from '../../../components/ui';
import { useStaffList } from '../../../hooks/data/useFetched';
import { strings } from '../../../i18n';

function asMembersSeeIt(input: OfferInput, sponsors: Sponsor[]): Offer {
  const sponsor = sponsors.find(
    ({ name }) => sponsorKey(name) === sponsorKey(input.sponsor_name),
  ) ?? {
    id: '',
    name: input.sponsor_name,
    category: 'other',
    address: null,
    phone_e164: null,
    phone_display: null,
    website: null,
    logo_path: null,
    edit_version: 0,
  };
  return {
    ...input,
    discount_text: input.discount_text ?? '',
    max_uses_per_member: input.max_uses_per_member ?? null,
    id: '',
    edit_version: 0,
    sponsor,
    sponsor_name: sponsor.name,
  };
}

export function PreviewButton(): ReactElement {
  const { handleSubmit } = useFormContext<OfferInput>();
  const sponsors = useStaffList(sponsorList).items;
  const sheet = useSheet();
  const [previewed, setPreviewed] = useState<Offer>();
  const preview = handleSubmit((input) => {
    setPreviewed(asMembersSeeIt(input, sponsors));
    sheet.open();
  });
  return (
    <>
      <Button
        variant="secondary"
        icon="eye-outline"
        label={strings.offers.staff.preview}
        onPress={() => void preview()}
      />
      {previewed && <OfferPreviewSheet sheet={sheet} offer={previewed} />}
    </>
  );
}
