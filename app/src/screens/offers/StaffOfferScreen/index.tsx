import { staffOfferSchema } from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { STAFF_OFFERS, withdrawOffer } from '../../../api/resources/offers';
import { refreshPaths } from '../../../api/storage/queryClient';
import { StaffOfferCard } from '../../../components/offers/OfferCard/StaffOfferCard';
import { OfferPreviewSheet } from '../../../components/offers/OfferPreviewSheet';
import {
  Card,
  confirm,
  Divider,
  MenuRow,
  PlaceholderScreen,
  Screen,
  useSheet,
} from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useAction } from '../../../hooks/data/useAction';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { UsesPerMonth } from './UsesPerMonth';

export function StaffOfferScreen({
  navigation,
  route,
}: ScreenProps<'StaffOffer'>): ReactElement {
  const text = strings.offers.staff;
  const { id } = route.params;
  const path = `${STAFF_OFFERS}/${id}`;
  const source = useLiveRecord({ path, schema: staffOfferSchema });
  const preview = useSheet();
  const offer = source.record;

  const withdraw = useAction(text.notWithdrawn, async () => {
    const sure = await confirm({
      title: text.withdrawQuestion,
      message: text.withdrawMessage,
      confirmLabel: text.withdraw,
      destructive: true,
    });
    if (sure) source.setRecord(await withdrawOffer(id));
  });

  if (!offer) return <PlaceholderScreen source={source} />;
  return (
    <Screen
      source={{
        ...source,
        refresh: () =>
          Promise.all([source.refresh(), refreshPaths(`${path}/`)]),
      }}
    >
      <StaffOfferCard offer={offer} />
      <UsesPerMonth offer={offer} />
      <Card flush>
        <MenuRow
          icon="pencil-outline"
          label={strings.common.edit}
          onPress={() => navigation.navigate('OfferEditor', { id })}
        />
        <Divider />
        <MenuRow
          icon="eye-outline"
          label={text.preview}
          onPress={preview.open}
        />
        <Divider />
        <MenuRow
          icon="content-duplicate"
          label={text.duplicate}
          onPress={() => navigation.navigate('OfferEditor', { copyOf: id })}
        />
        {offer.stage !== 'ended' && (
          <>
            <Divider />
            <MenuRow
              icon="cancel"
              tone="danger"
              label={text.withdraw}
              trailing={null}
              onPress={withdraw.run}
            />
          </>
        )}
      </Card>
      <OfferPreviewSheet sheet={preview} offer={offer} />
    </Screen>
  );
}
