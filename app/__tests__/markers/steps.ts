import { screen, waitFor } from '@testing-library/react-native';
import { createPersona, type Account } from '../../../testing/client';
import { network } from '../../__mocks__/device/network';
import { SMALL_JPEG } from '../../__mocks__/expo-image-manipulator';
import { gps } from '../../__mocks__/device/gps';
import { open, renderApp } from '../support/app';
import { chooseOption, press, type } from '../support/forms';

export const HERE = { lat: 42.8, lon: -1.45 };

export async function fillIn(markerType: string, name: string) {
  await chooseOption('Type', markerType);
  await type('Name', name);
}

/** Counts, because Jest takes seconds to print an element each time that it is still there. */
export function editorHasClosed() {
  return waitFor(() =>
    expect(screen.queryAllByLabelText('Name').length).toBe(0),
  );
}

export async function save() {
  await press('Save');
  await editorHasClosed();
}

export async function addPhoto(source: 'Camera' | 'Gallery') {
  await press('Add photo');
  await press(source);
}

export function postMarker(member: Account, fields = {}) {
  return member.post('/markers', {
    type: 'feeder',
    name: 'Oak',
    ...HERE,
    ...fields,
  });
}

export function postPhoto(member: Account, marker: { id: string }) {
  return member.upload(
    `/markers/${marker.id}/photos`,
    {},
    { bytes: SMALL_JPEG },
  );
}

/** A new member standing at `HERE`, with what `prepare` puts on the server. */
export async function startOn(
  name: 'Map' | 'Markers',
  prepare?: (member: Account) => unknown,
) {
  const member = await createPersona(network.apiUrl, 'member');
  await prepare?.(member);
  gps.position = { ...HERE, accuracy: 5 };
  await renderApp({ as: member });
  await open(name);
  await (name === 'Map'
    ? screen.findByTestId('map')
    : screen.findByText(/^No markers yet|nearest first$/));
  return member;
}

export function expectOnServer(member: Account, markers: object[]) {
  return waitFor(async () =>
    expect(await member.list('/markers')).toMatchObject(markers),
  );
}
