import {
  deleteChapter,
  editChapter,
  renewInviteCode,
  setPnmStages,
} from '@chapter/domain/chapters/endpoints';
import { planPnmStageEdit } from '@chapter/domain/chapters/stages';
import { theId, theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { occupiedStages } from '../pnms/stage-names';
import { entryRoutes } from './entry';
import { changeChapter, removeChapter, replaceInviteCode } from './queries';

export const chapters: Feature = {
  routes(api, services) {
    const answer = theRow('chapters');
    entryRoutes(api, services);

    api.write(editChapter, { apply: ({ tx, body }) => changeChapter(tx, body), answer });

    api.write(renewInviteCode, { apply: ({ tx }) => replaceInviteCode(tx), answer });

    api.write(setPnmStages, {
      async apply({ tx, body: { stages } }) {
        const occupied = await occupiedStages(tx);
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
