import {
  all,
  call,
  put,
  select,
  takeEvery,
  type SagaGenerator,
} from 'typed-redux-saga';
import { discardPartial } from '../../api/transport/download';
import { bestEffort } from '../../helpers/bestEffort';
import {
  listFiles,
  readText,
  removeFile,
  writeFile,
} from '../../helpers/storage/files';
import { ownerFolder } from '../../helpers/storage/storagePaths';
import type { AppState } from '../../reducers';
import { accountChanged } from '../../reducers/device';
import {
  downloadChanged,
  downloadsRestored,
  type DownloadJob,
  type Downloads,
  type StoredDownload,
} from '../../reducers/downloads';
import { waitForState } from './waitForState';

const folderOf = (accountId: string | null): string =>
  `${ownerFolder(accountId)}/downloads`;

const recordOf = ({ id, accountId }: DownloadJob): string =>
  `${folderOf(accountId ?? null)}/${id.replace(/[^\w-]/g, '_')}.json`;

async function readRecords(
  accountId: string | null,
): Promise<StoredDownload[]> {
  const folder = folderOf(accountId);
  const texts = await Promise.all(
    (await listFiles(folder)).map(({ name }) => readText(`${folder}/${name}`)),
  );
  return texts.flatMap((text) =>
    text ? (JSON.parse(text) as StoredDownload) : [],
  );
}

function* restore(accountId: string | null): SagaGenerator<void> {
  const stored = yield* call(() => readRecords(accountId).catch(() => []));
  const current = yield* select(({ device }: AppState) => device.accountId);
  if (accountId === null || accountId === current)
    yield* put(downloadsRestored(stored));
}

async function writeChanges(
  before: Downloads,
  { downloads, device }: AppState,
): Promise<void> {
  for (const { job, saved } of Object.values(downloads)) {
    const old = before[job.id];
    if (old?.job !== job || old.saved !== saved)
      await bestEffort(
        writeFile(recordOf(job), JSON.stringify({ job, saved })),
      );
  }
  for (const { job } of Object.values(before)) {
    const successor = downloads[job.id]?.job;
    // An account whose session has ended keeps its jobs for its return.
    const away = job.accountId && job.accountId !== device.accountId;
    if (successor === job || away) continue;
    if (!successor) await bestEffort(removeFile(recordOf(job)));
    const wanted = new Set(
      Object.values(downloads).flatMap((other) =>
        other.job.files.map((file) => file.sha256),
      ),
    );
    for (const file of job.files)
      if (!wanted.has(file.sha256)) void bestEffort(discardPartial(file));
  }
}

function* keepOnDevice(): SagaGenerator<void> {
  for (let written: Downloads = {}; ;) {
    const state = yield* waitForState(
      (now) => now.downloads !== written && now,
    );
    yield* call(writeChanges, written, state);
    written = state.downloads;
  }
}

function* showWaitsForWifi(): SagaGenerator<void> {
  for (;;) {
    const { id, status } = yield* waitForState(({ downloads, device }) => {
      for (const { job, status: shown } of Object.values(downloads)) {
        const needsWifi = job.wifiOnly && !device.wifi;
        if (shown !== 'failed' && needsWifi !== (shown === 'waiting_for_wifi'))
          return {
            id: job.id,
            status: needsWifi
              ? ('waiting_for_wifi' as const)
              : ('waiting' as const),
          };
      }
      return undefined;
    });
    yield* put(downloadChanged({ id, status }));
  }
}

/** Keeps every kind's jobs across restarts. Each feature runs its own with `runDownloads`. */
export function* downloadsSaga(): SagaGenerator<void> {
  yield* takeEvery(accountChanged, function* ({ payload }) {
    if (payload !== null) yield* restore(payload);
  });
  yield* all([call(restore, null), call(keepOnDevice), call(showWaitsForWifi)]);
}
