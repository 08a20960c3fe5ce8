import * as z from 'zod';
import { instant, ownId, ref, text } from '../common/fields';
import { typedInterests } from '../interests/schema';
import { can, type Actor } from '../members/roles';
import { collection } from '../sync/collection';

export const note = z.object({
  id: z.string(),
  pnmId: z.string(),
  authorId: z.string(),
  text: z.string(),
  rating: z.number().nullable(),
  /** Interests the author heard about, until an exec accepts or dismisses them. */
  suggestedInterests: z.array(z.string()),
  createdAt: z.string(),
});
export type Note = z.infer<typeof note>;

export const noteCollections = { notes: collection('note', note) };

const RATING_MESSAGE = 'A rating is a whole number from 1 to 5';
export const EMPTY_NOTE_MESSAGE = 'Write a note or give a rating';

export const noteEdit = z
  .object({
    text: text('A note', 2000),
    rating: z.int(RATING_MESSAGE).min(1, RATING_MESSAGE).max(5, RATING_MESSAGE).nullable(),
    suggestedInterests: typedInterests,
  })
  .partial();

export const saysSomething = (content: z.output<typeof noteEdit>): boolean =>
  Boolean(content.text || content.rating || content.suggestedInterests?.length);

export const newNote = noteEdit
  .extend({ id: ownId, pnmId: ref, createdAt: instant('The time').optional() })
  .refine(saysSomething, { path: ['text'], error: EMPTY_NOTE_MESSAGE });

export const mayEditNote = (actor: Actor, { authorId }: Note): boolean => actor.id === authorId;

export const mayDeleteNote = (actor: Actor, subject: Note): boolean =>
  mayEditNote(actor, subject) || can(actor, 'deleteAnyNote');

/** The mean to two decimals, or null with no ratings. */
export const meanRating = (sum: number, count: number): number | null =>
  count === 0 ? null : Math.round((sum * 100) / count) / 100;

export function averageRating(notes: readonly Pick<Note, 'rating'>[]): number | null {
  const ratings = notes.flatMap(({ rating }) => rating ?? []);
  return meanRating(
    ratings.reduce((sum, rating) => sum + rating, 0),
    ratings.length,
  );
}
