export { giveUp, keepAsNew, retryUnsent, undoDeletes } from './decisions';
export { enqueue } from './enqueue';
export { outcomeOf, type Outcome } from './outcome';
export { keepOwnRecords } from './replay/keepOwnRecords';
export { uploadsSaga } from './sender';
