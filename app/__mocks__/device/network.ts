export type ConnectionType = 'wifi' | 'cellular' | 'none';

export interface SentRequest {
  method: string;
  url: string;
  /** Without the query. */
  path: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  body: Buffer;
  /** Set once the reply has reached the app. */
  status?: number;
  replyBytes?: number;
}

export interface CannedReply {
  status: number;
  headers?: Record<string, string>;
  body?: string | object;
}

/** `lose_reply` lets the server act first; `hang` never answers; a reply stands in for the server's. */
export type Fault = 'lose_request' | 'lose_reply' | 'hang' | CannedReply;

export const CAPTIVE_PORTAL: CannedReply = {
  status: 200,
  headers: { 'content-type': 'text/html' },
  body: '<html><body>Sign in to this network</body></html>',
};

type Interceptor = (
  request: SentRequest,
) => Fault | undefined | Promise<Fault | undefined>;

/** The phone's link, under the fakes of XMLHttpRequest and NetInfo. */
class Network {
  /** Whether requests get through. */
  up = true;
  /** What NetInfo says, which may be wrong. */
  reported: ConnectionType = 'wifi';
  /** The server's address, as the app is configured with it. */
  apiUrl = '';
  /** Every request that the app has made, oldest first. */
  requests: SentRequest[] = [];
  /** Decides each request's fate. It may wait, to hold the request back. */
  intercept: Interceptor | null = null;
  readonly listeners = new Set<() => void>();
  /** Each cuts one exchange in flight. */
  readonly inFlight = new Set<() => void>();

  report(type: ConnectionType): void {
    this.reported = type;
    [...this.listeners].forEach((listener) => listener());
  }

  goOffline(): void {
    this.up = false;
    this.cut();
    this.report('none');
  }

  goOnline(type: ConnectionType = 'wifi'): void {
    this.up = true;
    this.report(type);
  }

  cut(): void {
    [...this.inFlight].forEach((cut) => cut());
  }

  /** Such as `POST /markers`, of everything but reads. */
  writes(): string[] {
    return this.requests
      .filter(({ method }) => method !== 'GET')
      .map(({ method, path }) => `${method} ${path}`);
  }

  reset(): void {
    this.up = true;
    this.reported = 'wifi';
    this.requests = [];
    this.intercept = null;
  }
}

export const network = new Network();
