import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { Badge, Notice } from '../ui';

const { licenceInUse, licenceInUseMessage } = strings.accounts.staff;

export function LicenceInUseBadge(): ReactElement {
  return <Badge tone="warning" icon="alert-outline" label={licenceInUse} />;
}

export function LicenceInUseNotice(): ReactElement {
  return (
    <Notice tone="warning" title={licenceInUse} message={licenceInUseMessage} />
  );
}
