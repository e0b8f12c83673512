import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { type MapPin, MapView } from '../../src/components/map/MapView';
import { pinImages } from '../../src/components/map/MapView/pinImages';
import { placeArtwork } from '../../src/components/map/PinSymbol/artwork';
import { pinName } from '../../src/components/map/PinSymbol/drawing';
import { renderPart } from '../support/app';
import { pressMap, pressPin } from './gestures';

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

describe('the installed map library', () => {
  const android = librarySource(
    'android/src/main/java/com/rnmaps/maps/MapView.java',
  );

  test('inserts a child on Android without overwriting the next', () => {
    expect(android).toContain('features.add(index, mapFeature)');
  });

  test('keeps a basemap that is chosen before Android has its map, as at a cold start', () => {
    expect(android).toMatch(
      /void setMapType\(int mapType\) \{\s+this\.mapType = mapType;/,
    );
    expect(android).toMatch(
      /this\.map = map;\s+if \(mapType != null\) \{\s+setMapType\(mapType\);/,
    );
  });

  test('sets the holes of a polygon before its outline on iOS', () => {
    expect(librarySource('ios/AirMaps/RNMapsPolygonView.mm')).toMatch(
      /_view\.holes = holes;[^]+_view\.coordinates = coordinates;/,
    );
  });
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
    { symbol: 'cluster', count: 3, badge: 'overdue' },
  ].flatMap((look) => [look, { ...look, small: true }]);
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
