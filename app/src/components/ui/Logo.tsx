import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { colors } from '../../theme';

const SHIELD = 'M50 4 88 15v35c0 23-16 38-38 47C28 88 12 73 12 50V15Z';
/** The right half of the stag: the left is its mirror image. */
const ANTLER = 'M54 48c10-4 18-12 18-26M60 45c-3-5-4-10-3-15M67 39c-3-5-4-10-3-16M69 36c4-1 8-3 10-7';
const HEAD = 'M49.8 47H55l4 4c4-3 9-3 14-2-2 6-7 9-13 9-1 8-4 13-5 20-1 3-3 4-5.2 4Z';

function HalfStag(): ReactElement {
  return (
    <>
      <Path d={ANTLER} stroke={colors.indigo} strokeWidth={3.6} strokeLinecap="round" fill="none" />
      <Path d={HEAD} fill={colors.indigo} />
    </>
  );
}

/** A stag on a white shield, for the indigo grounds. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={SHIELD} fill={colors.onDark} />
        <HalfStag />
        <G transform="translate(100 0) scale(-1 1)">
          <HalfStag />
        </G>
      </Svg>
    </View>
  );
}
