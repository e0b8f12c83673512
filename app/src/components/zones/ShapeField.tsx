import { growBox, type Position } from '@hunting/core/geometry';
import {
  boxOfGeometry,
  type Zone,
  type ZoneGeometry,
  type ZoneInput,
} from '@hunting/core/zones';
import { type ReactElement, useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { type ShapeKind, shapeKinds } from '../../helpers/map/drawnShape';
import {
  cornersOf,
  describeShape,
  faultOfSketch,
  shapeKindOf,
  sketchOf,
} from '../../helpers/zones/sketch';
import { strings } from '../../i18n';
import { FieldFrame, type FieldProps } from '../form';
import { DrawingCanvas, useDrawing } from '../map/DrawingCanvas';
import { MapView } from '../map/MapView';
import { Button, Chips, confirm, Sheet, Stack, useSheet } from '../ui';
import { styles } from './styles';
import { useZoneLook } from './useZoneLook';

const words = strings.zones.shape;
const MARGIN_METRES = 50;
/** So that a point or a line shows before its distance has been typed. */
const STAND_IN_METRES = 3;

type Look = Pick<Zone, 'kind' | 'buffer_m'>;

function StillMap({
  geometry,
  look,
  forStaff,
}: {
  geometry: ZoneGeometry;
  look: Look;
  forStaff: boolean;
}): ReactElement {
  const zones = useMemo(
    () => [{ ...look, geometry, buffer_m: look.buffer_m || STAND_IN_METRES }],
    [geometry, look],
  );
  const reach = (look.buffer_m ?? 0) + MARGIN_METRES;
  return (
    <View style={styles.stillMap}>
      <MapView
        label={words.map}
        zones={zones}
        fitBox={growBox(boxOfGeometry(geometry), reach)}
        interactive={false}
        tilesByView={forStaff}
      />
    </View>
  );
}

function Canvas({
  kind,
  corners,
  onChange,
  ...canvas
}: {
  kind: ShapeKind;
  corners: Position[];
  onChange: (sketch: ZoneGeometry) => void;
  zone: Look;
  forStaff: boolean;
  onFinish: () => void;
}): ReactElement {
  const drawing = useDrawing(kind, corners, (edit) =>
    onChange(sketchOf(kind, edit(corners))),
  );
  return <DrawingCanvas {...canvas} drawing={drawing} />;
}

/** A zone's shape. Each tap on the canvas goes straight into the form, so closing it loses nothing. */
export function ShapeField({
  control,
  label,
  forStaff = false,
}: FieldProps<ZoneInput, unknown> & { forStaff?: boolean }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'geometry' });
  const sketch = field.value;
  const look = useZoneLook(control);
  const sheet = useSheet();
  const kind = shapeKindOf(sketch);
  const corners = useMemo(() => cornersOf(sketch), [sketch]);
  const isFinished = useMemo(() => faultOfSketch(sketch) === null, [sketch]);

  async function startAgain(next: ShapeKind): Promise<void> {
    if (corners?.length === 0 || (await confirm(words.replace)))
      field.onChange(sketchOf(next, []));
  }

  const summary = isFinished ? describeShape(sketch, look.buffer_m) : undefined;
  return (
    <FieldFrame
      label={label}
      hint={corners ? summary : words.tooDetailed}
      error={fieldState.error?.message}
    >
      <Stack gap="sm">
        <Chips
          wrap
          label={label}
          options={shapeKinds.map((value) => ({
            value,
            label: words.names[value],
          }))}
          value={kind}
          onChange={(next) => next !== kind && void startAgain(next)}
        />
        {isFinished && !sheet.props.visible && (
          <StillMap geometry={sketch} look={look} forStaff={forStaff} />
        )}
        {corners ? (
          <Button
            variant="secondary"
            icon="vector-polyline-edit"
            label={corners.length === 0 ? words.draw : words.change}
            onPress={sheet.open}
          />
        ) : (
          <Button
            variant="secondary"
            label={words.redraw}
            onPress={() => void startAgain(kind)}
          />
        )}
      </Stack>
      <Sheet tall flush title={words.names[kind]} {...sheet.props}>
        {corners && (
          <Canvas
            kind={kind}
            corners={corners}
            onChange={field.onChange}
            zone={look}
            forStaff={forStaff}
            onFinish={sheet.close}
          />
        )}
      </Sheet>
    </FieldFrame>
  );
}
