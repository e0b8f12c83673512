export {
  attachAs,
  rangedContent,
  spooledJson,
  storedFile,
  storedText,
} from './fileReplies';
export { listPage, ON_SCROLL } from './listPage';
export { listRoute } from './listRoute';
export { RawJson } from '../database/RawJson';
export { type Route, route, type RouteContext, type Upload } from './route';
