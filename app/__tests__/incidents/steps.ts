import { screen, waitFor } from '@testing-library/react-native';
import { gps } from '../../__mocks__/device/gps';
import { open, renderApp } from '../support/app';
import { press, type } from '../support/forms';
import { persona } from '../support/server';

export const HERE = { lat: 42.8, lon: -1.45 };
export const DESCRIPTION = 'A wire snare on the fence';

export const see = (text) => screen.findByText(text);

export const reportBy = (member, fields = {}) =>
  member.post('/incidents', {
    category: 'other',
    description: DESCRIPTION,
    ...HERE,
    ...fields,
  });

export async function startAsMember() {
  const member = await persona('member');
  gps.position = { ...HERE, accuracy: 7 };
  await renderApp({ as: member });
  return member;
}

export async function fillReport(category = 'Other', params = undefined) {
  await open('IncidentReport', params);
  await press(category, 'radio');
  await type('Description', DESCRIPTION);
  await screen.findByLabelText('Chosen position');
}

export async function addPhoto(number) {
  await press('Add photo');
  await press('Camera');
  await screen.findByRole('button', { name: `Photo ${number} of ${number}` });
}

export const untilStored = (member, expected) =>
  waitFor(
    async () => expect(await member.list('/incidents')).toMatchObject(expected),
    { interval: 200 },
  );
