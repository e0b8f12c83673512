import { act, screen, waitFor } from '@testing-library/react-native';
import { CAPTIVE_PORTAL, network } from '../../__mocks__/device/network';
import { goOffline, goOnline, reopenApp, restartApp } from '../support/app';
import { staff } from '../support/server';
import {
  app,
  newMarker,
  renaming,
  save,
  sees,
  startAsMember,
  takePhotos,
  withFakeTime,
} from './rig';

const MINUTE = 60_000;
const BAD_GATEWAY = { status: 502, body: 'Bad Gateway' };

function answerWrites(
  fault: ReturnType<NonNullable<typeof network.intercept>>,
) {
  network.intercept = ({ method }) => (method === 'GET' ? undefined : fault);
}

test('a write whose reply is lost is repeated and makes no twin', async () => {
  const member = await startAsMember();
  const seen = new Set();
  network.intercept = ({ method, path }) => {
    if (method === 'GET' || seen.has(path)) return undefined;
    seen.add(path);
    return 'lose_reply';
  };
  await save(newMarker('Feeder', await takePhotos(member, 1)));

  await sees('Feeder: Sent');
  expect(network.writes()).toHaveLength(4);
  const stored = await member.list('/markers');
  expect(stored).toHaveLength(1);
  expect(stored[0].photo_paths).toHaveLength(1);
});

test('a repeated edit does not undo a newer one from another phone', async () => {
  const member = await startAsMember();
  const marker = newMarker('First');
  await save(marker);
  await sees('First: Sent');

  answerWrites('lose_reply');
  await save(renaming(marker.recordId, 'Second'));
  await waitFor(async () =>
    expect(await member.list('/markers')).toMatchObject([{ name: 'Second' }]),
  );
  await member.put(`/markers/${marker.recordId}`, { name: 'Third' });
  await restartApp(() => (network.intercept = null));

  await sees('Third: Sent');
  expect(await member.list('/markers')).toMatchObject([{ name: 'Third' }]);
});

test('a delete on another phone wins over an unsent edit, which waits for its owner', async () => {
  const member = await startAsMember();
  const marker = newMarker('Blind');
  await save(marker);
  await sees('Blind: Sent');
  await goOffline();
  await save(renaming(marker.recordId, 'High blind'));
  await member.delete(`/markers/${marker.recordId}`);
  await goOnline();

  await waitFor(async () =>
    expect(await app.outcomeOf(marker.recordId)).toEqual({ is: 'gone' }),
  );
  expect(screen.queryByText(/blind/i)).toBeNull();
  await act(() => app.giveUp(marker.recordId, 'drop_copy'));
  expect(app.unsentCount).toBe(0);
  expect(await member.list('/markers')).toEqual([]);
});

test('no attempt is spent offline', async () => {
  await startAsMember();
  await goOffline();
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder'));
    await pass(30 * MINUTE);
  });
  expect(network.writes().length).toBeGreaterThan(6);
  await sees('Feeder: Queued');

  await goOnline();
  await sees('Feeder: Sent');
});

test('five retries with backoff, then five more at each foreground and reconnect', async () => {
  await startAsMember();
  const tries: number[] = [];
  network.intercept = ({ method }) => {
    if (method === 'GET') return 'lose_request';
    tries.push(Date.now());
    return BAD_GATEWAY;
  };
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder'));
    await pass(10 * MINUTE);
    expect(tries).toHaveLength(6);
    tries.slice(1).forEach((at, retry) => {
      const share = (at - tries[retry]) / (2000 * 2 ** retry);
      expect(share).toBeGreaterThan(0.74);
      expect(share).toBeLessThan(1.26);
    });
    screen.getByText('Feeder: Not sent');

    await reopenApp();
    await pass(10 * MINUTE);
    expect(tries).toHaveLength(12);
    await goOnline('cellular');
    await pass(10 * MINUTE);
    expect(tries).toHaveLength(18);
  });

  network.intercept = null;
  await act(() => app.retry());
  await sees('Feeder: Sent');
});

test('a photo that a busy server turns away stays queued, and arrives with no help', async () => {
  const member = await startAsMember();
  const busy = {
    status: 503,
    headers: { 'retry-after': '5' },
    body: { code: 'busy', message: 'The server is busy. Try again shortly.' },
  };
  let tries = 0;
  network.intercept = ({ path }) =>
    path.endsWith('/photos') && ++tries <= 10 ? busy : undefined;
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder', await takePhotos(member, 1)));
    while (!screen.queryByText(/Feeder: (Sent|Not sent)/)) {
      await pass(network.inFlight.size > 0 ? 0 : 5000);
    }
  });
  screen.getByText('Feeder: Sent');
  expect(tries).toBe(11);
  const [marker] = await member.list('/markers');
  expect(marker.photo_paths).toHaveLength(1);
});

test('each acknowledged step resets the count of attempts', async () => {
  const member = await startAsMember();
  let tries = 0;
  network.intercept = ({ method }) =>
    method === 'GET' || ++tries % 5 === 0 ? undefined : BAD_GATEWAY;
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder', await takePhotos(member, 1)));
    while (!screen.queryByText(/Feeder: (Sent|Not sent)/)) {
      await pass(network.inFlight.size > 0 ? 0 : 1000);
    }
  });
  screen.getByText('Feeder: Sent');
  expect(tries).toBe(10);
});

test('Retry-After holds the whole queue, through a foreground and Retry too', async () => {
  await startAsMember();
  network.intercept = () => ({
    status: 429,
    headers: { 'retry-after': '120' },
  });
  await withFakeTime(async (pass) => {
    await save(newMarker('One'), newMarker('Two'));
    await pass(MINUTE);
    await reopenApp();
    await act(() => app.retry());
    await pass(MINUTE - 1000);
    expect(network.writes()).toHaveLength(1);
    await pass(2000);
    expect(network.writes()).toHaveLength(2);
  });
});

