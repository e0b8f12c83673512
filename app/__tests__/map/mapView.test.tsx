import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { type MapPin, MapView } from '../../src/components/map/MapView';
import { pinImages } from '../../src/components/map/MapView/pinImages';
import { placeArtwork } from '../../src/components/map/PinSymbol/artwork';
import { pinName } from '../../src/components/map/PinSymbol/drawing';
import { renderPart } from '../support/app';
import { pinLabels, pressMap, pressPin } from './gestures';

const HERE = { lat: 42.8, lon: -1.45 };
const BOX = [-1.46, 42.79, -1.44, 42.81];
const pin = (label: string): MapPin => ({
  ...HERE,
  id: label,
  label,
  symbol: 'marker_feeder',
});
const librarySource = (path: string) =>
  readFileSync(
    join(dirname(require.resolve('react-native-maps/package.json')), path),
    'utf8',
  );

test('new pins are only ever appended, since Android overwrites its record of any that follows', async () => {
  expect(
    librarySource('android/src/main/java/com/rnmaps/maps/MapView.java'),
  ).toContain('features.set(index, mapFeature)');
  let show: (labels: string[]) => void;
  function Pins() {
    const [labels, setLabels] = useState(['b', 'c', 'd']);
    show = setLabels;
    return <MapView initialBox={BOX} pins={labels.map(pin)} />;
  }
  await renderPart(<Pins />);
  await act(async () => show(['a', 'd', 'b']));
  expect(pinLabels()).toEqual(['b', 'd', 'a']);
  const { position } =
    StyleSheet.flatten(screen.getByLabelText('a').props.style) ?? {};
  expect(position).toBe(Platform.OS === 'android' ? 'static' : undefined);
});

test('a press on the dot goes to the pin under it, and is not repeated as a press on the map', async () => {
  const [onPinPress, onPress] = [jest.fn(), jest.fn()];
  const fix = { ...HERE, accuracy: 5, at: 0 };
  await renderPart(
    <MapView
      initialBox={BOX}
      pins={[pin('a')]}
      {...{ fix, onPinPress, onPress }}
    />,
  );
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  pressPin('Your position');
  pressMap(HERE);
  pressMap({ lat: 42.809, lon: -1.45 });
  now.mockRestore();
  expect(onPinPress.mock.calls).toEqual([[pin('a')]]);
  expect(onPress.mock.calls).toEqual([[{ lat: 42.809, lon: -1.45 }]]);
});

test('every pin has its image, and each marker type its own outline', () => {
  const symbols = Object.keys(placeArtwork);
  const markers = symbols.filter((symbol) => symbol.startsWith('marker'));
  const looks = [
    ...symbols.flatMap((symbol) => [{ symbol }, { symbol, badge: 'unsent' }]),
    ...markers.map((symbol) => ({ symbol, badge: 'overdue' })),
    ...[2, 9, 19, 999, 10_000].map((count) => ({ symbol: 'cluster', count })),
  ];
  expect(Object.keys(pinImages)).toEqual(
    expect.arrayContaining(looks.map(pinName)),
  );
  expect(readdirSync(join(__dirname, '../../assets/pins'))).toHaveLength(
    Object.keys(pinImages).length,
  );
  expect(new Set(markers.map((symbol) => placeArtwork[symbol].body)).size).toBe(
    6,
  );
});
