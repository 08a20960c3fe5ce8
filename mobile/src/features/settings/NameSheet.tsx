import { editMember } from '@chapter/domain/members/endpoints';
import { memberEdit } from '@chapter/domain/members/schema';
import { useClient, useMe } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/Sheet';

export function NameSheet({ onClose }: { onClose(): void }) {
  const client = useClient();
  const { id, displayName } = useMe();
  const { toast } = useFeedback();
  const form = useForm({
    schema: memberEdit,
    initialValues: { displayName },
    async onSubmit(body) {
      await client.call(editMember, { params: { id }, body });
      onClose();
      toast('Name saved');
    },
  });
  return (
    <Form form={form}>
      <Sheet visible title="Edit name" onClose={onClose} actions={<SubmitButton label="Save" />}>
        <TextField name="displayName" label="Your name" kind="name" autoFocus />
      </Sheet>
    </Form>
  );
}
