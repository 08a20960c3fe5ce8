import { diffList } from '@chapter/domain/common/lists';
import { changedFields } from '@chapter/domain/common/changes';
import { editMember } from '@chapter/domain/members/endpoints';
import { memberEdit } from '@chapter/domain/members/schema';
import { useState } from 'react';
import { useClient, useMe } from '@/data/hooks';
import { InterestPicker } from '@/features/interests/InterestPicker';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Disc } from '@/ui/Disc';
import { FeatureCard } from '@/ui/FeatureCard';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FieldRow, FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';

export function MyInterests() {
  const client = useClient();
  const { goBack } = useNavigator();
  const { toast } = useFeedback();
  const [opened] = useState(useMe());
  const { id, interests, hometown, major } = opened;
  const form = useForm({
    schema: memberEdit,
    initialValues: { interests, hometown, major },
    async onSubmit({ interests: chosen = [], ...facts }) {
      const { add, remove } = diffList(interests, chosen);
      const body = { ...changedFields(opened, facts), addInterests: add, removeInterests: remove };
      await client.call(editMember, { params: { id }, body });
      toast('Saved');
      goBack();
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <Form form={form}>
      <Page
        title="My interests"
        footer={
          <>
            <Button
              label={interests.length > 0 ? 'Cancel' : 'Skip for now'}
              variant="outline"
              onPress={goBack}
            />
            <SubmitButton label="Save" />
          </>
        }
      >
        <FeatureCard center>
          <Disc icon="sparkles" size={56} />
          <Text variant="title" role="heading" aria-level={2} center>
            What are you into?
          </Text>
          <Text variant="secondary" center>
            A few interests are enough to find the PNMs you would get along with.
          </Text>
        </FeatureCard>
        <FormGroup>
          <InterestPicker
            label="Interests"
            value={form.values.interests}
            onChange={(chosen) => form.setFieldValue('interests', chosen)}
          />
        </FormGroup>
        <FormGroup title="More to have in common">
          <FieldRow>
            <TextField name="hometown" label="Hometown" kind="name" />
            <TextField name="major" label="Major" kind="name" />
          </FieldRow>
        </FormGroup>
      </Page>
    </Form>
  );
}
