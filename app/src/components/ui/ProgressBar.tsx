import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { colors } from '../../theme';

interface Props {
  label: string;
  /** From 0 to 1. Without it the bar shows only that work goes on. */
  progress?: number;
}

export function ProgressBar({ label, progress }: Props): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={
        progress === undefined ? undefined : Math.round(progress * 100)
      }
    >
      <Bar
        progress={progress}
        indeterminate={progress === undefined}
        animated={progress === undefined}
        width={null}
        height={8}
        borderWidth={0}
        color={colors.primary}
        unfilledColor={colors.skeleton}
      />
    </View>
  );
}
