import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from '../Button';
import { Illustration, type IllustrationName } from '../Illustration';
import { Text } from '../Text';
import { styles } from './styles';

export interface EmptyStateProps {
  title: string;
  message?: string;
  illustration?: IllustrationName;
  action?: ButtonProps;
  /** Smaller, for a sheet or a part of a screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  illustration = 'empty',
  action,
  compact,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <Illustration name={illustration} width={compact ? 130 : 220} />
      <Text variant="title" centered>
        {title}
      </Text>
      {message ? (
        <Text centered style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button style={styles.action} {...action} />}
      {children}
    </View>
  );
}
