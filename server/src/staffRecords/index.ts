export type { RecordKind } from './RecordKind';
export { type PreparedFile, storeFile } from './recordFile';
export { recordRoutes } from './recordRoutes';
