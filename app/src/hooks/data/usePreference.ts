import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import {
  preferenceQuery,
  savePreference,
  type Preference,
  type Update,
} from '../../api/storage/preferences';
import { useSession } from '../../context';
import { bestEffort } from '../../helpers/bestEffort';

export type { Preference } from '../../api/storage/preferences';

/** Define the preference outside the component. The third value says that it has been read. */
export function usePreference<Value>(
  preference: Preference<Value>,
): [Value, (update: Update<Value>) => void, boolean] {
  const { accountId } = useSession();
  const { data, isPending } = useQuery(preferenceQuery(preference, accountId));
  const save = useCallback(
    (update: Update<Value>) =>
      void bestEffort(savePreference(preference, update, accountId)),
    [preference, accountId],
  );
  return [data ? data.value : preference.initial, save, !isPending];
}
