import type { ReactElement } from 'react';
import { sponsorList } from '../../../api/resources/offers';
import { SponsorHeading } from '../../../components/offers/SponsorHeading';
import { Card, List, SearchBar, useSearch } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useStaffList } from '../../../hooks/data/useFetched';
import { useMatches } from '../../../hooks/data/useMatches';
import { strings } from '../../../i18n';

export function StaffSponsorsScreen({
  navigation,
}: ScreenProps<'StaffSponsors'>): ReactElement {
  const text = strings.offers.staff;
  const source = useStaffList(sponsorList);
  const { query, bar } = useSearch();
  const sponsors = useMatches(source.items, query, 'name');
  return (
    <List
      source={source}
      toolbar={<SearchBar label={text.searchSponsors} {...bar} />}
      items={sponsors}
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
