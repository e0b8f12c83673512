import { screen, waitFor } from '@testing-library/react-native';
import {
  geoJsonFile,
  gpxFile,
  polygon,
  shapefileParts,
  square,
  zipFile,
} from '../../../testing/mapFixtures';
import { gps } from '../../__mocks__/device/gps';
import { handover } from '../../__mocks__/device/handover';
import { dragPin, pressMap } from '../map/gestures';
import { loseReplies } from '../staffRecords/kinds';
import {
  goOffline,
  goOnline,
  open,
  refreshFollowsWrite,
  renderApp,
  restartApp,
} from '../support/app';
import {
  answer,
  chooseOption,
  press,
  type,
  untilAnswered,
} from '../support/forms';
import { persona, staff } from '../support/server';
import {
  officialGround,
  openPicker,
  ownGrounds,
  startOnMap,
  tap,
} from './steps';

const namesOn = async (member) =>
  (await ownGrounds(member)).map(({ name }) => name).sort();

test('a ground is drawn offline with undo and drag, outlasts a restart, is used at once, and is sent on reconnect', async () => {
  gps.position = { lat: 42.005, lon: 1.005 };
  const member = await startOnMap();
  await goOffline();
  await openPicker();
  await tap('Draw a ground');
  await screen.findByText('0 corners');
  for (const [lon, lat] of [
    [1, 42],
    [1, 42.01],
    [1.01, 42.01],
  ])
    pressMap({ lat, lon });
  await screen.findByText('46.0 ha · 3 corners');
  pressMap({ lat: 42.005, lon: 0.99 });
  await screen.findByText(/The edges cross/);
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
  dragPin('Corner 4', { lat: 42, lon: 1.01 });
  await screen.findByText('92.0 ha · 4 corners');
  dragPin('Corner 4', { lat: 41.9, lon: 1.01 });
  await waitFor(() => expect(screen.queryAllByText(/^92.0/).length).toBe(0));
  await press('Undo');
  await screen.findByText('92.0 ha · 4 corners');
  await restartApp();
  await open('Map');
  await open('GroundDraw');
  await screen.findByText('92.0 ha · 4 corners');

  await press('Finish');
  await press('Save');
  await screen.findByText('Name is required');
  await type('Name', 'Home wood');
  await press('Save');
  await screen.findByText('Inside Home wood');
  await restartApp();
  await open('Map');
  await screen.findByText('Inside Home wood');

  await goOnline();
  await waitFor(async () =>
    expect(await namesOn(member)).toEqual(['Home wood']),
  );
  const [{ id }] = await ownGrounds(member);
  expect((await member.get(`/grounds/${id}`)).boundary).toEqual(
    polygon(square(1, 42, 0.01)),
  );
  screen.getByText('Inside Home wood');
  await open('GroundDraw');
  await screen.findByText('0 corners');
});

test('renaming and deleting work offline, and deleting the chosen ground leaves none chosen', async () => {
  const member = await persona('member');
  for (const name of ['Old', 'Spare'])
    await member.post('/grounds', {
      name,
      boundary: polygon(square(1, 42, 0.01)),
    });
  gps.position = { lat: 42.005, lon: 1.005 };
  await startOnMap(member);
  await openPicker();
  await tap('Spare');
  await screen.findByText('Inside Spare');
  await goOffline();

  await openPicker();
  await tap('Edit Old');
  await type('Name', 'New');
  await press('Save');
  await openPicker();
  await screen.findByLabelText('New');
  await tap('Edit Spare');
  await press('Delete');
  await screen.findByText('Your markers on it are kept.');
  await answer('Delete this ground?', 'Delete');
  await screen.findByText('No ground chosen');
  await tap('Ready for the field');
  await screen.findByLabelText('Boundary: Needs attention. No ground chosen');

  await goOnline();
  await waitFor(async () => expect(await namesOn(member)).toEqual(['New']));
});

