import { useRef, useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { isRefusal, UnknownOutcome } from '../../api/transport/failure';
import { strings } from '../../i18n';
import { failureMessage, failureTitle } from '../ui';
import type { ZodForm } from './useZodForm';

export interface Submission {
  submit: () => void;
  submitting: boolean;
  /** What went wrong, when it belongs to no one field. */
  problem?: string;
  /** "Not saved", unless that is not known. */
  problemTitle: string;
  invalid: boolean;
  /** A save is on its way, or got no answer. */
  inDoubt: boolean;
}

/** The `type` of a field's error that came from the save, and not from the form's own rules. */
export const REFUSED = 'refused';

function fieldOf(failure: unknown): string | undefined {
  const named = failure instanceof Error && 'field' in failure;
  return named && typeof failure.field === 'string' ? failure.field : undefined;
}

/** Validates, saves once, and puts a refusal beside the field that it names. */
export function useSubmit<Input extends FieldValues, Output>(
  form: ZodForm<Input, Output>,
  save: (values: Output) => unknown,
): Submission {
  const [failed, setFailed] = useState<unknown>();
  const [unanswered, setUnanswered] = useState<UnknownOutcome>();
  const busy = useRef(false);

  async function trySave(values: Output): Promise<void> {
    try {
      await save(values);
      setUnanswered(undefined);
    } catch (failure) {
      // Only an answer from the server ends the doubt about an earlier try.
      const earlier = isRefusal(failure) ? undefined : unanswered;
      const doubt = failure instanceof UnknownOutcome ? failure : earlier;
      setUnanswered(doubt);
      const field = fieldOf(failure);
      const message = failureMessage(failure);
      if (field !== undefined && field in form.getValues()) {
        form.setError(
          field as FieldPath<Input>,
          { type: REFUSED, message },
          { shouldFocus: true },
        );
      } else {
        setFailed(doubt ?? failure);
      }
    }
  }

  async function submit(): Promise<void> {
    if (busy.current) return;
    busy.current = true;
    setFailed(undefined);
    await form.handleSubmit(trySave)();
    busy.current = false;
  }

  const { isSubmitting, errors } = form.formState;
  const invalid = Object.keys(errors).length > 0;
  return {
    submit: () => void submit(),
    submitting: isSubmitting,
    problem: failed === undefined ? undefined : failureMessage(failed),
    problemTitle: failureTitle(failed, strings.common.notSaved),
    invalid,
    inDoubt: isSubmitting || unanswered !== undefined,
  };
}
