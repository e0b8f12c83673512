import {
  all,
  call,
  delay,
  put,
  race,
  select,
  take,
  type SagaGenerator,
} from 'typed-redux-saga';
import { ApiFailure } from '../../api/transport/client';
import { currentAccountId } from '../../api/transport/credentials';
import { downloadFile, DownloadFailure } from '../../api/transport/download';
import type { AppState } from '../../reducers';
import { resumed } from '../../reducers/device';
import {
  downloadChanged,
  downloadFinished,
  selectDownload,
  selectNextJob,
  type DownloadFile,
  type DownloadJob,
  type DownloadProblem,
} from '../../reducers/downloads';
import { waitForState } from './waitForState';

const FILES_AT_ONCE = 3;
const PROGRESS_EVERY_MS = 200;
const FIRST_PAUSE_MS = 1_000;
const LONGEST_PAUSE_MS = 30_000;
const TRIES_ON_A_BUSY_SERVER = 4;

/** Each may be a saga or return a promise, and may run again after a restart. */
export interface DownloadHandlers<Details = unknown> {
  /** The file is verified and in place. It is not fetched again, even if this removes it. */
  fileSaved?: (file: DownloadFile, job: DownloadJob<Details>) => unknown;
  finished?: (job: DownloadJob<Details>) => unknown;
}

type Progress = Map<DownloadFile, number>;

function* savedFiles({ id }: DownloadJob): SagaGenerator<string[]> {
  return (yield* select(selectDownload, id))?.saved ?? [];
}

function* fetchFiles(
  job: DownloadJob,
  handlers: DownloadHandlers,
  progress: Progress,
): SagaGenerator<void> {
  const done = new Set(yield* savedFiles(job));
  for (const file of job.files)
    if (done.has(file.saveAs)) progress.set(file, file.bytes);
  const left = job.files.filter((file) => !done.has(file.saveAs));
  const controller = new AbortController();

  function* lane(): SagaGenerator<void> {
    for (;;) {
      const file = left.shift();
      if (!file) return;
      yield* call(downloadFile, file, {
        // For a public file too, since a busy server serves members first.
        accountId: job.accountId ?? currentAccountId(),
        signal: controller.signal,
        onProgress: (received: number) => void progress.set(file, received),
      });
      if (!handlers.fileSaved) continue;
      yield* call(handlers.fileSaved, file, job);
      done.add(file.saveAs);
      yield* put(downloadChanged({ id: job.id, saved: [...done] }));
    }
  }

  try {
    yield* all(Array.from({ length: FILES_AT_ONCE }, () => call(lane)));
  } finally {
    controller.abort();
  }
}

const sumOf = (progress: Progress): number =>
  [...progress.values()].reduce((sum, bytes) => sum + bytes, 0);

function* reportProgress(
  { id }: DownloadJob,
  progress: Progress,
): SagaGenerator<void> {
  for (;;) {
    yield* delay(PROGRESS_EVERY_MS);
    yield* put(downloadChanged({ id, received: sumOf(progress) }));
  }
}

/** Null when trying again may help. */
function problemOf(error: unknown, tries: number): DownloadProblem | null {
  if (error instanceof DownloadFailure) return error.problem;
  // What is left is the device failing to read or write.
  if (!(error instanceof ApiFailure)) return 'no_space';
  if (error.kind === 'unreachable') return null;
  if (error.kind === 'busy')
    return tries < TRIES_ON_A_BUSY_SERVER ? null : 'server';
  return error.status === 404 || error.status === 410 ? 'gone' : 'refused';
}

function* run(
  job: DownloadJob,
  handlers: DownloadHandlers,
): SagaGenerator<void> {
  const { id } = job;
  const progress: Progress = new Map();
  for (let tries = 1; ; tries++) {
    const before = sumOf(progress);
    yield* put(downloadChanged({ id, status: 'running' }));
    try {
      yield* race([
        call(fetchFiles, job, handlers, progress),
        call(reportProgress, job, progress),
      ]);
      if (handlers.finished) yield* call(handlers.finished, job);
      yield* put(downloadFinished(job));
      return;
    } catch (error) {
      const received = sumOf(progress);
      if (received > before) tries = 1;
      const problem = problemOf(error, tries);
      if (problem) {
        yield* put(downloadChanged({ id, status: 'failed', problem }));
        return;
      }
      yield* put(downloadChanged({ id, status: 'interrupted', received }));
      const pause = Math.min(
        FIRST_PAUSE_MS * 2 ** (tries - 1),
        LONGEST_PAUSE_MS,
      );
      yield* race([delay(pause), take(resumed)]);
    }
  }
}

/** Runs the jobs of one kind, for ever. */
export function* runDownloads<Details = unknown>(
  kind: DownloadJob['kind'],
  handlers: DownloadHandlers<Details>,
): SagaGenerator<void> {
  const next = (state: AppState): DownloadJob | undefined =>
    selectNextJob(state, kind);
  for (;;) {
    const job = yield* waitForState(next);
    yield* race([
      call(waitForState, (state: AppState) => next(state) !== job),
      call(run, job, handlers as DownloadHandlers),
    ]);
    const left = yield* select(selectDownload, job.id);
    if (left?.status === 'running' || left?.status === 'interrupted')
      yield* put(downloadChanged({ id: job.id, status: 'waiting' }));
  }
}
