import {
  incidentStatusNames,
  type IncidentStatus,
} from '@hunting/core/incidents';
import type { UnsentState } from '../../reducers/uploads/types';
import { unsentLabel } from '../queue/unsentLabel';

export interface Stateful {
  status: IncidentStatus;
  unsent?: UnsentState;
}

export function stateLabel({ status, unsent }: Stateful): string {
  return unsent ? unsentLabel(unsent) : incidentStatusNames[status];
}
