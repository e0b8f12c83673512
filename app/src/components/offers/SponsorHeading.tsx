import type { Sponsor } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { strings } from '../../i18n';
import { SponsorLogo } from './SponsorLogo';
import { Row, Stack, Text } from '../ui';

export function SponsorHeading({
  sponsor,
}: {
  sponsor: Sponsor;
}): ReactElement {
  return (
    <Row gap="md">
      <SponsorLogo sponsor={sponsor} />
      <Stack grow gap="xs">
        <Text variant="title">{sponsor.name}</Text>
        <Text variant="caption">
          {strings.offers.categories[sponsor.category]}
        </Text>
      </Stack>
    </Row>
  );
}
