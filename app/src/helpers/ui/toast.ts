import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { TOAST_MS } from '../../constants/timing';

let latest: { params: ToastShowParams; shownAt: number } | undefined;

const show =
  (type: 'success' | 'info' | 'error') =>
  (title: string, detail?: string, onPress?: () => void): void => {
    latest = {
      params: { type, text1: title, text2: detail, props: { onPress } },
      shownAt: Date.now(),
    };
    Toast.show(latest.params);
    AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
  };

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
};

/** Shows again a toast that a closing sheet took with it. */
export function repeatToastShownSince(time: number): void {
  const recently = Math.max(time, Date.now() - TOAST_MS);
  if (latest && latest.shownAt >= recently) Toast.show(latest.params);
}
