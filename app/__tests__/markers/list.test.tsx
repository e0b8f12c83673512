import { addDays, dayIn } from '@hunting/core/dates';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { handover } from '../../__mocks__/device/handover';
import { walkTo } from '../map/gestures';
import { goOffline, goOnline, open, restartApp } from '../support/app';
import { guest } from '../support/server';
import { chooseOption, press, type } from '../support/forms';
import { postMarker, expectOnServer, startOn } from './steps';

// FlashList moves its cells on the screen, and leaves them where they are in the tree.
const placeOf = (node) => node.props.index ?? placeOf(node.parent);
const shownNames = () =>
  screen
    .getAllByText(/^(Near|Far|Pond)$/)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map(({ props }) => props.children);

test('the list is sorted by distance as the member walks, and filtered by type', async () => {
  await startOn('Markers', async (member) => {
    await postMarker(member, { name: 'Far', lat: 42.82 });
    await postMarker(member, { name: 'Near', lat: 42.801 });
    await postMarker(member, { name: 'Pond', type: 'water_point', lat: 42.79 });
  });
  expect(shownNames()).toEqual(['Near', 'Pond', 'Far']);
  screen.getByText('Feeder · 111 m north');
  await walkTo({ lat: 42.819, lon: -1.45, accuracy: 5 });
  await screen.findByText('Water point · 3.2 km south');

  await press('Water point', 'checkbox');
  await waitFor(() => expect(shownNames()).toEqual(['Pond']));
});

test('a check made offline clears the overdue badge and joins the history', async () => {
  const { time_zone } = await guest.get('/federation');
  const earlier = {
    id: randomUUID(),
    checked_on: addDays(dayIn(time_zone), -10),
    note: 'Empty',
  };
  const member = await startOn('Markers', async (account) => {
    await postMarker(account, { name: 'Pond', lat: 42.79 });
    const { id } = await postMarker(account, { check_interval_days: 7 });
    await account.put(`/markers/${id}`, { added_checks: [earlier] });
  });
  await goOffline();
  await press('Overdue (1)', 'checkbox');
  await screen.findByText('1 marker, nearest first');
  await press(/Oak/);
  await press('Checked today');
  await type('Note (optional)', 'Refilled');
  await press('Save check');
  await screen.findByText('Refilled');

  await restartApp();
  await open('Markers');
  await screen.findByText(/^Due in/);
  expect(screen.queryByText(/^Overdue/)).toBeNull();
  await goOnline();
  await expectOnServer(member, [
    { checks: [] },
    { checks: [{ note: 'Refilled' }, earlier] },
  ]);
});

test('a mislabelled GPX is imported, and neither it nor our export makes twins', async () => {
  const member = await startOn('Markers');
  const waypoint = (lat, inner) =>
    `<wpt lat="${lat}" lon="-1.45">${inner}</wpt>`;
  const handheld = {
    name: 'handheld.gpx',
    mimeType: 'application/octet-stream',
    content: `<gpx>${waypoint(42.81, '<name>Peña</name><sym>Tree Stand</sym>')}${waypoint(42.82, `<name>${'n'.repeat(70)}</name>`)}${waypoint(42.83, '<name>Unwanted</name>')}</gpx>`,
  };
  async function preview(file) {
    handover.document = file;
    await open('MarkerImport');
    await press('Choose a file');
  }

  await preview(handheld);
  await screen.findByText('Name cut to 60 characters');
  await press(/Unwanted/, 'checkbox');
  await goOffline();
  await press('Import 2 markers');
  await screen.findByText('2 markers, nearest first');

  await press('Import and export');
  await press('Export 2 markers as GeoJSON');
  await waitFor(() =>
    expect(handover.shared).toMatchObject([
      { mimeType: 'application/geo+json' },
    ]),
  );
  await goOnline();
  await expectOnServer(member, [{}, {}]);
  expect(await member.list('/markers')).toContainEqual(
    expect.objectContaining({ name: 'Peña', type: 'blind', lat: 42.81 }),
  );

  await preview(handover.shared[0]);
  await screen.findByText(
    'You seem to have every waypoint in this file. Tick any that you want all the same.',
  );
  handover.document = handheld;
  await press('Choose another file');
  await screen.findByText('1 new');
  screen.getByText('2 already yours');

  await press(/Peña/, 'checkbox');
  await press('Import 2 markers');
  await expectOnServer(member, [{}, {}, {}, {}]);
});

test("a club's sheet takes an encoding, its columns and a type for a group", async () => {
  const member = await startOn('Markers');
  const rows = [
    'Nombre;Paraje;Lat A;Lon A;Lat B;Lon B',
    'Comedero 1;Peña;1,5;1,5;42,81;-1,45',
    'Majano 1;Río;1,5;1,5;42,82;-1,45',
    'Majano 2;Loma;1,5;1,5;42,83;-1,45',
    'Majano 2;Loma;1,5;1,5;42,83;-1,45',
  ];
  handover.document = {
    name: 'club.csv',
    content: Buffer.from(rows.join('\r\n'), 'latin1'),
  };
  await open('MarkerImport');
  await press('Choose a file');
  await screen.findByText('Which encoding?');
  await chooseOption(
    'Text encoding',
    'Western European (Windows-1252, Latin-1)',
  );
  await screen.findByText('Which columns hold the position?');
  await chooseOption('Column with the latitude, or Y', 'Lat B (42,81)');
  await chooseOption('Column with the longitude, or X', 'Lon B (-1,45)');
  await screen.findByText('1 repeated');
  screen.getByRole('button', { name: /^Column with the name/ });
  await press('Types');
  await chooseOption('Majano .3.', 'Blind');
  await press('Import 3 markers');
  await expectOnServer(member, [{}, {}, {}]);
  const markers = await member.list('/markers');
  expect(
    markers.map(({ name, type, lat }) => `${name} ${type} ${lat}`).sort(),
  ).toEqual([
    'Comedero 1 feeder 42.81',
    'Majano 1 blind 42.82',
    'Majano 2 blind 42.83',
  ]);
});
