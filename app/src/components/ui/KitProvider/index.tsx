import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TOAST_MS } from '../../../constants/timing';
import { spacing, tones, type Tone } from '../../../theme';
import { paperTheme } from '../../../theme/libraryThemes';
import { Icon } from '../Icon';
import { toneIcons } from '../Notice';
import { ConfirmHost } from '../Sheet/confirm';
import { Text } from '../Text';
import { styles } from './styles';

const BELOW_HEADER = 60 + spacing.sm;

function toastIn(tone: Tone): ToastConfig[string] {
  return function ToastCard({ isVisible, text1, text2 }) {
    if (!isVisible) return null;
    return (
      <View role="status" style={[styles.toast, { borderLeftColor: tones[tone].text }]}>
        <Icon name={toneIcons[tone]} color={tones[tone].text} />
        <View style={styles.texts}>
          <Text variant="strong">{text1}</Text>
          {text2 ? <Text variant="caption">{text2}</Text> : null}
        </View>
      </View>
    );
  };
}

const toasts: ToastConfig = {
  success: toastIn('success'),
  info: toastIn('info'),
  error: toastIn('danger'),
};

/** The theme, and the places where questions and toasts appear. */
export function KitProvider({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <PaperProvider theme={paperTheme}>
      <ConfirmHost />
      {children}
      {/* A toast lets touches through, so that it never blocks the next tap. */}
      <View style={styles.layer}>
        <Toast config={toasts} topOffset={top + BELOW_HEADER} visibilityTime={TOAST_MS} swipeable={false} />
      </View>
    </PaperProvider>
  );
}
