import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { TOAST_MS } from '../../../constants/timing';
import { repeatToastShownSince } from '../../../helpers/ui/toast';
import { spacing, tones, type Tone } from '../../../theme';
import { Icon } from '../Icon';
import { toneIcons } from '../Notice';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { styles } from './styles';

function toastIn(tone: Tone): ToastConfig[string] {
  return function ToastCard({ isVisible, text1, text2, hide, props }) {
    if (!isVisible) return null;
    const { onPress }: { onPress?: () => void } = props;
    const look = [styles.toast, { borderLeftColor: tones[tone].text }];
    const content = (
      <>
        <Icon name={toneIcons[tone]} color={tones[tone].text} />
        <View style={styles.texts}>
          <Text variant="strong">{text1}</Text>
          {text2 ? <Text variant="caption">{text2}</Text> : null}
        </View>
      </>
    );
    return onPress ? (
      <Touchable
        style={look}
        onPress={() => {
          hide();
          onPress();
        }}
      >
        {content}
        <Icon name="chevron-right" />
      </Touchable>
    ) : (
      <View role="status" style={[look, styles.passive]}>
        {content}
      </View>
    );
  };
}

const toasts: ToastConfig = {
  success: toastIn('success'),
  info: toastIn('info'),
  error: toastIn('danger'),
};

/**
 * The host mounted last shows the toast: a sheet has its own, or would hide it.
 * It lies over the header's title, clear of Back and of the map's banner. One
 * with no action lets touches through.
 */
export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    const mountedAt = Date.now();
    return () => repeatToastShownSince(mountedAt);
  }, []);
  return (
    <View style={styles.layer}>
      <Toast
        config={toasts}
        topOffset={top + spacing.xs}
        visibilityTime={TOAST_MS}
        swipeable={false}
      />
    </View>
  );
}
