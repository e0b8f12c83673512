import { dayIn, formatInstant, instantAt } from '@hunting/core/dates';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useFederation } from '../../context';
import { strings } from '../../i18n';
import { IconButton, Row } from '../ui';
import { DateInput } from './DateInput';
import { FieldFrame, type FrameProps } from './FieldFrame';
import type { FieldProps } from './useZodForm';

interface DayProps extends Omit<FrameProps, 'children'> {
  /** `YYYY-MM-DD`, or empty. */
  value: string;
  onChange: (day: string) => void;
  optional?: boolean;
}

/** A date field outside a form. */
export function DayInput({
  value,
  onChange,
  optional,
  ...frame
}: DayProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Row>
        <DateInput
          mode="date"
          label={frame.label}
          value={value}
          onChange={onChange}
          invalid={frame.error !== undefined}
        />
        {optional && value !== '' && (
          <IconButton
            icon="close"
            label={strings.common.clearField(frame.label)}
            onPress={() => onChange('')}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

/** Holds `YYYY-MM-DD`. An optional one can be cleared, to null. */
export function DateField<Input extends FieldValues, Output>({
  control,
  name,
  ...input
}: FieldProps<Input, Output> & { optional?: boolean }): ReactElement {
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  return (
    <DayInput
      {...input}
      value={field.value ?? ''}
      onChange={(day) =>
        field.onChange(day === '' && input.optional ? null : day)
      }
      error={error && (field.value ? error.message : strings.common.chooseDate)}
    />
  );
}

const FIRST_TIME = '09:00';

/** Holds an instant, shown and picked by the federation's clock. */
export function DateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  ...frame
}: FieldProps<Input, Output>): ReactElement {
  const { timeZone } = useFederation();
  const {
    field,
    fieldState: { error },
  } = useController({ control, name });
  // Half-typed parts make no instant, and must survive until they do.
  const [typed, setTyped] = useState({
    day: '',
    time: FIRST_TIME,
    instant: '',
  });
  const instant: string = field.value ?? '';
  const { day, time } =
    instant === '' || instant === typed.instant
      ? typed
      : {
          day: dayIn(timeZone, instant),
          time: formatInstant(timeZone, instant, 'HH:mm'),
        };

  function change(newDay: string, newTime: string): void {
    const made = newDay && newTime ? instantAt(timeZone, newDay, newTime) : '';
    setTyped({ day: newDay, time: newTime, instant: made });
    field.onChange(made);
  }

  const invalid = error !== undefined;
  return (
    <FieldFrame
      {...frame}
      error={
        error && (instant ? error.message : strings.common.chooseDateAndTime)
      }
    >
      <Row wrap>
        <DateInput
          mode="date"
          label={strings.common.dateOf(frame.label)}
          value={day}
          onChange={(next) => change(next, time)}
          invalid={invalid}
        />
        <DateInput
          mode="time"
          label={strings.common.timeOf(frame.label)}
          value={time}
          onChange={(next) => change(day, next)}
          invalid={invalid}
        />
      </Row>
    </FieldFrame>
  );
}
