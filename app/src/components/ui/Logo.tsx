import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { logo } from '../../constants/logo';
import { colors } from '../../theme';

function HalfStag(): ReactElement {
  return (
    <>
      <Path
        d={logo.antler}
        stroke={colors.indigo}
        strokeWidth={logo.antlerWidth}
        strokeLinecap="round"
        fill="none"
      />
      <Path d={logo.head} fill={colors.indigo} />
    </>
  );
}

/** A stag on a white shield, for the indigo grounds. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={logo.shield} fill={colors.onDark} />
        <HalfStag />
        <G transform={logo.mirror}>
          <HalfStag />
        </G>
      </Svg>
    </View>
  );
}
