import { createSignal } from '../../helpers/signal';

/** The sender has nothing to do for this many milliseconds, and all that it did is on the disk. */
export const senderResting = createSignal<number>();