describe('importing', () => {
  async function importFile(name, content, as?) {
    const member = as ?? (await persona('member'));
    await renderApp({ as: member });
    await open('GroundImport');
    handover.document = { name, content, mimeType: 'application/octet-stream' };
    await press('Choose a file');
    return member;
  }

  test('a mislabelled GPX is read, and a wide gap waits to be confirmed', async () => {
    const walk = square(1, 42, 0.01);
    const member = await importFile(
      'walk.bin',
      gpxFile({
        Loop: [walk],
        Open: [walk.slice(0, 4)],
        Short: [walk.slice(0, 2)],
      }),
    );
    await screen.findByText('2 grounds found');
    screen.getByText(/ends are 826 m apart/);
    expect(screen.getByRole('checkbox', { name: 'Open' })).not.toBeChecked();
    await press('1 item skipped');
    await screen.findByText('Too few points to enclose an area.');
    await press('Close');
    await press('Open', 'checkbox');
    await press('Save 2 grounds');
    await waitFor(async () =>
      expect(await namesOn(member)).toEqual(['Loop', 'Open']),
    );
  });

  test('a shapefile with no .prj takes an EPSG code, then another column for the name', async () => {
    const rows = [
      {
        rings: [square(626000, 4740000, 1000)],
        cells: { NAME: 'Plot 7', LUGAR: 'Peña' },
      },
    ];
    const member = await importFile('plots.zip', zipFile(shapefileParts(rows)));
    await screen.findByText(/names no coordinate system/);
    await type('EPSG code', '25830');
    await press('Read the file');
    await screen.findByRole('checkbox', { name: 'Plot 7' });
    await press('Columns and text');
    await chooseOption('Column with the name', 'LUGAR (Peña)');
    await screen.findByRole('checkbox', { name: 'Peña' });
    await press('Save 1 ground');
    await waitFor(async () => expect(await namesOn(member)).toEqual(['Peña']));
  });

  test('a ground that is already saved starts unticked, and a repair is shown', async () => {
    const member = await persona('member');
    const boundary = polygon(square(1, 42, 0.01));
    await member.post('/grounds', { name: 'Oak', boundary });
    const bowTie = polygon([
      [1, 42],
      [1.01, 42.01],
      [1.01, 42],
      [1, 42.01],
    ]);
    await importFile(
      'a.geojson',
      geoJsonFile([
        [{ name: 'Oak' }, boundary],
        [{ name: 'Ash' }, bowTie],
      ]),
      member,
    );
    await screen.findByText('You already have this ground.');
    screen.getByText(/^Repaired/);
    screen.getByRole('button', { name: 'Save 1 ground' });
  });

  test('a repeated ground, and far rows with one code, start unticked and can be ticked', async () => {
    const at = (x) => polygon(square(x, 42, 0.01));
    const member = await importFile(
      'a.geojson',
      geoJsonFile([
        [{ name: 'Oak' }, at(1)],
        [{ name: 'OAK' }, at(1)],
        [{ name: 'Ash', code: '0' }, at(2)],
        [{ name: 'Elm', code: '0' }, at(2.1)],
      ]),
    );
    await screen.findByText('It is in the file more than once.');
    screen.getByText(/7.4 km apart.*Also called Elm/);
    screen.getByRole('button', { name: 'Save 1 ground' });
    await press('OAK', 'checkbox');
    await press('Save 2 grounds');
    await waitFor(async () =>
      expect(await namesOn(member)).toEqual(['OAK', 'Oak']),
    );
  });

  test('a file that is no map, or no connection, says what to do', async () => {
    await importFile('rules.pdf', '%PDF-1.7');
    await screen.findByText(/This is not a map file/);
    await goOffline();
    handover.document = {
      name: 'a.gpx',
      content: gpxFile({ Loop: [square(1, 42, 0.01)] }),
    };
    await press('Choose a file');
    await screen.findByText('Connection required');
    await goOnline();
    await press('Retry');
    await screen.findByText('1 ground found');
  });
});

test('staff review a register, tick a missing ground and apply it, though replies are lost', async () => {
  const [grown, gone] = [officialGround(), officialGround()];
  await grown.publish(0.01);
  await gone.publish(0.01);
  await renderApp({ as: await staff() });
  await open('RegisterImport');
  handover.document = { name: 'register.geojson', content: grown.file(0.02) };
  await press('Choose a file');
  await screen.findByText(/62\.2 ha → 249 ha \(\+186 ha\)/);
  await press(/^Missing/, 'radio');
  await press(`Archive ${gone.name}`, 'checkbox');
  loseReplies(2);
  await press('Apply to the register');
  await press('Apply');
  await screen.findByText('No answer from the server');
  await refreshFollowsWrite();
  await press('Back');
  await answer('Leave without an answer?', 'Keep editing');
  await untilAnswered('Leave without an answer?');
  await press('Apply to the register');
  await press('Apply');
  await screen.findByText('The register is up to date');
  screen.getByText('0 new, 1 changed, 1 archived.');

  const names = (await (await persona('member')).list('/grounds')).map(
    ({ name }) => name,
  );
  expect(names).toEqual(
    expect.arrayContaining([grown.name, 'Demo Beech Ridge']),
  );
  expect(names).not.toContain(gone.name);
});

test('a review left open during a colleague’s import is refused, and the file is read again', async () => {
  const ground = officialGround();
  await ground.publish(0.01);
  await renderApp({ as: await staff() });
  await open('RegisterImport');
  handover.document = { name: 'register.geojson', content: ground.file(0.02) };
  await press('Choose a file');
  await screen.findByText(/62\.2 ha → 249 ha/);
  await ground.publish(0.03);
  await press('Apply to the register');
  await press('Apply');
  await screen.findByText(/Another import was applied/);
  expect(screen.getByText('Not applied')).toBeVisible();
  await press('Read the file again');
  await screen.findByText(/5\d\d ha → 249 ha/);
  screen.getByRole('button', { name: 'Apply to the register' });
});
