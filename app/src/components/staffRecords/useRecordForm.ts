import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { DefaultValues, FieldValues } from 'react-hook-form';
import type * as z from 'zod';
import {
  readCurrent,
  saveStaffRecord,
  type Save,
  type StaffKind,
  type StaffRecord,
} from '../../api/resources/staffRecords';
import { isRefusal, UnknownOutcome } from '../../api/transport/client';
import { newId } from '../../helpers/ids';
import { useZodForm, type ZodForm } from '../form';
import { emptyValue, type EditorField } from './fields';

export interface RecordFormOptions<Row extends StaffRecord, Input> {
  kind: StaffKind<Row>;
  schema: z.ZodType<FieldValues, Input>;
  /** What a new record starts with. Its other fields are empty. */
  initial?: Partial<NoInfer<Input>>;
  /** The form's values that the record does not hold under the same name. */
  valuesOf?: (record: Row) => Partial<NoInfer<Input>>;
}

/** A colleague got there first. `now` is null when they deleted the record. */
export interface Conflict {
  id: string;
  before: FieldValues;
  now: FieldValues | null;
}

interface RecordForm<Row, Input extends FieldValues> {
  form: ZodForm<Input, FieldValues>;
  /** What the next save changes. With none, it creates a record. */
  record?: Row;
  conflict?: Conflict;
  /** Of a file on its way, from 0 to 1. */
  progress?: number;
  /** Gives nothing when it has met a conflict. */
  save: (parsed: FieldValues) => Promise<Row | undefined>;
}

export function sameValue(one: unknown, other: unknown): boolean {
  return JSON.stringify(one ?? '') === JSON.stringify(other ?? '');
}

const only = (values: FieldValues, names: string[]): FieldValues =>
  Object.fromEntries(names.map((name) => [name, values[name]]));

/** Sends what has changed, with the version that was read. A conflict keeps what was typed. */
export function useRecordForm<
  Row extends StaffRecord,
  Input extends FieldValues,
>(
  { kind, schema, initial, valuesOf }: RecordFormOptions<Row, Input>,
  fields: EditorField<Input>[],
  loaded: Row | undefined,
): RecordForm<Row, Input> {
  function valuesIn(row?: Row): FieldValues {
    const given: FieldValues = {
      ...(row ?? initial),
      ...(row && valuesOf?.(row)),
    };
    return Object.fromEntries(
      fields.map((field) => [
        field.name,
        given[field.name] ?? emptyValue(field),
      ]),
    );
  }

  const form = useZodForm(schema, valuesIn(loaded) as DefaultValues<Input>);
  const [record, setRecord] = useState(loaded);
  const [writeKey, setWriteKey] = useState(newId);
  const [conflict, setConflict] = useState<Conflict>();
  const [progress, setProgress] = useState<number>();
  // These may be stored already, so typing the old value back is a change too.
  const unanswered = useRef<string[]>([]);
  const { mutateAsync } = useMutation({
    mutationFn: (save: Save) => saveStaffRecord(kind, save),
    onSettled: () => setProgress(undefined),
  });

  function carryOnFrom(current: Row | null, changed: string[]): void {
    const typed = form.getValues();
    const now = current && valuesIn(current);
    const values: FieldValues = now
      ? { ...now, ...only(typed, changed) }
      : { ...typed };
    // A stored file went with its record.
    if (!now && typeof values.file === 'string') values.file = null;
    form.reset((now ?? valuesIn()) as Input);
    form.reset(values as Input, { keepDefaultValues: true });
    unanswered.current = [];
    setConflict({ id: newId(), before: valuesIn(record), now });
    setRecord(current ?? undefined);
    setWriteKey(newId());
  }

  async function save(parsed: FieldValues): Promise<Row | undefined> {
    const [typed, stored] = [form.getValues(), valuesIn(record)];
    const changed = Object.keys(stored).filter(
      (name) =>
        !sameValue(typed[name], stored[name]) ||
        unanswered.current.includes(name),
    );
    try {
      return await mutateAsync({
        target: record ?? { writeKey },
        fields: record ? only(parsed, changed) : parsed,
        onProgress: setProgress,
      });
    } catch (failure) {
      if (failure instanceof UnknownOutcome) unanswered.current = changed;
      const gone = isRefusal(failure, record ? 'not_found' : 'deleted');
      const overtaken = record && isRefusal(failure, 'changed');
      if (!gone && !overtaken) throw failure;
      const current = record ? await readCurrent(kind, record.id) : null;
      // What was not found is something that the record points at.
      if (gone && current) throw failure;
      carryOnFrom(current, changed);
      return undefined;
    }
  }

  return { form, record, conflict, progress, save };
}
