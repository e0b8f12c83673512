import {
  approvalSchema,
  rejectionSchema,
  type PendingVerification,
} from '@hunting/core/accounts';
import { addDays } from '@hunting/core/dates';
import { useState, type ReactElement } from 'react';
import {
  approveVerification,
  rejectVerification,
} from '../../../api/resources/accounts/staff';
import {
  DateField,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import {
  Button,
  Divider,
  Fact,
  Notice,
  toast,
  useUnsavedInSheet,
} from '../../../components/ui';
import { useFederation } from '../../../context';
import { strings } from '../../../i18n';
import { NationalIdCheck } from './NationalIdCheck';

const text = strings.accounts.staff;

interface Props {
  request: PendingVerification;
  onDecided: () => void;
}

export function Review({ request, onDecided }: Props): ReactElement {
  const { today } = useFederation();
  const [rejecting, setRejecting] = useState(false);

  async function announce(
    decision: Promise<void>,
    message: string,
  ): Promise<void> {
    await decision;
    toast.success(message, request.full_name);
    onDecided();
  }

  const approval = useZodForm(approvalSchema, {
    membership_expires: addDays(today, 365),
    requested_at: request.requested_at,
  });
  const approving = useSubmit(approval, (values) =>
    announce(approveVerification(request.id, values), text.approved),
  );
  const rejection = useZodForm(rejectionSchema, { reason: '' });
  const refusing = useSubmit(rejection, (values) =>
    announce(rejectVerification(request.id, values), text.rejected),
  );

  useUnsavedInSheet(rejection.formState.isDirty);

  if (rejecting) {
    return (
      <>
        <TextField
          control={rejection.control}
          name="reason"
          label={text.reason}
          hint={text.reasonHint}
          multiline
        />
        <SubmitButton
          submission={refusing}
          variant="danger"
          label={text.rejectConfirm}
        />
        <Button
          variant="text"
          label={strings.common.back}
          onPress={() => setRejecting(false)}
        />
      </>
    );
  }
  return (
    <>
      <Fact
        icon="card-account-details-outline"
        label={strings.accounts.verification.licence}
        value={request.licence_number}
      />
      {request.licence_in_use && (
        <Notice
          tone="warning"
          title={text.licenceInUse}
          message={text.licenceInUseMessage}
        />
      )}
      <NationalIdCheck applicantId={request.id} />
      <Divider />
      <DateField
        control={approval.control}
        name="membership_expires"
        label={text.expires}
      />
      <SubmitButton submission={approving} icon="check" label={text.approve} />
      <Button
        variant="dangerText"
        label={text.reject}
        onPress={() => setRejecting(true)}
      />
    </>
  );
}
