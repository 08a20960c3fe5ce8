import { resetPassword } from '@chapter/domain/identities/endpoints';
import { useClient } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Page } from '@/ui/Page';

export function ResetPassword({ params: { code = '' } }: ScreenProps<'ResetPassword'>) {
  const client = useClient();
  const form = useForm({
    schema: resetPassword.body,
    initialValues: { code, password: '' },
    onSubmit: async (body) => client.adoptTokens(await client.call(resetPassword, { body })),
  });
  return (
    <Form form={form}>
      <Page title="Reset password" footer={<SubmitButton label="Save and sign in" />}>
        <FormGroup title="Choose a new password">
          <TextField
            name="password"
            label="New password"
            kind="newPassword"
            hint="At least 8 characters."
            autoFocus
            required
          />
        </FormGroup>
      </Page>
    </Form>
  );
}
