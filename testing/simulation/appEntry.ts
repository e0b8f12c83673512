export { startRuntime } from '../../app/src/context/runtime';
export { writeFile } from '../../app/src/helpers/storage/files';
export { unsentPhotoPath } from '../../app/src/helpers/storage/storagePaths';
export { enqueue } from '../../app/src/sagas/uploads';
