import type { ReactElement } from 'react';
import { statusLooks } from '../../constants/incidentLooks';
import type { Stateful } from '../../helpers/incidents/stateLabel';
import { strings } from '../../i18n';
import { Badge } from '../ui';
import { UnsentStatus } from '../queue/UnsentStatus';

/** Where a report is: on this phone, on its way, or with staff. */
export function IncidentState({ status, unsent }: Stateful): ReactElement {
  if (unsent) return <UnsentStatus unsent={unsent} />;
  return (
    <Badge
      label={strings.shared.incidentStatus[status]}
      {...statusLooks[status]}
    />
  );
}
