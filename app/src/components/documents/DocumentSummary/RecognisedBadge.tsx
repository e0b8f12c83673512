import type { ReactElement } from 'react';
import { strings } from '../../../i18n';
import { Badge, Row } from '../../ui';

export function RecognisedBadge(): ReactElement {
  return (
    <Row>
      <Badge tone="neutral" icon="ocr" label={strings.documents.recognised} />
    </Row>
  );
}
