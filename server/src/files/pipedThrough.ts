import { type Duplex, pipeline, type Readable } from 'node:stream';

/**
 * An error of either stream reaches whoever reads the result, however late they read. With
 * `compose`, an early one ends the process or leaves the reader waiting for ever.
 */
export function pipedThrough(source: Readable, transform: Duplex): Readable {
  const leaveToReader = (): void => undefined;
  // The pipeline stops listening once all is written, which is before a cut file shows.
  return pipeline(source, transform.on('error', leaveToReader), leaveToReader);
}
