import { randomUUID } from 'node:crypto';
import { invalid } from '@chapter/domain/api/refusal';
import { listBidEvents, moveBid, setBidStages } from '@chapter/domain/bids/endpoints';
import { countedStagesAfter } from '@chapter/domain/bids/schema';
import { planStageEdit } from '@chapter/domain/chapters/stages';
import { theRow } from '../../http/handlers';
import { changeChapter } from '../chapters/queries';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';
import { renameStages } from '../pnms/stage-names';

export const bids: Feature = {
  reactions: {
    pnmsRemoved: (tx, { pnmIds }) => tx.remove('bidEvents', { pnmId: pnmIds }),
    pnmMerged: (tx, { fromId, toId }) =>
      tx.update('bidEvents', { pnmId: fromId }, (move) => ({ ...move, pnmId: toId })),
  },

  routes(api) {
    api.read(listBidEvents, async ({ store, params }) =>
      store.list('bidEvents', { pnmId: (await requirePnm(store, params.id)).id }, 'at'),
    );

    api.write(moveBid, {
      event: 'bid.moved',
      async apply({ tx, actor, params, body: { bidStage } }) {
        const pnm = await requirePnm(tx, params.id);
        if (!(await tx.chapter()).bidStages.includes(bidStage))
          throw invalid('bidStage', `There is no bid stage called "${bidStage}"`);
        if (bidStage === pnm.bidStage) return pnm.id;
        await tx.save('pnms', [{ ...pnm, bidStage, updatedAt: tx.now }]);
        await tx.save('bidEvents', [
          {
            id: randomUUID(),
            pnmId: pnm.id,
            fromStage: pnm.bidStage,
            toStage: bidStage,
            byMemberId: actor.id,
            at: tx.now,
          },
        ]);
        return pnm.id;
      },
      answer: theRow('pnms'),
    });

    api.write(setBidStages, {
      async apply({ tx, body: { stages } }) {
        const chapter = await tx.chapter();
        const newNames = planStageEdit(
          chapter.bidStages,
          stages,
          new Set((await tx.list('pnms')).map(({ bidStage }) => bidStage)),
        );
        const bidStages = stages.map(({ name }) => name);
        await renameStages(tx, 'bidStage', 'bidEvents', newNames);
        return changeChapter(tx, {
          bidStages,
          ...countedStagesAfter(chapter, newNames, bidStages),
        });
      },
      answer: theRow('chapters'),
    });
  },
};
