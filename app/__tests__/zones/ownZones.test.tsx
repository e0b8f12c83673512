import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { polygon, square } from '../../../testing/mapFixtures';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { mapLog } from '../../__mocks__/react-native-maps';
import { openPicker, startOnMap, tap } from '../grounds/steps';
import { panMapTo, pinLabels, pressMap } from '../map/gestures';
import {
  goOffline,
  goOnline,
  loseNextReply,
  open,
  renderApp,
  restartApp,
} from '../support/app';
import { answer, pickDate, press, type } from '../support/forms';
import { persona } from '../support/server';
import { finishDrawing, house, LABEL_OF_DISTANCE, tapOut } from './steps';

const TRACK = [
  [1, 42.005],
  [1.01, 42.005],
];

test('a line is drawn offline, outlasts a kill half drawn, warns at once, and is sent once', async () => {
  const member = await persona('member');
  await member.post('/grounds', {
    name: 'Home wood',
    boundary: polygon(square(1, 42, 0.01)),
  });
  gps.position = { lat: 42.005, lon: 1.005 };
  await startOnMap(member);
  await openPicker();
  await tap('Home wood');
  await screen.findByText('Inside Home wood');
  await goOffline();
  await tap('Layers and offline map');
  await tap('My zones');
  await tap('Draw a zone');
  await type('Name', 'Forest track');
  await press('Save');
  await screen.findByText('Draw the zone on the map');
  await tap('Line');
  await tap('Draw on the map');
  await tapOut('0 points', TRACK.slice(0, 1));
  await screen.findByText('1 point');

  await restartApp();
  await open('ZoneEditor');
  await screen.findByText('This is the zone that you had not finished.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Forest track');
  await tap('Change on the map');
  await tapOut('1 point', TRACK.slice(1));
  await finishDrawing();
  await press('Save');
  await screen.findByText(/point or a line needs a distance/);
  await type(LABEL_OF_DISTANCE, '50');
  await pickDate('Last day \\(optional\\)', new Date(2098, 2, 9, 12));
  await press('Save');
  await screen.findByText('Zone saved');

  await restartApp();
  await open('Map');
  await screen.findByText(/Safety zone: Forest track/);
  loseNextReply('POST');
  await goOnline();
  await open('Unsent');
  await screen.findByText('Everything has been sent');
  expect(await member.list('/zones')).toMatchObject([
    {
      name: 'Forest track',
      kind: 'safety',
      geometry: { type: 'LineString', coordinates: TRACK },
      buffer_m: 50,
      valid_from: null,
      valid_to: '2098-03-09',
      note: null,
    },
  ]);
  await open('Map');
  pressMap({ lat: 42.005, lon: 1.002 });
  await tap('Edit Forest track');
  expect(await screen.findByLabelText(LABEL_OF_DISTANCE)).toHaveDisplayValue(
    '50',
  );
  await press('Back');
  await open('ZoneEditor');
  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('');
});

test('an offline edit undoes nothing that another phone changed, and a delete waits in the queue', async () => {
  const member = await persona('member');
  const { id } = await member.post('/zones', { ...house, note: 'Dogs' });
  await member.post('/zones', { ...house, name: 'Old barn' });
  gps.position = { lat: 42, lon: 1 };
  await renderApp({ as: member });
  await open('MyZones');
  await screen.findByText('Old barn');
  await goOffline();

  fireEvent.press(screen.getByText('Mill house'));
  await type('Note (optional)', '');
  await tap('Change on the map');
  await tapOut('Point placed', [[1.001, 42]]);
  await finishDrawing();
  await press('Save');
  await screen.findByText('Changes kept on this phone');
  await screen.findByText('Queued');
  expect(screen.queryByText('Dogs')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByText('Old barn'));
  await press('Delete');
  await answer('Delete this zone?', 'Delete');
  await screen.findByText('Delete queued');
  await waitFor(() => expect(screen.queryAllByText('Old barn')).toEqual([]));

  await member.put(`/zones/${id}`, { buffer_m: 200 });
  await goOnline();
  await waitFor(async () =>
    expect(await member.list('/zones')).toMatchObject([
      { id, buffer_m: 200, note: null, geometry: { coordinates: [1.001, 42] } },
    ]),
  );
  await screen.findByText(/^200.m from a point$/);
});

test('an area whose edges cross is not saved', async () => {
  gps.position = { lat: 42, lon: 1 };
  await renderApp({ as: await persona('member') });
  await open('ZoneEditor');
  await type('Name', 'Bow tie');
  await tap('Draw on the map');
  await tapOut('0 corners', [
    [1, 42],
    [1.01, 42.01],
    [1.01, 42],
    [1, 42.01],
  ]);
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  await press('Close');
  await waitFor(() => expect(screen.queryByText('4 corners')).toBeNull());
  await press('Save');
  await screen.findByText('Check the fields marked in red.');
  screen.getByText(/^The edges cross/);
  expect(network.requests.filter(({ path }) => path === '/zones')).toEqual([]);
});

test('the canvas takes no corner before it has centred, nor from far out', async () => {
  const corners = () => pinLabels().filter((label) => /^Corner/.test(label));
  const here = { lat: 42, lon: 1 };
  gps.position = here;
  mapLog.holdsLayout = true;
  await renderApp({ as: await persona('member') });
  await open('GroundDraw');
  await screen.findByText('Finding the place');
  pressMap({ lat: 50, lon: 10 });
  await act(async () => mapLog.release());
  await screen.findByText('0 corners');
  expect(mapLog.moves.at(-1).region.longitude).toBeCloseTo(1);

  panMapTo(here, 40);
  await screen.findByText(/^Zoom in, or tap/);
  pressMap({ lat: 43, lon: 2 });
  await screen.findByText(/^Tap the map at each corner/);
  expect(corners()).toEqual([]);
  expect(mapLog.moves.at(-1).region.longitude).toBeCloseTo(2);
  pressMap({ lat: 43, lon: 2 });
  await waitFor(() => expect(corners()).toEqual(['Corner 1']));
});
