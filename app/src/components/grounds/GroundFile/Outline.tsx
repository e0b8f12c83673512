import {
  type Boundary,
  boxOf,
  centreOf,
  RADIANS,
  ringsOf,
  simplifyForDrawing,
} from '@hunting/core/geometry';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../theme';
import { styles } from './styles';

const SIZE = 60;
const MARGIN = 5;
const VERTICES = 200;

function pathOf(boundary: Boundary): string {
  const box = boxOf(boundary);
  const { lat, lon } = centreOf(box);
  const squeeze = Math.cos(lat * RADIANS);
  const scale =
    (SIZE - 2 * MARGIN) /
    Math.max((box[2] - box[0]) * squeeze, box[3] - box[1]);
  const place = (offset: number): string =>
    (SIZE / 2 + offset * scale).toFixed(1);
  return ringsOf(simplifyForDrawing(boundary, VERTICES))
    .map(
      (ring) =>
        `M${ring.map(([x, y]) => `${place((x - lon) * squeeze)} ${place(lat - y)}`).join('L')}Z`,
    )
    .join('');
}

/** A ground's shape as a thumbnail. */
export function Outline({ boundary }: { boundary: Boundary }): ReactElement {
  const path = useMemo(() => pathOf(boundary), [boundary]);
  return (
    <View aria-hidden style={styles.outline}>
      <Svg width={SIZE} height={SIZE}>
        <Path
          d={path}
          fill={colors.hillFar}
          fillRule="evenodd"
          stroke={colors.action}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
