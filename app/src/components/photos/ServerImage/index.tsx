import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { Icon } from '../../ui';
import { styles } from './styles';
import { useImageSource, type ImageOptions } from './useImageSource';

interface Props extends ImageOptions {
  /** A path of our API. A changed image must have a new one. */
  path: string;
  /** Leave it out for decoration, or inside a button that has its own. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Gives the size. */
  style?: StyleProp<ViewStyle>;
  /** Shown when the image cannot be had. */
  fallback?: ReactNode;
  /** Shown while it loads, and in place of `fallback`. */
  placeholder?: ReactNode;
}

/** An image behind the bearer token. Once shown, it shows offline too. */
export function ServerImage({
  path,
  label,
  fit = 'cover',
  style,
  fallback = <Icon name="image-off-outline" color={colors.muted} />,
  placeholder,
  ...options
}: Props): ReactElement {
  const { source, failed, onError } = useImageSource(path, options);
  const shown = source && !failed;
  const description =
    label === undefined
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'img',
          'aria-label': failed ? strings.photos.unavailableLabel(label) : label,
        } as const);
  return (
    <View
      {...description}
      style={[styles.frame, !shown && styles.blank, style]}
    >
      {shown && (
        <Image
          testID="server-image"
          accessibilityLabel=""
          source={source}
          recyclingKey={path}
          contentFit={fit}
          // The library's disk cache would outlive a sign-out.
          cachePolicy="memory"
          onError={onError}
          style={styles.image}
        />
      )}
      {!shown && (placeholder ?? (failed && fallback))}
    </View>
  );
}
