import { AppState } from 'react-native';

export function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** Ignores iOS's `inactive`, which every system dialog causes. Returns the way to stop. */
export function watchForeground(
  listener: (inForeground: boolean) => void,
): () => void {
  let last = isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'inactive' || (state === 'active') === last) return;
    last = state === 'active';
    listener(last);
  });
  return () => subscription.remove();
}
