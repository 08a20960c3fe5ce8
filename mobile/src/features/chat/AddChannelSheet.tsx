import { addChannel } from '@chapter/domain/chat/endpoints';
import { newChannel } from '@chapter/domain/chat/schema';
import { useClient } from '@/data/hooks';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/Sheet';

interface AddChannelSheetProps {
  onAdded: (id: string) => void;
  onClose: () => void;
}

export function AddChannelSheet({ onAdded, onClose }: AddChannelSheetProps) {
  const client = useClient();
  const form = useForm({
    schema: newChannel,
    initialValues: { name: '' },
    async onSubmit(body) {
      const { id } = await client.call(addChannel, { body });
      onClose();
      onAdded(id);
    },
  });
  return (
    <Form form={form}>
      <Sheet visible title="New channel" onClose={onClose} actions={<SubmitButton label="Add" />}>
        <TextField
          name="name"
          label="Name"
          hint="Everyone in the chapter can read it and post."
          autoCapitalize="none"
          autoFocus
          required
        />
      </Sheet>
    </Form>
  );
}
