import { conflict, notFound } from '@chapter/domain/api/refusal';
import { isCut } from '@chapter/domain/chapters/stages';
import { lockPair, swapPair } from '@chapter/domain/pairing/edits';
import {
  exportPlan,
  getDraft,
  getPublishedPlan,
  lockInPlan,
  makePlan,
  publishPlan,
  repairPlan,
  swapInPlan,
  undoInPlan,
  unpublishPlan,
} from '@chapter/domain/pairing/endpoints';
import { explainPairs } from '@chapter/domain/pairing/review';
import type { Plan } from '@chapter/domain/pairing/schema';
import { changePeople, startPlan } from '@chapter/domain/pairing/setup';
import { planAsTable } from '@chapter/domain/pairing/share';
import { MEDIA_TYPES } from '@chapter/domain/spreadsheets/schema';
import type { Api } from '../../http/api';
import { theId, theRow, type TaskCall } from '../../http/handlers';
import { paced } from '../../paced';
import type { Listings } from '../../store/listings';
import type { Writer } from '../../store/writer';
import { requireMembers } from '../members/queries';
import { requirePnms } from '../pnms/queries';
import { openDraft, reviewDraft, reviewOf, saveDraft, undoDraft, type Desk } from './drafts';
import { readProblem } from './problems';
import { Solver, type Job } from './solver';

function solvingRoutes(api: Api, listings: Listings): void {
  const solver = new Solver();
  api.app.addHook('onClose', () => solver.stop());

  /** Solves before the write and explains after it, so that no transaction waits for either. */
  async function solve(
    kind: Job['kind'],
    { params: { id }, read, write }: TaskCall<typeof makePlan> | TaskCall<typeof repairPlan>,
    { problem, basedOn }: Awaited<ReturnType<typeof readProblem>>,
  ) {
    const plan = { ...problem.plan, pairs: await solver.run({ kind, problem }) };
    await write({
      apply: ({ tx }: { tx: Writer }) => saveDraft(tx, id, plan, basedOn),
      answer: async () => ({ id }),
    });
    return paced(reviewOf(await read((store) => openDraft(store, id))));
  }

  api.task(makePlan, async (call) => {
    const { params, body, read } = call;
    const work = await read(async (store) => {
      await requireMembers(store, body.memberIds);
      const named = body.pnmIds && (await requirePnms(store, body.pnmIds));
      const pnmIds = named?.filter((pnm) => !isCut(pnm)).map(({ id }) => id);
      return readProblem(store, listings, params.id, ({ listed, earlier }) =>
        startPlan({ ...body, pnmIds }, listed, earlier),
      );
    });
    return solve('solve', call, work);
  });

  api.task(repairPlan, async (call) => {
    const { params, body, read } = call;
    const work = await read((store) =>
      readProblem(store, listings, params.id, ({ earlier, ...rolls }) => {
        if (!earlier) throw notFound('pairing plan');
        return changePeople(earlier, body, rolls);
      }),
    );
    return solve('repair', call, work);
  });
}

async function editDraft(tx: Writer, eventId: string, edit: (desk: Desk) => Plan): Promise<string> {
  const desk = await openDraft(tx, eventId);
  return saveDraft(tx, eventId, edit(desk), desk.draft.revision);
}

export function planRoutes(api: Api, listings: Listings): void {
  solvingRoutes(api, listings);

  api.read(getDraft, ({ store, params }) => reviewDraft(store, params.id));

  api.write(swapInPlan, {
    apply: ({ tx, params, body }) =>
      editDraft(tx, params.id, ({ draft, dontPairs }) => swapPair(draft, body, dontPairs)),
    answer: reviewDraft,
  });

  api.write(lockInPlan, {
    apply: ({ tx, params, body }) => editDraft(tx, params.id, ({ draft }) => lockPair(draft, body)),
    answer: reviewDraft,
  });

  api.write(undoInPlan, {
    apply: ({ tx, params }) => undoDraft(tx, params.id),
    answer: reviewDraft,
  });

  api.write(publishPlan, {
    async apply({ tx, actor, params }) {
      const { id, settings, pairs } = (await openDraft(tx, params.id)).draft;
      if (pairs.length === 0) throw conflict('empty_plan', 'The plan has no pairs to publish');
      await tx.save('pairingPlans', [
        {
          id,
          eventId: id,
          rotations: settings.rotations,
          pairs: pairs.map(({ locked, ...pair }) => pair),
          publishedBy: actor.id,
          publishedAt: tx.now,
        },
      ]);
      return id;
    },
    answer: theRow('pairingPlans'),
  });

  api.read(getPublishedPlan, ({ store, params }) => store.get('pairingPlans', params.id));

  api.write(unpublishPlan, {
    async apply({ tx, params }) {
      const { id } = await tx.get('pairingPlans', params.id);
      await tx.remove('pairingPlans', { id });
      return id;
    },
    answer: theId,
  });

  api.task(exportPlan, async ({ params, reply, read }) => {
    const desk = await read((store) => openDraft(store, params.id));
    const { writeSpreadsheet } = await import('../spreadsheets/write-file');
    reply
      .type(MEDIA_TYPES.csv)
      .header('content-disposition', 'attachment; filename="pairings.csv"');
    return writeSpreadsheet(planAsTable(explainPairs(desk.draft.pairs, desk)), 'csv');
  });
}
