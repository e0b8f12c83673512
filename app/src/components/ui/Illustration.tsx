import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

const { indigo, action, amber, pink, surface, tint, hillFar, hillNear } =
  colors;

const subjects = {
  empty: (
    <>
      <Path d="M100 122V42" />
      <Path d="M76 50h46l12 11-12 11H76Z" fill={surface} />
      <Path d="M122 80H80L69 90l11 10h42Z" fill={amber} />
      <Path d="M87 61h28" stroke={action} />
    </>
  ),
  search: (
    <>
      <Path d="m76 52-12 44h32V52Zm48 0 12 44h-32V52Z" fill={action} />
      <Path d="M78 52v-8h16v8m12 0v-8h16v8M96 68h8" />
      <Circle cx={79} cy={99} r={18} fill={surface} />
      <Circle cx={121} cy={99} r={18} fill={surface} />
      <Path d="M71 98a9 9 0 0 1 8-8m34 8a9 9 0 0 1 8-8" stroke={action} />
    </>
  ),
  calendar: (
    <>
      <Rect x={66} y={52} width={68} height={66} rx={8} fill={surface} />
      <Path d="M66 72V60a8 8 0 0 1 8-8h52a8 8 0 0 1 8 8v12Z" fill={action} />
      <Path d="M83 44v14m34-14v14M80 87h4m14 0h4m14 0h4m-40 16h4m14 0h4" />
      <Circle cx={118} cy={103} r={5} fill={amber} stroke="none" />
    </>
  ),
  documents: (
    <>
      <Path d="M72 44h40l18 18v56H72Z" fill={surface} />
      <Path d="M112 44v18h18Z" fill={amber} />
      <Path d="M84 76h34M84 89h34m-34 13h20" stroke={action} />
    </>
  ),
  map: (
    <>
      <Path d="m60 74 26-8 28 8 26-8v46l-26 8-28-8-26 8Z" fill={surface} />
      <Path d="M86 66v46m28-38v46" />
      <Path
        d="M100 92c-11-14-17-22-17-32a17 17 0 0 1 34 0c0 10-6 18-17 32Z"
        fill={pink}
      />
      <Circle cx={100} cy={60} r={6} fill={surface} />
    </>
  ),
  locked: (
    <>
      <Path d="M82 74V62a18 18 0 0 1 36 0v12" strokeWidth={6} />
      <Rect x={70} y={72} width={60} height={48} rx={9} fill={amber} />
      <Circle cx={100} cy={92} r={5} fill={indigo} />
      <Path d="M100 94v11" />
    </>
  ),
  waiting: (
    <>
      <Circle cx={100} cy={84} r={35} fill={action} />
      <Circle cx={100} cy={84} r={26} fill={surface} />
      <Path d="M100 68v17l11 7M92 41h16m-8 0v8" />
    </>
  ),
  offline: (
    <>
      <Path
        d="M78 104a17 17 0 0 1-2-34 25 25 0 0 1 48 2 16 16 0 0 1-1 32Z"
        fill={surface}
      />
      <Path d="m90 74 20 20m0-20L90 94" stroke={pink} strokeWidth={5} />
    </>
  ),
  error: (
    <>
      <Path d="m100 48 40 68H60Z" fill={amber} />
      <Path d="M100 74v20m0 11v.5" strokeWidth={6} />
    </>
  ),
  done: (
    <>
      <Circle cx={100} cy={84} r={34} fill={surface} />
      <Path d="m84 85 11 11 22-24" stroke={colors.green} strokeWidth={7} />
    </>
  ),
};
export type IllustrationName = keyof typeof subjects;

const pine = (x: number, y: number): string =>
  `M${x} ${y}l8 14h-4l7 12h-9v6h-4v-6h-9l7-12h-4Z`;

/** A subject in front of the same hills. */
export function Illustration({
  name,
  width = 200,
}: {
  name: IllustrationName;
  width?: number;
}): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.7} viewBox="0 0 200 140">
        <Path d="M12 124a88 104 0 0 1 176 0Z" fill={tint} />
        <Circle cx={148} cy={58} r={9} fill={surface} />
        <Path d="m12 124 40-46 30 28 52-34 54 52Z" fill={hillFar} />
        <Path
          d={pine(36, 92) + pine(162, 92) + pine(178, 94)}
          fill={hillNear}
        />
        <Rect x={2} y={122} width={196} height={5} rx={2.5} fill={hillNear} />
        <G
          stroke={indigo}
          strokeWidth={3.5}
          strokeLinecap="round"
          strokeLinejoin="round"
          fill="none"
        >
          {subjects[name]}
        </G>
      </Svg>
    </View>
  );
}
