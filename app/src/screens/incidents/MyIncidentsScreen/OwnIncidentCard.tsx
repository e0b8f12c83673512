import type { ReactElement } from 'react';
import { IncidentHeading, IncidentState } from '../../../components/incidents';
import { UnsentAction } from '../../../components/incidents/UnsentAction';
import { Card, MetaLine, Stack, Text, Touchable } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import type { OwnIncident } from '../../../hooks/incidents/useOwnIncidents';
import { strings } from '../../../i18n';
import { styles } from './styles';

export function OwnIncidentCard({
  incident,
}: {
  incident: OwnIncident;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, category, reference, staff_note, unsent } = incident;
  return (
    <Card flush>
      <Touchable onPress={() => navigation.navigate('IncidentDetail', { id })}>
        <Stack style={styles.summary}>
          <IncidentHeading
            category={category}
            reference={reference}
            at={incident.seen_at}
          />
          <Text numberOfLines={2}>{incident.description}</Text>
          <IncidentState status={incident.status} unsent={unsent} />
          {staff_note ? (
            <MetaLine icon="message-text-outline" text={staff_note} lines={3} />
          ) : null}
        </Stack>
      </Touchable>
      <UnsentAction
        id={id}
        name={strings.shared.incidentCategory[category]}
        unsent={unsent}
        style={styles.action}
      />
    </Card>
  );
}
