import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { sponsorList } from '../../../api/resources/offers';
import { TextField, type FieldProps } from '../../../components/form';
import { Chips } from '../../../components/ui';
import { useStaffList } from '../../../hooks/data/useFetched';
import { useMatches } from '../../../hooks/data/useMatches';
import { strings } from '../../../i18n';

const MOST_SUGGESTIONS = 12;

/** A name, with the sponsors that match it one tap away, so that a typo makes no twin. */
export function SponsorField<Input extends FieldValues>(
  props: FieldProps<Input, unknown>,
): ReactElement {
  const { field } = useController(props);
  const sponsors = useStaffList(sponsorList).items;
  const matches = useMatches(sponsors, field.value, 'name');
  const found = matches.slice(0, MOST_SUGGESTIONS);
  return (
    <>
      <TextField {...props} autoCapitalize="words" />
      {found.length > 0 && (
        <Chips
          label={strings.offers.staff.knownSponsors}
          options={found.map(({ name }) => ({ value: name, label: name }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
