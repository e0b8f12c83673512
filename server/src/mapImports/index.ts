export { type FileOrder, MAP_FILE, WORKER_LIMITS } from './orders';
export { placeInTerritory, progressColumns } from './queries';
export { type ImportKind, startImport } from './startImport';
