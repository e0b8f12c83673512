import {
  incidentStatusNames,
  type IncidentStatus,
} from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { statusLooks } from '../../constants/incidentLooks';
import type { UnsentState } from '../../hooks/queue/useUnsent';
import { Badge } from '../ui';
import { unsentLabel, UnsentStatus } from '../queue/UnsentStatus';

interface Stateful {
  status: IncidentStatus;
  unsent?: UnsentState;
}

export function stateLabel({ status, unsent }: Stateful): string {
  return unsent ? unsentLabel(unsent) : incidentStatusNames[status];
}

/** Where a report is: on this phone, on its way, or with staff. */
export function IncidentState({ status, unsent }: Stateful): ReactElement {
  if (unsent) return <UnsentStatus unsent={unsent} />;
  return <Badge label={incidentStatusNames[status]} {...statusLooks[status]} />;
}
