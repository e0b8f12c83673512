import { incidentCaseSchema, type IncidentCase } from '@hunting/core/incidents';
import { useEffect, type ReactElement } from 'react';
import { TRIAGE_PATH } from '../../../api/resources/incidents';
import { refreshPaths } from '../../../api/storage/queryClient';
import {
  IncidentHeading,
  IncidentState,
  PlaceCard,
  Timeline,
} from '../../../components/incidents';
import { PhotoGrid } from '../../../components/photos/PhotoGrid';
import {
  Card,
  Fact,
  Notice,
  PlaceholderScreen,
  Row,
  Screen,
  Stack,
  Text,
} from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAtDesk } from '../../../hooks/ui/useAtDesk';
import { useGroundArea } from '../../../hooks/grounds/useGroundArea';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { DossierButton } from './DossierButton';
import { Duplicates } from './Duplicates';
import { ReviewCard } from './ReviewCard';

const { review, photosAwaited } = strings.incidents;

const PHOTO_POLL_MS = 15_000;

function Summary({ incident }: { incident: IncidentCase }): ReactElement {
  const { id, photo_paths, photos_pending } = incident;
  useEffect(() => {
    if (photos_pending === 0) return undefined;
    const poll = setInterval(
      () => void refreshPaths(`${TRIAGE_PATH}/${id}`),
      PHOTO_POLL_MS,
    );
    return () => clearInterval(poll);
  }, [id, photos_pending]);
  return (
    <Card>
      <IncidentHeading
        category={incident.category}
        reference={incident.reference}
        at={incident.created_at}
      />
      <IncidentState status={incident.status} />
      <Text selectable>{incident.description}</Text>
      <PhotoGrid paths={photo_paths} keep={false} />
      {photos_pending > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          message={photosAwaited(photos_pending)}
        />
      )}
    </Card>
  );
}

function Reporter({ reporter }: Pick<IncidentCase, 'reporter'>): ReactElement {
  return (
    <Card title={review.reporter}>
      {reporter ? (
        <>
          <Fact label={review.name} value={reporter.full_name} />
          <Fact label={review.licence} value={reporter.licence_number} />
          <Fact label={review.email} value={reporter.email} />
        </>
      ) : (
        <Text>{review.reporterGone}</Text>
      )}
    </Card>
  );
}

export function IncidentCaseScreen({
  route,
}: ScreenProps<'IncidentCase'>): ReactElement {
  const atDesk = useAtDesk();
  const source = useLiveRecord({
    path: `${TRIAGE_PATH}/${route.params.id}`,
    schema: incidentCaseSchema,
  });
  const incident = source.record;
  const areas = useGroundArea(incident?.ground_id);
  if (!incident) return <PlaceholderScreen source={source} />;

  // One tree for both widths, so that resizing the window keeps a half-written note.
  return (
    <Screen wide={atDesk} source={source}>
      <Row
        gap="md"
        align={atDesk ? 'flex-start' : 'stretch'}
        style={!atDesk && { flexDirection: 'column' }}
      >
        <Stack grow={atDesk}>
          <Summary incident={incident} />
          <Duplicates duplicates={incident.duplicates} />
          <PlaceCard incident={incident} areas={areas} tilesByView />
          <Reporter reporter={incident.reporter} />
        </Stack>
        <Stack grow={atDesk}>
          <ReviewCard
            key={incident.id}
            incident={incident}
            onChanged={source.setRecord}
          />
          <Card title={review.history}>
            <Timeline incident={incident} entries={incident.history} />
          </Card>
          <DossierButton incident={incident} />
        </Stack>
      </Row>
    </Screen>
  );
}
