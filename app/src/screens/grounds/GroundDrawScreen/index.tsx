import { GROUND_NAME_LENGTH, groundNameSchema } from '@hunting/core/grounds';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  TextField,
  useLeaveGuard,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import {
  Button,
  Notice,
  Row,
  Sheet,
  Stack,
  Text,
  toast,
  useSheet,
} from '../../../components/ui';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { useGroundActions } from '../../../hooks/grounds/useGrounds';
import { strings } from '../../../i18n';
import { DrawingMap } from './DrawingMap';
import { styles } from './styles';
import { useDrawing } from './useDrawing';

export function GroundDrawScreen({
  navigation,
}: ScreenProps<'GroundDraw'>): ReactElement {
  const words = strings.grounds.draw;
  const drawing = useDrawing();
  const { corners, boundary, fault, hectares } = drawing;
  const { add } = useGroundActions();
  const naming = useSheet();
  const unguarded = useLeaveGuard(corners.length > 0, drawing.clear);
  const form = useZodForm(groundNameSchema, { name: '' });
  const { submit, submitting, problem } = useSubmit(form, async ({ name }) => {
    if (!boundary || !naming.props.visible) return;
    await add([{ name, registry_code: null, boundary }]);
    drawing.clear();
    toast.success(words.saved);
    naming.closeThen(() => void unguarded(() => navigation.goBack()));
  });

  const count = words.corners(corners.length);
  const measure =
    hectares === null
      ? count
      : `${strings.grounds.hectares(hectares)} · ${count}`;
  const hint = corners.length < 3 ? words.start : words.adjust;

  return (
    <View style={styles.screen}>
      <DrawingMap drawing={drawing} />
      <Stack gap="sm" style={styles.panel}>
        <View aria-live="polite">
          <Text variant="title">{measure}</Text>
          <Text variant="caption" tone={fault ? 'danger' : undefined}>
            {fault ?? hint}
          </Text>
        </View>
        <Row wrap>
          <Button
            variant="secondary"
            icon="undo"
            label={words.undo}
            disabled={corners.length === 0}
            onPress={drawing.undo}
            style={styles.button}
          />
          <Button
            icon="check"
            label={words.next}
            disabled={hectares === null}
            onPress={naming.open}
            style={styles.button}
          />
        </Row>
      </Stack>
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
    </View>
  );
}
