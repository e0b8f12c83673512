import { screen, waitFor } from '@testing-library/react-native';
import { pressMap } from '../map/gestures';
import { press } from '../support/forms';

export const LABEL_OF_DISTANCE = 'Distance in metres';

export async function tapOut(ready: string, positions: number[][]) {
  await screen.findByText(ready);
  for (const [lon, lat] of positions) pressMap({ lat, lon });
}

export async function finishDrawing() {
  await press('Finish');
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Map to draw on')).toHaveLength(0),
  );
}

export const house = {
  name: 'Mill house',
  kind: 'safety',
  geometry: { type: 'Point', coordinates: [1, 42] },
  buffer_m: 100,
};
