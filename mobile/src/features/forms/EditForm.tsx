import { changedFields } from '@chapter/domain/common/changes';
import { addForm, editForm } from '@chapter/domain/forms/endpoints';
import { NAME_FIELDS, STARTER_FORM } from '@chapter/domain/forms/rules';
import { newForm, type InterestForm } from '@chapter/domain/forms/schema';
import { useState } from 'react';
import { useClient, useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { SwitchField } from '@/ui/form/SwitchField';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { Page } from '@/ui/Page';
import { FormGone } from './FormGone';
import { asField, asQuestion } from './question-values';
import { Questions } from './Questions';

type Draft = Pick<InterestForm, 'title' | 'fields' | 'autoCreatePnm'>;

const BLANK_FORM: Draft = { title: '', fields: NAME_FIELDS, autoCreatePnm: false };

export function EditForm({ params }: ScreenProps<'EditForm'>) {
  const current = useRow('forms', params.id);
  // As first seen, so that a live change or deletion never takes away what is being typed.
  const [stored, setStored] = useState(current);
  if (current && !stored) setStored(current);

  if (stored) return <Builder id={stored.id} initial={stored} />;
  if (params.id) return <FormGone />;
  return <Builder initial={params.from === 'starter' ? STARTER_FORM : BLANK_FORM} />;
}

function Builder({ id, initial }: { id?: string; initial: Draft }) {
  const client = useClient();
  const { goBack, replace } = useNavigator();
  const { toast } = useFeedback();
  const [clientId] = useState(client.newId);
  const { title, autoCreatePnm } = initial;

  const form = useForm({
    schema: newForm,
    initialValues: { title, autoCreatePnm, fields: initial.fields.map(asQuestion) },
    prepare: (values) => ({ ...values, fields: values.fields.map(asField) }),
    async onSubmit(body) {
      if (id) {
        await client.call(editForm, { params: { id }, body: changedFields(initial, body) });
        goBack();
      } else {
        replace('InterestForm', { id: (await client.call(addForm, { body }, { clientId })).id });
      }
      toast('Form saved');
    },
  });
  useDiscardGuard(form.dirty);

  return (
    <Form form={form}>
      <Page title={id ? 'Edit form' : 'New form'} footer={<SubmitButton label="Save form" />}>
        <FormGroup>
          <TextField name="title" label="Title" required autoFocus={!title} />
          <SwitchField
            name="autoCreatePnm"
            label="Create PNMs automatically"
            hint="Each response becomes a profile"
          />
        </FormGroup>
        <Questions questions={form.values.fields} />
      </Page>
    </Form>
  );
}
