import { nextSeason, staffOfferSchema } from '@hunting/core/offers';
import { useLayoutEffect, type ReactElement } from 'react';
import { STAFF_OFFERS } from '../../../api/resources/offers';
import { Placeholder, Screen } from '../../../components/ui';
import { useFederation } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { OfferForm } from './OfferForm';

export function OfferEditorScreen({
  navigation,
  route,
}: ScreenProps<'OfferEditor'>): ReactElement {
  const { id, copyOf } = route.params ?? {};
  const originalId = id ?? copyOf;
  const { today } = useFederation();
  const source = useLiveRecord({
    path: `${STAFF_OFFERS}/${originalId}`,
    schema: staffOfferSchema,
    enabled: originalId !== undefined,
  });
  const original = source.record;

  useLayoutEffect(() => {
    if (id) navigation.setOptions({ title: strings.offers.staff.editOffer });
  }, [navigation, id]);

  if (originalId === undefined) {
    return (
      <OfferForm
        initial={{
          sponsor_name: '',
          title: '',
          valid_from: today,
          valid_to: '',
        }}
      />
    );
  }
  if (!original) {
    return (
      <Screen>
        <Placeholder source={source} />
      </Screen>
    );
  }
  return id ? (
    <OfferForm saved={original} initial={original} />
  ) : (
    <OfferForm initial={{ ...original, ...nextSeason(original, today) }} />
  );
}
