import type { ErrorEvent, Exception } from '@sentry/react-native';

const LONGEST_MESSAGE = 500;

// Every position, national ID, code and date has a digit, and every address an @.
// A token may have neither, but no word is that long.
const PRIVATE_WORD = /[\d@]|%40|[\w-]{30}/;

function scrubText(text: string): string {
  return text
    .replace(/[^\s,;()[\]{}]+/g, (word) =>
      PRIVATE_WORD.test(word) ? '[hidden]' : word,
    )
    .slice(0, LONGEST_MESSAGE);
}

function scrubException({
  type,
  value,
  mechanism,
  stacktrace,
}: Exception): Exception {
  return {
    type,
    value: value && scrubText(value),
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: {
      // A message of several lines can be parsed as frames: real ones name a script.
      frames: stacktrace?.frames
        ?.filter(({ filename = '' }) => /\.(\w*bundle|[jt]sx?)$/.test(filename))
        .map((frame) => ({
          function: frame.function,
          filename: frame.filename,
          lineno: frame.lineno,
          colno: frame.colno,
          in_app: frame.in_app,
        })),
    },
  };
}

/** Builds the report from what may leave the phone, so that whatever else is added never does. */
export function scrubReport(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: { os: event.tags?.os },
    message: event.message && scrubText(event.message),
    exception: { values: event.exception?.values?.map(scrubException) },
  };
}
