import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { areaStyles, type ShapeStyle, zoneStyles } from '../../theme/mapColors';

const styleOf = { ...zoneStyles, ground: areaStyles.ground };

/** A shape as the map draws it. It is decoration: name the kind in text beside it. */
export function ZoneSwatch({
  kind,
}: {
  kind: keyof typeof styleOf;
}): ReactElement {
  const { stroke, width, fill, dashes }: ShapeStyle = styleOf[kind];
  return (
    <Svg width={48} height={30} aria-hidden>
      <Rect
        x={2}
        y={2}
        width={44}
        height={26}
        rx={5}
        fill={fill}
        stroke={stroke}
        strokeWidth={width}
        strokeDasharray={dashes}
      />
    </Svg>
  );
}
