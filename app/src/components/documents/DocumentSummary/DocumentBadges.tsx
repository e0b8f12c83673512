import {
  isNew,
  standingOf,
  type LibraryDocument,
} from '@hunting/core/documents';
import type { ReactElement } from 'react';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { hasUpdate, type DocumentCopy } from '../../../reducers/documents';
import type { Tone } from '../../../theme';
import { Badge, Row, type IconName } from '../../ui';

type Name = keyof typeof strings.documents.badges;

const looks: Record<Name, { tone: Tone; icon: IconName }> = {
  withdrawn: { tone: 'danger', icon: 'cancel' },
  replaced: { tone: 'danger', icon: 'swap-horizontal' },
  expired: { tone: 'danger', icon: 'calendar-remove-outline' },
  upcoming: { tone: 'info', icon: 'calendar-clock-outline' },
  new: { tone: 'brand', icon: 'star-four-points-outline' },
  saved: { tone: 'success', icon: 'check-circle-outline' },
  update: { tone: 'warning', icon: 'update' },
  damaged: { tone: 'danger', icon: 'alert-circle-outline' },
  scan: { tone: 'neutral', icon: 'image-outline' },
};

const shrink = { flexShrink: 1 };

interface Props {
  document: LibraryDocument;
  copy?: DocumentCopy;
  /** Only whether it still applies, for a search hit. */
  standingOnly?: boolean;
}

export function DocumentBadges({
  document,
  copy,
  standingOnly,
}: Props): ReactElement | null {
  const { today } = useFederation();
  const standing = standingOf(document, today);
  const names: Name[] = standing === 'in_force' ? [] : [standing];
  if (!standingOnly) {
    if (isNew(document, today)) names.push('new');
    if (copy?.saved) names.push(copy.damaged ? 'damaged' : 'saved');
    if (!document.searchable) names.push('scan');
  }
  if (copy?.saved && hasUpdate(copy, document)) names.push('update');
  if (names.length === 0) return null;
  return (
    <Row wrap gap="xs" style={shrink}>
      {names.map((name) => (
        <Badge
          key={name}
          label={strings.documents.badges[name]}
          {...looks[name]}
        />
      ))}
    </Row>
  );
}
