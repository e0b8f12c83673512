import moment from 'moment';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { strings } from '../../../i18n';
import { tones } from '../../../theme';
import { Icon } from '../Icon';
import type { Source } from '../source';
import { Text } from '../Text';
import { styles } from './styles';

/** Shows nothing while online. */
export function OfflineLabel({
  offline,
  fetchedAt,
}: Pick<Source, 'offline' | 'fetchedAt'>): ReactElement | null {
  if (!offline) return null;
  const { offlineSince, lastUpdatedFormats } = strings.common;
  return (
    <View role="status" style={styles.band}>
      <Icon name="cloud-off-outline" size={18} color={tones.warning.text} />
      <Text
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {fetchedAt
          ? offlineSince(moment(fetchedAt).calendar(lastUpdatedFormats))
          : strings.common.offline}
      </Text>
    </View>
  );
}
