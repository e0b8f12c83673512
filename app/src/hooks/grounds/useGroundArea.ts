import { groundSchema } from '@hunting/core/grounds';
import { useMemo } from 'react';
import type { MapArea } from '../../components/map/MapView';
import { useLiveRecord } from '../data/useLive';

/** An official ground for a staff map to draw. Nothing of it is kept on the device. */
export function useGroundArea(id: string | null | undefined): MapArea[] {
  const { record } = useLiveRecord({
    path: `/grounds/${id}`,
    schema: groundSchema,
    enabled: Boolean(id),
  });
  return useMemo(() => (record ? [record] : []), [record]);
}
