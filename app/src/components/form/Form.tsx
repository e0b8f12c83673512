import { type ReactElement, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAction } from '../../hooks/data/useAction';
import { strings } from '../../i18n';
import { Button, confirm, Notice, Screen, Text, type IconName } from '../ui';
import { useLeaveGuard } from './useLeaveGuard';
import { useSubmit } from './useSubmit';
import type { ZodForm } from './useZodForm';

export interface Removal {
  /** The question, such as "Delete this event?". */
  title: string;
  message: string;
  label?: string;
  run: () => unknown;
}

interface Props<Input extends FieldValues, Output, Saved> {
  form: ZodForm<Input, Output>;
  /** Saves, and may leave the screen. What it throws is shown, and the input stays. */
  onSubmit: (values: Output) => Saved | Promise<Saved>;
  /** Leaves the screen for an `onSubmit` that waits for the server, so that Back asks meanwhile. */
  onSaved?: (saved: Saved) => void;
  submitLabel?: string;
  submitIcon?: IconName;
  /** Whether leaving asks first. By default, once a field has changed. */
  unsaved?: boolean;
  onDiscard?: () => void;
  /** Adds a Delete button that asks first. */
  removal?: Removal;
  /** Above the submit button, such as a progress bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A whole form screen. Its button stays in reach above the keyboard. */
export function Form<Input extends FieldValues, Output, Saved>({
  form,
  onSubmit,
  onSaved,
  submitLabel = strings.common.save,
  submitIcon,
  unsaved,
  onDiscard,
  removal,
  footer,
  children,
}: Props<Input, Output, Saved>): ReactElement {
  const { submit, submitting, problem, problemTitle, invalid, inDoubt } =
    useSubmit(form, save);
  const unguarded = useLeaveGuard(
    unsaved ?? form.formState.isDirty,
    onDiscard,
    inDoubt,
  );
  const removing = useAction(strings.common.notDeleted, unguarded);
  const removeLabel = removal?.label ?? strings.common.delete;

  async function save(values: Output): Promise<void> {
    if (!onSaved) return unguarded(() => onSubmit(values));
    const saved = await onSubmit(values);
    await unguarded(() => onSaved(saved));
  }

  async function remove({ title, message, run }: Removal): Promise<void> {
    const sure = await confirm({
      title,
      message,
      confirmLabel: removeLabel,
      destructive: true,
    });
    if (sure) removing.run(run);
  }

  return (
    <Screen
      footer={
        <>
          {problem !== undefined && (
            <Notice tone="danger" title={problemTitle} message={problem} />
          )}
          {invalid && (
            <Text variant="label" tone="danger" centered>
              {strings.common.checkFields}
            </Text>
          )}
          {footer}
          <Button
            label={submitLabel}
            icon={submitIcon}
            loading={submitting}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      {removal && (
        <Button
          variant="dangerText"
          icon="trash-can-outline"
          label={removeLabel}
          loading={removing.running}
          onPress={() => void remove(removal)}
        />
      )}
    </Screen>
  );
}
