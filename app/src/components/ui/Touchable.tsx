import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { colors } from '../../theme';

export interface TouchableProps extends Omit<
  PressableProps,
  | 'style'
  | 'children'
  | 'disabled'
  | 'onPress'
  | 'onLongPress'
  | 'onPressIn'
  | 'onPressOut'
> {
  onPress: () => void;
  disabled?: boolean;
  onDark?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Anything that can be pressed: it has a role, and shows the press. */
export function Touchable({
  onDark,
  onPress,
  children,
  ...rest
}: TouchableProps): ReactElement {
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={onDark ? colors.pressedOnDark : colors.pressed}
      onPress={() => onPress()}
      {...rest}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
