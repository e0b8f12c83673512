import type { ReactElement } from 'react';
import { INCIDENT_DRAFT } from '../../../api/resources/incidents';
import { creation, revision } from '../../../api/resources/incidents/writes';
import { DraftForm } from '../../../components/drafts/DraftForm';
import { toast } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useConnectivity } from '../../../hooks/data/useConnectivity';
import { useOwnIncidents } from '../../../hooks/incidents/useOwnIncidents';
import { useAnnounce } from '../../../hooks/queue/useAnnounce';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { ReportFields } from './ReportFields';
import { blankReport, isBegun, reportFormSchema, reportOf } from './reportForm';

const { report } = strings.incidents;

const reportForm = {
  kind: 'incidents',
  schema: reportFormSchema,
  Fields: ReportFields,
  valuesOf: reportOf,
  blank: blankReport,
} as const;

export function IncidentReportScreen({
  navigation,
  route,
}: ScreenProps<'IncidentReport'>): ReactElement {
  const { connected } = useConnectivity();
  const enqueue = useEnqueue();
  return (
    <DraftForm
      {...reportForm}
      name={INCIDENT_DRAFT}
      source={useOwnIncidents()}
      blank={() => blankReport(route.params)}
      keptOnLeaving={isBegun}
      resumedNotice={{
        icon: 'pencil-outline',
        title: report.draftTitle,
        message: report.draftMessage,
      }}
      submitLabel={report.submit}
      submitIcon="send"
      onSubmit={async (values, { id }) => {
        await enqueue(creation(id, values));
        toast.success(report.saved, connected ? undefined : report.sentLater);
        navigation.replace('IncidentDetail', { id });
      }}
    />
  );
}

export function IncidentEditScreen({
  navigation,
  route,
}: ScreenProps<'IncidentEdit'>): ReactElement {
  const { id } = route.params;
  const announce = useAnnounce();
  const enqueue = useEnqueue();
  return (
    <DraftForm
      {...reportForm}
      name={`incident-${id}`}
      id={id}
      source={useOwnIncidents()}
      onSubmit={async (values, { before = values }) => {
        await enqueue(revision(id, before, values));
        announce(id, 'edit', report.changesSaved);
        navigation.goBack();
      }}
    />
  );
}
