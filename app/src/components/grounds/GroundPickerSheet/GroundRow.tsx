import {
  distanceToBox,
  formatDistance,
  type Point,
} from '@hunting/core/geometry';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { ListedGround } from '../../../hooks/grounds/useGrounds';
import { strings } from '../../../i18n';
import { colors } from '../../../theme';
import { Card, IconButton, MenuRow } from '../../ui';
import { unsentLabel } from '../../../helpers/queue/unsentLabel';
import { styles } from './styles';

interface Props {
  ground: ListedGround;
  from: Point | null;
  chosen: boolean;
  loading: boolean;
  onPress: () => void;
  onEdit: () => void;
}

function detailsOf(
  { registry_code, area_ha, bbox, unsent }: ListedGround,
  from: Point | null,
): string {
  const words = strings.grounds.picker;
  const metres = from && distanceToBox(from, bbox);
  return [
    registry_code,
    strings.grounds.hectares(area_ha),
    metres !== null &&
      (metres === 0 ? words.aroundYou : words.away(formatDistance(metres))),
    unsent && unsentLabel(unsent),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function GroundRow({
  ground,
  from,
  chosen,
  loading,
  onPress,
  onEdit,
}: Props): ReactElement {
  return (
    <Card flush style={[styles.row, chosen && styles.chosen]}>
      <View style={styles.choice}>
        <MenuRow
          label={ground.name}
          description={detailsOf(ground, from)}
          selected={chosen}
          trailing={
            loading ? (
              <ActivityIndicator
                aria-label={strings.common.loading}
                color={colors.primary}
              />
            ) : undefined
          }
          onPress={onPress}
        />
      </View>
      {ground.owner_profile_id !== null && (
        <IconButton
          icon="pencil-outline"
          label={strings.grounds.picker.edit(ground.name)}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
