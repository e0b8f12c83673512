import { dayIn, daysBetween, formatInstant } from '@hunting/core/dates';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { onServerClock } from '../../../api/transport/serverClock';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { tones } from '../../../theme';
import { Icon } from '../Icon';
import type { Source } from '../source';
import { Text } from '../Text';
import { styles } from './styles';

function LastUpdated({ fetchedAt }: { fetchedAt: number }): string {
  const { offlineSince, lastUpdatedFormat } = strings.common;
  const { timeZone, today } = useFederation();
  const at = onServerClock(fetchedAt);
  const daysAgo = daysBetween(dayIn(timeZone, at), today);
  return offlineSince(formatInstant(timeZone, at, lastUpdatedFormat(daysAgo)));
}

/** Shows nothing while online. */
export function OfflineLabel({
  offline,
  fetchedAt,
}: Pick<Source, 'offline' | 'fetchedAt'>): ReactElement | null {
  if (!offline) return null;
  return (
    <View role="status" style={styles.band}>
      <Icon name="cloud-off-outline" size={18} color={tones.warning.text} />
      <Text
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {fetchedAt ? (
          <LastUpdated fetchedAt={fetchedAt} />
        ) : (
          strings.common.offlinePartly
        )}
      </Text>
    </View>
  );
}
