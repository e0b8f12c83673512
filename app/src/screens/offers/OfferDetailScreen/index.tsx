import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { FavouriteButton } from '../../../components/offers/OfferCard/FavouriteButton';
import { OfferDetails } from '../../../components/offers/OfferDetails';
import {
  Button,
  Card,
  MenuRow,
  MetaLine,
  Notice,
  PlaceholderScreen,
  Screen,
  Text,
} from '../../../components/ui';
import { useFederation, useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useFavouriteOffers, useOffer } from '../../../hooks/offers/useOffers';
import { strings } from '../../../i18n';

const USES_SHOWN = 5;

export function OfferDetailScreen({
  navigation,
  route,
}: ScreenProps<'OfferDetail'>): ReactElement {
  const text = strings.offers;
  const { source, offer, uses, usesLeft } = useOffer(route.params.id);
  const { today, timeZone } = useFederation();
  const { profile } = useSession();
  const favourites = useFavouriteOffers();

  if (!offer)
    return <PlaceholderScreen source={source} empty={{ title: text.gone }} />;
  return (
    <Screen
      source={source}
      footer={
        <Button
          icon="qrcode"
          label={text.showInStore}
          onPress={() => navigation.navigate('ShowInStore', { id: offer.id })}
        />
      }
    >
      {usesLeft === 0 && (
        <Notice tone="warning" title={text.usedUp} message={text.usedUpHint} />
      )}
      <OfferDetails
        offer={offer}
        today={today}
        licence={profile?.licence_number ?? ''}
        trailing={<FavouriteButton offer={offer} favourites={favourites} />}
      />
      {uses.length > 0 && (
        <Card title={text.myUses}>
          {usesLeft !== null && <Text>{text.usesLeft(usesLeft)}</Text>}
          {uses.slice(0, USES_SHOWN).map((use) => (
            <MetaLine
              key={use.id}
              icon="check-circle-outline"
              text={formatInstant(timeZone, use.used_at)}
            />
          ))}
        </Card>
      )}
      <Card flush>
        <MenuRow
          icon="storefront-outline"
          label={text.aboutSponsor(offer.sponsor_name)}
          description={offer.sponsor.address ?? undefined}
          onPress={() =>
            navigation.navigate('Sponsor', { id: offer.sponsor.id })
          }
        />
      </Card>
    </Screen>
  );
}
