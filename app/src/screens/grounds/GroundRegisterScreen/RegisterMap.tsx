import { type Box, isInside, type Point } from '@hunting/core/geometry';
import { groundSchema } from '@hunting/core/grounds';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import type { MapArea } from '../../../components/map/MapView';
import { ShapeMap, useRegisterInView } from '../../../components/map/ShapeMap';
import { Stack, Text } from '../../../components/ui';
import { useLiveRecord } from '../../../hooks/data/useLive';
import { strings } from '../../../i18n';
import { styles } from './styles';

const words = strings.grounds.browse;

export interface Choice {
  id: string;
  name: string;
}

interface Props {
  chosen: Choice | undefined;
  fitBox: Box | undefined;
  onChoose: (ground: Choice | undefined) => void;
}

export function RegisterMap({ chosen, fitBox, onChoose }: Props): ReactElement {
  const shapes = useRegisterInView();
  const { grounds } = shapes;
  const { record: whole } = useLiveRecord({
    path: `/grounds/${chosen?.id}`,
    schema: groundSchema,
    enabled: chosen !== undefined,
  });
  const areas = useMemo(
    (): MapArea[] =>
      whole
        ? [{ id: whole.id, boundary: whole.boundary, tone: 'selected' }]
        : [],
    [whole],
  );

  /** The narrowest, so that a ground inside another can be chosen. */
  function chooseAt(point: Point): void {
    const [ground] = grounds
      .filter(({ boundary }) => isInside(point, boundary))
      .sort((a, b) => a.bbox[2] - a.bbox[0] - (b.bbox[2] - b.bbox[0]));
    onChoose(ground);
  }

  return (
    <View style={styles.fill}>
      <ShapeMap
        label={words.map}
        shapes={shapes}
        neighbours={grounds}
        areas={areas}
        fitBox={fitBox}
        onPress={chooseAt}
        empty={{ title: words.none }}
      />
      {shapes.extent && (
        <Stack gap="xs" aria-live="polite" style={styles.chosen}>
          <Text variant="strong">{chosen?.name ?? words.noneChosen}</Text>
          <Text variant="caption">
            {whole
              ? words.details(whole.registry_code, whole.area_ha)
              : words.tapHint}
          </Text>
        </Stack>
      )}
    </View>
  );
}
