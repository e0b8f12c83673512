import { createSignal } from '../../../helpers/signal';

// An answer of `GET /changes` and the answer to a write can overtake each other, and neither says
// which is newer. This tells the refresh of which records it must not be sure.

/** With no `ids`, any record of the list. */
interface Written {
  list: string;
  ids?: ReadonlySet<string>;
}

const underWay = new Set<Written>();
const acknowledged = createSignal<Written>();

/** Emits as each write ends, well or badly. */
export const writeEnded = createSignal();

const names = (writes: Iterable<Written>, list: string, id: string): boolean =>
  [...writes].some((each) => each.list === list && (each.ids?.has(id) ?? true));

export function isWriting(): boolean {
  return underWay.size > 0;
}

export function noteWritten(list: string, ids?: string[]): void {
  acknowledged.emit({ list, ids: ids && new Set(ids) });
}

/** Wraps a write from its request until its answer is in the cache. */
export async function whileWriting<Result>(
  { name }: { name: string },
  ids: string[] | undefined,
  write: () => Promise<Result>,
): Promise<Result> {
  const written = { list: name, ids: ids && new Set(ids) };
  underWay.add(written);
  try {
    return await write();
  } finally {
    underWay.delete(written);
    acknowledged.emit(written);
    writeEnded.emit();
  }
}

export interface WriteWatch {
  /** False in the usual case, in which the other two need not be asked. */
  touches(list: string): boolean;
  wasWritten(list: string, id: string): boolean;
  isBeingWritten(list: string, id: string): boolean;
  stop(): void;
}

/** Of the writes from now on. */
export function watchWrites(): WriteWatch {
  const since: Written[] = [];
  return {
    touches: (list) =>
      [...since, ...underWay].some((each) => each.list === list),
    wasWritten: (list, id) => names(since, list, id),
    isBeingWritten: (list, id) => names(underWay, list, id),
    stop: acknowledged.listen((written) => since.push(written)),
  };
}
