import { isInside, isInsideRing } from '@hunting/core/geometry';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { appState } from '../../__mocks__/device/appState';
import { mapLog } from '../../__mocks__/react-native-maps';
import { MapView } from '../../src/components/map/MapView';
import { joinRings } from '../../src/components/map/MapView/joinRings';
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

test('a pin deleted on another screen is gone on return, and the view is where it was left', async () => {
  await renderMap();
  panMapTo({ lat: 43, lon: -1 });
  const movesBefore = mapLog.moves.length;
  await act(async () => navigation.navigate('Editor'));
  await showPins('new');
  await act(async () => navigation.goBack());
  expect(pinLabels()).toEqual(['new']);
  for (const { region } of mapLog.moves.slice(movesBefore)) {
    expect(region.latitude).toBeCloseTo(43, 4);
    expect(region.longitude).toBeCloseTo(-1, 4);
    expect(region.longitudeDelta).toBeCloseTo(0.02, 4);
  }
});

test('a pin that came behind a permission dialog can be removed again', async () => {
  await renderMap();
  await act(async () => appState.change('background'));
  await showPins('old', 'new');
  await act(async () => appState.change('active'));
  await showPins('old');
  expect(pinLabels()).toEqual(['old']);
});

test('unlocking the phone keeps a map on which nothing came or went', async () => {
  await renderMap();
  const before = shownMap();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 60_000);
  await reopenApp();
  now.mockRestore();
  expect(shownMap() === before).toBe(true);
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

test('joined rings take the holes away by their winding too, whichever way they came', () => {
  const ring = joinRings(RINGS);
  const area = ring
    .slice(1)
    .reduce(
      (sum, [x, y], at) => sum + (ring[at][0] * y - x * ring[at][1]) / 2,
      0,
    );
  expect(area).toBeCloseTo(1 - 2 * 0.04);
});
