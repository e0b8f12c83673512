import { metresPerPoint, type Point } from '@hunting/core/geometry';
import type { LandZone } from '@hunting/core/land';
import { zoneKinds } from '@hunting/core/zones';
import { useMemo } from 'react';
import { seasonZonesPreference } from '../../../constants/mapPreferences';
import { useFederation } from '../../../context';
import { usePreference } from '../../../hooks/data/usePreference';
import type { KnownLand } from '../../../hooks/land/useLand';

/** A tap that misses every zone goes to the nearest within this many points. */
const TAP_POINTS = 16;
const USUAL_KINDS = zoneKinds.filter((kind) => kind !== 'season');

/** The zones that the map draws, and those of them that a tap hits. */
export function useShownZones({ land, zones }: KnownLand): {
  zones: LandZone[];
  under: (point: Point, zoom: number) => LandZone[];
} {
  const { today } = useFederation();
  const [showsSeasons] = usePreference(seasonZonesPreference);
  const kinds = showsSeasons ? zoneKinds : USUAL_KINDS;
  return {
    zones: useMemo(
      () => zones.filter(({ kind }) => showsSeasons || kind !== 'season'),
      [zones, showsSeasons],
    ),
    under(point, zoom) {
      const reach = metresPerPoint(point.lat, zoom) * TAP_POINTS;
      const near =
        land?.index.zonesAt(point, { day: today, kinds, metres: reach }) ?? [];
      const beside = near.find(({ metres }) => metres > 0);
      // The smaller zone, whose edge is nearer, is more likely the one that was meant.
      const hit = near.filter(({ metres }) => metres <= 0).reverse();
      return (hit.length === 0 && beside ? [beside] : hit).map(
        ({ zone }) => zone,
      );
    },
  };
}
