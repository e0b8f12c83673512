import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { geoJsonFile, polygon, square } from '../../../testing/mapFixtures';
import { applyRegister, stageRegister } from '../../../testing/register';
import { open, renderApp } from '../support/app';
import { persona, staff } from '../support/server';

/** By label: a query by role takes seconds over the whole app with a list open. */
export async function tap(label: string | RegExp) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function startOnMap(as?) {
  const member = as ?? (await persona('member'));
  await renderApp({ as: member });
  await open('Map');
  return member;
}

export const openPicker = () => tap(/Choose a ground/);

export const pickerCloses = () =>
  waitFor(() =>
    expect(screen.queryAllByLabelText('Filter by name or code').length).toBe(0),
  );

export const ownGrounds = async (member) =>
  (await member.list('/grounds')).filter((ground) => ground.owner_profile_id);

/** An official ground far from the demo's, and last by name, since other tests share the server. */
export function officialGround() {
  const code = `ZZ-${randomUUID().slice(0, 8)}`;
  const name = `Zone ${code}`;
  const file = (side: number) =>
    geoJsonFile([[{ code, name }, polygon(square(20, 60, side))]]);
  return {
    code,
    name,
    file,
    async publish(side = 0.01) {
      await applyRegister(
        await staff(),
        await stageRegister(await staff(), file(side)),
      );
    },
  };
}
