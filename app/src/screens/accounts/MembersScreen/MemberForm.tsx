import {
  memberChangesSchema,
  membershipOn,
  type MemberSummary,
} from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import type * as z from 'zod';
import {
  endMembership,
  staffMembers,
} from '../../../api/resources/accounts/staff';
import {
  codeKeyboard,
  SubmitButton,
  useSubmit,
} from '../../../components/form';
import {
  ConflictCard,
  FieldControl,
  useCurrentRecord,
  useRecordForm,
  type EditorField,
} from '../../../components/staffRecords';
import {
  Button,
  confirm,
  Placeholder,
  TapShield,
  toast,
  useUnsavedInSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';
import { LicenceWarning } from './LicenceWarning';

const { staff: text, verification } = strings.accounts;

const fields: EditorField<z.input<typeof memberChangesSchema>>[] = [
  {
    name: 'full_name',
    label: verification.fullName,
    autoCapitalize: 'words',
    autoComplete: 'off',
  },
  { name: 'licence_number', label: verification.licence, ...codeKeyboard },
  {
    name: 'membership_expires',
    label: text.expires,
    hint: text.renewHint,
    type: 'date',
  },
];

function outcomeOf(before: MemberSummary, saved: MemberSummary): string {
  const [was, is] = [before.membership_expires, saved.membership_expires];
  if (was === null || is === null || was === is) return strings.common.saved;
  return is > was ? text.renewed : text.shortened;
}

interface Props {
  id: string;
  onDone: () => void;
}

export function MemberForm({ id, onDone }: Props): ReactElement {
  const { data, source } = useCurrentRecord(staffMembers, id);
  return data ? (
    <LoadedForm loaded={data} onDone={onDone} />
  ) : (
    <Placeholder source={source} />
  );
}

function LoadedForm({
  loaded,
  onDone,
}: Pick<Props, 'onDone'> & { loaded: MemberSummary }): ReactElement {
  const { today } = useFederation();
  const { form, record, conflict, save } = useRecordForm(
    { kind: staffMembers, schema: memberChangesSchema },
    fields,
    loaded,
  );
  const member = record ?? loaded;

  const saving = useSubmit(form, async (values) => {
    const saved = await save(values);
    if (!saved) return;
    toast.success(outcomeOf(member, saved), saved.full_name ?? undefined);
    onDone();
  });
  useUnsavedInSheet(
    form.formState.isDirty && record !== undefined,
    saving.inDoubt,
  );

  const ending = useAction(strings.common.notSaved, async () => {
    const sure = await confirm({
      title: text.endTitle,
      message: text.endMessage,
      confirmLabel: text.end,
      destructive: true,
    });
    if (!sure) return;
    await endMembership(member.id);
    toast.success(text.ended, member.full_name ?? undefined);
    onDone();
  });

  // The member has deleted their account.
  if (!record) return <Placeholder />;
  return (
    <FormProvider {...form}>
      {fields.map((field) => (
        <FieldControl key={field.name} field={field} control={form.control} />
      ))}
      <LicenceWarning memberId={member.id} />
      {conflict && <ConflictCard conflict={conflict} fields={fields} />}
      <SubmitButton submission={saving} label={strings.common.save} />
      {membershipOn(member, today) === 'active' && (
        <Button
          variant="dangerText"
          label={text.end}
          loading={ending.running}
          onPress={ending.run}
        />
      )}
      {conflict && <TapShield key={conflict.id} />}
    </FormProvider>
  );
}
