import { randomUUID } from 'node:crypto';
import { conflict, invalid } from '@chapter/domain/api/refusal';
import { markDistinct, mergePnms, unmarkDistinct } from '@chapter/domain/duplicates/endpoints';
import { mergedPnm, overflowOf } from '@chapter/domain/duplicates/merge';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { theId, theRow } from '../../http/handlers';
import type { Reader } from '../../store/reader';
import type { Feature } from '../feature';
import { applyPnmEdits, findPnm, requirePnm } from '../pnms/queries';

/** Does not follow merges: a ruling on two profiles must not fall on a third that nobody compared. */
async function requirePair(store: Reader, id: string, otherId: string): Promise<[Pnm, Pnm]> {
  if (id === otherId) throw invalid('otherId', 'Choose two different PNMs');
  const [pnm, other] = [await requirePnm(store, id), await requirePnm(store, otherId)];
  if (pnm.id !== id || other.id !== otherId)
    throw conflict('already_merged', 'One of them has already been merged');
  return [pnm, other];
}

export const duplicates: Feature = {
  reactions: {
    async pnmsRemoved(tx, { pnmIds }) {
      await tx.remove('distinctPairs', { pnmId: pnmIds });
      await tx.remove('distinctPairs', { otherId: pnmIds });
    },
    async pnmMerged(tx, { fromId, toId }) {
      await tx.remove('distinctPairs', { pnmId: [fromId, toId], otherId: [fromId, toId] });
      for (const side of ['pnmId', 'otherId'] as const)
        await tx.update('distinctPairs', { [side]: fromId }, (pair) => ({ ...pair, [side]: toId }));
    },
  },

  routes(api) {
    api.write(mergePnms, {
      async apply({ tx, params, body }) {
        const [survivor, other] = await requirePair(tx, params.id, body.otherId);
        const merged = mergedPnm(survivor, other, body.picks);
        const overflow = overflowOf(merged);
        if (overflow) throw conflict('profile_full', overflow);
        // Saved as an edit, so that taking the other's stage is logged like any move.
        await applyPnmEdits(tx, [
          { pnm: { ...merged, stage: survivor.stage }, edit: { stage: merged.stage } },
        ]);
        await tx.tell('pnmMerged', { fromId: other.id, toId: survivor.id });
        await tx.remove('pnms', { id: other.id });
        return survivor.id;
      },
      answer: async (store, id) => (await findPnm(store, id)) ?? { id },
    });

    api.write(markDistinct, {
      async apply({ tx, body: { id = randomUUID(), pnmId, otherId } }) {
        await requirePair(tx, pnmId, otherId);
        const both = [pnmId, otherId];
        const [known] = await tx.list('distinctPairs', { pnmId: both, otherId: both });
        return known?.id ?? tx.create('distinctPairs', { id, pnmId, otherId });
      },
      answer: theRow('distinctPairs'),
    });

    api.write(unmarkDistinct, {
      async apply({ tx, params: { id } }) {
        await tx.get('distinctPairs', id);
        await tx.remove('distinctPairs', { id });
        return id;
      },
      answer: theId,
    });
  },
};
