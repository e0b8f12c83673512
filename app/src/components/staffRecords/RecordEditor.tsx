import { isValidElement, useLayoutEffect, type ReactElement } from 'react';
import {
  FormProvider,
  get,
  type FieldError,
  type FieldValues,
} from 'react-hook-form';
import {
  deleteStaffRecord,
  type StaffRecord,
} from '../../api/resources/staffRecords';
import { useAppNavigation, type ScreenName } from '../../helpers/ui/navigation';
import { strings } from '../../i18n';
import { Form, REFUSED } from '../form';
import {
  Notice,
  Placeholder,
  ProgressBar,
  Screen,
  TapShield,
  Text,
  toast,
} from '../ui';
import { ConflictCard } from './ConflictCard';
import { FieldControl, type EditorField } from './fields';
import { useCurrentRecord } from './useCurrentRecord';
import { useRecordForm, type RecordFormOptions } from './useRecordForm';

interface Props<
  Row extends StaffRecord,
  Input extends FieldValues,
> extends RecordFormOptions<Row, Input> {
  /** Left out for a new record. */
  id?: string;
  /** Makes a new record out of the one that `id` names, with these values changed. */
  copyWith?: (original: Row) => Partial<NoInfer<Input>>;
  /** The fields in order. An element among them needs a key, and can use `useFormContext`. */
  fields: (
    record?: Row,
  ) => (EditorField<NoInfer<Input>> | ReactElement | false | undefined)[];
  text: Record<'saved' | 'deleted' | 'deleteTitle' | 'deleteMessage', string> &
    Partial<Record<'editTitle' | 'createLabel', string>>;
  listScreen: Extract<ScreenName, `Staff${string}s`>;
  canDelete?: (record: Row) => boolean;
  /** The second line of the toast. */
  savedNote?: (record: Row) => string | undefined;
  /** In place of going back. */
  onCreated?: (record: Row) => void;
}

/** The editor of every kind of record that staff publish. */
export function RecordEditor<
  Row extends StaffRecord,
  Input extends FieldValues,
>(props: Props<Row, Input>): ReactElement {
  const { kind, id, copyWith } = props;
  const { data, source } = useCurrentRecord(kind, id);
  if (id === undefined) return <LoadedEditor {...props} />;
  if (data && copyWith)
    return <LoadedEditor {...props} initial={{ ...data, ...copyWith(data) }} />;
  if (data) return <LoadedEditor key={id} {...props} loaded={data} />;
  return (
    <Screen>
      <Placeholder source={source} />
    </Screen>
  );
}

function LoadedEditor<Row extends StaffRecord, Input extends FieldValues>({
  loaded,
  fields,
  text,
  listScreen,
  canDelete = () => true,
  savedNote,
  onCreated,
  ...options
}: Props<Row, Input> & { loaded?: Row }): ReactElement {
  const navigation = useAppNavigation();
  const isField = (part: unknown): part is EditorField<Input> =>
    Boolean(part) && !isValidElement(part);
  const { form, record, conflict, progress, save } = useRecordForm(
    options,
    fields(loaded).filter(isField),
    loaded,
  );
  const parts = fields(record);

  const title = loaded && text.editTitle;
  useLayoutEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);

  function leave(saved: Row | undefined): void {
    if (!saved) return;
    toast.success(text.saved, savedNote?.(saved));
    // The answer may come when another screen is in use.
    if (!navigation.isFocused()) return;
    if (!record && onCreated) onCreated(saved);
    else navigation.goBack();
  }

  async function remove(id: string): Promise<void> {
    await deleteStaffRecord(options.kind, id);
    toast.success(text.deleted);
    if (navigation.isFocused()) navigation.popTo(listScreen);
  }

  // The file's field takes no focus, so it may be out of sight when the file is refused.
  const fileError: FieldError | undefined = get(form.formState.errors, 'file');
  const fileRefusal =
    fileError?.type === REFUSED ? fileError.message : undefined;
  const stage = strings.staffRecords[progress === 1 ? 'checking' : 'uploading'];
  return (
    <FormProvider {...form}>
      <Form
        // A conflict starts the page again from its top, where it is explained.
        key={conflict?.id}
        form={form}
        onSubmit={save}
        onSaved={leave}
        submitLabel={record ? undefined : text.createLabel}
        footer={
          <>
            {fileRefusal && (
              <Notice
                tone="danger"
                title={strings.common.notSaved}
                message={fileRefusal}
              />
            )}
            {conflict && <TapShield />}
            {progress !== undefined && (
              <>
                <Text variant="caption">{stage}</Text>
                <ProgressBar
                  label={stage}
                  progress={progress === 1 ? undefined : progress}
                />
              </>
            )}
          </>
        }
        removal={
          record && canDelete(record)
            ? {
                title: text.deleteTitle,
                message: text.deleteMessage,
                run: () => remove(record.id),
              }
            : undefined
        }
      >
        {conflict && (
          <ConflictCard conflict={conflict} fields={parts.filter(isField)} />
        )}
        {parts.map((part) =>
          isField(part) ? (
            <FieldControl key={part.name} field={part} control={form.control} />
          ) : (
            part
          ),
        )}
      </Form>
    </FormProvider>
  );
}
