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

/** One write for all the lines of a turn of the event loop: a write costs more than its line. */
function standardOutput(): DestinationStream {
  const output = pino.destination({ sync: true });
  let lines = '';
  function flush(): void {
    if (lines) output.write(lines);
    lines = '';
  }
  process.once('exit', flush);
  return {
    write(line) {
      if (!lines) setImmediate(flush);
      lines += line;
    },
  };
}

export function createLog(
  level = 'info',
  destination = standardOutput(),
): Logger {
  return pino(
    { level, base: null, serializers: { err: describeError } },
    destination,
  );
}
