import type { Point } from '@hunting/core/geometry';
import { useState, type ReactElement } from 'react';
import {
  EmptyState,
  Placeholder,
  Screen,
  SkeletonCards,
} from '../../../components/ui';
import { INCIDENT_DRAFT } from '../../../api/resources/incidents';
import { newId } from '../../../helpers/ids';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useDraft, type Draft } from '../../../hooks/data/useDraft';
import { useOwnIncidents } from '../../../hooks/incidents/useOwnIncidents';
import { useQueueLoaded } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { ReportEditor } from './ReportEditor';
import { isBlank, reportOf, type Report, type ReportDraft } from './reportForm';

export { KeepEmergencyNumber } from './EmergencyCall';

function emptyReport(
  { lat, lon }: Partial<Point> = {},
  id = newId(),
): ReportDraft {
  const position =
    lat === undefined || lon === undefined
      ? undefined
      : { lat, lon, accuracy_m: null };
  return {
    id,
    values: {
      description: '',
      photo_ids: [],
      position,
      seen_at: new Date().toISOString(),
    },
  };
}

/** A draft that cannot be read is not written over. */
function AwaitingDraft({ draft }: { draft: Draft<ReportDraft> }): ReactElement {
  return (
    <Screen>
      {draft.unreadable ? (
        <EmptyState
          illustration="error"
          title={strings.queue.unreadable}
          action={{ label: strings.common.retry, onPress: draft.reread }}
        />
      ) : (
        <SkeletonCards />
      )}
    </Screen>
  );
}

export function IncidentReportScreen({
  route,
}: ScreenProps<'IncidentReport'>): ReactElement {
  const draft = useDraft<ReportDraft>(INCIDENT_DRAFT);
  const { items } = useOwnIncidents();
  const queueLoaded = useQueueLoaded();
  const [opened, setOpened] = useState<{
    start: ReportDraft;
    resumed: boolean;
  }>();
  const { restored } = draft;

  if (!opened && restored !== undefined && queueLoaded) {
    // The app may have been killed between queueing a report and erasing its draft.
    const unsubmitted = items.some(({ id }) => id === restored?.id)
      ? null
      : restored;
    setOpened(
      unsubmitted && !isBlank(unsubmitted.values)
        ? { start: unsubmitted, resumed: true }
        : { start: emptyReport(route.params, unsubmitted?.id), resumed: false },
    );
  }

  if (!opened) return <AwaitingDraft draft={draft} />;
  return (
    <ReportEditor
      key={opened.start.id}
      {...opened}
      draft={draft}
      onStartAgain={() =>
        setOpened({ start: emptyReport(route.params), resumed: false })
      }
    />
  );
}

export function IncidentEditScreen({
  route,
}: ScreenProps<'IncidentEdit'>): ReactElement {
  const { id } = route.params;
  const draft = useDraft<ReportDraft>(`incident-${id}`);
  const incidents = useOwnIncidents();
  const incident = incidents.items.find((each) => each.id === id);
  const [before, setBefore] = useState<Report>();
  if (incident && !before) setBefore(reportOf(incident));

  if (draft.restored === undefined) return <AwaitingDraft draft={draft} />;
  if (!before) {
    return (
      <Screen source={incidents}>
        <Placeholder source={incidents} />
      </Screen>
    );
  }
  return (
    <ReportEditor
      start={draft.restored ?? { id, before, values: before }}
      resumed={draft.restored !== null}
      draft={draft}
    />
  );
}
