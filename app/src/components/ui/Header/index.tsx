import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../../i18n';
import { IconButton } from '../IconButton';
import { Logo } from '../Logo';
import { Text } from '../Text';
import { styles } from './styles';

interface Props {
  title: string;
  /** A control that takes the title's place. */
  titleControl?: ReactNode;
  onBack?: () => void;
  /** `IconButton`s of the `header` variant. */
  actions?: ReactNode;
}

export function Header({
  title,
  titleControl,
  onBack,
  actions,
}: Props): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.band,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View style={styles.row}>
        {onBack ? (
          <IconButton
            variant="header"
            icon="arrow-left"
            label={strings.common.back}
            onPress={onBack}
          />
        ) : (
          <View style={styles.logo}>
            <Logo size={38} />
          </View>
        )}
        {titleControl ? (
          <View style={styles.titleControl}>{titleControl}</View>
        ) : (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        {actions}
      </View>
    </View>
  );
}
