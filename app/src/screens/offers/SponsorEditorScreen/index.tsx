import { useLayoutEffect, type ReactElement } from 'react';
import { sponsorList } from '../../../api/resources/offers';
import { Placeholder, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';
import { SponsorForm } from './SponsorForm';

export function SponsorEditorScreen({
  navigation,
  route,
}: ScreenProps<'SponsorEditor'>): ReactElement {
  const id = route.params?.id;
  const source = useCachedList(sponsorList);
  const sponsor = source.items.find((each) => each.id === id);

  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: strings.offers.staff.editSponsor });
  }, [navigation, id]);

  return id && !sponsor ? (
    <Screen>
      <Placeholder source={source} />
    </Screen>
  ) : (
    <SponsorForm saved={sponsor} />
  );
}
