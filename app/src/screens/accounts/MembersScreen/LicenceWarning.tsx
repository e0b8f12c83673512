import { licenceVerdictSchema } from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { MEMBERS } from '../../../api/resources/accounts/staff';
import { LicenceInUseNotice } from '../../../components/accounts/LicenceInUse';
import { SEARCH_DEBOUNCE_MS } from '../../../constants/timing';
import { useLiveRecord } from '../../../hooks/data/useLive';

/** Follows the licence number as it is typed. */
export function LicenceWarning({
  memberId,
}: {
  memberId: string;
}): ReactElement | null {
  const typed: string = useWatch({ name: 'licence_number' });
  const [licence_number] = useDebounce(typed.trim(), SEARCH_DEBOUNCE_MS);
  const { record } = useLiveRecord({
    path: `${MEMBERS}/${memberId}/licence-check`,
    query: { licence_number },
    schema: licenceVerdictSchema,
    enabled: licence_number !== '',
  });
  return record?.licence_in_use ? <LicenceInUseNotice /> : null;
}
