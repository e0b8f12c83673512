import { SIGNED_OUT_CODE } from '@hunting/core/api';
import {
  CAPTIVE_PORTAL,
  type Fault,
  type SentRequest,
} from '../../app/__mocks__/device/network';
import type { Phone } from './phone';

const FAULTS = {
  delivered: undefined,
  'lost request': 'lose_request',
  'lost reply': 'lose_reply',
  // The app gives up on it, and it reaches the server some time afterwards.
  'late request': 'hang',
  '5xx': { status: 502, body: 'Bad Gateway' },
  '429': {
    status: 429,
    headers: { 'retry-after': '20' },
    body: { code: 'too_many_requests', message: 'Slow down' },
  },
  'captive portal': CAPTIVE_PORTAL,
  '401': {
    status: 401,
    body: { code: SIGNED_OUT_CODE, message: 'Sign in again' },
  },
} satisfies Record<string, Fault | undefined>;

export type Fate = keyof typeof FAULTS;

/** Holds each of the app's writes until the run has chosen its fate. */
export class Link {
  readonly late: SentRequest[] = [];
  /** A refresh costs the server more than a write, so a guest's is never answered, nor any once this is false. */
  refreshes = true;
  private readonly held: {
    request: SentRequest;
    release: (fault: Fault | undefined) => void;
  }[] = [];

  constructor(phone: Phone) {
    phone.device.network.intercept = (request) => {
      // Each lane keeps its two tokens from run to run.
      if (request.path === '/auth/sign-out') return 'lose_request';
      const isIdle = !request.headers.authorization || !this.refreshes;
      if (request.path === '/changes' && isIdle) return 'hang';
      if (request.method === 'GET') return undefined;
      return new Promise((release) => this.held.push({ request, release }));
    };
  }

  get isHolding(): boolean {
    return this.held.length > 0;
  }

  get next(): SentRequest | undefined {
    return this.held[0]?.request;
  }

  release(fate: Fate): void {
    const next = this.held.shift();
    if (next && fate === 'late request') this.late.push(next.request);
    next?.release(FAULTS[fate]);
  }
}
