import type { Offer } from '@hunting/core/offers';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { copyText } from '../../../helpers/ui/clipboard';
import { strings } from '../../../i18n';
import { OfferBadges, offerDates } from '../OfferCard/OfferBadges';
import { SponsorLogo } from '../SponsorLogo';
import { Button, Card, Fact, Row, Stack, Text, toast } from '../../ui';
import { styles } from './styles';

interface Props {
  offer: Offer;
  today: string;
  licence: string;
  /** Beside the sponsor's name. */
  trailing?: ReactNode;
}

async function copyCode(code: string): Promise<void> {
  if (await copyText(code)) toast.success(strings.offers.copied);
  else toast.error(strings.offers.notCopied);
}

/** An offer in full, for members and for the staff's preview. */
export function OfferDetails({
  offer,
  today,
  licence,
  trailing,
}: Props): ReactElement {
  const text = strings.offers;
  const { code, max_uses_per_member: limit } = offer;
  return (
    <>
      <Card>
        <Row gap="md">
          <SponsorLogo sponsor={offer.sponsor} />
          <Stack grow>
            <Text variant="strong">{offer.sponsor_name}</Text>
          </Stack>
          {trailing}
        </Row>
        <Row wrap>
          {offer.discount_text !== '' && (
            <Text
              variant="display"
              tone="danger"
              maxFontSizeMultiplier={1.4}
              style={styles.discount}
            >
              {offer.discount_text}
            </Text>
          )}
          <OfferBadges offer={offer} today={today} />
        </Row>
        <Text variant="heading" role="heading">
          {offer.title}
        </Text>
        {offer.description !== '' && <Text>{offer.description}</Text>}
      </Card>
      <Card gap="md">
        {code !== null && (
          <View style={styles.coupon}>
            <Text variant="heading" centered selectable style={styles.code}>
              {code}
            </Text>
            <Button
              variant="secondary"
              icon="content-copy"
              label={text.copyCode}
              onPress={() => void copyCode(code)}
            />
          </View>
        )}
        <Fact
          icon="card-account-details-outline"
          label={text.licence}
          value={licence}
        />
        {code === null && <Text variant="caption">{text.licenceAlone}</Text>}
        <Fact
          icon="calendar-range-outline"
          label={text.valid}
          value={offerDates(offer)}
        />
        {limit !== null && (
          <Fact
            icon="counter"
            label={text.limit}
            value={text.perMember(limit)}
          />
        )}
      </Card>
      {offer.conditions !== '' && (
        <Card title={text.conditions}>
          <Text>{offer.conditions}</Text>
        </Card>
      )}
    </>
  );
}
