import { createContext, type ReactElement, useRef } from 'react';
import {
  Platform,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';
import { useStableHandler } from '../../hooks/ui/useStableHandler';

/** Leaves room for the field's hint or error. */
const MARGIN = 32;

/** A text field tells the nearest `FieldScroller` when it gains and loses the focus. */
export const FieldFocusContext = createContext<(isFocused: boolean) => void>(
  () => undefined,
);

/**
 * Keeps its focused field in view as the keyboard shortens it, and as the field grows. Android and
 * browsers do so by themselves. On iOS, React Native does it only for a scroll view that the keyboard covers.
 */
export function FieldScroller(props: ScrollViewProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null!);
  const view = useRef({ top: 0, height: 0, holdsFocus: false });

  function reveal(): void {
    if (Platform.OS !== 'ios' || !view.current.holdsFocus) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top + height + MARGIN - view.current.height, top);
        if (y > view.current.top) scroller.current?.scrollTo({ y });
      },
    );
  }

  const followFocus = useStableHandler((isFocused: boolean) => {
    view.current.holdsFocus = isFocused;
    reveal();
  });

  return (
    <FieldFocusContext value={followFocus}>
      <ScrollView
        {...props}
        ref={scroller}
        innerViewRef={content}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => {
          view.current.top = nativeEvent.contentOffset.y;
        }}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent }) => {
          view.current.height = nativeEvent.layout.height;
          reveal();
        }}
        onContentSizeChange={reveal}
      />
    </FieldFocusContext>
  );
}
