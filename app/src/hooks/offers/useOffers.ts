import {
  isValidOn,
  usesLeft,
  type Offer,
  type OfferUse,
} from '@hunting/core/offers';
import { useCallback, useMemo } from 'react';
import { offerList, offerUseList } from '../../api/resources/offers';
import { useFederation } from '../../context';
import { useCachedList, type CacheStatus } from '../data/useCached';
import { usePreference, type Preference } from '../data/usePreference';

const favouriteOffers: Preference<string[]> = {
  name: 'favourite-offers',
  initial: [],
  perAccount: true,
};

export interface Favourites {
  ids: ReadonlySet<string>;
  toggle: (id: string) => void;
}

export function useFavouriteOffers(): Favourites {
  const [saved, save] = usePreference(favouriteOffers);
  return {
    ids: useMemo(() => new Set(saved), [saved]),
    toggle: useCallback(
      (id) =>
        save((ids) =>
          ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
        ),
      [save],
    ),
  };
}

interface CachedOffer {
  source: CacheStatus;
  /** Gone from the minute it ends, with or without a connection. */
  offer: Offer | undefined;
  uses: OfferUse[];
  usesLeft: number | null;
}

export function useOffer(id: string): CachedOffer {
  const offers = useCachedList(offerList);
  const allUses = useCachedList(offerUseList);
  const { today } = useFederation();
  const offer = offers.items.find(
    (each) => each.id === id && isValidOn(each, today),
  );
  const uses = allUses.items.filter((use) => use.offer_id === id);
  return {
    source: offers,
    offer,
    uses,
    usesLeft: usesLeft(offer?.max_uses_per_member ?? null, uses.length),
  };
}
