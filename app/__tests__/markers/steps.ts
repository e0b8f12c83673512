import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SMALL_JPEG } from '../../__mocks__/expo-image-manipulator';
import { gps } from '../../__mocks__/device/gps';
import { open, renderApp } from '../support/app';
import { persona, type Account } from '../support/server';

export const HERE = { lat: 42.8, lon: -1.45 };

/** The one in front, when a sheet repeats a button of the screen behind it. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
}

export async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function fillIn(markerType: string, name: string) {
  await press(/^Type:/);
  await press(markerType, 'radio');
  await type('Name', name);
}

export async function save() {
  await press('Save');
  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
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
  const member = await persona('member');
  await prepare?.(member);
  gps.position = { ...HERE, accuracy: 5 };
  await renderApp({ as: member });
  await open(name);
  await (name === 'Map'
    ? screen.findByTestId('map')
    : screen.findByText(/^No markers yet|nearest first$/));
  return member;
}

export function serverHolds(member: Account, markers: object[]) {
  return waitFor(async () =>
    expect(await member.list('/markers')).toMatchObject(markers),
  );
}
