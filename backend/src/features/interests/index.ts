import { isDeepStrictEqual } from 'node:util';
import { chunked, editList } from '@chapter/domain/common/lists';
import { endMerge, mergeInterests, settleSuggestions } from '@chapter/domain/interests/endpoints';
import { addMerge, removeMerge } from '@chapter/domain/interests/merges';
import { applyMerges, interestKey } from '@chapter/domain/interests/reader';
import { saysSomething } from '@chapter/domain/notes/schema';
import { theRow } from '../../http/handlers';
import { ROWS_PER_STATEMENT, type Writer } from '../../store/writer';
import { changeChapter } from '../chapters/queries';
import type { Feature } from '../feature';
import { applyPnmEdits, requirePnm } from '../pnms/queries';

/** Edits one list of a row, giving the same row where that changes nothing. */
const editing =
  <Field extends string>(field: Field, edit: (interests: string[]) => readonly string[]) =>
  <Row extends Record<Field, string[]>>(row: Row): Row => {
    const edited = edit(row[field]);
    return isDeepStrictEqual(edited, row[field]) ? row : { ...row, [field]: edited };
  };

async function suggestingNoteIds({ db, chapterId }: Writer): Promise<string[]> {
  const notes = await db
    .selectFrom('notes')
    .select('id')
    .where('chapterId', '=', chapterId)
    .where('suggestedInterests', '!=', '[]')
    .execute();
  return notes.map(({ id }) => id);
}

export const interests: Feature = {
  routes(api) {
    api.write(mergeInterests, {
      async apply({ tx, body }) {
        const interestMerges = addMerge((await tx.chapter()).interestMerges, body);
        const merged = (list: string[]) => applyMerges(list, interestMerges);
        await tx.update('pnms', {}, editing('interests', merged));
        await tx.update('members', {}, editing('interests', merged));
        for (const ids of chunked(await suggestingNoteIds(tx), ROWS_PER_STATEMENT))
          await tx.update('notes', { id: ids }, editing('suggestedInterests', merged));
        return changeChapter(tx, { interestMerges });
      },
      answer: theRow('chapters'),
    });

    api.write(endMerge, {
      apply: async ({ tx, body }) =>
        changeChapter(tx, {
          interestMerges: removeMerge((await tx.chapter()).interestMerges, body.from),
        }),
      answer: theRow('chapters'),
    });

    api.write(settleSuggestions, {
      async apply({ tx, params, body: { accept, dismiss } }) {
        const pnm = await requirePnm(tx, params.id);
        await applyPnmEdits(tx, [{ pnm, edit: { addInterests: accept } }]);
        await tx.update(
          'notes',
          { pnmId: pnm.id },
          editing('suggestedInterests', (list) =>
            editList(list, { remove: [...accept, ...dismiss] }, interestKey),
          ),
        );
        const emptied = (await tx.list('notes', { pnmId: pnm.id })).filter(
          (note) => !saysSomething(note),
        );
        await tx.remove('notes', { id: emptied.map(({ id }) => id) });
        return pnm.id;
      },
      answer: theRow('pnms'),
    });
  },
};
