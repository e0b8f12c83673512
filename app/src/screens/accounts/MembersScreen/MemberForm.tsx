import {
  memberChangesSchema,
  membershipOn,
  type MemberSummary,
} from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import {
  changeMember,
  endMembership,
} from '../../../api/resources/accounts/staff';
import {
  codeKeyboard,
  DateField,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import {
  Button,
  confirm,
  toast,
  useUnsavedInSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { useAction } from '../../../hooks/data/useAction';
import { strings } from '../../../i18n';

const { staff: text, verification } = strings.accounts;

interface Props {
  member: MemberSummary;
  onDone: () => void;
}

export function MemberForm({ member, onDone }: Props): ReactElement {
  const { today } = useFederation();
  const form = useZodForm(memberChangesSchema, {
    full_name: member.full_name ?? '',
    licence_number: member.licence_number ?? '',
    membership_expires: member.membership_expires ?? undefined,
  });
  const { control } = form;
  useUnsavedInSheet(form.formState.isDirty);

  const saving = useSubmit(form, async ({ membership_expires, ...details }) => {
    // Correcting a lapsed member's name is no renewal.
    const renewed = membership_expires !== member.membership_expires;
    await changeMember(
      member.id,
      renewed ? { ...details, membership_expires } : details,
    );
    toast.success(
      renewed ? text.renewed : strings.common.saved,
      details.full_name,
    );
    onDone();
  });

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

  return (
    <>
      <TextField
        control={control}
        name="full_name"
        label={verification.fullName}
        autoCapitalize="words"
        autoComplete="off"
      />
      <TextField
        control={control}
        name="licence_number"
        label={verification.licence}
        {...codeKeyboard}
      />
      <DateField
        control={control}
        name="membership_expires"
        label={text.expires}
        hint={text.renewHint}
      />
      <SubmitButton submission={saving} label={strings.common.save} />
      {membershipOn(member, today) === 'active' && (
        <Button
          variant="dangerText"
          label={text.end}
          loading={ending.running}
          onPress={ending.run}
        />
      )}
    </>
  );
}
