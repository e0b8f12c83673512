export { keptLists } from '../../app/src/api/resources/keptLists';
export { readCached } from '../../app/src/api/storage/cache';
export { refreshChanges } from '../../app/src/api/storage/changes';
export { runInBackground } from '../../app/src/context/backgroundRun';
export { startRuntime } from '../../app/src/context/runtime';
export { writeFile } from '../../app/src/helpers/storage/files';
export { unsentPhotoPath } from '../../app/src/helpers/storage/storagePaths';
export { overlay } from '../../app/src/reducers/uploads/overlay';
export {
  canBeSentAgain,
  needsOwner,
  unsentRecordsOf,
} from '../../app/src/reducers/uploads/unsentState';
export {
  enqueue,
  giveUp,
  keepAsNew,
  outcomeOf,
  retryUnsent,
} from '../../app/src/sagas/uploads';
export { uploadKinds } from '../../app/src/sagas/uploads/kinds';
