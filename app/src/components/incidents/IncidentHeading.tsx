import { formatInstant } from '@hunting/core/dates';
import { type Incident } from '@hunting/core/incidents';
import type { ReactElement } from 'react';
import { incidentSymbol } from '../../constants/mapPins';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { PinSymbol } from '../map/PinSymbol';
import { Row, Stack, Text } from '../ui';

interface Props extends Pick<Incident, 'category' | 'reference'> {
  at: string;
}

export function IncidentHeading({
  category,
  reference,
  at,
}: Props): ReactElement {
  const { timeZone } = useFederation();
  return (
    <Row gap="md">
      <PinSymbol symbol={incidentSymbol(category)} size={48} />
      <Stack grow gap="xs">
        <Text variant="title">{strings.shared.incidentCategory[category]}</Text>
        <Text variant="caption">
          {[reference, formatInstant(timeZone, at)].filter(Boolean).join(' · ')}
        </Text>
      </Stack>
    </Row>
  );
}
