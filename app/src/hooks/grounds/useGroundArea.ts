import { groundSchema, type Ground } from '@hunting/core/grounds';
import { useMemo } from 'react';
import { useLiveRecord } from '../data/useLive';

/** An official ground for a staff map to draw. Nothing of it is kept on the device. */
export function useGroundArea(id: string | null | undefined): Ground[] {
  const { record } = useLiveRecord({
    path: `/grounds/${id}`,
    schema: groundSchema,
    enabled: Boolean(id),
  });
  return useMemo(() => (record ? [record] : []), [record]);
}
