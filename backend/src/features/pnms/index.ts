import { randomUUID } from 'node:crypto';
import { conflict } from '@chapter/domain/api/refusal';
import { addedTo } from '@chapter/domain/duplicates/fill';
import { duplicateIdsOf } from '@chapter/domain/duplicates/find';
import { createdPnm } from '@chapter/domain/pnms/edit';
import {
  addPnm,
  deletePnm,
  editPnm,
  editPnms,
  getPnm,
  listPnms,
} from '@chapter/domain/pnms/endpoints';
import { theId } from '../../http/handlers';
import { asJson } from '../../store/listings';
import type { Feature } from '../feature';
import { requireMembers } from '../members/queries';
import { applyPnmEdits, findPnm, removePnms, requirePnm, requirePnms } from './queries';
import { reactions } from './reactions';

export const pnms: Feature = {
  reactions,

  routes(api, { listings }) {
    api.read(listPnms, async ({ store, reply }) => {
      const rows = await listings.read(store, 'pnms');
      reply.type('application/json; charset=utf-8');
      return asJson(rows);
    });

    api.read(getPnm, ({ store, params }) => requirePnm(store, params.id));

    api.write(addPnm, {
      async apply({ tx, actor, body }) {
        if (body.id && (await findPnm(tx, body.id)))
          throw conflict('id_taken', 'That PNM already exists');
        if (body.pointPersonId) await requireMembers(tx, [body.pointPersonId]);
        const id = body.id ?? randomUUID();
        const pnm = createdPnm(
          body,
          { id, source: 'manual', createdBy: actor.id, createdAt: tx.now },
          await tx.chapter(),
        );
        const duplicateIds = duplicateIdsOf(pnm, await listings.read(tx, 'pnms'));
        await tx.save('pnms', [pnm]);
        return { id, duplicateIds };
      },
      answer: async (store, added) => ({ ...added, ...(await findPnm(store, added.id)) }),
    });

    api.write(editPnm, {
      async apply({ tx, params, body }) {
        const pnm = await requirePnm(tx, params.id);
        // An edit made to a profile that has since been merged must not undo the merge's choices.
        await applyPnmEdits(tx, [{ pnm, edit: pnm.id === params.id ? body : addedTo(pnm, body) }]);
        return pnm.id;
      },
      answer: async (store, id) => (await findPnm(store, id)) ?? { id },
    });

    api.write(editPnms, {
      async apply({ tx, body: { pnmIds, ...edit } }) {
        const chosen = await requirePnms(tx, pnmIds);
        await applyPnmEdits(
          tx,
          chosen.map((pnm) => ({ pnm, edit })),
        );
        return chosen.map(({ id }) => id);
      },
      answer: (store, ids) => store.list('pnms', { id: ids }, 'createdAt'),
    });

    api.write(deletePnm, {
      async apply({ tx, params: { id } }) {
        // Deleting a profile that was merged away must not take the survivor with it.
        if ((await requirePnm(tx, id)).id === id) await removePnms(tx, [id]);
        return id;
      },
      answer: theId,
    });
  },
};
