import {
  INCIDENT_CHANGED_CODE,
  incidentStatuses,
  NOTE_MAX_LENGTH,
  reviewSchema,
  type IncidentCase,
  type Review,
} from '@hunting/core/incidents';
import { useEffect, type ReactElement } from 'react';
import { isRefusal } from '../../../api/transport/client';
import {
  readIncidentCase,
  reviewIncident,
  TRIAGE_PATH,
} from '../../../api/resources/incidents';
import { refreshPaths } from '../../../api/storage/queryClient';
import {
  ChipsField,
  TextField,
  useLeaveGuard,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import { Button, Card, Notice, toast } from '../../../components/ui';
import { statusLooks } from '../../../constants/incidentLooks';
import { strings } from '../../../i18n';

const { review, triage } = strings.incidents;

const statuses = incidentStatuses.map((value) => ({
  value,
  label: strings.shared.incidentStatus[value],
  icon: statusLooks[value].icon,
}));

interface Props {
  incident: IncidentCase;
  onChanged: (incident: IncidentCase) => void;
}

const untouched = ({
  status,
  version,
}: Pick<IncidentCase, 'status' | 'version'>): Review => ({
  status,
  version,
  staff_note: '',
  internal_note: '',
});

export function ReviewCard({ incident, onChanged }: Props): ReactElement {
  const { id, status, version } = incident;
  const form = useZodForm(reviewSchema, untouched(incident));
  const {
    control,
    reset,
    formState: { isDirty, dirtyFields },
  } = form;

  // Once writing has begun, the form keeps the version that was read, so that a refresh cannot hide a conflict.
  useEffect(() => {
    if (!isDirty) reset(untouched({ status, version }));
  }, [isDirty, reset, status, version]);

  const { submit, submitting, problem, problemTitle, inDoubt } = useSubmit(
    form,
    async (values) => {
      if (!isDirty) throw new Error(review.nothingToSave);
      try {
        const saved = await reviewIncident(id, values);
        reset(untouched(saved));
        onChanged(saved);
        toast.success(review.saved);
        void refreshPaths(TRIAGE_PATH);
      } catch (failure) {
        if (isRefusal(failure, INCIDENT_CHANGED_CODE)) await catchUp();
        throw failure;
      }
    },
  );
  useLeaveGuard(isDirty, undefined, inDoubt);

  /** Shows what the other person did and keeps what was typed, for a second, informed save. */
  async function catchUp(): Promise<void> {
    const current = await readIncidentCase(id);
    const since = current.history.slice(
      (form.getValues('version') ?? 0) - current.version,
    );
    onChanged(current);
    form.setValue('version', current.version);
    if (!dirtyFields.status)
      form.resetField('status', { defaultValue: current.status });
    // The change may be this form's own save, whose reply was lost.
    for (const note of ['staff_note', 'internal_note'] as const) {
      const typed = form.getValues(note)?.trim();
      if (since.some((entry) => entry[note] === typed)) form.resetField(note);
    }
  }

  return (
    <Card title={review.heading}>
      <ChipsField
        control={control}
        name="status"
        label={triage.status}
        options={statuses}
      />
      <TextField
        control={control}
        name="staff_note"
        label={review.staffNote}
        hint={review.staffNoteHint}
        limit={NOTE_MAX_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="internal_note"
        label={review.internalNote}
        hint={review.internalNoteHint}
        limit={NOTE_MAX_LENGTH}
        multiline
      />
      {problem !== undefined && (
        <Notice tone="danger" title={problemTitle} message={problem} />
      )}
      <Button label={review.save} loading={submitting} onPress={submit} />
    </Card>
  );
}
