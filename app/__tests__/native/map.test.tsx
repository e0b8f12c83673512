import { isInside, isInsideRing } from '@hunting/core/geometry';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { mapLog } from '../../__mocks__/react-native-maps';
import { MapView } from '../../src/components/map/MapView';
import { renderPart, reopenApp } from '../support/app';
import { panMapTo, pinLabels, shownMap } from '../map/gestures';

const BOX = [-1.46, 42.79, -1.44, 42.81];
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

let setLabels: (labels: string[]) => void;
const showPins = (...labels: string[]) => act(async () => setLabels(labels));

function Pins() {
  const [labels, set] = useState(['old']);
  setLabels = set;
  const pins = labels.map((label) => ({
    id: label,
    label,
    lat: 42.8,
    lon: -1.45,
    symbol: 'marker_feeder',
  }));
  return <MapView initialBox={BOX} pins={pins} />;
}
const Editor = () => null;

const renderMap = () =>
  renderPart(
    <NavigationContainer ref={navigation}>
      <Stack.Navigator>
        <Stack.Screen name="Pins" component={Pins} />
        <Stack.Screen name="Editor" component={Editor} />
      </Stack.Navigator>
    </NavigationContainer>,
  );

test('the map and its view outlast another screen and a locked phone, and its pins follow', async () => {
  await renderMap();
  panMapTo({ lat: 43, lon: -1 });
  const [before, movesBefore] = [shownMap(), mapLog.moves.length];
  await act(async () => navigation.navigate('Editor'));
  await showPins('new');
  await act(async () => navigation.goBack());
  await reopenApp();
  expect(pinLabels()).toEqual(['new']);
  expect(shownMap() === before).toBe(true);
  expect(mapLog.moves).toHaveLength(movesBefore);
});

test('a map that was covered before it was ready shows its pins on return', async () => {
  mapLog.holdsLayout = true;
  await renderMap();
  await act(async () => navigation.navigate('Editor'));
  await act(async () => navigation.goBack());
  await act(async () => mapLog.release());
  expect(pinLabels()).toEqual(['old']);
});

const square = (west: number, south: number, side: number) => [
  [west, south],
  [west + side, south],
  [west + side, south + side],
  [west, south + side],
  [west, south],
];
const RINGS = [
  square(0, 40, 1),
  square(0.2, 40.6, 0.2),
  square(0.6, 40.3, 0.2).reverse(),
];

test('the fill of a ground leaves out its holes', async () => {
  const boundary = { type: 'Polygon', coordinates: RINGS };
  await renderPart(
    <MapView initialBox={BOX} areas={[{ id: 'ground', boundary }]} />,
  );
  const { coordinates, holes } = screen.getByTestId('map-polygon').props;
  const [outline, ...gaps] = [coordinates, ...holes].map((path) =>
    path.map(({ latitude, longitude }) => [longitude, latitude]),
  );
  for (let lon = -0.047; lon < 1.1; lon += 0.1) {
    for (let lat = 39.951; lat < 41.1; lat += 0.1) {
      const point = { lat, lon };
      const isFilled =
        isInsideRing(point, outline) &&
        !gaps.some((gap) => isInsideRing(point, gap));
      expect(isFilled).toBe(isInside(point, boundary));
    }
  }
});
