import type { Pnm } from '@chapter/domain/pnms/schema';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useClient } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { complaintAbout, NoteFields } from './NoteFields';
import { useNoteDraft } from './use-note-draft';

export function NoteComposer({ pnm, onAdded }: { pnm: Pnm; onAdded?(): void }) {
  const client = useClient();
  const { attempt } = useFeedback();
  const [draft, setDraft] = useNoteDraft(pnm);
  const [error, setError] = useState<string>();

  async function add() {
    const complaint = complaintAbout(draft);
    if (complaint) return setError(complaint);
    const queue = () => client.queue('addNote', { ...draft, pnmId: pnm.id });
    if (!(await attempt(queue, 'Note added'))) return;
    setDraft(null);
    haptic('success');
    Keyboard.dismiss();
    onAdded?.();
  }

  return (
    <NoteFields
      value={draft}
      error={error}
      placeholder={`How was your talk with ${pnm.firstName}?`}
      onChange={(next) => {
        setDraft(next);
        setError(undefined);
      }}
      action={<Button label="Add note" small onPress={add} />}
    />
  );
}
