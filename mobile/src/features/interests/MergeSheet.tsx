import { mergeInterests } from '@chapter/domain/interests/endpoints';
import { typedMerge } from '@chapter/domain/interests/schema';
import { completeInterest } from '@chapter/domain/interests/type-ahead';
import { useClient } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useForm } from '@/ui/form/use-form';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useChapterInterests } from './use-chapter-interests';

interface MergeSheetProps {
  from: string;
  /** What a likely typo was meant to be. */
  meant?: string;
  onClose(): void;
}

export function MergeSheet({ from, meant = '', onClose }: MergeSheetProps) {
  const client = useClient();
  const { toast } = useFeedback();
  const chapter = useChapterInterests();
  const form = useForm({
    schema: typedMerge,
    initialValues: { from, to: meant },
    async onSubmit(body) {
      await client.call(mergeInterests, { body });
      toast(`${from} is now ${body.to}`);
      onClose();
    },
  });

  return (
    <Form form={form}>
      <Sheet
        visible
        title={`Merge or rename ${from}`}
        onClose={onClose}
        actions={<SubmitButton label="Change it for everyone" />}
      >
        <TextField
          name="to"
          label="Read it as"
          autoFocus
          suggestions={(to) =>
            completeInterest(to || from, { ...chapter, chosen: [from, to], limit: 5 })
          }
        />
        <Text variant="meta">
          Everyone who lists {from} gets the new name, and so does anyone who types it later.
          Profiles can’t be split again afterwards.
        </Text>
      </Sheet>
    </Form>
  );
}
