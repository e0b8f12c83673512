export { ApiError, invalidInput, notFound } from './ApiError';
export { attachAs, rangedContent, storedFile } from './fileReplies';
export { listPage } from './listPage';
export { RawJson } from './RawJson';
export { type Route, route, type RouteContext, type Upload } from './route';
