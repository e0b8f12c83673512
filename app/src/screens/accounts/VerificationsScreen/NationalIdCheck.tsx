import { nationalIdCheckSchema } from '@hunting/core/accounts';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { nationalIdMatches } from '../../../api/resources/accounts/staff';
import {
  codeKeyboard,
  SubmitButton,
  TextField,
  useSubmit,
  useZodForm,
} from '../../../components/form';
import { Notice } from '../../../components/ui';
import { strings } from '../../../i18n';

const text = strings.accounts.staff;

export function NationalIdCheck({
  applicantId,
}: {
  applicantId: string;
}): ReactElement {
  const form = useZodForm(nationalIdCheckSchema, { national_id: '' });
  const typed = useWatch({ control: form.control, name: 'national_id' });
  const [verdict, setVerdict] = useState<{ of: string; matches: boolean }>();
  const checking = useSubmit(form, async (values) =>
    setVerdict({
      of: values.national_id,
      matches: await nationalIdMatches(applicantId, values),
    }),
  );

  return (
    <>
      <TextField
        control={form.control}
        name="national_id"
        label={text.idFromRegister}
        onSubmitEditing={checking.submit}
        {...codeKeyboard}
      />
      {verdict?.of === typed.trim() ? (
        <Notice
          tone={verdict.matches ? 'success' : 'danger'}
          message={verdict.matches ? text.idMatches : text.idDiffers}
        />
      ) : (
        <SubmitButton
          submission={checking}
          variant="secondary"
          label={text.check}
        />
      )}
    </>
  );
}
