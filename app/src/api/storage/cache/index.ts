export { fetchAgain } from './fetched';
export { isStoredWhole, rereadCached, storeShown } from './lists';
export { readCached } from './localCache';
export { whileWriting } from './ownWrites';
export {
  changeCached,
  changeRow,
  removeRow,
  saveRecord,
  saveRows,
  type Identified,
} from './rows';
export {
  defineList,
  defineRecord,
  defineStaffList,
  type CachedList,
  type CachedSource,
  type FetchedSource,
} from './sources';
