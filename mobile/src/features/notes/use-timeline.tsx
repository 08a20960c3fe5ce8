import type { Note } from '@chapter/domain/notes/schema';
import { timelineOf } from '@chapter/domain/notes/timeline';
import { useMemo, useState } from 'react';
import { useRowsBy } from '@/data/hooks';
import { EditNoteSheet } from './EditNoteSheet';

/** A PNM's timeline. The editor lives here, as a row may be recycled or pushed out while it is open. */
export function useTimeline(pnmId: string | undefined) {
  const notes = useRowsBy('notes', 'pnmId', pnmId);
  const moves = useRowsBy('stageChanges', 'pnmId', pnmId);
  const [editing, setEditing] = useState<Note | null>(null);
  return {
    entries: useMemo(() => timelineOf(notes, moves), [notes, moves]),
    onEdit: setEditing,
    editor: editing && <EditNoteSheet note={editing} onClose={() => setEditing(null)} />,
  };
}
