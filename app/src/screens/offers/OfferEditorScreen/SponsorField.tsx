import type {
  OfferInput,
  offerInputSchema,
  Sponsor,
} from '@hunting/core/offers';
import { searchableList } from '@hunting/core/text';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { TextField, type ZodForm } from '../../../components/form';
import { Chips } from '../../../components/ui';
import { strings } from '../../../i18n';

const MOST_SUGGESTIONS = 12;

interface Props {
  form: ZodForm<z.input<typeof offerInputSchema>, OfferInput>;
  sponsors: Sponsor[];
}

/** A name, with the sponsors that match it one tap away, so that a typo makes no twin. */
export function SponsorField({ form, sponsors }: Props): ReactElement {
  const text = strings.offers;
  const typed = useWatch({ control: form.control, name: 'sponsor_name' });
  const search = useMemo(
    () =>
      searchableList(
        sponsors.map(({ name }) => name),
        (name) => name,
      ),
    [sponsors],
  );
  const names = search(typed).slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <TextField
        control={form.control}
        name="sponsor_name"
        label={text.sponsor}
        hint={text.staff.sponsorHint}
        autoCapitalize="words"
      />
      {names.length > 0 && (
        <Chips
          label={text.staff.knownSponsors}
          options={names.map((name) => ({ value: name, label: name }))}
          value={typed}
          onChange={(name) =>
            form.setValue('sponsor_name', name, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      )}
    </>
  );
}
