import type { ReactElement } from 'react';
import { INCIDENT_DRAFT } from '../../../api/resources/incidents';
import { List, Notice } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useHasDraft } from '../../../hooks/data/useDraft';
import { useOwnIncidents } from '../../../hooks/incidents/useOwnIncidents';
import { strings } from '../../../i18n';
import { OwnIncidentCard } from './OwnIncidentCard';

const { mine, report } = strings.incidents;

export function MyIncidentsScreen({
  navigation,
}: ScreenProps<'MyIncidents'>): ReactElement {
  const incidents = useOwnIncidents();
  const hasDraft = useHasDraft(INCIDENT_DRAFT);
  const openForm = (): void => navigation.navigate('IncidentReport', {});
  return (
    <List
      source={incidents}
      items={incidents.items}
      renderItem={(incident) => <OwnIncidentCard incident={incident} />}
      header={
        hasDraft && (
          <Notice
            tone="warning"
            icon="pencil-outline"
            message={mine.draftMessage}
            action={{ label: mine.continueDraft, onPress: openForm }}
          />
        )
      }
      empty={{ title: mine.emptyTitle, message: mine.emptyMessage }}
      action={{ label: report.action, onPress: openForm }}
    />
  );
}
