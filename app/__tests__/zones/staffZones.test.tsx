import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { geoJsonFile, polygon, square } from '../../../testing/mapFixtures';
import { uniqueWord } from '../../../testing/pdfFixtures';
import { publishLayer, stageZones, ZONE_LAYERS } from '../../../testing/zones';
import { handover } from '../../__mocks__/device/handover';
import { officialGround, tap } from '../grounds/steps';
import { panMapTo, pressMap } from '../map/gestures';
import { loseReplies } from '../staffRecords/kinds';
import { open, renderApp, restartApp } from '../support/app';
import { answer, press, type } from '../support/forms';
import { staff } from '../support/server';
import { finishDrawing, house, LABEL_OF_DISTANCE, tapOut } from './steps';

// Far from the demo's grounds, since other tests share the server.
const houses = (count: number) =>
  geoJsonFile(
    Array.from({ length: count }, (_, index) => [
      { name: `House ${index}` },
      { type: 'Point', coordinates: [10 + index / 100, 50] },
    ]),
  );

const named = async (office, path, name) =>
  (await office.list(path)).filter((record) => record.name === name);

async function openLayer() {
  const office = await staff();
  const layer = await publishLayer(office, houses(2), {
    name: uniqueWord(),
    buffer_m: 100,
  });
  await renderApp({ as: office });
  await open('StaffZones');
  await open('ZoneLayerEditor', { id: layer.id });
  await screen.findByText('2 points');
  return { office, layer, path: `${ZONE_LAYERS}/${layer.id}` };
}

test('a large layer is previewed a view at a time, needs a distance, and is published once though replies are lost', async () => {
  const [office, name] = [await staff(), uniqueWord()];
  await renderApp({ as: office });
  await open('StaffZones');
  await tap('Import a layer');
  await press('Publish');
  await screen.findByText('Choose a file that holds zones');
  handover.document = { name: `${name}.geojson`, content: houses(400) };
  await tap('Choose a file');
  await screen.findByText('400 points');
  await screen.findByText(/^300 of the 400 in view are drawn/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  panMapTo({ lat: 50, lon: 10 });
  await waitFor(() => expect(screen.queryByText(/in view are/)).toBeNull());

  await tap('Publish');
  await screen.findByText(/point or a line needs a distance/);
  await type(LABEL_OF_DISTANCE, '100');
  loseReplies();
  await tap('Publish');
  await screen.findByText('No answer from the server');
  loseReplies(0);
  await tap('Publish');
  await screen.findByText('Layer saved');
  await screen.findByText(/^400 points · 100.m around$/);
  expect(await named(office, ZONE_LAYERS, name)).toMatchObject([
    { kind: 'safety', buffer_m: 100, counts: { points: 400 } },
  ]);
});

test('the list marks a layer that members do not see today', async () => {
  const office = await staff();
  const layer = await publishLayer(office, houses(1), {
    name: `0 ${uniqueWord()}`,
    buffer_m: 100,
    valid_to: '2020-01-31',
  });
  await renderApp({ as: office });
  await open('StaffZones');
  await screen.findByText('Ended');
  await office.put(`${ZONE_LAYERS}/${layer.id}`, {
    valid_from: '2099-01-01',
    valid_to: null,
  });
  await restartApp();
  await open('StaffZones');
  await screen.findByText('Not in force yet');
  expect(screen.queryByText('Ended')).toBeNull();
});

test('replacing a layer shows that a colleague replaced it first, and saving again replaces theirs', async () => {
  const { office, path } = await openLayer();
  handover.document = { name: 'new.geojson', content: houses(3) };
  await tap('Replace with another file');
  await screen.findByText('3 points');
  screen.getByText(/^Saving replaces every zone/);
  const theirs = await stageZones(office, houses(5));
  await office.put(path, { import_id: theirs.id, note: 'Checked' });

  await tap('Save');
  await screen.findByText('Changed since you opened it');
  screen.getByText('The file that you chose');
  expect((await office.get(path)).counts.points).toBe(5);
  loseReplies(1);
  await tap('Save');
  await screen.findByText('Layer saved');
  expect(await office.get(path)).toMatchObject({
    counts: { points: 3 },
    note: 'Checked',
  });
});

test('a replacement that cannot be read saves nothing, and the layer can be kept or deleted', async () => {
  const { office, layer, path } = await openLayer();
  handover.document = { name: 'bad.geojson', content: Buffer.from('{') };
  await tap('Replace with another file');
  await screen.findByText('The file could not be read');
  await tap('Save');
  await screen.findByText('Choose a file that holds zones');
  await tap('Keep the published zones');
  await screen.findByText('2 points');
  expect(await office.get(path)).toEqual(layer);

  loseReplies(1);
  await tap('Delete');
  await answer('Delete this layer?', 'Delete');
  await screen.findByText('Layer deleted');
  await expect(office.get(path)).rejects.toThrow('404');
});

test('staff draw a zone, and a colleague’s new shape is named and kept', async () => {
  const [office, name] = [await staff(), uniqueWord()];
  await renderApp({ as: office });
  await open('StaffZones');
  await tap('Draw a zone');
  await tap('Draw on the map');
  await screen.findByText('0 corners');
  panMapTo({ lat: 50, lon: 10 });
  await tapOut('0 corners', square(10, 50, 0.01).slice(0, 4));
  await finishDrawing();
  await type('Name', name);
  loseReplies(1);
  await press('Publish');
  await screen.findByText('Zone saved');
  const zones = await named(office, '/staff/zones', name);
  expect(zones).toMatchObject([{ geometry: polygon(square(10, 50, 0.01)) }]);

  const path = `/staff/zones/${zones[0].id}`;
  fireEvent.press(await screen.findByText(name));
  await type('Note (optional)', 'Nests');
  await office.put(path, { geometry: house.geometry, buffer_m: 80 });
  await tap('Save');
  await screen.findByText('Another shape: Point');
  await tap('Save');
  await waitFor(async () =>
    expect(await office.get(path)).toMatchObject({
      geometry: house.geometry,
      buffer_m: 80,
      note: 'Nests',
    }),
  );
});

test('staff find a ground of the register by its code, and choose one on the map', async () => {
  const ground = officialGround();
  await ground.publish();
  await renderApp({ as: await staff() });
  await open('GroundRegister');
  await screen.findByText('Demo Beech Ridge');
  await type('Search by name or code', ground.code.toLowerCase());
  await waitFor(() =>
    expect(screen.queryByText('Demo Beech Ridge')).toBeNull(),
  );
  fireEvent.press(await screen.findByText(ground.name));
  await screen.findByLabelText('The official grounds');
  await screen.findByText(new RegExp(`^${ground.code} · 62.2.ha$`));

  pressMap({ lat: 10, lon: 10 });
  await screen.findByText('No ground chosen');
  panMapTo({ lat: 42.8, lon: -1.45 });
  await waitFor(() => {
    pressMap({ lat: 42.8, lon: -1.45 });
    screen.getByText(/^DEMO-\d+ · /);
  });
  expect(screen.getAllByText('Demo Beech Ridge')).not.toEqual([]);
});
