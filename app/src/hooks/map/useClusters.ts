import type { Box } from '@hunting/core/geometry';
import { useMemo, useState } from 'react';
import type { MapPin, MapRegion } from '../../constants/mapPins';
import { type ClusterLabel, PinClusters } from '../../helpers/map/PinClusters';
import { smallIfCrowded } from '../../helpers/map/smallPins';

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
  labelOf: ClusterLabel,
): Clustered {
  const [clusters] = useState(() => new PinClusters(labelOf));
  return useMemo(
    () => ({
      pins: region
        ? smallIfCrowded(clusters.inView(pins, region), region.zoom)
        : [],
      boxOfCluster: (pinId) => clusters.boxOf(pinId),
    }),
    [clusters, pins, region],
  );
}
