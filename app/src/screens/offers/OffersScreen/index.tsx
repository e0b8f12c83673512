import { offerCatalogue } from '@hunting/core/offers';
import { useMemo, useState, type ReactElement } from 'react';
import { offerList } from '../../../api/resources/offers';
import { OfferCard } from '../../../components/offers/OfferCard';
import {
  List,
  SearchBar,
  useHeaderButton,
  useSearch,
  type EmptyStateProps,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { useFavouriteOffers } from '../../../hooks/offers/useOffers';
import { strings } from '../../../i18n';
import { NO_CHOICES, OfferChips } from './OfferChips';

export function OffersScreen({
  navigation,
}: ScreenProps<'Offers'>): ReactElement {
  const text = strings.offers;
  const source = useCachedList(offerList);
  const { today } = useFederation();
  const favourites = useFavouriteOffers();
  const { query, bar } = useSearch();
  const [choices, setChoices] = useState(NO_CHOICES);
  const { order, category, onlyFavourites } = choices;

  const catalogue = useMemo(
    () => offerCatalogue(source.items, today, order),
    [source.items, today, order],
  );
  const ids = onlyFavourites ? favourites.ids : null;
  const shown = useMemo(
    () => catalogue.find({ query, category, ids }),
    [catalogue, query, category, ids],
  );

  useHeaderButton({
    icon: 'history',
    label: text.myUses,
    onPress: () => navigation.navigate('OfferUses'),
  });

  const noMatch: EmptyStateProps = {
    illustration: 'search',
    title: text.noMatch,
    message: onlyFavourites ? text.noFavouritesHint : undefined,
    action: {
      label: text.showAll,
      onPress: () => {
        bar.onChangeText('');
        setChoices(NO_CHOICES);
      },
    },
  };

  return (
    <List
      source={source}
      toolbar={
        catalogue.size > 0 && (
          <>
            <SearchBar label={text.search} {...bar} />
            <OfferChips
              categories={catalogue.categories}
              choices={choices}
              onChange={setChoices}
            />
          </>
        )
      }
      items={shown}
      renderItem={(offer) => (
        <OfferCard
          offer={offer}
          today={today}
          favourites={favourites}
          onPress={() => navigation.navigate('OfferDetail', { id: offer.id })}
        />
      )}
      empty={
        catalogue.size > 0
          ? noMatch
          : { title: text.none, message: text.noneHint }
      }
    />
  );
}
