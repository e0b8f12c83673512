import type { ReactElement, ReactNode, RefObject } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ZoomButtons } from '../../../components/map/MapButtons';
import type { MapViewHandle } from '../../../components/map/MapView';
import {
  Icon,
  IconButton,
  type IconName,
  Text,
  Touchable,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/data/useAppState';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { styles } from './styles';

export type MapSaving = 'running' | 'stopped' | null;

interface Props {
  map: RefObject<MapViewHandle | null>;
  isFollowing: boolean;
  hasPrompt: boolean;
  saving: MapSaving;
  onFollow: (isFollowing: boolean) => void;
  onFitGround?: () => void;
  onLayers: () => void;
  onFilter: () => void;
  /** Stands above the row, beside the zoom buttons. */
  children?: ReactNode;
}

const words = strings.map;
/** The zoom buttons go first when the window is short: on its side, or on a small phone while a prompt shows. */
const LEAST_HEIGHT_TO_ZOOM = { alone: 480, withPrompt: 700 };
const savingMarks = {
  running: { icon: 'arrow-down', label: strings.basemap.saving },
  stopped: { icon: 'exclamation-thick', label: strings.basemap.heldUp },
} satisfies Record<string, { icon: IconName; label: string }>;

function LayersButton({
  saving,
  onLayers,
}: Pick<Props, 'saving' | 'onLayers'>): ReactElement {
  const mark = saving && savingMarks[saving];
  return (
    <View>
      <IconButton
        variant="floating"
        icon="layers-outline"
        label={words.layers}
        onPress={onLayers}
      />
      {mark && (
        <View
          accessible
          role="img"
          aria-label={mark.label}
          style={[styles.badge, saving === 'running' && styles.calmBadge]}
        >
          <Icon name={mark.icon} size={14} color={colors.onDark} />
        </View>
      )}
    </View>
  );
}

function FilterButton({ onFilter }: Pick<Props, 'onFilter'>): ReactElement {
  const { filter } = strings.markers;
  const count = useAppSelector(
    ({ markers }) => markers.types.length + Number(markers.overdueOnly),
  );
  return (
    <View>
      <IconButton
        variant="floating"
        icon={count > 0 ? 'filter' : 'filter-outline'}
        label={count > 0 ? filter.labelWhileOn(count) : filter.label}
        onPress={onFilter}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text allowFontScaling={false} style={styles.badgeText}>
            {count}
          </Text>
        </View>
      )}
    </View>
  );
}

/** One row under the thumb: what is drawn at the left, where to look at the right. It ends at the speed dial. */
export function Controls({
  map,
  isFollowing,
  hasPrompt,
  saving,
  onFollow,
  onFitGround,
  onLayers,
  onFilter,
  children,
}: Props): ReactElement {
  const hasRoomToZoom =
    useWindowDimensions().height >=
    LEAST_HEIGHT_TO_ZOOM[hasPrompt ? 'withPrompt' : 'alone'];
  return (
    <View style={styles.controls}>
      <View style={styles.aboveRow}>
        <View style={styles.besideZoom}>{children}</View>
        {hasRoomToZoom && <ZoomButtons map={map} />}
      </View>
      <View style={styles.row}>
        <LayersButton saving={saving} onLayers={onLayers} />
        <FilterButton onFilter={onFilter} />
        <View style={styles.rowEnd}>
          {onFitGround && (
            <IconButton
              variant="floating"
              icon="fit-to-screen-outline"
              label={words.fitGround}
              onPress={onFitGround}
            />
          )}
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
        </View>
      </View>
    </View>
  );
}
