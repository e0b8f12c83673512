import { strings } from '../../i18n';
import type { UnsentState } from '../../reducers/uploads/types';
import type { UnsentRecord } from '../../reducers/uploads/unsentState';

const LONGEST_EXCERPT = 60;

export function unsentLabel(unsent: UnsentState): string {
  const { queue } = strings;
  if (unsent.state === 'gone') return queue.gone.label;
  if (unsent.state === 'not_sent') {
    if (unsent.wayOut === 'drop_lost') return queue.lost.label;
    if (!unsent.refused) return queue.notSent;
    if (unsent.action === 'delete') return strings.common.notDeleted;
    return unsent.action === 'edit' ? queue.changeNotSent : queue.notSent;
  }
  if (unsent.state === 'sending') {
    const { photo } = unsent;
    return photo
      ? queue.sendingPhoto(photo.number, photo.count)
      : queue.sending;
  }
  if (unsent.action === 'delete') return queue.toBeDeleted;
  return unsent.action === 'create' &&
    unsent.recordArrived &&
    unsent.photoIds.length > 0
    ? queue.photosQueued(unsent.photoIds.length)
    : queue.queued;
}

/** The button that sends what was not sent. */
export function retryLabel({ wayOut }: UnsentState): string {
  return wayOut === 'drop_lost'
    ? strings.queue.lost.sendAgain
    : strings.common.retry;
}

/** Tells a record from the others in a button's label or a dialog's title. */
export function unsentName({ label, description }: UnsentRecord): string {
  if (!description) return label;
  const letters = [...description];
  const excerpt = letters.slice(0, LONGEST_EXCERPT).join('');
  return strings.queue.nameWithExcerpt(
    label,
    excerpt,
    letters.length > LONGEST_EXCERPT,
  );
}

export function goneReason({
  action,
  keepable,
}: UnsentState & { state: 'gone' }): string {
  const { gone } = strings.queue;
  const cause = action === 'restore' ? gone.undoneTooLate : gone.elsewhere;
  return `${cause} ${keepable ? gone.offer : gone.noCopy}`;
}
