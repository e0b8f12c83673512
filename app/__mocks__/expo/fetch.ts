import { type IncomingMessage, request as httpRequest } from 'node:http';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { Platform } from 'react-native';
import { network, type SentRequest } from '../device/network';

const isIos = Platform.OS === 'ios';

/** Lets a test stop a streamed reply part-way, or cut it before the app's first read. Each stop is used once. */
export const streams = {
  stops: [] as {
    path: RegExp;
    afterBytes: number;
    then: 'cut' | 'hang' | 'cut_unread';
  }[],
};
beforeEach(() => {
  streams.stops = [];
});

/** Like any ReadableStream, it drops what has not been read once it fails. */
function replyBody() {
  const chunks: Uint8Array[] = [];
  let end: 'done' | Error | undefined;
  let wake = (): void => {};
  return {
    add: (chunk: Uint8Array) => (chunks.push(chunk), wake()),
    close: (reason: 'done' | Error) => ((end ??= reason), wake()),
    getReader: () => ({
      async cancel() {
        chunks.length = 0;
        end ??= 'done';
        wake();
      },
      async read() {
        while (chunks.length === 0 && !end)
          await new Promise<void>((resolve) => (wake = resolve));
        if (end instanceof Error) throw end;
        return { done: chunks.length === 0, value: chunks.shift() };
      },
    }),
  };
}

/** Both platforms unpack by themselves. Android then drops the headers that told of it. */
function unpacked(response: IncomingMessage): Readable {
  if (response.headers['content-encoding'] !== 'gzip') return response;
  if (!isIos) {
    delete response.headers['content-encoding'];
    delete response.headers['content-length'];
  }
  return pipeline(response, createGunzip(), () => {});
}

/** Expo's streaming fetch, for GET, over real HTTP and through the faults of `network`. */
export function fetch(
  url: string,
  init: { headers: Record<string, string>; signal: AbortSignal },
) {
  const headers = Object.fromEntries(
    Object.entries(init.headers).map(([name, value]) => [
      name.toLowerCase(),
      value,
    ]),
  );
  const path = new URL(url).pathname;
  const sent: SentRequest = {
    method: 'GET',
    url,
    path,
    headers,
    body: Buffer.alloc(0),
  };
  const body = replyBody();
  const hangUp = new AbortController();

  return new Promise((resolve, reject) => {
    function finish(reason: 'done' | Error): void {
      network.inFlight.delete(fail);
      hangUp.abort();
      body.close(reason);
      reject(reason);
    }
    const fail = (): void => finish(new Error('fetch failed'));
    function answer(status: number, replyHeaders: object): void {
      Object.assign(sent, { status, replyBytes: 0 });
      resolve({
        status,
        ok: status < 300,
        body,
        headers: { get: (name) => replyHeaders[name] ?? null },
      });
    }

    function transmit(): void {
      const outgoing = httpRequest(
        url,
        { headers: { 'accept-encoding': 'gzip', ...headers }, agent: false },
        (response) => {
          const incoming = unpacked(response);
          const at = streams.stops.findIndex((stop) => stop.path.test(path));
          const [stop] = at < 0 ? [] : streams.stops.splice(at, 1);
          answer(response.statusCode!, response.headers);
          if (stop?.then === 'cut_unread') {
            // Android then gives what it had as the whole body. iOS's stream stays open, deaf to the signal.
            init.signal.removeEventListener('abort', fail);
            network.inFlight.delete(fail);
            incoming.once('data', (chunk: Buffer) => {
              incoming.destroy();
              if (isIos) return;
              body.add(new Uint8Array(chunk.subarray(0, stop.afterBytes)));
              body.close('done');
            });
            return;
          }
          incoming.on('error', fail).on('end', () => stop || finish('done'));
          incoming.on('data', (chunk: Buffer) => {
            const allowed = chunk.subarray(
              0,
              (stop?.afterBytes ?? Infinity) - sent.replyBytes!,
            );
            sent.replyBytes! += allowed.length;
            if (allowed.length > 0) body.add(new Uint8Array(allowed));
            if (stop?.then === 'cut' && sent.replyBytes === stop.afterBytes)
              setTimeout(fail);
          });
        },
      );
      hangUp.signal.addEventListener('abort', () => outgoing.destroy());
      outgoing.on('error', fail).end();
    }

    if (init.signal.aborted) return fail();
    network.requests.push(sent);
    network.inFlight.add(fail);
    init.signal.addEventListener('abort', fail);
    void Promise.resolve(
      network.up ? network.intercept?.(sent) : 'lose_request',
    ).then((fault) => {
      if (hangUp.signal.aborted || fault === 'hang') return;
      if (fault === undefined && network.up) return transmit();
      if (typeof fault !== 'object') return fail();
      answer(fault.status, fault.headers ?? {});
      const text =
        typeof fault.body === 'object'
          ? JSON.stringify(fault.body)
          : (fault.body ?? '');
      body.add(new Uint8Array(Buffer.from(text)));
      finish('done');
    });
  });
}
