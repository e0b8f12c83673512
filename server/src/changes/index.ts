export type { ChangeList } from './ChangeList';
export { changesRoute } from './changesRoute';
export { beginRun, forgetOldChanges } from './upkeep';
