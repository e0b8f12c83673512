import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import {
  Button,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../ui';
import type { Readiness } from './readiness';
import { styles } from './styles';

const looks = {
  ready: { tone: 'success', mark: 'check-circle', color: colors.success },
  lacking: { tone: 'warning', mark: 'alert', color: colors.warning },
  working: { tone: 'brand', mark: null, color: colors.primary },
  unavailable: {
    tone: 'warning',
    mark: 'close-circle-outline',
    color: colors.warning,
  },
  irrelevant: {
    tone: 'neutral',
    mark: 'minus-circle-outline',
    color: colors.muted,
  },
} as const;

export function ReadinessRow({
  title,
  icon,
  state,
  detail,
  progress,
  action,
}: Readiness): ReactElement {
  const { tone, mark, color } = looks[state];
  return (
    <Stack gap="sm">
      <Row
        gap="md"
        accessible
        role="group"
        aria-label={`${title}: ${strings.fieldReady.states[state]}. ${detail}`}
      >
        <IconTile name={icon} tone={tone} />
        <View style={styles.texts}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone={tone === 'warning' ? tone : undefined}>
            {detail}
          </Text>
        </View>
        {mark ? (
          <Icon name={mark} color={color} />
        ) : (
          <ActivityIndicator aria-hidden color={color} />
        )}
      </Row>
      {progress !== undefined && (
        <ProgressBar label={title} progress={progress} />
      )}
      {action && <Button variant="secondary" {...action} />}
    </Stack>
  );
}
