import type { Offer } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Favourites } from '../../../hooks/offers/useOffers';
import { strings } from '../../../i18n';
import { IconButton } from '../../ui';

interface Props {
  offer: Offer;
  favourites: Favourites;
  style?: StyleProp<ViewStyle>;
}

export function FavouriteButton({
  offer,
  favourites,
  style,
}: Props): ReactElement {
  const kept = favourites.ids.has(offer.id);
  const { addFavourite, removeFavourite } = strings.offers;
  return (
    <IconButton
      icon={kept ? 'heart' : 'heart-outline'}
      variant={kept ? 'danger' : 'plain'}
      label={(kept ? removeFavourite : addFavourite)(offer.title)}
      onPress={() => favourites.toggle(offer.id)}
      style={style}
    />
  );
}
