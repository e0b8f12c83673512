import type { Competition } from '@hunting/core/competitions';
import { formatDay } from '@hunting/core/dates';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, MetaLine, Row, Stack, Text } from '../../ui';
import { styles } from './styles';

interface Props {
  competition: Competition;
  onPress?: () => void;
  /** Badges. */
  children?: ReactNode;
}

export function CompetitionCard({
  competition,
  onPress,
  children,
}: Props): ReactElement {
  const { title, modality, venue, date } = competition;
  return (
    <Card onPress={onPress} testID="competition-card">
      <Row gap="md">
        <View aria-hidden style={styles.day}>
          <Text variant="heading">{formatDay(date, 'D')}</Text>
          <Text variant="label" tone="brand">
            {formatDay(date, 'MMM')}
          </Text>
        </View>
        <Stack grow gap="xs">
          <Text variant="title">{title}</Text>
          <Text variant="caption">{modality}</Text>
        </Stack>
      </Row>
      <MetaLine
        icon="calendar-blank-outline"
        text={formatDay(date, 'dddd D MMMM YYYY')}
      />
      <MetaLine icon="map-marker-outline" text={venue} />
      {children ? <Row wrap>{children}</Row> : null}
    </Card>
  );
}
