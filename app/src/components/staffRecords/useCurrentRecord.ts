import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import {
  readCurrent,
  type StaffKind,
  type StaffRecord,
} from '../../api/resources/staffRecords';
import type { Source } from '../ui/source';

/** Read once for each opening: no refresh may change a form under the typing. */
export function useCurrentRecord<Row extends StaffRecord>(
  kind: StaffKind<Row>,
  id: string | undefined,
): { data?: Row | null; source: Source } {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['editor', useId(), id],
    queryFn: () => (id === undefined ? null : readCurrent(kind, id)),
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    data,
    source: { loading: isFetching, failure: error, refresh: refetch },
  };
}
