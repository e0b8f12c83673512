export {
  changeCached,
  readCached,
  refreshCached,
  rereadCached,
} from './localCache';
export {
  changeRow,
  removeRow,
  saveRecord,
  saveRows,
  type Identified,
} from './rows';
export {
  defineList,
  defineRecord,
  type CachedList,
  type CachedSource,
} from './sources';
