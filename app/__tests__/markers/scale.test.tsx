import { screen, waitFor } from '@testing-library/react-native';
import { writeFileSync } from 'node:fs';
import { createPersona, staffOf } from '../../../testing/client';
import { postMarkers, registerOfSquares } from '../../../testing/manyRecords';
import { applyRegister, stageRegister } from '../../../testing/register';
import { startStandIn } from '../../../testing/standIn';
import { bytesStored } from '../../__mocks__/@react-native-async-storage/async-storage';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import { mapLog } from '../../__mocks__/react-native-maps';
import { readCached } from '../../src/api/storage/cache';
import { refreshChanges } from '../../src/api/storage/changes';
import { groundList } from '../../src/api/resources/grounds';
import { markerList } from '../../src/api/resources/markers';
import { panMapTo, pinLabels, walkTo } from '../map/gestures';
import { goOffline, open, renderApp } from '../support/app';
import { press, type } from '../support/forms';
import { HERE } from './steps';

// A server of its own, since so many grounds would crowd the other tests' picker.
let server;
beforeAll(async () => (server = await startStandIn({ empty: true })));
afterAll(() => server.stop());

test('with 10,000 markers and 7,500 grounds the map stays light, and an incident still queues', async () => {
  const [member, staff] = [
    await createPersona(server.url, 'member'),
    await staffOf(server.url),
  ];
  await postMarkers(member, 10_000);
  await applyRegister(
    staff,
    await stageRegister(staff, registerOfSquares(7_500)),
  );
  network.apiUrl = server.url;
  gps.position = { ...HERE, accuracy: 5 };
  await renderApp({ as: member });
  await refreshChanges();
  expect(await readCached(markerList)).toHaveLength(10_000);
  expect(await readCached(groundList)).toHaveLength(7_500);
  await open('Map');
  await screen.findAllByLabelText(/^[\d,]+ markers$/);

  let mounted = 0;
  for (const degrees of [2, 0.2, 0.05, 0.02, 0.005]) {
    panMapTo(HERE, degrees);
    await waitFor(() => expect(pinLabels().join()).toMatch(/markers|Feeder/));
    mounted = Math.max(mounted, pinLabels().length);
  }

  const dot = () => screen.getByLabelText('Your position').props;
  mapLog.markerRenders.clear();
  for (const lat of [42.8002, 42.8004, 42.8006]) {
    await walkTo({ ...HERE, lat, accuracy: 5 });
    await waitFor(() => expect(dot().coordinate.latitude).toBe(lat));
  }
  const redrawn = [...mapLog.markerRenders.keys()].filter((id) =>
    /^cluster|^[\da-f-]{36}/.test(id),
  ).length;

  network.requests = [];
  await refreshChanges();
  const { url, headers } = network.requests.find(
    ({ path }) => path === '/changes',
  );
  const reply = await member.send(
    'GET',
    url.slice(server.url.length),
    undefined,
    { headers },
  );
  expect(reply.data.lists).toEqual({});
  const refreshBytes = JSON.stringify([
    url,
    headers,
    reply.headers,
    reply.data,
  ]).length;

  await goOffline();
  await open('IncidentReport', HERE);
  await press(/^Other/, 'radio');
  await type('Description', 'A fence is down by the track.');
  await press(/^Submit/);
  await screen.findAllByText('Queued');

  const figures = {
    mounted,
    redrawn,
    refreshBytes,
    storedBytes: bytesStored(),
    largestRowBytes: Math.max(
      ...[...disk.values.values()].map((value) => Buffer.byteLength(value)),
    ),
  };
  // The benchmark prints them.
  if (process.env.FIGURES_FILE)
    writeFileSync(process.env.FIGURES_FILE, JSON.stringify(figures));
  expect(figures.mounted).toBeLessThanOrEqual(150);
  expect(figures.redrawn).toBe(0);
  expect(figures.refreshBytes).toBeLessThan(2048);
  expect(figures.storedBytes).toBeLessThan(100_000);
});
