import type { Box } from '@hunting/core/geometry';
import { useMemo, useState } from 'react';
import type { MapPin, MapRegion } from '../../constants/mapPins';
import { PinClusters } from '../../helpers/map/PinClusters';

export interface Clustered {
  /** At most 120. The list changes only with the pins or the region. */
  pins: MapPin[];
  /** The box to fit when a cluster is tapped. */
  boxOfCluster: (pinId: string) => Box | undefined;
}

/** `labelOf` gives what a screen reader says for a cluster. */
export function useClusters(
  pins: readonly MapPin[],
  region: MapRegion | null,
  labelOf: (count: number) => string,
): Clustered {
  const [clusters] = useState(() => new PinClusters(labelOf));
  return useMemo(
    () => ({
      pins: region ? clusters.inView(pins, region) : [],
      boxOfCluster: (pinId) => clusters.boxOf(pinId),
    }),
    [clusters, pins, region],
  );
}
