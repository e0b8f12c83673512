import { type IncidentStatus } from '@hunting/core/incidents';
import { strings } from '../../i18n';
import type { UnsentState } from '../../reducers/uploads/types';
import { unsentLabel } from '../queue/unsentLabel';

export interface Stateful {
  status: IncidentStatus;
  unsent?: UnsentState;
}

export function stateLabel({ status, unsent }: Stateful): string {
  return unsent ? unsentLabel(unsent) : strings.shared.incidentStatus[status];
}
