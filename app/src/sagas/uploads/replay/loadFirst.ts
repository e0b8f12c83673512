import { pollChanges } from '../../../api/storage/changes';
import { bestEffort } from '../../../helpers/bestEffort';

let refreshEnded: Promise<void> | undefined;

/** A page that a write crosses is asked for again, so a replay would fetch the whole load for each of its writes. */
export function letLoadGoFirst(): void {
  refreshEnded = bestEffort(pollChanges()).then(() => {
    refreshEnded = undefined;
  });
}

/** What the sender waits for before its next step. Usually nothing. */
export function loadInTheWay(): Promise<void> | undefined {
  return refreshEnded;
}
