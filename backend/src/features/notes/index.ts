import { randomUUID } from 'node:crypto';
import { forbidden, invalid } from '@chapter/domain/api/refusal';
import { timeOrdered } from '@chapter/domain/common/ids';
import { readInterests } from '@chapter/domain/interests/reader';
import { addNote, deleteNote, editNote, listNotes } from '@chapter/domain/notes/endpoints';
import {
  EMPTY_NOTE_MESSAGE,
  mayDeleteNote,
  mayEditNote,
  meanRating,
  saysSomething,
  type Note,
} from '@chapter/domain/notes/schema';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { prepared } from '../../db/prepared';
import { theId, theRow } from '../../http/handlers';
import type { Writer } from '../../store/writer';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';

async function refreshAverage(tx: Writer, pnm: Pnm): Promise<void> {
  const [ratings] = await prepared(
    tx.db,
    'sum ratings',
    [tx.chapterId, pnm.id],
    ([chapterId, pnmId]) =>
      tx.db
        .selectFrom('notes')
        .select(({ fn }) => [
          fn.sum<number | null>('rating').as('sum'),
          fn.count<number>('rating').as('count'),
        ])
        .where('chapterId', '=', chapterId)
        .where('pnmId', '=', pnmId),
  );
  const avgRating = meanRating(ratings?.sum ?? 0, ratings?.count ?? 0);
  if (avgRating !== pnm.avgRating) await tx.saveField('pnms', { ...pnm, avgRating }, 'avgRating');
}

const readSuggestions = async (tx: Writer, typed: string[] = []): Promise<string[]> =>
  typed.length > 0 ? readInterests(typed, (await tx.chapter()).interestMerges) : [];

export const notes: Feature = {
  reactions: {
    pnmsRemoved: (tx, { pnmIds }) => tx.remove('notes', { pnmId: pnmIds }),
    async pnmMerged(tx, { fromId, toId }) {
      await tx.update('notes', { pnmId: fromId }, (note) => ({ ...note, pnmId: toId }));
      await refreshAverage(tx, await tx.get('pnms', toId));
    },
  },

  routes(api) {
    api.read(listNotes, async ({ store, params }) =>
      store.list('notes', { pnmId: (await requirePnm(store, params.id)).id }, 'createdAt'),
    );

    api.write(addNote, {
      async apply({ tx, actor, body }) {
        const { id = timeOrdered(randomUUID(), Date.now()), text = '', rating = null } = body;
        const pnm = await requirePnm(tx, body.pnmId);
        const suggestedInterests = await readSuggestions(tx, body.suggestedInterests);
        await tx.create('notes', {
          id,
          pnmId: pnm.id,
          authorId: actor.id,
          text,
          rating,
          suggestedInterests,
          createdAt: tx.reportedTime(body.createdAt),
        });
        if (rating) await refreshAverage(tx, pnm);
        return id;
      },
      answer: theRow('notes'),
    });

    api.write(editNote, {
      async apply({ tx, actor, params, body }) {
        const stored = await tx.get('notes', params.id);
        if (!mayEditNote(actor, stored)) throw forbidden('Only its author edits a note');
        const note: Note = {
          ...stored,
          ...body,
          suggestedInterests: await readSuggestions(
            tx,
            body.suggestedInterests ?? stored.suggestedInterests,
          ),
        };
        if (!saysSomething(note)) throw invalid('text', EMPTY_NOTE_MESSAGE);
        await tx.save('notes', [note]);
        await refreshAverage(tx, await tx.get('pnms', note.pnmId));
        return note.id;
      },
      answer: theRow('notes'),
    });

    api.write(deleteNote, {
      async apply({ tx, actor, params: { id } }) {
        const note = await tx.get('notes', id);
        if (!mayDeleteNote(actor, note))
          throw forbidden('Only its author or an admin deletes a note');
        await tx.remove('notes', { id });
        await refreshAverage(tx, await tx.get('pnms', note.pnmId));
        return id;
      },
      answer: theId,
    });
  },
};
