import {
  deleteChapter,
  editChapter,
  renewInviteCode,
  setPnmStages,
} from '@chapter/domain/chapters/endpoints';
import type { Chapter } from '@chapter/domain/chapters/schema';
import { planPnmStageEdit } from '@chapter/domain/chapters/stages';
import { theId, theRow } from '../../http/handlers';
import type { Writer } from '../../store/writer';
import type { Feature } from '../feature';
import { entryRoutes } from './entry';
import { unusedInviteCode } from './invite-codes';

export async function changeChapter(tx: Writer, fields: Partial<Chapter>): Promise<string> {
  await tx.update('chapters', {}, (chapter) => ({ ...chapter, ...fields }));
  return tx.chapterId;
}

/** Every row of a chapter but its receipts hangs on its head. */
export async function removeChapter(tx: Writer): Promise<string> {
  await tx.db.deleteFrom('receipts').where('chapterId', '=', tx.chapterId).execute();
  await tx.db.deleteFrom('heads').where('chapterId', '=', tx.chapterId).execute();
  return tx.chapterId;
}

export const chapters: Feature = {
  routes(api, services) {
    const answer = theRow('chapters');
    entryRoutes(api, services);

    api.write(editChapter, { apply: ({ tx, body }) => changeChapter(tx, body), answer });

    api.write(renewInviteCode, {
      apply: async ({ tx }) => changeChapter(tx, { inviteCode: await unusedInviteCode(tx.db) }),
      answer,
    });

    api.write(setPnmStages, {
      async apply({ tx, body: { stages } }) {
        const occupied = new Set((await tx.list('pnms')).map(({ stage }) => stage));
        await tx.tell(
          'pnmStagesRenamed',
          planPnmStageEdit((await tx.chapter()).pnmStages, stages, occupied),
        );
        return changeChapter(tx, { pnmStages: stages.map(({ name }) => name) });
      },
      answer,
    });

    api.write(deleteChapter, { apply: ({ tx }) => removeChapter(tx), answer: theId });
  },
};
