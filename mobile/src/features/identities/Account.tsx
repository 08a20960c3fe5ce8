import { changePassword } from '@chapter/domain/identities/endpoints';
import { useState } from 'react';
import { useClient, useSession } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Page } from '@/ui/Page';
import { CurrentPasswordField, DeleteAccountSheet } from './DeleteAccountSheet';

export function Account() {
  const client = useClient();
  const { user } = useSession();
  const { toast } = useFeedback();
  const [deleting, setDeleting] = useState(false);
  const form = useForm({
    schema: changePassword.body,
    initialValues: { currentPassword: '', password: '' },
    async onSubmit(body) {
      await client.call(changePassword, { body });
      form.resetForm();
      toast('Password changed. Your other devices are signed out');
    },
  });

  return (
    <Page title="Account" subtitle={user?.email}>
      <Form form={form}>
        <FormGroup title="Change password">
          <CurrentPasswordField />
          <TextField
            name="password"
            label="New password"
            kind="newPassword"
            hint="At least 8 characters."
            required
          />
          <SubmitButton label="Change password" />
        </FormGroup>
      </Form>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete my account"
        onPress={() => setDeleting(true)}
      />
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Page>
  );
}
