import { request as httpRequest, type ClientRequest } from 'node:http';
import { disk } from './disk';
import { network, type CannedReply, type SentRequest } from './network';

type Listener = (event: object) => void;

interface FormPart {
  headers: Record<string, string>;
  string?: string;
  uri?: string;
}

const BOUNDARY = 'a4c1f0e2-boundary';
const CHUNK_BYTES = 16 * 1024;

/** As Android's networking module does, which refuses a file part with no type. */
function multipart(parts: FormPart[]): Buffer {
  const pieces = parts.flatMap(({ headers, string, uri }) => {
    if (uri && !headers['content-type']) {
      throw new Error('Binary FormData part needs a content-type header.');
    }
    const head = Object.entries(headers)
      .map(([name, value]) => `${name}: ${value}\r\n`)
      .join('');
    const content = uri ? disk.read(uri) : (string ?? '');
    return [`--${BOUNDARY}\r\n${head}\r\n`, content, '\r\n'];
  });
  return Buffer.concat(
    [...pieces, `--${BOUNDARY}--\r\n`].map((piece) => Buffer.from(piece)),
  );
}

class ProgressTarget {
  private readonly listeners = new Set<Listener>();

  addEventListener(type: string, listener: Listener): void {
    if (type === 'progress') this.listeners.add(listener);
  }

  removeEventListener(_type: string, listener: Listener): void {
    this.listeners.delete(listener);
  }

  progress(loaded: number, total: number): void {
    const event = { loaded, total, lengthComputable: total > 0 };
    this.listeners.forEach((listener) => listener(event));
  }
}

/** React Native's XMLHttpRequest, over real HTTP and through the faults of `network`. */
export class FakeXMLHttpRequest extends ProgressTarget {
  readonly upload = new ProgressTarget();
  onloadend: (() => void) | null = null;
  onerror: Listener | null = null;
  responseType = '';
  status = 0;
  response: unknown;
  responseText = '';

  private sent!: SentRequest;
  private replyHeaders: object = {};
  private outgoing?: ClientRequest;

  open(method: string, url: string): void {
    const path = new URL(url).pathname;
    this.sent = { method, url, path, headers: {}, body: Buffer.alloc(0) };
  }

  setRequestHeader(name: string, value: string): void {
    this.sent.headers[name.toLowerCase()] = value;
  }

  getAllResponseHeaders(): string {
    return Object.entries(this.replyHeaders)
      .map(([name, value]) => `${name}: ${value}`)
      .join('\r\n');
  }

  send(body: string | { getParts(): FormPart[] } | null): void {
    network.requests.push(this.sent);
    network.inFlight.add(this.fail);
    this.start(body).catch(this.fail);
  }

  abort(): void {
    network.inFlight.delete(this.fail);
    this.outgoing?.destroy();
  }

  private get pending(): boolean {
    return network.inFlight.has(this.fail);
  }

  private readonly fail = (): void => {
    if (!this.pending) return;
    this.abort();
    this.onerror?.({});
  };

  private async start(
    body: string | { getParts(): FormPart[] } | null,
  ): Promise<void> {
    if (body && typeof body === 'object') {
      this.sent.body = multipart(body.getParts());
      this.sent.headers['content-type'] =
        `multipart/form-data; boundary=${BOUNDARY}`;
    } else {
      this.sent.body = Buffer.from(body ?? '');
    }
    const fault = await (network.up
      ? network.intercept?.(this.sent)
      : 'lose_request');
    if (!this.pending || fault === 'hang') return;
    if (fault === 'lose_request' || !network.up) return this.fail();
    if (typeof fault === 'object') return this.answerWith(fault);
    await this.transmit(fault === 'lose_reply');
  }

  private answerWith({ status, headers = {}, body = '' }: CannedReply): void {
    const text = typeof body === 'string' ? body : JSON.stringify(body);
    this.finish(status, headers, Buffer.from(text));
  }

  protected async transmit(loseReply: boolean): Promise<void> {
    const { url, method, headers, body } = this.sent;
    const length = method === 'GET' ? {} : { 'content-length': body.length };
    const outgoing = httpRequest(url, {
      method,
      headers: { ...headers, ...length },
      agent: false,
    });
    this.outgoing = outgoing.on('error', this.fail);
    outgoing.on('response', (incoming) => {
      if (loseReply) return this.fail();
      const chunks: Buffer[] = [];
      let loaded = 0;
      incoming.on('error', this.fail);
      incoming.on('data', (chunk: Buffer) => {
        chunks.push(chunk);
        loaded += chunk.length;
        this.progress(loaded, Number(incoming.headers['content-length'] ?? 0));
      });
      incoming.on('end', () =>
        this.finish(
          incoming.statusCode ?? 0,
          incoming.headers,
          Buffer.concat(chunks),
        ),
      );
    });
    for (let at = 0; at < body.length && this.pending; at += CHUNK_BYTES) {
      const chunk = body.subarray(at, at + CHUNK_BYTES);
      await new Promise((written) => outgoing.write(chunk, written));
      this.upload.progress(at + chunk.length, body.length);
    }
    outgoing.end();
  }

  protected finish(status: number, headers: object, body: Buffer): void {
    if (!network.inFlight.delete(this.fail)) return;
    this.status = this.sent.status = status;
    this.sent.replyBytes = body.length;
    this.replyHeaders = headers;
    if (this.responseType === 'arraybuffer') {
      this.response = new Uint8Array(body).buffer;
    } else {
      this.response = this.responseText = body.toString();
    }
    this.onloadend?.();
  }
}
