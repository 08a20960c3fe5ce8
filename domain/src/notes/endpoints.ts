import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { newNote, note, noteEdit } from './schema';

export const listNotes = endpoint({
  method: 'GET',
  path: '/pnms/:id/notes',
  summary: "List a PNM's notes, oldest first",
  access: 'view',
  answer: z.array(note),
});

export const addNote = endpoint({
  method: 'POST',
  path: '/notes',
  summary: 'Add a note, a rating or both',
  access: 'writeNotes',
  body: newNote,
  answer: note,
});

export const editNote = endpoint({
  method: 'PATCH',
  path: '/notes/:id',
  summary: 'Edit your own note',
  access: 'writeNotes',
  body: noteEdit,
  answer: note,
});

export const deleteNote = endpoint({
  method: 'DELETE',
  path: '/notes/:id',
  summary: 'Delete your own note or, as an admin, any',
  access: 'writeNotes',
  answer: removed,
});
