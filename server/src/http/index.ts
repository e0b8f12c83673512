export { ApiError, invalidInput } from '../errors/ApiError';
export {
  attachAs,
  rangedContent,
  spooledJson,
  storedFile,
} from './fileReplies';
export { listPage } from './listPage';
export { RawJson } from '../database/RawJson';
export { type Route, route, type RouteContext, type Upload } from './route';
