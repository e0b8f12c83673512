import * as Sentry from '@sentry/react-native';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import Constants from 'expo-constants';
import { once } from 'node:events';
import { createServer, request } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { Text } from 'react-native';
import { disk } from '../../__mocks__/device/disk';
import {
  reportCrash,
  startCrashReports,
} from '../../src/helpers/crashes/crashReports';
import { CrashBoundary } from '../../src/screens/crashes/ProblemScreen/CrashBoundary';

const PRIVATE = {
  nationalId: '12345678Z',
  latitude: '42.80317',
  longitude: '1.45926',
  token: 'QmFzZVNpeHRyFourUrl_WithoutAnyDigit-InsideIt',
  email: 'member@test.example',
};
const EVERYTHING = Object.values(PRIVATE).join(' and ');

let received: string[] = [];
let reachable = true;
const receiver = createServer(async (incoming, reply) => {
  if (!reachable) return void incoming.destroy();
  received.push(JSON.stringify(incoming.headers) + (await text(incoming)));
  reply.end('{}');
});

/** Expo's own `fetch` is native code. */
async function fetchOverHttp(url: string, { method, body }: RequestInit) {
  const [reply] = await once(
    request(url, { method, agent: false }).end(body),
    'response',
  );
  reply.resume();
  return { status: reply.statusCode, headers: new Map() };
}

beforeAll(async () => {
  await once(receiver.listen(0, '127.0.0.1'), 'listening');
  Object.defineProperty(globalThis, 'fetch', { value: fetchOverHttp });
  // As in a release build, which does not ask Metro to symbolicate.
  Object.assign(globalThis, { __DEV__: false });
});

afterAll(async () => {
  await Sentry.close();
  receiver.close();
});

beforeEach(() => {
  received = [];
  reachable = true;
});

test('with no DSN, Sentry is not started', () => {
  startCrashReports();
  reportCrash(new Error('Unreported'));
  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    const { port } = receiver.address() as AddressInfo;
    Constants.expoConfig!.extra!.sentryDsn = `http://key@127.0.0.1:${port}/1`;
    startCrashReports();
    Object.assign(globalThis, { __DEV__: true });
  });

  test('a crash while drawing is reported, and the screen can be tried again', async () => {
    let broken = true;
    function Fragile() {
      if (broken) throw new TypeError('The map could not be drawn');
      return <Text>Drawn</Text>;
    }
    const silence = jest.spyOn(console, 'error').mockImplementation();
    render(
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>,
    );
    silence.mockRestore();
    screen.getByText('Something went wrong');
    await waitFor(() => expect(received).toHaveLength(1));
    expect(received[0]).toContain('The map could not be drawn');
    expect(received[0]).toContain('"function":"Fragile"');

    broken = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    screen.getByText('Drawn');
  });

  test('a report holds no national ID, position, token or e-mail address', async () => {
    Sentry.setUser({ email: PRIVATE.email });
    Sentry.setContext('form', PRIVATE);
    Sentry.setExtras(PRIVATE);
    Sentry.setTags(PRIVATE);
    // As the native layer adds them: past `beforeBreadcrumb`.
    Sentry.addEventProcessor((event) => ({
      ...event,
      breadcrumbs: [{ message: EVERYTHING }],
      request: { url: `/map?lat=${PRIVATE.latitude}` },
    }));

    reportCrash(
      new Error(
        `Refused ${JSON.stringify(PRIVATE, null, 2)}\n at ${EVERYTHING}`,
        {
          cause: new Error(EVERYTHING),
        },
      ),
    );
    reportCrash({ [PRIVATE.email]: PRIVATE });
    reportCrash(EVERYTHING);
    Sentry.captureMessage(EVERYTHING);

    await waitFor(() => expect(received).toHaveLength(4));
    expect(received.join()).toContain('Refused');
    for (const secret of Object.values(PRIVATE)) {
      expect(received.join()).not.toContain(secret);
    }
  });

  test('a report that cannot be delivered is dropped, not kept for later', async () => {
    reachable = false;
    reportCrash(new Error('Lost in the wood'));
    await Sentry.flush();

    reachable = true;
    reportCrash(new Error('Back in town'));
    await Sentry.flush();
    expect(received).toEqual([expect.stringContaining('Back in town')]);
    expect([disk.values.size, disk.files.size]).toEqual([0, 0]);
    expect(Sentry.getClient()?.getOptions()).toMatchObject({
      enableNative: false,
    });
  });
});
