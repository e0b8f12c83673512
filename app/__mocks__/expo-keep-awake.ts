import { display } from './device/display';

export async function activateKeepAwakeAsync(tag: string) {
  display.awakeTags.add(tag);
}

export async function deactivateKeepAwake(tag: string) {
  display.awakeTags.delete(tag);
}

/** Expo's development wrapper calls this when the package is installed. */
export function useKeepAwake() {}
