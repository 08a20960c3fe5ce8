import { editChapter } from '@chapter/domain/chapters/endpoints';
import { chapterFields } from '@chapter/domain/chapters/schema';
import { changedFields } from '@chapter/domain/common/changes';
import { useState } from 'react';
import { useChapter, useClient } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { Page } from '@/ui/Page';
import { ChapterFields } from './ChapterFields';

export function ChapterDetails() {
  const client = useClient();
  const { name, orgType, school, term } = useChapter();
  const [opened] = useState({ name, orgType, school, term });
  const { goBack } = useNavigator();
  const { toast } = useFeedback();
  const form = useForm({
    schema: chapterFields,
    initialValues: opened,
    async onSubmit(fields) {
      await client.call(editChapter, { body: changedFields(opened, fields) });
      toast('Chapter saved');
      goBack();
    },
  });
  useDiscardGuard(form.dirty);
  return (
    <Form form={form}>
      <Page title="Chapter details" footer={<SubmitButton label="Save" />}>
        <FormGroup>
          <ChapterFields />
        </FormGroup>
      </Page>
    </Form>
  );
}
