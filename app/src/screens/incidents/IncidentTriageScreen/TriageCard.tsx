import type { TriageItem } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { IncidentHeading, IncidentState } from '../../../components/incidents';
import { Badge, Card, MetaLine, Row, Text } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const { incidents } = strings;

export function TriageCard({
  incident,
}: {
  incident: TriageItem;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, category, reference, photo_paths, photos_pending } = incident;
  return (
    <Card onPress={() => navigation.navigate('IncidentCase', { id })}>
      <IncidentHeading
        category={category}
        reference={reference}
        at={incident.created_at}
      />
      <Text numberOfLines={2}>{incident.description}</Text>
      <MetaLine
        icon="map-marker-outline"
        text={incident.ground_name ?? incidents.detail.noGround}
      />
      <Row wrap>
        <IncidentState status={incident.status} />
        {photo_paths.length > 0 && (
          <Badge
            icon="image-outline"
            label={incidents.photos(photo_paths.length)}
          />
        )}
        {photos_pending > 0 && (
          <Badge
            tone="warning"
            icon="clock-outline"
            label={incidents.photosOnTheirWay(photos_pending)}
          />
        )}
      </Row>
    </Card>
  );
}
