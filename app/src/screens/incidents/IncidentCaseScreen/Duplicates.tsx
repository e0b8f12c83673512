import { formatInstant } from '@hunting/core/dates';
import { formatDistance } from '@hunting/core/geometry';
import { DUPLICATE_WITHIN, type IncidentCase } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { Card, MenuRow, Text } from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const { review } = strings.incidents;

export function Duplicates({
  duplicates,
}: Pick<IncidentCase, 'duplicates'>): ReactElement | null {
  const navigation = useAppNavigation();
  const { timeZone } = useFederation();
  if (duplicates.length === 0) return null;
  return (
    <Card title={review.duplicates}>
      <Text variant="caption">
        {review.duplicatesHint(DUPLICATE_WITHIN.metres, DUPLICATE_WITHIN.days)}
      </Text>
      {duplicates.map(({ id, reference, distance_m, seen_at, status }) => (
        <MenuRow
          key={id}
          icon="content-duplicate"
          tone="warning"
          label={reference}
          description={review.duplicate(
            formatDistance(distance_m),
            formatInstant(timeZone, seen_at, 'D MMM'),
            strings.shared.incidentStatus[status],
          )}
          onPress={() => navigation.push('IncidentCase', { id })}
        />
      ))}
    </Card>
  );
}
