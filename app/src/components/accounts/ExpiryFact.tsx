import { formatDay } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { Fact } from '../ui';

/** Draws nothing for someone who has never been a member. */
export function ExpiryFact({
  expires,
  label,
}: {
  expires: string | null;
  label?: string;
}): ReactElement | null {
  const { today } = useFederation();
  const text = strings.accounts.profile;
  return expires === null ? null : (
    <Fact
      icon="calendar-check-outline"
      label={label ?? (expires < today ? text.expiredOn : text.validUntil)}
      value={formatDay(expires, 'D MMMM YYYY')}
    />
  );
}
