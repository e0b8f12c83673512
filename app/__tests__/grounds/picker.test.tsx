import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { demoGrounds } from '../../../server/src/demo/groundShapes';
import { polygon, square } from '../../../testing/mapFixtures';
import { applyRegister, stageRegister } from '../../../testing/register';
import { disk } from '../../__mocks__/device/disk';
import { gps } from '../../__mocks__/device/gps';
import { network } from '../../__mocks__/device/network';
import {
  readStoredGround,
  rememberChoice,
} from '../../src/api/resources/grounds/choice';
import { useChosenGround } from '../../src/hooks/grounds/useChosenGround';
import { useGroundReadiness } from '../../src/hooks/grounds/useGroundReadiness';
import {
  goOffline,
  goOnline,
  open,
  renderPart,
  reopenApp,
  restartApp,
} from '../support/app';
import { persona, staff } from '../support/server';
import {
  officialGround,
  openPicker,
  pickerCloses,
  tap,
  startOnMap,
} from './steps';

const [ridge, valleys, hollow] = demoGrounds;
const listed = () =>
  screen
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);

async function choose(name: string) {
  await openPicker();
  await tap(name);
  await pickerCloses();
}

test('mine come first, then recent, then the nearest, and no request holds the position', async () => {
  const member = await persona('member');
  await member.post('/grounds', {
    name: 'Far plot',
    boundary: polygon(square(9, 50, 0.01)),
  });
  gps.position = hollow.inside;
  await startOnMap(member);
  await choose(valleys.name);
  await openPicker();
  await screen.findByText('Nearest first');
  await waitFor(() =>
    expect(listed().slice(0, 4)).toEqual([
      'Far plot',
      valleys.name,
      hollow.name,
      ridge.name,
    ]),
  );
  expect(
    network.requests.filter(({ url, body }) => /42\.8/.test(url + body)),
  ).toEqual([]);
});

test('the filter matches a name or a code', async () => {
  await startOnMap();
  await openPicker();
  const filter = await screen.findByLabelText('Filter by name or code');
  fireEvent.changeText(filter, 'ÓAK hol');
  await waitFor(() => expect(listed()).toEqual([hollow.name]));
  fireEvent.changeText(filter, 'demo-1002');
  await waitFor(() => expect(listed()).toEqual([valleys.name]));
  fireEvent.changeText(filter, 'no such place');
  await screen.findByText('No ground matches');
});

test('offline, a recent ground can be chosen, and a new one leaves the choice as it was', async () => {
  gps.position = ridge.inside;
  await startOnMap();
  await choose(ridge.name);
  await choose(valleys.name);
  await goOffline();
  await restartApp();
  await open('Map');
  await screen.findByText('Outside ground boundary');
  await choose(ridge.name);
  await screen.findByText(`Inside ${ridge.name}`);

  await openPicker();
  await tap(hollow.name);
  await screen.findByText(/is not on this phone yet/);
  expect(screen.getByLabelText(ridge.name)).toBeChecked();
});

test('the chosen ground follows the register, and says when it has left it', async () => {
  const official = officialGround();
  await official.publish(0.01);
  gps.position = { lat: 60.015, lon: 20.015 };
  const member = await startOnMap();
  await choose(official.name);
  await screen.findByText('Outside ground boundary');

  await official.publish(0.03);
  await reopenApp();
  await screen.findByText(`Inside ${official.name}`);

  const { id } = (await member.list('/grounds')).find(
    ({ name }) => name === official.name,
  );
  await applyRegister(
    await staff(),
    await stageRegister(await staff(), officialGround().file(0.01)),
    [id],
  );
  await reopenApp();
  await screen.findByText('This ground is no longer in the official register.');
  await tap('Ready for the field');
  await screen.findByLabelText(
    /^Boundary: Needs attention. .* no longer in the official register/,
  );
  await tap('Choose a ground');
  await screen.findByText(
    `${official.name} is no longer in the official register. Its last boundary is still shown.`,
  );
});

test('a recent ground follows the register too, so choosing it with no signal gives no old verdict', async () => {
  const official = officialGround();
  await official.publish(0.03);
  gps.position = { lat: 60.015, lon: 20.015 };
  const member = await startOnMap();
  await choose(official.name);
  await screen.findByText(`Inside ${official.name}`);
  await choose(ridge.name);

  await official.publish(0.01);
  await reopenApp();
  const { id, updated_at } = (await member.list('/grounds')).find(
    ({ name }) => name === official.name,
  );
  await waitFor(async () =>
    expect(await readStoredGround(id, member.profile.id)).toMatchObject({
      updatedAt: updated_at,
    }),
  );
  await goOffline();
  await restartApp();
  await open('Map');
  await choose(official.name);
  await screen.findByLabelText(`${official.name}. Choose a ground`);
  await screen.findByText('Outside ground boundary');
});

test('a chosen ground whose file is lost is said to be missing, and comes back with the signal', async () => {
  gps.position = ridge.inside;
  await startOnMap();
  await choose(ridge.name);
  await goOffline();
  await restartApp(() => {
    for (const uri of disk.files.keys())
      if (uri.includes(ridge.id)) disk.files.delete(uri);
  });
  await open('Map');
  await screen.findByText('Boundary not on this phone');
  await goOnline();
  await screen.findByText(`Inside ${ridge.name}`);
});

describe('the stored boundary', () => {
  let seen;
  function Probe() {
    const now = { ...useChosenGround(), ...useGroundReadiness() };
    useEffect(() => void (seen = now));
    return null;
  }
  const statusBecomes = (status) =>
    waitFor(() => expect(seen.status).toBe(status));
  const fileOf = (id) =>
    disk.documents().find((path) => path.endsWith(`grounds/${id}.json`));

  async function startWith(member, id) {
    await renderPart(<Probe />, { as: member });
    await statusBecomes('none');
    await act(() => rememberChoice(id, member.profile.id));
    await waitFor(() => expect(seen.ground?.id).toBe(id));
  }

  test('it is in a file at full precision, and a lost file is noticed and fetched again', async () => {
    await startWith(await persona('member'), ridge.id);
    await waitFor(() => expect(fileOf(ridge.id)).toBeDefined());
    await statusBecomes('current');
    await goOffline();
    await restartApp();
    await waitFor(() => expect(seen.ground?.boundary).toEqual(ridge.boundary));

    await restartApp(() =>
      disk.files.delete(`${disk.documentUri}/${fileOf(ridge.id)}`),
    );
    await statusBecomes('missing');
    await act(() => expect(seen.fix()).rejects.toThrow());
    await goOnline();
    await act(() => seen.fix());
    await statusBecomes('current');
    expect(fileOf(ridge.id)).toBeDefined();
  });

  test('an update that is on screen but could not be written is not current', async () => {
    const member = await persona('member');
    const { id } = await member.post('/grounds', {
      name: 'Plot',
      boundary: polygon(square(9, 50, 0.01)),
    });
    await startWith(member, id);
    await statusBecomes('current');
    disk.full = true;
    await member.put(`/grounds/${id}`, {
      boundary: polygon(square(9, 50, 0.02)),
    });
    await reopenApp();
    await waitFor(() => expect(seen.ground.bbox[3]).toBe(50.02));
    await statusBecomes('outdated');
    disk.full = false;
    await act(() => seen.fix());
    await statusBecomes('current');
  });
});
