import { deleteAccount } from '@chapter/domain/identities/endpoints';
import { useClient } from '@/data/hooks';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

export const CurrentPasswordField = () => (
  <TextField
    name="currentPassword"
    label="Current password"
    kind="password"
    hint="Leave it empty if you have never set one."
  />
);

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const client = useClient();
  const form = useForm({
    schema: deleteAccount.body,
    initialValues: { currentPassword: '' },
    async onSubmit(body) {
      await client.call(deleteAccount, { body });
      await client.signOut();
    },
  });
  return (
    <Form form={form}>
      <Sheet
        visible
        centered
        title="Delete your account?"
        onClose={onClose}
        actions={<SubmitButton variant="danger" label="Delete for good" />}
      >
        <Text variant="secondary">
          This can’t be undone. Your notes, messages and ballots stay with the chapter, without your
          name. If you are its only member, the chapter and all its PNMs are deleted too.
        </Text>
        <CurrentPasswordField />
      </Sheet>
    </Form>
  );
}
