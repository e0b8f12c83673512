import { formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { offerUseList } from '../../../api/resources/offers';
import { Card, List, MetaLine, Text } from '../../../components/ui';
import { useFederation } from '../../../context';
import { useCachedList } from '../../../hooks/data/useCached';
import { strings } from '../../../i18n';

export function OfferUsesScreen(): ReactElement {
  const source = useCachedList(offerUseList);
  const { timeZone } = useFederation();
  return (
    <List
      source={source}
      items={source.items}
      renderItem={(use) => (
        <Card title={use.offer_title}>
          <Text>{use.sponsor_name}</Text>
          <MetaLine
            icon="check-circle-outline"
            text={formatInstant(timeZone, use.used_at)}
          />
        </Card>
      )}
      empty={{
        title: strings.offers.noUses,
        message: strings.offers.noUsesHint,
      }}
    />
  );
}
