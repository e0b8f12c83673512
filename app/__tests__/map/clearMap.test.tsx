import { offsetPoint } from '@hunting/core/geometry';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { demoGrounds } from '../../../server/src/demo/groundShapes';
import { gps } from '../../__mocks__/device/gps';
import { pinImages } from '../../src/components/map/MapView/pinImages';
import { tap } from '../grounds/steps';
import { HERE, postMarker, startOn } from '../markers/steps';
import { goOffline, open, restartApp } from '../support/app';
import { persona } from '../support/server';
import { panMapTo, pinLabels, pressMap } from './gestures';
import { bannerSays, openMap } from './openMap';

const [ground] = demoGrounds;
const NORTH = offsetPoint(HERE, 0, 300);

function imageOf(label) {
  const { props, children } = screen.getByLabelText(label);
  return Platform.OS === 'android' ? props.image : children[0].props.source;
}

const startWithTwo = () =>
  startOn('Map', async (member) => {
    await postMarker(member, NORTH);
    await postMarker(member, {
      type: 'blind',
      name: 'Ridge',
      check_interval_days: 1,
      created_at: new Date(Date.now() - 5 * 86_400_000).toISOString(),
      ...offsetPoint(NORTH, 100, 0),
    });
  });

test('pins shrink as they near each other, and a cluster tells of an overdue one', async () => {
  await startWithTwo();
  await screen.findByLabelText('Feeder: Oak');
  panMapTo(NORTH, 0.004);
  expect(imageOf('Feeder: Oak')).toEqual(pinImages.marker_feeder);
  panMapTo(NORTH, 0.1);
  expect(imageOf('2 markers, 1 overdue')).toEqual(pinImages.cluster_2_overdue);
  panMapTo(NORTH, 0.02);
  expect(imageOf('Feeder: Oak')).toEqual(pinImages.marker_feeder_small);

  pressMap(offsetPoint(NORTH, -70, 0));
  await screen.findByRole('heading', { name: 'Oak' });
});

test('the filter sheet hides markers, and its button says so', async () => {
  await startWithTwo();
  await screen.findByLabelText('Feeder: Oak');
  await tap('Filter the markers');
  await tap('Feeder');
  await tap('Show 1 marker');
  await screen.findByLabelText('Filter the markers, 1 on');
  await waitFor(() =>
    expect(pinLabels()).toEqual(['Feeder: Oak', 'Your position']),
  );
});

test('a prompt that is left unanswered is not shown again', async () => {
  const PROMPT = 'Keep screen on for alerts';
  gps.position = ground.inside;
  await openMap(await persona('member'), ground.id);
  await screen.findByText(PROMPT);
  await open('Directory');
  await open('Map');
  expect(screen.queryByText(PROMPT)).toBeNull();

  await goOffline();
  await restartApp();
  await open('Map');
  await bannerSays('Inside');
  await screen.findByText('No connection, and no saved map');
  expect(screen.queryByText(PROMPT)).toBeNull();
});
