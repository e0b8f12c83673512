import type { ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../../theme';

interface Props {
  /** Rows of equal length, with `1` for a dark module. */
  rows: string[];
  /** The white margin that a scanner needs, in modules. */
  quietZone: { x: number; y: number };
  maxWidth: number;
  /** Square when left out. */
  height?: number;
  label: string;
}

function darkRuns(rows: string[]): string {
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(/1+/g)].map(
        ({ index, 0: run }) => `M${index} ${y}h${run.length}v1h-${run.length}z`,
      ),
    )
    .join('');
}

export function ModuleGrid({
  rows,
  quietZone,
  maxWidth,
  height,
  label,
}: Props): ReactElement {
  const across = (rows[0]?.length ?? 0) + 2 * quietZone.x;
  const down = rows.length + 2 * quietZone.y;
  // Whole screen pixels to a module: blurred edges are what scanners fail on.
  const ratio = PixelRatio.get();
  const pixels = Math.max(1, Math.floor((maxWidth * ratio) / across));
  const width = Math.min(maxWidth, (pixels * across) / ratio);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width={width}
        height={height ?? width}
        viewBox={`${-quietZone.x} ${-quietZone.y} ${across} ${down}`}
        preserveAspectRatio="none"
      >
        <Rect
          x={-quietZone.x}
          y={-quietZone.y}
          width={across}
          height={down}
          fill={colors.surface}
        />
        <Path d={darkRuns(rows)} fill={colors.black} />
      </Svg>
    </View>
  );
}
