import { growBox } from '@hunting/core/geometry';
import { type ComponentProps, type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { strings } from '../../../i18n';
import { Button, type EmptyStateProps, Placeholder, Text } from '../../ui';
import { MapButtons } from '../MapButtons';
import { MapView, type MapViewHandle } from '../MapView';
import { styles } from './styles';
import type { ShapesInView } from './useShapesInView';

export { type RegisterInView, useRegisterInView } from './useRegisterInView';
export { useShapesInView } from './useShapesInView';

const MARGIN_METRES = 200;

interface Props extends Pick<
  ComponentProps<typeof MapView>,
  | 'label'
  | 'fitBox'
  | 'areas'
  | 'neighbours'
  | 'zones'
  | 'onPress'
  | 'onRegionChange'
> {
  shapes: ShapesInView;
  empty: EmptyStateProps;
}

/** For staff: a map of more shapes than a page could hold. It says when it does not show them all. */
export function ShapeMap({
  shapes,
  empty,
  fitBox,
  onRegionChange,
  ...drawn
}: Props): ReactElement {
  const words = strings.mapFiles.view;
  const map = useRef<MapViewHandle>(null);
  const { view, extent, failure } = shapes;
  if (!extent || !view)
    return <Placeholder source={shapes} empty={{ ...empty, compact: true }} />;
  const shown = view.items.length;
  return (
    <View style={styles.fill}>
      <MapView
        {...drawn}
        ref={map}
        fitBox={growBox(fitBox ?? extent, MARGIN_METRES)}
        tilesByView
        onRegionChange={(region) => {
          shapes.onRegionChange(region);
          onRegionChange?.(region);
        }}
      />
      <MapButtons map={map} />
      {(failure || view.left_out > 0) && (
        <View aria-live="polite" style={styles.note}>
          <Text variant="label">
            {failure
              ? words.failed
              : words.partial(shown, shown + view.left_out)}
          </Text>
          {failure && (
            <Button
              variant="text"
              label={strings.common.retry}
              onPress={() => void shapes.refresh()}
            />
          )}
        </View>
      )}
    </View>
  );
}
