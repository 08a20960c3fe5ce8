import { ref } from '@chapter/domain/common/fields';
import { definedOnly } from '@chapter/domain/common/lists';
import { addNote, deleteNote, editNote } from '@chapter/domain/notes/endpoints';
import { averageRating, newNote, noteEdit, type Note } from '@chapter/domain/notes/schema';
import * as z from 'zod';
import type { Draft } from '../draft';
import { pnmName, queuedKind } from './kind';

function updateAverage(draft: Draft, { pnmId }: Note) {
  const pnm = draft.get('pnms', pnmId);
  const avgRating = averageRating(draft.where('notes', 'pnmId', pnmId));
  if (pnm && pnm.avgRating !== avgRating) draft.put('pnms', { ...pnm, avgRating });
}

const subjectOf = (draft: Draft, id: string) => pnmName(draft, draft.get('notes', id)?.pnmId);

const typed = ({ text, rating, suggestedInterests = [] }: z.output<typeof noteEdit>) =>
  [text, rating && `Rating: ${rating}`, suggestedInterests.join(', ')].filter(Boolean).join('\n');

export const noteKinds = {
  addNote: queuedKind({
    payload: newNote,
    permission: addNote.access,
    creates: true,
    needs: ({ pnmId }) => [pnmId],
    send: ({ payload, rowId, at }, via) =>
      via.call(addNote, { body: { createdAt: at, ...payload, id: rowId } }),
    overlay({ payload, rowId, at }, { draft, me }) {
      const pnm = draft.get('pnms', payload.pnmId);
      if (!pnm || draft.get('notes', rowId)) return;
      const note: Note = {
        id: rowId,
        pnmId: pnm.id,
        authorId: me.id,
        text: payload.text ?? '',
        rating: payload.rating ?? null,
        suggestedInterests: payload.suggestedInterests ?? [],
        createdAt: payload.createdAt ?? at,
      };
      draft.put('notes', note);
      if (note.rating !== null) updateAverage(draft, note);
    },
    describe: ({ pnmId }, draft) => `Note on ${pnmName(draft, pnmId)}`,
    text: typed,
  }),

  editNote: queuedKind({
    payload: noteEdit.extend({ id: ref }),
    permission: editNote.access,
    needs: ({ id }) => [id],
    send: ({ payload: { id, ...body } }, via) => via.call(editNote, { params: { id }, body }),
    overlay({ payload }, { draft }) {
      const note = draft.get('notes', payload.id);
      if (!note) return;
      draft.put('notes', { ...note, ...definedOnly(payload) });
      updateAverage(draft, note);
    },
    describe: ({ id }, draft) => `Edit of a note on ${subjectOf(draft, id)}`,
    text: typed,
  }),

  deleteNote: queuedKind({
    payload: z.object({ id: ref }),
    permission: deleteNote.access,
    needs: ({ id }) => [id],
    send: ({ payload }, via) => via.call(deleteNote, { params: payload }),
    overlay({ payload }, { draft }) {
      const note = draft.get('notes', payload.id);
      if (!note) return;
      draft.remove('notes', note.id);
      updateAverage(draft, note);
    },
    describe: ({ id }, draft) => `Delete a note on ${subjectOf(draft, id)}`,
  }),
};
