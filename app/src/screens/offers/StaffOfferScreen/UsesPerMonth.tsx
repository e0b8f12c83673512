import { pageOf } from '@hunting/core/api';
import { formatDay } from '@hunting/core/dates';
import {
  monthlyUsesSchema,
  type MonthlyUses,
  type StaffOffer,
} from '@hunting/core/offers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { STAFF_OFFERS } from '../../../api/resources/offers';
import { ShareCsvButton } from '../../../components/files/ShareCsvButton';
import { Card, Placeholder, Text } from '../../../components/ui';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { styles } from './styles';

const MONTHS_CHARTED = 24;
const schema = pageOf(monthlyUsesSchema);

function Bars({ months }: { months: MonthlyUses[] }): ReactElement[] {
  const most = Math.max(1, ...months.map(({ uses }) => uses));
  return months.map(({ month, uses }) => {
    const name = formatDay(`${month}-01`, 'MMM YYYY');
    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={strings.offers.staff.monthBar(name, uses)}
        style={styles.line}
      >
        <Text variant="caption" style={styles.month}>
          {name}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${(100 * uses) / most}%` }]} />
        </View>
        <Text variant="label" style={styles.count}>
          {uses}
        </Text>
      </View>
    );
  });
}

export function UsesPerMonth({ offer }: { offer: StaffOffer }): ReactElement {
  const text = strings.offers.staff;
  const path = `${STAFF_OFFERS}/${offer.id}/uses`;
  const source = useLiveRecord({ path, schema });
  const months = source.record?.items ?? [];
  return (
    <Card title={text.usesPerMonth}>
      {months.length === 0 ? (
        <Placeholder
          source={source}
          empty={{
            compact: true,
            illustration: 'calendar',
            title: text.notStarted,
          }}
        />
      ) : (
        <>
          <Bars months={months.slice(-MONTHS_CHARTED)} />
          <Text variant="caption">{text.usesCaveat}</Text>
          <ShareCsvButton
            path={`${path}.csv`}
            fileName={text.usesFile(offer.title)}
          />
        </>
      )}
    </Card>
  );
}
