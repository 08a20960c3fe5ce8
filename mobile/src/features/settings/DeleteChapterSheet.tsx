import { deleteChapter } from '@chapter/domain/chapters/endpoints';
import { fold } from '@chapter/domain/common/fold';
import * as z from 'zod';
import { useChapter, useClient, useMembers, useRows } from '@/data/hooks';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { Sheet } from '@/ui/Sheet';

export function DeleteChapterSheet({ onClose }: { onClose(): void }) {
  const client = useClient();
  const { name } = useChapter();
  const pnms = plural(useRows('pnms').length, 'PNM');
  const members = plural(useMembers().length, 'member');
  const form = useForm({
    schema: z.object({
      typed: z
        .string()
        .refine((typed) => fold(typed) === fold(name), "That isn't the chapter's name"),
    }),
    initialValues: { typed: '' },
    onSubmit: () => client.call(deleteChapter, {}),
  });
  return (
    <Form form={form}>
      <Sheet
        visible
        title="Delete the chapter?"
        onClose={onClose}
        actions={<SubmitButton label="Delete for good" variant="danger" />}
      >
        <Notice
          tone="error"
          title="This can't be undone"
          message={`It deletes ${pnms} and every note, event, task, vote and message, for ${members}.`}
        />
        <TextField name="typed" label={`Type “${name}” to confirm`} kind="name" />
      </Sheet>
    </Form>
  );
}
