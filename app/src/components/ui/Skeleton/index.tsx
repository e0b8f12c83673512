import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';
import { strings } from '../../../i18n';
import { Card } from '../Card';
import { Stack } from '../Stack';
import { styles } from './styles';

interface BlockProps {
  width?: DimensionValue;
  height?: number;
}

function Skeleton({ width = '100%', height = 14 }: BlockProps): ReactElement {
  return <View style={[styles.block, { width, height }]} />;
}

export function SkeletonCards({ count = 4 }: { count?: number }): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label={strings.common.loading}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md">
          <Skeleton width="60%" height={20} />
          <Skeleton />
          <Skeleton width="40%" />
        </Card>
      ))}
    </Stack>
  );
}
