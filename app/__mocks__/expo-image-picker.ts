import { Platform } from 'react-native';
import { camera, type Shot } from './device/camera';

function permission(granted: boolean) {
  return {
    granted,
    status: granted ? 'granted' : 'denied',
    canAskAgain: granted,
  };
}

function resultOf(shots: Shot[]) {
  return shots.length === 0
    ? { canceled: true, assets: null }
    : { canceled: false, assets: shots.map((shot) => camera.asset(shot)) };
}

function launch(source: string, options, most: number) {
  camera.launches.push({ source, options });
  const shots = camera.next.slice(0, most);
  if (!camera.killsApp) return resultOf(shots);
  camera.pending = shots;
  return new Promise(() => undefined);
}

export async function requestCameraPermissionsAsync() {
  return permission(camera.allowed.camera);
}

export async function requestMediaLibraryPermissionsAsync() {
  return permission(camera.allowed.library);
}

export async function launchCameraAsync(options = {}) {
  if (!camera.allowed.camera) throw new Error('Missing camera permission');
  return launch('camera', options, 1);
}

/** Android's older document picker ignores `selectionLimit`. */
export async function launchImageLibraryAsync(options) {
  const limit = (Platform.OS === 'ios' && options.selectionLimit) || Infinity;
  return launch(
    'library',
    options,
    options.allowsMultipleSelection ? limit : 1,
  );
}

export async function getPendingResultAsync() {
  const { pending } = camera;
  if (Platform.OS !== 'android' || !pending) return null;
  camera.pending = null;
  return resultOf(pending);
}
