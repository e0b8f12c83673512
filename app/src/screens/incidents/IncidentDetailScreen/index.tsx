import { reporterMayChange } from '@hunting/core/incidents';
import { photoPathsOf } from '@hunting/core/photos';
import { useMemo, type ReactElement } from 'react';
import {
  IncidentHeading,
  IncidentState,
  PlaceCard,
  Timeline,
} from '../../../components/incidents';
import {
  cameTooLate,
  UnsentAction,
} from '../../../components/incidents/UnsentAction';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import {
  Button,
  Card,
  Notice,
  Placeholder,
  Screen,
  Text,
} from '../../../components/ui';
import { openTab, type ScreenProps } from '../../../helpers/ui/navigation';
import { useChosenGround } from '../../../hooks/grounds/useChosenGround';
import { useOwnIncidents } from '../../../hooks/incidents/useOwnIncidents';
import { strings } from '../../../i18n';
import { OwnerActions } from './OwnerActions';
import { Reference } from './Reference';

const { detail } = strings.incidents;

export function IncidentDetailScreen({
  route,
}: ScreenProps<'IncidentDetail'>): ReactElement {
  const incidents = useOwnIncidents();
  const incident = incidents.items.find(({ id }) => id === route.params.id);
  const { ground } = useChosenGround();
  const areas = useMemo(() => (ground ? [ground] : []), [ground]);
  if (!incident) {
    return (
      <Screen source={incidents}>
        <Placeholder source={incidents} />
      </Screen>
    );
  }

  const { id, category, status, unsent, lat, lon } = incident;
  const photoPaths = photoPathsOf('incidents', incident);
  const tooLate = cameTooLate(unsent);
  // Edit is at the bottom, so a new key scrolls back up to the refusal.
  return (
    <Screen key={String(tooLate)} source={incidents}>
      {tooLate && (
        <Notice
          tone="danger"
          title={detail.tooLateTitle}
          message={
            unsent?.action === 'delete'
              ? detail.tooLateToDelete
              : detail.tooLateMessage
          }
        />
      )}
      <Card>
        <IncidentHeading
          category={category}
          reference=""
          at={incident.seen_at}
        />
        <IncidentState status={status} unsent={tooLate ? undefined : unsent} />
        <UnsentAction
          id={id}
          name={strings.shared.incidentCategory[category]}
          unsent={unsent}
        />
        <Text selectable>{incident.description}</Text>
        <Reference reference={incident.reference} />
      </Card>
      <Card title={detail.timeline}>
        <Timeline incident={incident} entries={incident.timeline} />
      </Card>
      {photoPaths.length > 0 && (
        <Card title={detail.photos}>
          <PhotoGrid paths={photoPaths} />
        </Card>
      )}
      <PlaceCard incident={incident} areas={areas}>
        <Button
          variant="secondary"
          icon="map-outline"
          label={detail.showOnMap}
          onPress={() => openTab('Map', { lat, lon })}
        />
      </PlaceCard>
      {reporterMayChange(status) ? (
        <OwnerActions incident={incident} />
      ) : (
        <Notice tone="neutral" icon="lock-outline" message={detail.locked} />
      )}
    </Screen>
  );
}
