import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the room that is left, and lets its text wrap. */
  grow?: boolean;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
}

export function Stack({
  gap = 'md',
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  return (
    <View
      {...rest}
      style={[{ gap: spacing[gap] }, grow && { flex: 1 }, style]}
    />
  );
}

export function Row({
  gap = 'sm',
  wrap,
  align = 'center',
  justify,
  style,
  ...rest
}: RowProps): ReactElement {
  const row: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };
  return <Stack {...rest} gap={gap} style={[row, style]} />;
}
