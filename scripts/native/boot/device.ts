import type { Point } from '@hunting/core/geometry';

export type Platform = 'android' | 'ios';

/** What the phone holds and can reach when the app starts. */
export interface Device {
  platform: Platform;
  /** The rows of AsyncStorage. */
  values: Map<string, string>;
  keychain?: { username: string; password: string };
  position?: Point;
  /** The server's JSON, by path. Any other request fails as with no signal. */
  replies: Record<string, unknown>;
}

/** What a stand-in may ask of the app's engine. */
export interface Engine {
  emit: (event: string, payload: unknown) => void;
  /** Runs in a later turn, as the answer of a native module does. */
  soon: (work: () => void) => void;
}

const nothing = async (): Promise<void> => undefined;

/** A native module whose other methods do nothing. */
export function standIn<Members extends object>(members: Members): Members {
  return new Proxy(members, {
    get: (target, name) => Reflect.get(target, name) ?? nothing,
  });
}
