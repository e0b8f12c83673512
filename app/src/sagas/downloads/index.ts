export { downloadsSaga } from './ledger';
export { serveDownloads, type DownloadHandlers } from './worker';
