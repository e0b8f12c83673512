import type { Offer } from '@hunting/core/offers';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Favourites } from '../../../hooks/offers/useOffers';
import { SponsorLogo } from '../SponsorLogo';
import { Card, MetaLine, Row, Stack, Text } from '../../ui';
import { FavouriteButton } from './FavouriteButton';
import { OfferBadges, offerDates } from './OfferBadges';
import { styles } from './styles';

interface Props {
  offer: Offer;
  /** The day by which "New" and "Ends in" are judged. */
  today: string;
  onPress?: () => void;
  favourites?: Favourites;
  /** In place of the member's badges. */
  badges?: ReactNode;
}

export function OfferCard({
  offer,
  today,
  onPress,
  favourites,
  badges,
}: Props): ReactElement {
  return (
    <View testID="offer-card">
      <Card onPress={onPress}>
        <Row gap="md" style={favourites && styles.clearOfHeart}>
          <SponsorLogo sponsor={offer.sponsor} />
          <Stack grow style={styles.names}>
            <Text variant="caption">{offer.sponsor_name}</Text>
            <Text variant="title">{offer.title}</Text>
          </Stack>
        </Row>
        <Row wrap>
          {offer.discount_text !== '' && (
            <Text variant="heading" tone="danger" style={styles.discount}>
              {offer.discount_text}
            </Text>
          )}
          {badges ?? <OfferBadges offer={offer} today={today} />}
        </Row>
        <View style={styles.smallPrint}>
          <MetaLine icon="calendar-range-outline" text={offerDates(offer)} />
          {offer.conditions !== '' && (
            <Text variant="caption" numberOfLines={2}>
              {offer.conditions}
            </Text>
          )}
        </View>
      </Card>
      {favourites && (
        <FavouriteButton
          offer={offer}
          favourites={favourites}
          style={styles.heart}
        />
      )}
    </View>
  );
}
