import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { tones, type Tone } from '../../../theme';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { styles } from './styles';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  action,
}: Props): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tones[tone].soft }]}
    >
      <Icon name={icon ?? toneIcons[tone]} color={tones[tone].text} />
      <Stack grow gap="xs">
        {title !== undefined && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {action && (
          <Button variant="secondary" style={styles.action} {...action} />
        )}
      </Stack>
    </View>
  );
}
