import { isValidOn } from '@hunting/core/offers';
import { useMemo, type ReactElement } from 'react';
import { offerList } from '../../../api/resources/offers';
import { OfferCard } from '../../../components/offers/OfferCard';
import { List } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { useFavouriteOffers } from '../../../hooks/offers/useOffers';
import { strings } from '../../../i18n';
import { SponsorCard } from './SponsorCard';

export function SponsorScreen({
  navigation,
  route,
}: ScreenProps<'Sponsor'>): ReactElement {
  const { id } = route.params;
  const source = useCachedList(offerList);
  const { today } = useFederation();
  const favourites = useFavouriteOffers();
  const offers = useMemo(
    () =>
      source.items.filter(
        (offer) => offer.sponsor.id === id && isValidOn(offer, today),
      ),
    [source.items, id, today],
  );
  return (
    <List
      source={source}
      header={offers[0] && <SponsorCard sponsor={offers[0].sponsor} />}
      sections={[{ title: strings.offers.currentOffers, items: offers }]}
      renderItem={(offer) => (
        <OfferCard
          offer={offer}
          today={today}
          favourites={favourites}
          onPress={() => navigation.push('OfferDetail', { id: offer.id })}
        />
      )}
      empty={{ title: strings.offers.none }}
    />
  );
}
