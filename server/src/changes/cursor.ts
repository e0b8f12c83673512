import { timingSafeEqual } from 'node:crypto';
import { notificationTopicSchema } from '@hunting/core/notifications';
import type { KeyedHash } from '../secret';

/** The transactions before `next` had ended, except those that were `open`. */
export interface Snapshot {
  next: number;
  open: number[];
}

/** What a caller could see at one moment. Instants are microseconds since 1970. */
export interface Viewpoint {
  snapshot: Snapshot;
  instant: number;
  groups: string[];
  /** The instant from which each topic of notifications is heard. */
  topics: Record<string, number>;
}

/** Where a round that takes several pages goes on. */
export interface Bookmark {
  /** What the round started from. A whole load has none. */
  from?: Viewpoint;
  ground?: string;
  part: string;
  after: string;
}

export interface Cursor {
  run: string;
  /** The account and its standing. */
  caller: string;
  /** What the holder has, once any round under way is complete. */
  reached: Viewpoint;
  /** When its page was read, if that was not at `reached`. */
  readAt?: number;
  bookmark?: Bookmark;
}

const SIGNATURE_LENGTH = 16;
const TOPICS = notificationTopicSchema.options;
const UNHEARD = '_';
const AS_BEFORE = '';

const writeNumber = (value: number): string => value.toString(36);
const readNumber = (text: string): number => parseInt(text, 36);

export function writeIds(ids: string[]): string {
  return Buffer.from(ids.join('').replaceAll('-', ''), 'hex').toString(
    'base64url',
  );
}

function readIds(text: string): string[] {
  const hex = Buffer.from(text, 'base64url').toString('hex');
  return [...hex.matchAll(/(.{8})(.{4})(.{4})(.{4})(.{12})/g)].map((groups) =>
    groups.slice(1).join('-'),
  );
}

/** Most people hear every topic from the same instant, which is then written once. */
function writeTopics(topics: Viewpoint['topics']): string[] {
  return TOPICS.map((topic) => topics[topic])
    .map((since) => (since === undefined ? UNHEARD : writeNumber(since)))
    .map((text, at, all) => (text === all[at - 1] ? AS_BEFORE : text));
}

function readTopics(fields: string[]): Viewpoint['topics'] {
  let text = UNHEARD;
  return Object.fromEntries(
    TOPICS.slice(0, fields.length).flatMap((topic, at) => {
      text = fields[at] || text;
      return text === UNHEARD ? [] : [[topic, readNumber(text)]];
    }),
  );
}

function writeViewpoint({
  snapshot: { next, open },
  instant,
  groups,
  topics,
}: Viewpoint): string {
  return [
    [next, ...open.map((id) => next - id)].map(writeNumber).join('-'),
    writeNumber(instant),
    writeIds(groups),
    ...writeTopics(topics),
  ].join('.');
}

function readViewpoint(text: string): Viewpoint {
  const [snapshot = '', instant = '', groups = '', ...topics] = text.split('.');
  const [next = 0, ...behind] = snapshot.split('-').map(readNumber);
  return {
    snapshot: { next, open: behind.map((distance) => next - distance) },
    instant: readNumber(instant),
    groups: readIds(groups),
    topics: readTopics(topics),
  };
}

function signatureOf(keyedHash: KeyedHash, text: string): string {
  return Buffer.from(keyedHash('changes-cursor', text), 'hex')
    .toString('base64url')
    .slice(0, SIGNATURE_LENGTH);
}

/** Short, since it travels both ways in every poll, and safe in an address as it is. */
export function writeCursor(
  keyedHash: KeyedHash,
  { run, caller, reached, readAt, bookmark }: Cursor,
): string {
  const sections = [
    [run, caller, readAt ? writeNumber(readAt) : ''].join('.'),
    writeViewpoint(reached),
  ];
  if (bookmark) {
    const { from, ground, part, after } = bookmark;
    sections.push(
      `${part}.${writeIds(ground ? [after, ground] : [after])}`,
      from ? writeViewpoint(from) : '',
    );
  }
  const text = sections.join('~');
  return signatureOf(keyedHash, text) + text;
}

/** Null for anything that this federation's servers did not write. */
export function readCursor(
  keyedHash: KeyedHash,
  signed: string,
): Cursor | null {
  const text = signed.slice(SIGNATURE_LENGTH);
  const given = Buffer.from(signed.slice(0, SIGNATURE_LENGTH));
  const expected = Buffer.from(signatureOf(keyedHash, text));
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    return null;

  const [origin = '', reached = '', position, from] = text.split('~');
  const [run = '', caller = '', readAt] = origin.split('.');
  const cursor: Cursor = {
    run,
    caller,
    reached: readViewpoint(reached),
    readAt: readAt ? readNumber(readAt) : undefined,
  };
  if (!position) return cursor;
  const [part = '', ids = ''] = position.split('.');
  const [after = '', ground] = readIds(ids);
  return {
    ...cursor,
    bookmark: {
      part,
      after,
      ground,
      from: from ? readViewpoint(from) : undefined,
    },
  };
}
