import {
  offerStages,
  staffOfferSchema,
  type OfferStage,
} from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { STAFF_OFFERS } from '../../../api/resources/offers';
import { StaffOfferCard } from '../../../components/offers/OfferCard/StaffOfferCard';
import { List, TopTabs } from '../../../components/ui';
import { useAppNavigation } from '../../../helpers/ui/navigation';
import { usePagedList } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';

function OffersAt({ stage }: { stage: OfferStage }): ReactElement {
  const text = strings.offers.staff;
  const navigation = useAppNavigation();
  const source = usePagedList({
    path: STAFF_OFFERS,
    query: { stage },
    item: staffOfferSchema,
  });
  return (
    <List
      source={source}
      items={source.items}
      renderItem={(offer) => (
        <StaffOfferCard
          offer={offer}
          onPress={() => navigation.navigate('StaffOffer', { id: offer.id })}
        />
      )}
      empty={{
        title: text.noneAt[stage],
        message: stage === 'ended' ? undefined : text.noneHint,
      }}
      action={{
        label: text.newOffer,
        onPress: () => navigation.navigate('OfferEditor'),
      }}
    />
  );
}

export function StaffOffersScreen(): ReactElement {
  return (
    <TopTabs
      tabs={offerStages.map((stage) => ({
        name: `${stage}-offers`,
        label: strings.offers.staff.stages[stage],
        content: <OffersAt stage={stage} />,
      }))}
    />
  );
}
