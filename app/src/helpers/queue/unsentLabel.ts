import { strings } from '../../i18n';
import type { UnsentState } from '../../reducers/uploads/types';

export function unsentLabel(unsent: UnsentState): string {
  const { queue } = strings;
  if (unsent.state === 'not_sent') return queue.notSent;
  if (unsent.state === 'sending') {
    const { photo } = unsent;
    return photo
      ? queue.sendingPhoto(photo.number, photo.count)
      : queue.sending;
  }
  return unsent.action === 'create' &&
    unsent.recordArrived &&
    unsent.photoIds.length > 0
    ? queue.photosQueued(unsent.photoIds.length)
    : queue.queued;
}
