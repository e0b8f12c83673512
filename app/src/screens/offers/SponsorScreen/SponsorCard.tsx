import type { Sponsor } from '@hunting/core/offers';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { SponsorHeading } from '../../../components/offers/SponsorHeading';
import {
  Card,
  Fact,
  IconButton,
  Row,
  Stack,
  toast,
} from '../../../components/ui';
import { dial } from '../../../helpers/contacts/dialler';
import { useAction } from '../../../hooks/data/useAction';
import { useCanDial } from '../../../hooks/contacts/useContacts';
import { strings } from '../../../i18n';

export function SponsorCard({ sponsor }: { sponsor: Sponsor }): ReactElement {
  const text = strings.offers;
  const { address, phone_e164: phone, phone_display, website } = sponsor;
  const canDial = useCanDial();
  const visit = useAction(text.notOpened, (link: string) => openURL(link));

  async function call(number: string): Promise<void> {
    if (!(await dial(number))) toast.error(text.notOpened);
  }

  return (
    <Card gap="md">
      <SponsorHeading sponsor={sponsor} />
      <Fact icon="map-marker-outline" label={text.address} value={address} />
      {phone !== null && (
        <Row>
          <Stack grow>
            <Fact
              icon="phone-outline"
              label={text.phone}
              value={phone_display ?? phone}
            />
          </Stack>
          {canDial && (
            <IconButton
              variant="filled"
              icon="phone"
              label={text.call}
              onPress={() => void call(phone)}
            />
          )}
        </Row>
      )}
      {website !== null && (
        <Row>
          <Stack grow>
            <Fact
              icon="web"
              label={text.website}
              value={website.replace(/^https?:\/\//, '')}
            />
          </Stack>
          <IconButton
            variant="filled"
            icon="open-in-new"
            label={text.openWebsite}
            onPress={() => visit.run(website)}
          />
        </Row>
      )}
    </Card>
  );
}
