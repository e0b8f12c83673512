import { type DestinationStream, type Logger, pino } from 'pino';

/** Messages of database and mail errors quote users' values, so only codes and frames are kept. */
function describeError(error: Error & { code?: unknown }): object {
  return {
    type: error.constructor.name,
    code: error.code,
    frames: error.stack
      ?.split('\n')
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  };
}

export function createLog(
  level = 'info',
  destination: DestinationStream = pino.destination({ sync: true }),
): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError } },
    destination,
  );
}
