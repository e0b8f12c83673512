import type { OwnZone } from '@hunting/core/zones';
import { ownZoneList } from '../../api/resources/zones';
import { type ListStatus, useCachedList } from '../data/useCached';
import { useWithUnsent, type WithUnsent } from '../queue/useUnsent';

export type ListedZone = WithUnsent<OwnZone>;

/** The member's own zones, as they will be once the queue has been sent. */
export function useOwnZones(): ListStatus & { items: ListedZone[] } {
  const { items, ...status } = useCachedList(ownZoneList);
  return { ...status, items: useWithUnsent('zones', items) };
}
