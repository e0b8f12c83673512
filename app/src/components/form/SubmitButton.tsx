import type { ReactElement } from 'react';
import { Button, Notice, type ButtonProps } from '../ui';
import type { Submission } from './useSubmit';

/** The button of a form in a sheet, with what went wrong above it. */
export function SubmitButton({
  submission,
  ...button
}: { submission: Submission } & Omit<ButtonProps, 'onPress'>): ReactElement {
  const { submit, submitting, problem } = submission;
  return (
    <>
      {problem !== undefined && <Notice tone="danger" message={problem} />}
      <Button {...button} loading={submitting} onPress={submit} />
    </>
  );
}
