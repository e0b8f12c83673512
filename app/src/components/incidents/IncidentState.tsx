import { incidentStatusNames } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { statusLooks } from '../../constants/incidentLooks';
import type { Stateful } from '../../helpers/incidents/stateLabel';
import { Badge } from '../ui';
import { UnsentStatus } from '../queue/UnsentStatus';

/** Where a report is: on this phone, on its way, or with staff. */
export function IncidentState({ status, unsent }: Stateful): ReactElement {
  if (unsent) return <UnsentStatus unsent={unsent} />;
  return <Badge label={incidentStatusNames[status]} {...statusLooks[status]} />;
}
