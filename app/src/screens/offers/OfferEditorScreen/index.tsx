import { nextSeason, offerInputSchema } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { staffOffers } from '../../../api/resources/offers';
import { RecordEditor } from '../../../components/staffRecords';
import { Notice } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';
import { PreviewButton } from './PreviewButton';
import { SponsorField } from './SponsorField';

export function OfferEditorScreen({
  navigation,
  route,
}: ScreenProps<'OfferEditor'>): ReactElement {
  const labels = strings.offers;
  const text = labels.staff;
  const { id, copyOf } = route.params ?? {};
  const { today } = useFederation();
  return (
    <RecordEditor
      kind={staffOffers}
      id={id ?? copyOf}
      copyWith={id ? undefined : (original) => nextSeason(original, today)}
      schema={offerInputSchema}
      text={text.offerEditor}
      listScreen="StaffOffers"
      canDelete={({ uses }) => uses === 0}
      onCreated={(offer) => navigation.replace('StaffOffer', { id: offer.id })}
      initial={{ valid_from: today }}
      fields={(offer) => [
        Boolean(offer?.withdrawn_at) && (
          <Notice
            key="withdrawn"
            tone="warning"
            message={text.staysWithdrawn}
          />
        ),
        {
          name: 'sponsor_name',
          label: labels.sponsor,
          hint: text.sponsorHint,
          Control: SponsorField,
        },
        { name: 'title', label: text.offerTitle },
        {
          name: 'discount_text',
          label: text.discount,
          hint: text.discountHint,
        },
        { name: 'description', label: text.description, multiline: true },
        {
          name: 'code',
          label: labels.code,
          hint: text.codeHint,
          autoCapitalize: 'characters',
          autoCorrect: false,
        },
        { name: 'valid_from', label: text.firstDay, type: 'date' },
        { name: 'valid_to', label: text.lastDay, type: 'date' },
        { name: 'conditions', label: labels.conditions, multiline: true },
        {
          name: 'max_uses_per_member',
          label: text.maxUses,
          hint: text.maxUsesHint,
          type: 'number',
        },
        <PreviewButton key="preview" />,
      ]}
    />
  );
}
