import type { OfferOrder, SponsorCategory } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/ui';
import { sponsorIcons } from '../../../constants/sponsorIcons';
import { strings } from '../../../i18n';

interface Choices {
  onlyFavourites: boolean;
  order: OfferOrder;
  category: SponsorCategory | null;
}

export const NO_CHOICES: Choices = {
  onlyFavourites: false,
  order: 'newest',
  category: null,
};

interface Props {
  categories: SponsorCategory[];
  choices: Choices;
  onChange: (choices: Choices) => void;
}

export function OfferChips({
  categories,
  choices,
  onChange,
}: Props): ReactElement {
  const text = strings.offers;
  const change = (changes: Partial<Choices>): void =>
    onChange({ ...choices, ...changes });
  const endingSoon = choices.order === 'ending_soon';
  return (
    <ChipRow label={text.filters}>
      <Chip
        icon="heart-outline"
        label={text.favourites}
        selected={choices.onlyFavourites}
        onPress={() => change({ onlyFavourites: !choices.onlyFavourites })}
      />
      <Chip
        icon="timer-sand"
        label={text.endingSoon}
        selected={endingSoon}
        onPress={() => change({ order: endingSoon ? 'newest' : 'ending_soon' })}
      />
      {categories.map((category) => (
        <Chip
          key={category}
          icon={sponsorIcons[category]}
          label={text.categories[category]}
          selected={category === choices.category}
          onPress={() =>
            change({
              category: category === choices.category ? null : category,
            })
          }
        />
      ))}
    </ChipRow>
  );
}
