import { note } from '@chapter/domain/notes/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import * as z from 'zod';
import { useStored } from '@/data/hooks';

const content = note.pick({ text: true, rating: true, suggestedInterests: true });
export type NoteContent = z.infer<typeof content>;

const storedDrafts = z.array(content.extend({ pnmId: z.string() }));

const BLANK: NoteContent = { text: '', rating: null, suggestedInterests: [] };

/** The unsent note on a PNM. It outlives the screen, the app and a merge. Null clears it. */
export function useNoteDraft({ id, formerIds }: Pick<Pnm, 'id' | 'formerIds'>) {
  const [drafts, setDrafts] = useStored('note-drafts', storedDrafts, []);
  const own =
    drafts.find(({ pnmId }) => pnmId === id) ??
    drafts.find(({ pnmId }) => formerIds.includes(pnmId));
  const others = drafts.filter((draft) => draft !== own);
  const setDraft = (next: NoteContent | null) =>
    setDrafts(next ? [...others, { ...next, pnmId: id }] : others);
  return [own ?? BLANK, setDraft] as const;
}
