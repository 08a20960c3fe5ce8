import { invalid } from '@chapter/domain/api/refusal';
import { isCut } from '@chapter/domain/chapters/stages';
import { rankerInput } from '@chapter/domain/ranking/candidates';
import { acceptRanking, getSummary, sortPnms } from '@chapter/domain/ranking/endpoints';
import { rankCandidates } from '@chapter/domain/ranking/rank';
import { MAX_RANKED, TOO_MANY_TO_RANK } from '@chapter/domain/ranking/schema';
import { builtInSummary } from '@chapter/domain/ranking/summary';
import type { Feature } from '../feature';
import { requirePnm, requirePnms } from '../pnms/queries';
import { modelSummariser } from './model';
import { readRatings } from './ratings';

export const ranking: Feature = {
  routes(api, { settings, log, listings }) {
    const summarise = modelSummariser(settings.environment, () =>
      log.warn('The model at AI_BASE_URL gave no summary'),
    );

    api.read(sortPnms, async ({ store, body: { weights, pnmIds } }) => {
      const pnms = pnmIds
        ? await requirePnms(store, pnmIds)
        : (await listings.read(store, 'pnms')).filter((pnm) => !isCut(pnm));
      if (pnms.length > MAX_RANKED) throw invalid('pnmIds', TOO_MANY_TO_RANK);
      return rankCandidates(
        rankerInput(pnms, {
          ratings: await readRatings(store),
          members: await listings.read(store, 'members'),
          attendance: await store.list('attendance'),
        }),
        weights,
      );
    });

    api.write(acceptRanking, {
      async apply({ tx, body: { ranks } }) {
        const ranked = await requirePnms(
          tx,
          ranks.map(({ pnmId }) => pnmId),
        );
        const standsFor = new Map(
          ranked.flatMap(({ id, formerIds }) => [id, ...formerIds].map((sent) => [sent, id])),
        );
        // Reversed, so that the first of two ranks for a merged PNM wins.
        const placings = new Map(
          [...ranks].reverse().map((placing) => [standsFor.get(placing.pnmId), placing]),
        );
        // Ranks from different sorts can't be compared, so those outside this one are cleared.
        await tx.update('pnms', {}, (pnm) => {
          const { rank: aiRank = null, reason: aiReason = null } = placings.get(pnm.id) ?? {};
          return aiRank === pnm.aiRank && aiReason === pnm.aiReason
            ? pnm
            : { ...pnm, aiRank, aiReason };
        });
        return placings.size;
      },
      answer: (_store, ranked) => ({ ranked }),
    });

    api.task(getSummary, async ({ read, params }) => {
      const { pnm, notes, attendance } = await read(async (store) => {
        const found = await requirePnm(store, params.id);
        const about = { pnmId: found.id };
        return {
          pnm: found,
          notes: await store.list('notes', about, 'createdAt'),
          attendance: await store.list('attendance', about),
        };
      });
      const written = notes.flatMap(({ text }) => text || []).reverse();
      const text = written.length > 0 && (await summarise?.(written));
      return text
        ? { text, madeBy: 'model' as const }
        : { text: builtInSummary(pnm, notes, attendance.length), madeBy: 'built-in' as const };
    });
  },
};
