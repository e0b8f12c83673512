import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { DownloadFile, DownloadProblem } from '../api/transport/download';
import { accountChanged, type DeviceState } from './device';

export type { DownloadFile, DownloadProblem };

/** Plain JSON: it is written to the device and goes on after a restart. */
export interface DownloadJob<Details = unknown> {
  /** Asking again with the same id replaces the job, and keeps the bytes that it still needs. */
  id: string;
  kind: 'document' | 'documentText' | 'basemap';
  files: DownloadFile[];
  wifiOnly: boolean;
  /** Someone is waiting to see it, so it goes before the others of its kind. */
  urgent?: boolean;
  /** The job runs only while this account is signed in. */
  accountId?: string;
  details: Details;
}

export interface StoredDownload {
  job: DownloadJob;
  /** The `saveAs` of each file that is done with. */
  saved: string[];
}

export interface Download extends StoredDownload {
  /** An `interrupted` job goes on by itself; a `failed` one when it is asked for again. */
  status: 'waiting' | 'waiting_for_wifi' | 'running' | 'interrupted' | 'failed';
  received: number;
  total: number;
  problem?: DownloadProblem;
}

export type Downloads = Record<string, Download>;
type State = { downloads: Downloads; device: DeviceState };

function sizeOfFiles(files: DownloadFile[]): number {
  return files.reduce((sum, file) => sum + file.bytes, 0);
}

function begin({ job, saved }: StoredDownload): Download {
  return {
    job,
    saved,
    status: 'waiting',
    received: sizeOfFiles(
      job.files.filter((file) => saved.includes(file.saveAs)),
    ),
    total: sizeOfFiles(job.files),
  };
}

const slice = createSlice({
  name: 'downloads',
  initialState: {} as Downloads,
  reducers: {
    downloadRequested(state, { payload: job }: PayloadAction<DownloadJob>) {
      state[job.id] = begin({ job, saved: [] });
    },
    downloadCancelled(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
    downloadFinished(state, { payload: job }: PayloadAction<DownloadJob>) {
      delete state[job.id];
    },
    downloadsRestored(state, { payload }: PayloadAction<StoredDownload[]>) {
      for (const stored of payload) state[stored.job.id] ??= begin(stored);
    },
    downloadChanged(
      state,
      {
        payload: { id, ...change },
      }: PayloadAction<{ id: string } & Partial<Omit<Download, 'job'>>>,
    ) {
      const download = state[id];
      if (download) Object.assign(download, change);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(accountChanged, (state, { payload: accountId }) => {
      for (const { job } of Object.values(state))
        if (job.accountId && job.accountId !== accountId) delete state[job.id];
    });
  },
});

export const downloadsReducer = slice.reducer;
export const {
  downloadRequested,
  downloadCancelled,
  downloadFinished,
  downloadsRestored,
  downloadChanged,
} = slice.actions;

export function selectDownload(
  { downloads }: Pick<State, 'downloads'>,
  id: string,
): Download | undefined {
  return downloads[id];
}

/** Why a download is not moving. */
export type HoldUp = DownloadProblem | 'no_wifi' | 'no_signal';

export function selectHoldUp(
  { downloads }: Pick<State, 'downloads'>,
  id: string,
): HoldUp | undefined {
  const download = downloads[id];
  if (!download) return undefined;
  if (download.status === 'failed') return download.problem;
  if (download.status === 'waiting_for_wifi') return 'no_wifi';
  // It also holds up those of its kind that wait their turn.
  const isCut = Object.values(downloads).some(
    ({ job, status }) =>
      job.kind === download.job.kind && status === 'interrupted',
  );
  return isCut ? 'no_signal' : undefined;
}

function mayRun({ job, status }: Download, device: DeviceState): boolean {
  // A background run's time and data are for unsent work.
  if (device.woken && status !== 'running') return false;
  return status !== 'failed' && (device.wifi || !job.wifiOnly);
}

/** One job of a kind runs at a time: the newest urgent one, or else the oldest. */
export function selectNextJob(
  { downloads, device }: State,
  kind: DownloadJob['kind'],
): DownloadJob | undefined {
  const jobs = Object.values(downloads)
    .filter(
      (download) => download.job.kind === kind && mayRun(download, device),
    )
    .map(({ job }) => job);
  return jobs.filter((job) => job.urgent).pop() ?? jobs[0];
}
