import type { Position } from '@hunting/core/geometry';
import { GROUND_NAME_LENGTH, groundNameSchema } from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import {
  TextField,
  useLeaveGuard,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import {
  DrawingCanvas,
  useDrawing,
} from '../../../components/map/DrawingCanvas';
import { Button, Notice, Sheet, toast, useSheet } from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import {
  type Preference,
  usePreference,
} from '../../../hooks/data/usePreference';
import { useGroundActions } from '../../../hooks/grounds/useGrounds';
import { strings } from '../../../i18n';

/** Walking a boundary takes hours, and the system may close the app meanwhile. */
const unfinishedDrawing: Preference<Position[]> = {
  name: 'drawing',
  initial: [],
  perAccount: true,
  unsent: true,
};

export function GroundDrawScreen({
  navigation,
}: ScreenProps<'GroundDraw'>): ReactElement {
  const words = strings.grounds.draw;
  const [corners, setCorners, isRead] = usePreference(unfinishedDrawing);
  const drawing = useDrawing('area', corners, setCorners);
  const boundary = drawing.geometry;
  const clear = (): void => setCorners([]);
  const { add } = useGroundActions();
  const naming = useSheet();
  const unguarded = useLeaveGuard(corners.length > 0, clear);
  const form = useZodForm(groundNameSchema, { name: '' });
  const { submit, submitting, problem } = useSubmit(form, async ({ name }) => {
    if (boundary?.type !== 'Polygon' || !naming.props.visible) return;
    await add([{ name, registry_code: null, boundary }]);
    clear();
    toast.success(words.saved);
    naming.closeThen(() => void unguarded(() => navigation.goBack()));
  });

  return (
    <>
      <DrawingCanvas
        drawing={drawing}
        isReading={!isRead}
        onFinish={naming.open}
      />
      <Sheet
        title={words.nameTitle}
        {...naming.props}
        footer={
          <Button
            label={strings.common.save}
            loading={submitting}
            onPress={submit}
          />
        }
      >
        <TextField
          control={form.control}
          name="name"
          label={strings.grounds.name}
          hint={strings.grounds.editor.privateNote}
          limit={GROUND_NAME_LENGTH}
          onSubmitEditing={submit}
        />
        {problem !== undefined && (
          <Notice
            tone="danger"
            title={strings.common.notSaved}
            message={problem}
          />
        )}
      </Sheet>
    </>
  );
}
