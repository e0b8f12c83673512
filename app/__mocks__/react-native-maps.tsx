import { NavigationContext } from '@react-navigation/native';
import { Component, type ContextType, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

// Every part renders a view with its own properties and a test id: `map`, `map-marker`, `map-polygon`,
// `map-polyline`, `map-circle` or `map-tiles`. Drive them with `__tests__/map/gestures`.

export const MAP_SIZE = { width: 390, height: 600 };

/** Counts renders by marker identifier, and keeps each move of a camera. */
export const mapLog = {
  markerRenders: new Map<string, number>(),
  moves: [] as { region: Record<string, number>; duration: number }[],
  /** Set to hold back the layout and the map's readiness until `release` is called. */
  holdsLayout: false,
  release: () => {},
};

beforeEach(() => {
  mapLog.markerRenders.clear();
  mapLog.moves = [];
  mapLog.holdsLayout = false;
});

interface MapProps {
  children?: ReactNode;
  onLayout?: (event: object) => void;
  onMapReady?: () => void;
}

export default class MapView extends Component<MapProps, { isReady: boolean }> {
  static override contextType = NavigationContext;
  override state = { isReady: false };
  /** Android never draws the children of a map that was covered before it was ready. */
  private isSpoilt = false;
  private stopListening?: () => void;

  override componentWillUnmount() {
    this.stopListening?.();
  }

  override componentDidMount() {
    const navigation = this.context as ContextType<typeof NavigationContext>;
    this.stopListening = navigation?.addListener('blur', () => {
      this.isSpoilt ||= Platform.OS === 'android' && !this.state.isReady;
    });
    mapLog.release = () => {
      this.props.onLayout?.({
        nativeEvent: { layout: { x: 0, y: 0, ...MAP_SIZE } },
      });
      this.setState({ isReady: true }, this.props.onMapReady);
    };
    if (!mapLog.holdsLayout) mapLog.release();
  }

  animateToRegion(region: Record<string, number>, duration: number) {
    if (this.state.isReady) mapLog.moves.push({ region, duration });
    else if (Platform.OS === 'android') throw new Error("Map size can't be 0");
  }

  override render() {
    const { children, ...props } = this.props;
    return (
      <View testID="map" {...props}>
        {this.state.isReady && !this.isSpoilt ? children : null}
      </View>
    );
  }
}

export function Marker(props: { identifier: string }) {
  const { markerRenders } = mapLog;
  markerRenders.set(
    props.identifier,
    (markerRenders.get(props.identifier) ?? 0) + 1,
  );
  return <View testID="map-marker" {...props} />;
}

const part = (testID: string) =>
  function MapPart(props: object) {
    return <View testID={testID} {...props} />;
  };

export const Polygon = part('map-polygon');
export const Polyline = part('map-polyline');
export const Circle = part('map-circle');
export const UrlTile = part('map-tiles');
