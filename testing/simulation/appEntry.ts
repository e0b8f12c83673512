export { startRuntime } from '../../app/src/context/runtime';
export { writeFile } from '../../app/src/helpers/files';
export { unsentPhotoPath } from '../../app/src/helpers/storagePaths';
export { enqueue } from '../../app/src/sagas/uploads';
