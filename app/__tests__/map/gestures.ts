import { act, fireEvent, screen } from '@testing-library/react-native';
import { gps, type Reading } from '../../__mocks__/device/gps';

type Point = { lat: number; lon: number };

const eventAt = ({ lat, lon }: Point) => ({
  nativeEvent: { coordinate: { latitude: lat, longitude: lon } },
});

/** The map of the screen in front. */
export const shownMap = () => screen.getAllByTestId('map').at(-1)!;

export const pinLabels = (): string[] =>
  screen
    .queryAllByTestId('map-marker')
    .map(({ props }) => props.accessibilityLabel);

export const pressMap = (point: Point) =>
  fireEvent(shownMap(), 'press', eventAt(point));

export const longPressMap = (point: Point) =>
  fireEvent(shownMap(), 'longPress', eventAt(point));

export const pressPin = (label: string | RegExp) =>
  fireEvent.press(screen.getByLabelText(label));

export const dragPin = (label: string | RegExp, point: Point) =>
  fireEvent(screen.getByLabelText(label), 'dragEnd', eventAt(point));

/** As the user's own drag and pinch, ending on a view `degrees` wide. */
export function panMapTo({ lat, lon }: Point, degrees = 0.02): void {
  fireEvent(shownMap(), 'panDrag', eventAt({ lat, lon }));
  fireEvent(shownMap(), 'regionChangeComplete', {
    latitude: lat,
    longitude: lon,
    latitudeDelta: degrees,
    longitudeDelta: degrees,
  });
}

export const walkTo = (reading: Reading) =>
  act(async () => gps.moveTo(reading));
