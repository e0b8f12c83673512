import { formatInstant } from '@hunting/core/dates';
import type { NewsItem } from '@hunting/core/news';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { ServerImage } from '../../photos/ServerImage';
import { Badge, Card, Row, Stack, Text } from '../../ui';
import { IMAGE_SHAPE, styles } from './styles';

export { IMAGE_SHAPE };

interface Props {
  item: NewsItem;
  unread?: boolean;
  scheduled?: boolean;
  onPress: () => void;
}

export function NewsCard({
  item,
  unread,
  scheduled,
  onPress,
}: Props): ReactElement {
  const { timeZone } = useFederation();
  const day = formatInstant(timeZone, item.published_at, 'D MMM YYYY');
  const state = [
    unread && strings.news.unread,
    scheduled && strings.news.staff.scheduled,
  ];
  return (
    <Card
      flush
      accessibilityLabel={[item.title, day, ...state]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
    >
      {item.image_path !== null && (
        <ServerImage path={item.image_path} style={IMAGE_SHAPE} />
      )}
      <Stack gap="xs" style={styles.texts}>
        <Row align="flex-start">
          <Text variant="title" style={styles.title}>
            {item.title}
          </Text>
          {unread && <View style={styles.dot} />}
        </Row>
        <Row wrap>
          <Text variant="caption">{day}</Text>
          {scheduled && (
            <Badge
              tone="info"
              icon="clock-outline"
              label={strings.news.staff.scheduled}
            />
          )}
        </Row>
      </Stack>
    </Card>
  );
}
