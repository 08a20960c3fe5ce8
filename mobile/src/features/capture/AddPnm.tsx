import { parseOrRefuse } from '@chapter/domain/api/refusal';
import { blankForm, changesIn } from '@chapter/domain/capture/form';
import { addedTo } from '@chapter/domain/duplicates/fill';
import { fullName, pnmEdit, type NewPnm, type Pnm } from '@chapter/domain/pnms/schema';
import { useRef, useState } from 'react';
import { useClient, useRow } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Form } from '@/ui/form/Form';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { Inline } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { Page } from '@/ui/Page';
import { useSteady } from '@/ui/use-steady';
import { jpegUri } from '../photos/photo-store';
import { useSavePhoto } from '../photos/use-save-photo';
import { useImportPasted } from '../spreadsheets/pasted';
import { DuplicateWarning } from './DuplicateWarning';
import { LineField } from './LineField';
import { ProfileFields } from './ProfileFields';
import { ProfileGlance } from './ProfileGlance';
import { useCapture } from './use-capture';

export function AddPnm({ params }: ScreenProps<'AddPnm'>) {
  const { setParams } = useNavigator();
  const [round, setRound] = useState(0);
  const line = round === 0 ? (params.line ?? '') : '';

  function startOver() {
    if (line) setParams({ line: undefined });
    setRound(round + 1);
  }

  return <NewProfile key={round} line={line} eventId={params.eventId} startOver={startOver} />;
}

interface NewProfileProps {
  line: string;
  eventId?: string;
  startOver(): void;
}

function NewProfile({ line, eventId, startOver }: NewProfileProps) {
  const client = useClient();
  const { replace, backTo } = useNavigator();
  const { attempt, toast } = useFeedback();
  const savePhoto = useSavePhoto();
  const importPasted = useImportPasted();
  const event = useRow('events', eventId);
  const wantsAnother = useRef(false);
  const { form, draft, vocabulary, ...capture } = useCapture(line, save);
  const { photo } = draft;

  async function save(profile: NewPnm): Promise<void> {
    await finish(await client.queue('addPnm', profile), `${fullName(profile)} added`, photo);
  }

  const addTo = (pnm: Pnm) =>
    attempt(async () => {
      const typed = parseOrRefuse(pnmEdit, changesIn(blankForm(), draft.current()));
      await client.queue('editPnm', { ...addedTo(pnm, typed), id: pnm.id });
      await finish(pnm.id, `${fullName(pnm)} updated`, pnm.photoUrl ? null : photo);
    });

  /** The profile is stored by now, so a failure here must not invite saving it again. */
  async function finish(pnmId: string, news: string, newPhoto: string | null) {
    draft.forget();
    await attempt(
      async () => {
        if (event) await client.queue('checkIn', { eventId: event.id, pnmId });
        if (newPhoto) await savePhoto(pnmId, newPhoto);
      },
      event ? `${news} and checked in` : news,
    );
    haptic('success');
    if (wantsAnother.current) startOver();
    else if (event) backTo('Door', { eventId: event.id });
    else replace('Pnm', { id: pnmId });
  }

  async function saveAndAddAnother() {
    wantsAnother.current = true;
    await form.submit();
    wantsAnother.current = false;
  }

  const changeLine = useSteady((text: string) => {
    const isList = capture.isSeveralPeople(text);
    if (isList) importPasted(text, event?.id);
    else capture.setLine(text);
    return !isList;
  });

  function discard() {
    draft.forget();
    toast('Draft discarded');
    startOver();
  }

  return (
    <Form form={form}>
      <Page
        title="Add PNM"
        subtitle={event && `Checks in to ${event.title}`}
        footer={
          <>
            <Button label="Save and add another" variant="outline" onPress={saveAndAddAnother} />
            <SubmitButton label="Save" />
          </>
        }
      >
        {draft.wasKept && (
          <Inline justify="space-between">
            <Meta icon="document-text-outline" text="Your unsaved draft" />
            <Button
              label="Discard"
              spokenLabel="Discard draft"
              variant="quiet"
              small
              onPress={discard}
            />
          </Inline>
        )}
        <LineField initial={draft.initial.line} onChange={changeLine} onBlur={capture.leaveLine} />
        {!form.isSubmitting && <DuplicateWarning candidate={form.values} onAddTo={addTo} />}
        <ProfileGlance
          values={form.values}
          photo={{
            source: photo ? { uri: jpegUri(photo) } : null,
            hasPhoto: photo !== null,
            onChange: draft.setPhoto,
          }}
        />
        <ProfileFields vocabulary={vocabulary} onLeave={capture.leave} />
      </Page>
    </Form>
  );
}
