export { photoRoutes, photoUpload } from './photoRoutes';
export { type PhotoSource, preparePhoto } from './preparePhoto';
export { storePhoto } from './storePhoto';
