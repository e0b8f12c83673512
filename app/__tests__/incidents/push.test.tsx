import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { disk } from '../../__mocks__/device/disk';
import { tray } from '../../__mocks__/device/tray';
import { LocalPushService } from '../../src/api/resources/notifications';
import { renderApp, renderPart, reopenApp, restartApp } from '../support/app';
import { press } from '../support/forms';
import { persona, staff } from '../support/server';
import { reportBy, see } from './steps';

const titles = () => tray.raised.map(({ content }) => content.title);
const handled = () =>
  [...disk.values].find(([key]) => key.endsWith('handled-notifications'))?.[1];

async function reviewedReport() {
  const member = await persona('member');
  const { id, reference } = await reportBy(member);
  const review = async (fields) =>
    (await staff()).put(`/staff/incidents/${id}`, fields);
  await review({ status: 'in_review', staff_note: 'A warden is coming' });
  return { member, reference, review };
}

async function untilHandled(member) {
  const listed = await member.list('/notifications');
  await waitFor(() =>
    listed.forEach(({ id }) => expect(handled()).toContain(id)),
  );
}

test('raises each change once, across restarts, and a tap opens the report', async () => {
  const { member, reference, review } = await reviewedReport();
  await renderApp({ as: member });
  await untilHandled(member);

  await restartApp(() => review({ status: 'resolved' }));
  await untilHandled(member);
  await review({ staff_note: 'The snare is gone' });
  await reopenApp();
  await untilHandled(member);
  expect(titles()).toEqual(
    ['In review', 'Resolved', 'New note'].map(
      (what) => `Report ${reference}: ${what}`,
    ),
  );

  act(() => tray.tap(tray.raised[2]));
  await see('The snare is gone');
  await see(reference);
});

test('the channels exist before the prompt, and a tap that starts the app opens the report', async () => {
  const { member, reference } = await reviewedReport();
  await renderApp({ as: member });
  await untilHandled(member);
  expect(tray.permission).toBe('granted');
  expect(tray.raised[0].channelId).toBe(
    Platform.OS === 'android' ? 'incidents' : undefined,
  );

  await restartApp(() => tray.tap(tray.raised[0]));
  await see(reference);
  expect(tray.lastTap).toBeNull();
});

test('with notifications refused, the message shows in the app and opens the report', async () => {
  const { member, reference } = await reviewedReport();
  tray.allows = false;
  await renderApp({ as: member });
  await press(new RegExp(`Report ${reference}: In review`));
  await see(reference);
  expect(titles()).toEqual([]);
});

test('a guest is never asked for permission', async () => {
  await renderApp();
  await screen.findByRole('tab', { name: 'Calendar' });
  expect(tray.permission).toBe('not_asked');
});

test('an injected message obeys the topics, and reaches a handler once', async () => {
  const member = await persona('member');
  await renderPart(<></>, { as: member });
  const push = new LocalPushService(member.profile.id);
  const heard = [];
  push.onMessage(({ topic }) => heard.push(topic));
  push.setTopics(false, true, false);
  await push.register();
  for (const topic of [
    'news',
    'competitions',
    'incidents',
    'competitions',
  ] as const) {
    await push.deliver({
      id: topic,
      topic,
      title: topic,
      body: '',
      opens: 'news',
      record_id: member.profile.id,
      created_at: '',
    });
  }
  push.unregister();
  expect(heard).toEqual(['competitions']);
  expect(titles()).toEqual(['competitions']);
});
