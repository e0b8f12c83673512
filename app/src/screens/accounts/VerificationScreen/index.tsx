import {
  verificationRequestSchema,
  type VerificationRequest,
} from '@hunting/core/accounts';
import type { ReactElement } from 'react';
import { requestVerification } from '../../../api/resources/accounts';
import {
  codeKeyboard,
  Form,
  TextField,
  useZodForm,
} from '../../../components/form';
import { Fact, Notice, Text, toast } from '../../../components/ui';
import { useSession } from '../../../context';
import type { ScreenProps } from '../../../helpers/ui/navigation';
import { strings } from '../../../i18n';

const text = strings.accounts.verification;

export function VerificationScreen({
  navigation,
}: ScreenProps<'Verification'>): ReactElement {
  const { profile, setProfile } = useSession();
  const form = useZodForm(verificationRequestSchema, {
    full_name: profile?.full_name ?? '',
    licence_number: profile?.licence_number ?? '',
    national_id: '',
  });
  const { control } = form;
  const verifiedBefore = Boolean(profile?.membership_expires);

  async function send(request: VerificationRequest): Promise<void> {
    setProfile(await requestVerification(request));
    toast.success(text.sent, text.sentDetail);
  }

  return (
    <Form
      form={form}
      onSubmit={send}
      onSaved={() => navigation.isFocused() && navigation.goBack()}
      submitLabel={text.submit}
    >
      <Notice icon="shield-check-outline" tone="brand" message={text.intro} />
      {verifiedBefore ? (
        <>
          <Fact
            icon="account-outline"
            label={text.fullName}
            value={profile?.full_name ?? ''}
          />
          <Fact
            icon="card-account-details-outline"
            label={text.licence}
            value={profile?.licence_number ?? ''}
          />
          <Text variant="caption">{text.verifiedHint}</Text>
        </>
      ) : (
        <>
          <TextField
            control={control}
            name="full_name"
            label={text.fullName}
            autoComplete="name"
            autoCapitalize="words"
          />
          <TextField
            control={control}
            name="licence_number"
            label={text.licence}
            {...codeKeyboard}
          />
        </>
      )}
      <TextField
        control={control}
        name="national_id"
        label={text.nationalId}
        hint={text.nationalIdHint}
        {...codeKeyboard}
      />
    </Form>
  );
}
