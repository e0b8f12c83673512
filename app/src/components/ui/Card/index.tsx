import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

interface Props {
  title?: string;
  /** Makes the whole card one button, so it must hold no other. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** No padding or gap: for pictures and menu rows that reach the edge. */
  flush?: boolean;
  gap?: keyof typeof spacing;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

/** It has no margin: `Screen` and `List` space their children. */
export function Card({
  title,
  onPress,
  flush,
  gap = 'sm',
  style,
  children,
  ...rest
}: Props): ReactElement {
  const inside = flush ? styles.flush : [styles.padded, { gap: spacing[gap] }];
  const look = [styles.card, inside, style];
  const content = (
    <>
      {title !== undefined && (
        <Text variant="title" role={onPress ? undefined : 'heading'}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look}>
      {content}
    </Touchable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}
