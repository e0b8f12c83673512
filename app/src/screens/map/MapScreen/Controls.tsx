import { type ReactElement, type RefObject, useState } from 'react';
import { View } from 'react-native';
import { ZoomButtons } from '../../../components/map/MapButtons';
import type { MapViewHandle } from '../../../components/map/MapView';
import { Icon, IconButton, Text, Touchable } from '../../../components/ui';
import { strings } from '../../../i18n';
import { colors, sizes, spacing } from '../../../theme';
import { LARGEST_TEXT, styles } from './styles';

interface ControlsProps {
  map: RefObject<MapViewHandle | null>;
  isFollowing: boolean;
  onFollow: (isFollowing: boolean) => void;
  onFitGround?: () => void;
  onLayers: () => void;
}

const words = strings.map;
const COLUMN_HEIGHT = 5 * sizes.target + 3 * spacing.sm;

/** The zoom buttons go first when height is short. */
export function Controls({
  map,
  isFollowing,
  onFollow,
  onFitGround,
  onLayers,
}: ControlsProps): ReactElement {
  const [hasRoomToZoom, setRoomToZoom] = useState(true);
  return (
    <View
      style={styles.controls}
      onLayout={({ nativeEvent }) =>
        setRoomToZoom(nativeEvent.layout.height >= COLUMN_HEIGHT)
      }
    >
      <Touchable
        role="switch"
        aria-label={words.followMe}
        aria-checked={isFollowing}
        onDark={isFollowing}
        onPress={() => onFollow(!isFollowing)}
        style={[styles.follow, isFollowing && styles.following]}
      >
        <Icon
          name={isFollowing ? 'crosshairs-gps' : 'crosshairs'}
          color={isFollowing ? colors.onDark : colors.indigo}
        />
      </Touchable>
      {onFitGround && (
        <IconButton
          variant="floating"
          icon="fit-to-screen-outline"
          label={words.fitGround}
          onPress={onFitGround}
        />
      )}
      {hasRoomToZoom && <ZoomButtons map={map} />}
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={words.layers}
        onPress={onLayers}
      />
    </View>
  );
}

export function GroundButton({
  name,
  onPress,
}: {
  name?: string;
  onPress: () => void;
}): ReactElement {
  const ink = name === undefined ? colors.onDark : colors.indigo;
  return (
    <Touchable
      aria-label={
        name === undefined ? words.chooseGround : words.changeGround(name)
      }
      onDark={name === undefined}
      onPress={onPress}
      style={[styles.ground, name === undefined && styles.groundWanted]}
    >
      <Icon name="vector-polygon" color={ink} />
      <Text
        variant="strong"
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT}
        style={[styles.shrink, { color: ink }]}
      >
        {name ?? words.chooseGround}
      </Text>
      <Icon name="chevron-up" color={ink} />
    </Touchable>
  );
}
