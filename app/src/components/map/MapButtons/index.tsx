import type { Point } from '@hunting/core/geometry';
import type { ReactElement, ReactNode, RefObject } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../../constants/icons';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import type { MapViewHandle } from '../MapView';
import { Icon, IconButton } from '../../ui';
import { styles } from './styles';

interface ZoomProps {
  map: RefObject<MapViewHandle | null>;
}

/** A pinch is hard in gloves. */
export function ZoomButtons({ map }: ZoomProps): ReactElement {
  return (
    <View style={styles.zoom}>
      <IconButton
        variant="tonal"
        icon="plus"
        label={strings.map.zoomIn}
        onPress={() => map.current?.zoomBy(1)}
        style={styles.zoomButton}
      />
      <View style={styles.divider} />
      <IconButton
        variant="tonal"
        icon="minus"
        label={strings.map.zoomOut}
        onPress={() => map.current?.zoomBy(-1)}
        style={styles.zoomButton}
      />
    </View>
  );
}

interface Props extends ZoomProps {
  /** A sight in the middle of the map and a button that picks it, which is more exact than a finger. */
  aim?: { icon: IconName; label: string; onPick: (point: Point) => void };
  /** Further buttons, below the others. */
  children?: ReactNode;
}

/** The column at a map's top right. Put it after the `MapView`, in the same parent. */
export function MapButtons({ map, aim, children }: Props): ReactElement {
  return (
    <>
      {aim && (
        <View style={styles.sight}>
          <Icon name="plus" size={22} color={colors.black} />
        </View>
      )}
      <View style={styles.column}>
        <ZoomButtons map={map} />
        {aim && (
          <IconButton
            variant="floating"
            icon={aim.icon}
            label={aim.label}
            onPress={() => {
              const middle = map.current?.middle();
              if (middle) aim.onPick(middle);
            }}
          />
        )}
        {children}
      </View>
    </>
  );
}
