import { notFound } from '@chapter/domain/api/refusal';
import { changesIn, formOf } from '@chapter/domain/capture/form';
import { fullName, pnmEdit, type Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { useClient, useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { jpegUri } from '../photos/photo-store';
import { usePhoto } from '../photos/use-photo';
import { useSavePhoto } from '../photos/use-save-photo';
import { DuplicateWarning } from './DuplicateWarning';
import { ProfileFields } from './ProfileFields';
import { ProfileGlance } from './ProfileGlance';
import { useLeftFields } from './use-left-fields';
import { useVocabulary } from './use-vocabulary';

export function EditPnm({ params }: ScreenProps<'EditPnm'>) {
  const { backTo } = useNavigator();
  const current = useRow('pnms', params.id);
  // Changes are measured against the profile as it was opened, so that others' edits are left alone.
  const [opened, setOpened] = useState(current);
  if (current && !opened) setOpened(current);

  if (opened) return <ProfileEditor opened={opened} current={current} />;
  return (
    <Page title="Edit PNM">
      <EmptyState icon="person-outline" title="PNM not found" message="They may have been deleted.">
        <Button label="See all PNMs" onPress={() => backTo('Pnms')} />
      </EmptyState>
    </Page>
  );
}

function ProfileEditor({ opened, current }: { opened: Pnm; current?: Pnm }) {
  const client = useClient();
  const { backTo, goBack } = useNavigator();
  const { toast } = useFeedback();
  const savePhoto = useSavePhoto();
  const vocabulary = useVocabulary();
  const pnm = current ?? opened;
  const storedPhoto = usePhoto(pnm, 'thumbnail');
  const before = formOf(opened);

  const form = useForm({
    schema: pnmEdit,
    // The photo is undefined while it is untouched, and null once removed.
    initialValues: { ...before, photo: undefined as string | null | undefined },
    prepare: (values) => changesIn(before, values, pnm.details),
    async onSubmit(edit): Promise<void> {
      if (!current) throw notFound('PNM');
      if (Object.keys(edit).length > 0) await client.queue('editPnm', { ...edit, id: opened.id });
      if (photo !== undefined) await savePhoto(opened.id, photo);
      toast('Changes saved');
      backTo('Pnm', { id: current.id });
    },
  });
  useDiscardGuard(form.dirty);
  const { mistakes, leave } = useLeftFields(form.values);
  const { photo, ...values } = form.values;

  return (
    <Form form={{ ...form, shownErrors: { ...mistakes, ...form.shownErrors } }}>
      <Page
        title="Edit PNM"
        subtitle={fullName(opened)}
        footer={
          <>
            <Button label="Cancel" variant="outline" onPress={goBack} />
            <SubmitButton label="Save" />
          </>
        }
      >
        {!current && (
          <Notice tone="error" message="This PNM has been deleted, so changes can't be saved." />
        )}
        <ProfileGlance
          values={values}
          photo={{
            source: photo === undefined ? storedPhoto : photo ? { uri: jpegUri(photo) } : null,
            hasPhoto: (photo === undefined ? pnm.photoUrl : photo) !== null,
            onChange: (next) => form.setFieldValue('photo', next),
          }}
        />
        <DuplicateWarning candidate={{ ...values, id: pnm.id }} />
        <ProfileFields vocabulary={vocabulary} onLeave={leave} />
      </Page>
    </Form>
  );
}
