import type { Marker } from '@hunting/core/markers';
import type { ReactElement } from 'react';
import { useFederation } from '../../../context';
import { useEnqueue } from '../../../hooks/queue/useUnsent';
import { strings } from '../../../i18n';
import { newCheck } from '../../../api/resources/markers/writes';
import { useSubmit, useZodForm } from '../../form';
import { Button, Notice, Row, useUnsavedInSheet } from '../../ui';
import { CheckNoteField, noteSchema } from '../CheckNoteField';
import { styles } from './styles';

interface Props {
  marker: Marker;

  onDone: () => void;
}

export function CheckForm({ marker, onDone }: Props): ReactElement {
  const { upkeep: text } = strings.markers;
  const { today } = useFederation();
  const enqueue = useEnqueue();
  const form = useZodForm(noteSchema, { note: '' });
  useUnsavedInSheet(form.formState.isDirty);
  const { submit, submitting, problem } = useSubmit(form, async ({ note }) => {
    await enqueue(newCheck(marker, today, note));
    onDone();
  });
  return (
    <>
      <CheckNoteField control={form.control} onSubmit={submit} />
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      <Row wrap>
        <Button
          variant="secondary"
          label={strings.common.cancel}
          onPress={onDone}
          style={styles.action}
        />
        <Button
          icon="check"
          label={text.saveCheck}
          loading={submitting}
          onPress={submit}
          style={styles.action}
        />
      </Row>
    </>
  );
}
