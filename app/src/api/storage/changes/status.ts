import { createSignal } from '../../../helpers/signal';

export interface RefreshStatus {
  /** A poll does not count while the lists are known to be current. */
  asking: boolean;
  /** Counts the answers, so that a long load is not taken for a silent server. */
  pages: number;
  /** How the last refresh ended. Undefined until one has. */
  failure: Error | null | undefined;
  /** When the lists were last found current, in this start or an earlier one. */
  checkedAt: number | null;
  /** The lists of which that is true. */
  lists: string[];
  /** Changes when the federation's settings do. Undefined until the server has answered. */
  settings?: string;
}

export const UNASKED: RefreshStatus = {
  asking: false,
  pages: 0,
  failure: undefined,
  checkedAt: null,
  lists: [],
};

let status = UNASKED;
const changed = createSignal();

export const refreshStatus = {
  subscribe: changed.listen,
  snapshot: (): RefreshStatus => status,
};

export function publishStatus(next: RefreshStatus): void {
  status = next;
  changed.emit();
}
