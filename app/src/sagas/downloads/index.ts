export { downloadsSaga } from './storedJobs';
export { runDownloads, type DownloadHandlers } from './worker';
