import type { Note } from '@chapter/domain/notes/schema';
import { useState } from 'react';
import { useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Sheet } from '@/ui/Sheet';
import { complaintAbout, NoteFields } from './NoteFields';
import type { NoteContent } from './use-note-draft';

const FIELDS = ['text', 'rating', 'suggestedInterests'] as const;

export function EditNoteSheet({ note, onClose }: { note: Note; onClose(): void }) {
  const client = useClient();
  const { attempt, confirm } = useFeedback();
  const [content, setContent] = useState<NoteContent>(note);
  const [error, setError] = useState<string>();
  // Only these are sent, so that a suggestion which an exec settled meanwhile doesn't come back.
  const changed = FIELDS.filter((field) => content[field] !== note[field]);

  async function save() {
    const complaint = complaintAbout(content);
    if (complaint) return setError(complaint);
    const edit = Object.fromEntries(changed.map((field) => [field, content[field]]));
    const queue = () => client.queue('editNote', { ...edit, id: note.id });
    if (changed.length === 0 || (await attempt(queue, 'Note saved'))) onClose();
  }

  async function leave() {
    const question = { title: 'Discard your changes?', action: 'Discard', cancel: 'Keep editing' };
    if (changed.length === 0 || (await confirm({ ...question, danger: true }))) onClose();
  }

  return (
    <Sheet visible title="Edit note" onClose={leave}>
      <NoteFields
        value={content}
        error={error}
        onChange={(next) => {
          setContent(next);
          setError(undefined);
        }}
        action={<Button label="Save note" small onPress={save} />}
      />
    </Sheet>
  );
}
