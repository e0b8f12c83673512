import {
  offerInputSchema,
  sponsorKey,
  type Offer,
  type OfferInput,
  type Sponsor,
  type StaffOffer,
} from '@hunting/core/offers';
import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import {
  deleteOffer,
  saveOffer,
  sponsorList,
} from '../../../api/resources/offers';
import {
  DateField,
  Form,
  NumberField,
  TextField,
  useZodForm,
} from '../../../components/form';
import { OfferPreviewSheet } from '../../../components/offers/OfferPreviewSheet';
import { Button, Notice, toast, useSheet } from '../../../components/ui';
import { newId } from '../../../helpers/ids';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';
import { SponsorField } from './SponsorField';

interface Props {
  initial: z.input<typeof offerInputSchema>;
  saved?: StaffOffer;
}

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

export function OfferForm({ initial, saved }: Props): ReactElement {
  const text = strings.offers.staff;
  const navigation = useAppNavigation();
  const sponsors = useCachedList(sponsorList).items;
  const form = useZodForm(offerInputSchema, {
    description: '',
    discount_text: '',
    code: '',
    conditions: '',
    max_uses_per_member: null,
    ...initial,
  });
  const { control } = form;
  const [writeKey] = useState(newId);
  const sheet = useSheet();
  const [previewed, setPreviewed] = useState<Offer>();

  const preview = form.handleSubmit((input) => {
    setPreviewed(asMembersSeeIt(input, sponsors));
    sheet.open();
  });

  return (
    <Form
      form={form}
      onSubmit={async (input) => {
        const { id } = await saveOffer(saved ?? { writeKey }, input);
        toast.success(strings.common.saved);
        if (saved) navigation.goBack();
        else navigation.replace('StaffOffer', { id });
      }}
      removal={
        saved?.uses === 0
          ? {
              title: text.deleteOffer,
              message: text.deleteOfferMessage,
              run: async () => {
                await deleteOffer(saved.id);
                navigation.popTo('StaffOffers');
              },
            }
          : undefined
      }
    >
      {saved?.withdrawn_at ? (
        <Notice tone="warning" message={text.staysWithdrawn} />
      ) : null}
      <SponsorField form={form} sponsors={sponsors} />
      <TextField control={control} name="title" label={text.offerTitle} />
      <TextField
        control={control}
        name="discount_text"
        label={text.discount}
        hint={text.discountHint}
      />
      <TextField
        control={control}
        name="description"
        label={text.description}
        multiline
      />
      <TextField
        control={control}
        name="code"
        label={strings.offers.code}
        hint={text.codeHint}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <DateField control={control} name="valid_from" label={text.firstDay} />
      <DateField control={control} name="valid_to" label={text.lastDay} />
      <TextField
        control={control}
        name="conditions"
        label={strings.offers.conditions}
        multiline
      />
      <NumberField
        control={control}
        name="max_uses_per_member"
        label={text.maxUses}
        hint={text.maxUsesHint}
      />
      <Button
        variant="secondary"
        icon="eye-outline"
        label={text.preview}
        onPress={() => void preview()}
      />
      {previewed && <OfferPreviewSheet sheet={sheet} offer={previewed} />}
    </Form>
  );
}
