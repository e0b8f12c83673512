import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface SlowLink {
  url: string;
  cuts: number;
  bytesUp: number;
  close(): void;
}

/** A loopback relay that shares one rate among its connections, and cuts them all at intervals. */
export async function startSlowLink(
  serverUrl: string,
  {
    bytesPerSecond,
    cutEveryMs,
  }: { bytesPerSecond: number; cutEveryMs: number },
): Promise<SlowLink> {
  const sockets = new Set<Socket>();
  const SLICE = 4096;
  let freeAt = 0;

  async function carry(from: Socket, to: Socket): Promise<void> {
    for await (const chunk of from) {
      for (let at = 0; at < chunk.length && !to.destroyed; at += SLICE) {
        const slice = chunk.subarray(at, at + SLICE);
        // A timer that fires late must not slow the link down.
        freeAt = Math.max(freeAt, performance.now() - 20);
        freeAt += (1000 * slice.length) / bytesPerSecond;
        await sleep(Math.max(0, freeAt - performance.now()));
        link.bytesUp += slice.length;
        to.write(slice);
      }
    }
  }

  const relay = createServer((phone) => {
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    for (const socket of [phone, server]) {
      sockets.add(socket);
      socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    }
    server.pipe(phone);
    carry(phone, server).catch(() => server.destroy());
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const cut = (): void => sockets.forEach((socket) => socket.destroy());
  const cutter = setInterval(() => {
    link.cuts += 1;
    cut();
  }, cutEveryMs);
  const link: SlowLink = {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    cuts: 0,
    bytesUp: 0,
    close() {
      clearInterval(cutter);
      cut();
      relay.close();
    },
  };
  return link;
}
