import { screen, waitFor } from '@testing-library/react-native';
import { handover } from '../../__mocks__/device/handover';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { officialGround } from '../grounds/steps';
import { pinLabels, pressPin } from '../map/gestures';
import {
  loseNextReply,
  open,
  refreshFollowsWrite,
  renderApp,
  reopenApp,
} from '../support/app';
import { answer, press, type } from '../support/forms';
import { persona, staff } from '../support/server';
import { reportBy, see } from './steps';

async function startWithReport(fields = {}) {
  const [member, reviewer] = await Promise.all([persona('member'), staff()]);
  const incident = await reportBy(member, fields);
  await renderApp({ as: reviewer });
  return { member, reviewer, incident };
}

test('staff find a report by its reference, export the list, and review it from the map', async () => {
  const { member, incident } = await startWithReport({
    photo_ids: [crypto.randomUUID()],
  });
  await open('IncidentTriage');
  await type('Find a reference', incident.reference.slice(4));
  await screen.findByRole('radio', { name: 'All (1)' });
  await see('1 photo on the way');

  await press('Export');
  await press('CSV');
  await waitFor(() => expect(handover.shared).toHaveLength(1));
  expect(handover.shared[0].content.toString().trim().split('\r\n')).toEqual([
    expect.stringContaining('Reference;Status;'),
    expect.stringContaining(incident.reference),
  ]);

  await press('Show map');
  const pin = `Other, ${incident.reference}, Submitted`;
  await waitFor(() => expect(pinLabels()).toEqual([pin]));
  pressPin(pin);
  await see(/1 photo still on the way/);
  await press('Resolved', 'radio');
  await type('Note to the reporter', 'Removed today');
  await type('Internal note', 'Third this month');
  await press('Save review');
  await see('Third this month');
  await refreshFollowsWrite();
  expect(await member.list('/incidents')).toMatchObject([
    { status: 'resolved', staff_note: 'Removed today' },
  ]);

  await press('Back');
  await screen.findByRole('radio', { name: 'Resolved (1)' });
});

test("a colleague's change is not overwritten, even after a refresh, and the typed note stays", async () => {
  const { reviewer, incident } = await startWithReport();
  const path = `/staff/incidents/${incident.id}`;
  await open('IncidentCase', { id: incident.id });
  await type('Note to the reporter', 'We are looking into it');
  await reviewer.put(path, { status: 'dismissed', internal_note: 'A hoax' });
  await reopenApp();
  await see('A hoax');

  await press('Save review');
  await see(/Someone changed this report/);
  expect(await reviewer.get(path)).toMatchObject({
    status: 'dismissed',
    staff_note: null,
  });

  await press('Save review');
  await see('Review saved');
  expect(await reviewer.get(path)).toMatchObject({
    status: 'dismissed',
    staff_note: 'We are looking into it',
  });
});

test('a note whose reply is lost is saved once, even if more is typed before the next try', async () => {
  const { reviewer, incident } = await startWithReport();
  await open('IncidentCase', { id: incident.id });
  await type('Note to the reporter', 'First');
  loseNextReply('PUT');
  await press('Save review');
  await see('Review saved');

  await type('Note to the reporter', 'Second');
  network.intercept = ({ method }) =>
    method === 'PUT' ? 'lose_reply' : undefined;
  await press('Save review');
  await see('No answer from the server');
  network.intercept = null;
  await press('Back');
  await answer('Leave without an answer?', 'Keep editing');
  await type('Internal note', 'Third');
  await press('Save review');
  await see(/Someone changed this report/);
  await press('Save review');
  await waitFor(async () =>
    expect(
      (await reviewer.get(`/staff/incidents/${incident.id}`)).history,
    ).toMatchObject([
      { staff_note: 'First' },
      { staff_note: 'Second' },
      { staff_note: null, internal_note: 'Third' },
    ]),
  );
});

test("the PDF names the reporter only when ticked, and a portal's page is never shared as one", async () => {
  const { incident } = await startWithReport();
  const asked = () =>
    network.requests
      .filter(({ path }) => path.endsWith('.pdf'))
      .map(({ url }) => url.split('?')[1]);
  await open('IncidentCase', { id: incident.id });
  await press('Export as PDF');
  await press('Include the reporter’s identity', 'switch');
  await press('Create PDF');
  await waitFor(() => expect(handover.shared).toHaveLength(1));
  expect(handover.shared[0].content.subarray(0, 5).toString()).toBe('%PDF-');

  network.intercept = () => CAPTIVE_PORTAL;
  await press('Export as PDF');
  await press('Create PDF');
  await see('Not exported');
  expect(asked()).toEqual(['reporter=true', 'reporter=false']);
  expect(handover.shared).toHaveLength(1);
});

test("staff with no membership see the report's ground on its map", async () => {
  const ground = officialGround();
  await ground.publish();
  const { reviewer, incident } = await startWithReport({
    lat: 60.005,
    lon: 20.005,
  });
  expect(reviewer.profile.membership_status).toBe('none');
  await open('IncidentCase', { id: incident.id });
  const { coordinates } = (await screen.findByTestId('map-polygon')).props;
  expect(coordinates).toContainEqual({ latitude: 60, longitude: 20 });
});