test('a request that never ends is given up and tried again', async () => {
  await startAsMember();
  network.intercept = () => 'hang';
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder'));
    void app.list.refresh();
    await pass(21_000);
    expect(app.list).toMatchObject({ refreshing: false, offline: true });
    expect(network.writes()).toHaveLength(1);
    await pass(45_000);
    expect(network.writes()).toHaveLength(2);
  });
});

test("an upload's deadline runs from its last progress", async () => {
  await startAsMember();
  network.intercept = () => 'hang';
  const send = jest.spyOn(XMLHttpRequest.prototype, 'send');
  await withFakeTime(async (pass) => {
    await save(newMarker('Feeder'));
    await pass(0);
    const { upload } = send.mock.contexts.at(-1);
    for (let sent = 1; sent < 10; sent++) {
      await pass(50_000);
      upload.progress(sent, 10);
    }
    expect(network.writes()).toHaveLength(1);
    await pass(65_000);
    expect(network.writes()).toHaveLength(2);
  });
  send.mockRestore();
});

test.each([
  ['its page', CAPTIVE_PORTAL],
  ['JSON of its own', { status: 200, body: { ok: true } }],
  ['a 401', { status: 401, body: 'Authentication required' }],
])('a captive portal that answers with %s proves nothing', async (_, reply) => {
  const member = await startAsMember();
  network.intercept = () => reply;
  await save(newMarker('Feeder'));
  await waitFor(() =>
    expect(network.requests.at(-1)?.status).toBe(reply.status),
  );
  await sees('Feeder: Queued');
  expect(app.session.accountId).toBe(member.profile.id);

  network.intercept = null;
  await sees('Feeder: Sent');
  expect(await member.list('/markers')).toHaveLength(1);
});

test('a phone that wrongly says it is offline still sends and refreshes', async () => {
  await startAsMember();
  await act(async () => network.report('none'));
  await save(newMarker('Feeder'));
  await sees('Feeder: Sent');
  await act(() => app.list.refresh());
  expect(app.list.offline).toBe(false);
});

test('a record stays in the queue until its last photo is acknowledged', async () => {
  const member = await startAsMember();
  const photos = await takePhotos(member, 3);
  network.intercept = ({ body }) =>
    body.includes(photos[1]) ? 'hang' : undefined;
  await save(newMarker('Feeder', photos));
  await sees('Feeder: Sending photo 2 of 3');

  await restartApp(() => network.reset());
  await sees('Feeder: Sent');
  expect(network.writes()).toHaveLength(2);
  const [{ photo_paths }] = await member.list('/markers');
  expect(photo_paths.map((path: string) => path.slice(-36))).toEqual(photos);
});

test('all waiting text goes before any photo', async () => {
  const member = await startAsMember();
  await goOffline();
  const first = newMarker('One', await takePhotos(member, 1));
  await save(first, newMarker('Two'));
  await restartApp(() => network.reset());

  await sees('One: Sent');
  expect(network.writes()).toEqual([
    'POST /markers',
    'POST /markers',
    `POST /markers/${first.recordId}/photos`,
  ]);
});

test('a refused write is parked, the rest go on, and an edit can cure it', async () => {
  const member = await startAsMember();
  const tooLong = newMarker('x'.repeat(61));
  await save(tooLong, newMarker('Good'));
  await sees('Good: Sent');
  await sees(/x: Not sent/);

  await reopenApp();
  await restartApp();
  await sees(/x: Not sent/);
  expect(network.writes()).toHaveLength(2);

  await save(renaming(tooLong.recordId, 'Short'));
  await sees('Short: Sent');
  expect(await member.list('/markers')).toHaveLength(2);
});

test("discarding a refused edit keeps the record's own waiting photos", async () => {
  const member = await startAsMember();
  network.intercept = ({ path }) =>
    path.endsWith('/photos') ? BAD_GATEWAY : undefined;
  const marker = newMarker('Feeder', await takePhotos(member, 2));
  await save(marker, renaming(marker.recordId, 'x'.repeat(61)));
  await sees('Feeder: Change not sent');

  await act(() => app.giveUp(marker.recordId, 'drop_changes'));
  network.intercept = null;
  await reopenApp();
  await sees('Feeder: Sent');
  expect((await member.list('/markers'))[0].photo_paths).toHaveLength(2);
});

test('a lapsed membership keeps the write, and sends it after renewal', async () => {
  const member = await startAsMember();
  const office = await staff();
  await office.post(`/staff/members/${member.profile.id}/end`);
  await save(newMarker('Feeder'));
  await waitFor(() => expect(app.session.membership).toBe('expired'));
  expect(app.unsentCount).toBe(1);

  await office.put(`/staff/members/${member.profile.id}`, {
    membership_expires: member.profile.membership_expires,
  });
  await act(() => app.session.refreshProfile());
  await sees('Feeder: Sent');
});

test('a photo goes as a named part with its type', async () => {
  const member = await startAsMember();
  const [photo] = await takePhotos(member, 1);
  await save(newMarker('Feeder', [photo]));
  await sees('Feeder: Sent');

  const { body } = network.requests.find(({ path }) =>
    path.endsWith('/photos'),
  )!;
  expect(body.toString('latin1')).toContain(
    `name="file"; filename="${photo}.jpg"\r\ncontent-type: image/jpeg\r\n\r\n\xff\xd8`,
  );
});
