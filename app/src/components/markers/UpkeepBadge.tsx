import { upkeepOf, type Marker } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { Badge } from '../ui';

/** When the next check is due. Nothing for a marker with no interval. */
export function UpkeepBadge({
  marker,
}: {
  marker: Marker;
}): ReactElement | null {
  const { today, timeZone } = useFederation();
  const days = upkeepOf(marker, today, timeZone)?.daysOverdue;
  const { upkeep } = strings.markers;
  if (days === undefined) return null;
  if (days > 0)
    return (
      <Badge
        tone="danger"
        icon="clock-alert-outline"
        label={upkeep.overdueBy(days)}
      />
    );
  if (days === 0)
    return (
      <Badge tone="warning" icon="clock-outline" label={upkeep.dueToday} />
    );
  return <Badge icon="calendar-check-outline" label={upkeep.dueIn(-days)} />;
}
