import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const show =
  (type: 'success' | 'info' | 'error') =>
  (title: string, detail?: string): void => {
    Toast.show({ type, text1: title, text2: detail });
    AccessibilityInfo.announceForAccessibility([title, detail].join(' '));
  };

export const toast = {
  success: show('success'),
  info: show('info'),
  error: show('error'),
};
