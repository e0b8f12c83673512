export { photoRoutes, photoUpload } from './photoRoutes';
export { preparePhoto } from './preparePhoto';
export { storePhoto } from './storePhoto';
