import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { expect, test, vi } from 'vitest';
import { acceptFirst } from '../../src/http/overload/acceptFirst';

test.each([
  ['lasts until the waiting connections are accepted', 0, 30],
  ['ends when it has lasted too long', 1000, 1],
])('the pause %s', async (_, msPerLook, expected) => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const pause = acceptFirst(server);
  expect(pause()).toBeUndefined();
  let [accepted, now] = [0, 0];
  server.on('connection', () => (accepted += 1));
  const clock = vi
    .spyOn(performance, 'now')
    .mockImplementation(() => (now += msPerLook));
  const { port } = server.address() as { port: number };
  const sockets = Array.from({ length: 30 }, () => connect(port, '127.0.0.1'));
  await once(server, 'connection');
  await pause();
  clock.mockRestore();
  sockets.forEach((socket) => socket.destroy());
  server.close();
  expect(accepted).toBe(expected);
});
