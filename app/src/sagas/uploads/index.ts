export { discardUnsent, retryUnsent } from './decisions';
export { enqueue } from './enqueue';
export { uploadsSaga } from './sender';
