export type { PreparedFile } from './RecordKind';
export { recordRoutes } from './recordRoutes';
export { storeFile } from './saveWhole';
