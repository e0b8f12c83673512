import { daysBetween } from '../dates';
import { compareText } from '../text';
import type { LibraryDocument } from './document';

const NEW_FOR_DAYS = 14;

export type Standing =
  'in_force' | 'upcoming' | 'expired' | 'replaced' | 'withdrawn';

export function standingOf(document: LibraryDocument, today: string): Standing {
  if (document.withdrawn) return 'withdrawn';
  if (document.replaced_by_id && (document.replaced_from ?? today) <= today)
    return 'replaced';
  if ((document.in_force_to ?? today) < today) return 'expired';
  if ((document.in_force_from ?? today) > today) return 'upcoming';
  return 'in_force';
}

export function isOutdated(document: LibraryDocument, today: string): boolean {
  const standing = standingOf(document, today);
  return standing !== 'in_force' && standing !== 'upcoming';
}

/** Recently published or revised. An old law that staff have just added is not new. */
export function isNew(document: LibraryDocument, today: string): boolean {
  const since =
    document.version > 1 ? document.uploaded_on : document.published_on;
  return (
    !isOutdated(document, today) && daysBetween(since, today) < NEW_FOR_DAYS
  );
}

/** What still applies comes first, newest first. Lists and search hits share this order. */
export function inLibraryOrder(
  documents: readonly LibraryDocument[],
  today: string,
): LibraryDocument[] {
  return [...documents].sort(
    (a, b) =>
      Number(isOutdated(a, today)) - Number(isOutdated(b, today)) ||
      compareText(b.published_on, a.published_on) ||
      compareText(b.id, a.id),
  );
}

export function downloadSizeOf(document: LibraryDocument): number {
  return document.size_bytes + document.text_size_bytes;
}
