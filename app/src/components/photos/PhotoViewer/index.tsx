import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { ServerImage } from '../ServerImage';
import { Icon, IconButton, Row, Text } from '../../ui';
import { styles } from './styles';
import { Zoomable } from './Zoomable';

interface Props {
  paths: readonly string[];
  /** Null while closed. */
  index: number | null;
  onChange: (index: number | null) => void;
  keep?: boolean;
}

const unavailable = (
  <>
    <Icon name="image-off-outline" size={48} color={colors.onDark} />
    <Text variant="strong" centered style={styles.text}>
      {strings.photos.unavailable}
    </Text>
    <Text centered style={styles.text}>
      {strings.photos.unavailableHint}
    </Text>
  </>
);

export function PhotoViewer({
  paths,
  index,
  onChange,
  keep,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  const path = index === null ? undefined : paths[index];
  if (index === null || path === undefined) return null;

  const title = strings.photos.numbered(index + 1, paths.length);
  const close = (): void => onChange(null);
  const turn = (step: number): void => {
    if (paths[index + step]) onChange(index + step);
  };
  return (
    <Modal
      aria-label={title}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <GestureHandlerRootView
        style={[
          styles.viewer,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Row justify="space-between" style={styles.bar}>
          <Text role="heading" variant="title" style={styles.text}>
            {title}
          </Text>
          <IconButton
            variant="header"
            icon="close"
            label={strings.common.close}
            onPress={close}
          />
        </Row>
        <Zoomable key={path} onSwipe={turn}>
          <ServerImage
            path={path}
            label={title}
            keep={keep}
            fit="contain"
            fallback={unavailable}
            style={styles.photo}
          />
        </Zoomable>
        <Row justify="space-between" style={styles.bar}>
          {paths.length > 1 && (
            <>
              <IconButton
                variant="header"
                icon="chevron-left"
                label={strings.photos.previous}
                disabled={index === 0}
                onPress={() => turn(-1)}
              />
              <IconButton
                variant="header"
                icon="chevron-right"
                label={strings.photos.next}
                disabled={index === paths.length - 1}
                onPress={() => turn(1)}
              />
            </>
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}
