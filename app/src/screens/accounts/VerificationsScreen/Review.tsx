import {
  approvalSchema,
  offeredExpiry,
  rejectionSchema,
  type PendingVerification,
} from '@hunting/core/accounts';
import { useState, type ReactElement } from 'react';
import {
  approveVerification,
  readVerification,
  rejectVerification,
} from '../../../api/resources/accounts/staff';
import { ApiFailure, isRefusal } from '../../../api/transport/failure';
import { ExpiryFact } from '../../../components/accounts/ExpiryFact';
import { LicenceInUseNotice } from '../../../components/accounts/LicenceInUse';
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
  /** The applicant has sent other details. */
  onChanged: (request: PendingVerification) => void;
}

export function Review({ request, onDecided, onChanged }: Props): ReactElement {
  const { id, requested_at, membership_expires } = request;
  const { today } = useFederation();
  const [rejecting, setRejecting] = useState(false);
  const [idInQuestion, setIdInQuestion] = useState(false);

  async function announce(
    decision: Promise<void>,
    message: string,
  ): Promise<void> {
    try {
      await decision;
    } catch (failure) {
      if (!isRefusal(failure, 'request_changed')) throw failure;
      const current = await readVerification(id);
      onChanged(current);
      const looksTheSame =
        current.full_name === request.full_name &&
        current.licence_number === request.licence_number;
      setIdInQuestion(looksTheSame);
      throw looksTheSame
        ? new ApiFailure('refused', { message: text.sentAgain })
        : failure;
    }
    toast.success(message, request.full_name);
    onDecided();
  }

  const approval = useZodForm(approvalSchema, {
    membership_expires: offeredExpiry(membership_expires, today),
  });
  const approving = useSubmit(approval, (values) =>
    announce(
      approveVerification(id, { ...values, requested_at }),
      text.approved,
    ),
  );
  const rejection = useZodForm(rejectionSchema, { reason: '' });
  const refusing = useSubmit(rejection, (values) =>
    announce(
      rejectVerification(id, { ...values, requested_at }),
      text.rejected,
    ),
  );

  useUnsavedInSheet(rejection.formState.isDirty, refusing.inDoubt);

  const licence = (
    <Fact
      icon="card-account-details-outline"
      label={strings.accounts.verification.licence}
      value={request.licence_number}
    />
  );
  const idCheck = <NationalIdCheck key={requested_at} applicantId={id} />;
  if (rejecting) {
    return (
      <>
        {licence}
        {idInQuestion && idCheck}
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
      {licence}
      {request.licence_in_use && <LicenceInUseNotice />}
      {idCheck}
      <Divider />
      <ExpiryFact expires={membership_expires} label={text.presentExpiry} />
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
