import { compareText, searchableList } from '../text';
import type { Offer } from './offer';
import { sponsorCategories, type SponsorCategory } from './sponsor';
import { isValidOn } from './validity';

export type OfferOrder = 'newest' | 'ending_soon';

export interface OfferFilter {
  query: string;
  category: SponsorCategory | null;
  /** When given, only these offers. */
  ids: ReadonlySet<string> | null;
}

export interface OfferCatalogue {
  size: number;
  /** The categories that have an offer today. */
  categories: SponsorCategory[];
  find: (filter: OfferFilter) => Offer[];
}

const ORDERS: Record<OfferOrder, (a: Offer, b: Offer) => number> = {
  newest: (a, b) => compareText(b.valid_from, a.valid_from),
  ending_soon: (a, b) => compareText(a.valid_to, b.valid_to),
};

/** Today's offers, sorted and folded once, so that each keystroke is one pass over them. */
export function offerCatalogue(
  offers: readonly Offer[],
  today: string,
  order: OfferOrder,
): OfferCatalogue {
  const valid = offers
    .filter((offer) => isValidOn(offer, today))
    .sort(ORDERS[order]);
  const search = searchableList(
    valid,
    (offer) =>
      `${offer.sponsor_name} ${offer.title} ${offer.discount_text} ${offer.description}`,
  );
  const present = new Set(valid.map((offer) => offer.sponsor.category));
  return {
    size: valid.length,
    categories: sponsorCategories.filter((category) => present.has(category)),
    find: ({ query, category, ids }) =>
      search(query).filter(
        (offer) =>
          (category === null || offer.sponsor.category === category) &&
          (ids === null || ids.has(offer.id)),
      ),
  };
}
