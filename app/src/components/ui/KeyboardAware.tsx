import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const fill = { flex: 1 };

interface Props {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Ends above the keyboard. Edge-to-edge Android no longer resizes the window,
 * so it needs the padding as iOS does.
 */
export function KeyboardAware({ style, children }: Props): ReactElement {
  const frame = useRef<View>(null);
  // KeyboardAvoidingView knows its place in its parent only, not under a header.
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      collapsable={false}
      pointerEvents="box-none"
      onLayout={() =>
        frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
          setTop(pageY),
        )
      }
      style={fill}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        pointerEvents="box-none"
        style={[fill, style]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}
