import { searchableList } from '@hunting/core/text';
import { useMemo, type ReactElement } from 'react';
import { sponsorList } from '../../../api/resources/offers';
import { SponsorHeading } from '../../../components/offers/SponsorHeading';
import { Card, List, SearchBar, useSearch } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

export function StaffSponsorsScreen({
  navigation,
}: ScreenProps<'StaffSponsors'>): ReactElement {
  const text = strings.offers.staff;
  const source = useCachedList(sponsorList);
  const { query, bar } = useSearch();
  const search = useMemo(
    () => searchableList(source.items, ({ name }) => name),
    [source.items],
  );
  return (
    <List
      source={source}
      toolbar={<SearchBar label={text.searchSponsors} {...bar} />}
      items={useMemo(() => search(query), [search, query])}
      renderItem={(sponsor) => (
        <Card
          onPress={() =>
            navigation.navigate('SponsorEditor', { id: sponsor.id })
          }
        >
          <SponsorHeading sponsor={sponsor} />
        </Card>
      )}
      empty={{ title: text.noSponsors, message: text.noSponsorsHint }}
      action={{
        label: text.newSponsor,
        onPress: () => navigation.navigate('SponsorEditor'),
      }}
    />
  );
}
