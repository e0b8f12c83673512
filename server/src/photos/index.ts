export { photoRoutes, photoUpload } from './photoRoutes';
export {
  type PhotoOptions,
  preparePhoto,
  type PreparedPhoto,
} from './preparePhoto';
export { storePhoto } from './storePhoto';
