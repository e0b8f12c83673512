import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStableHandler } from '../../../hooks/ui/useStableHandler';
import { styles } from './styles';

const MOST_ZOOM = 5;
const TAP_ZOOM = 2.5;
const SWIPE_DISTANCE = 60;

interface Props {
  /** A swipe while not zoomed in: 1 for the next, -1 for the previous. */
  onSwipe: (step: number) => void;
  children: ReactNode;
}

const within = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

class Viewport {
  readonly scale = new Animated.Value(1);
  readonly shift = new Animated.ValueXY();
  private size = { width: 0, height: 0 };
  private view = { zoom: 1, x: 0, y: 0 };

  get zoomed(): boolean {
    return this.view.zoom > 1;
  }

  resize(width: number, height: number): void {
    this.size = { width, height };
  }

  change(factor: number, dx = 0, dy = 0): void {
    const zoom = within(this.view.zoom * factor, 1, MOST_ZOOM);
    const onScreen = (offset: number, side: number): number =>
      within(offset, (side * (1 - zoom)) / 2, (side * (zoom - 1)) / 2);
    const x = onScreen(this.view.x + dx, this.size.width);
    const y = onScreen(this.view.y + dy, this.size.height);
    this.view = { zoom, x, y };
    this.scale.setValue(zoom);
    this.shift.setValue({ x, y });
  }
}

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ onSwipe, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const swipe = useStableHandler(onSwipe);
  const [viewport] = useState(() => new Viewport());
  useEffect(() => viewport.resize(width, height), [viewport, width, height]);

  const [gesture] = useState(() =>
    Gesture.Simultaneous(
      Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => viewport.change(scaleChange)),
      Gesture.Tap()
        .runOnJS(true)
        .numberOfTaps(2)
        .maxDistance(SWIPE_DISTANCE / 2)
        .onStart(() => viewport.change(viewport.zoomed ? 0 : TAP_ZOOM)),
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .onChange(({ changeX, changeY }) =>
          viewport.change(1, changeX, changeY),
        )
        .onEnd(({ translationX }, finished) => {
          const far = Math.abs(translationX) > SWIPE_DISTANCE;
          if (finished && far && !viewport.zoomed)
            swipe(-Math.sign(translationX));
        }),
    ),
  );

  const transform = [
    ...viewport.shift.getTranslateTransform(),
    { scale: viewport.scale },
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.stage}>
        <Animated.View
          pointerEvents="none"
          style={[styles.fill, { transform }]}
        >
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
