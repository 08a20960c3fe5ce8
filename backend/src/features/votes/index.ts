import { randomUUID } from 'node:crypto';
import { conflict, forbidden, invalid, notFound } from '@chapter/domain/api/refusal';
import { can } from '@chapter/domain/members/roles';
import { fullName } from '@chapter/domain/pnms/schema';
import {
  castBallot,
  closeVote,
  getVote,
  listVotes,
  openVote,
} from '@chapter/domain/votes/endpoints';
import { takesBallots, withCounts } from '@chapter/domain/votes/rules';
import type { Vote } from '@chapter/domain/votes/schema';
import { theRow } from '../../http/handlers';
import type { Feature } from '../feature';
import { requirePnms } from '../pnms/queries';
import { close, counted } from './counting';
import { pnmsInOpenVotes, reactions } from './reactions';
import { scheduleRecount, tick, TICK_MS } from './timer';

export const votes: Feature = {
  reactions,

  routes(api, services) {
    services.every(TICK_MS, () => tick(services));

    api.read(listVotes, ({ store }) => store.list('votes', {}, 'openedAt'));

    api.read(getVote, async ({ store, params }) =>
      counted(store, await store.get('votes', params.id)),
    );

    api.write(openVote, {
      async apply({ tx, actor, body: { id = randomUUID(), ...terms } }) {
        if (terms.liveResults && !can(actor, 'showLiveResults'))
          throw forbidden('Only an admin makes results live');
        if (terms.closesAt && terms.closesAt <= tx.now)
          throw invalid('closesAt', 'The closing time must be in the future');
        const pnms = await requirePnms(tx, terms.pnmIds);
        const voting = await pnmsInOpenVotes(tx);
        const taken = pnms.find((pnm) => voting.has(pnm.id));
        if (taken) throw conflict('open_vote', `${fullName(taken)} is already in an open vote`);

        const vote: Vote = {
          ...terms,
          id,
          chapterId: tx.chapterId,
          pnmIds: pnms.map((pnm) => pnm.id),
          status: 'open',
          openedBy: actor.id,
          openedAt: tx.now,
          closedAt: null,
          stagesAtOpening: Object.fromEntries(pnms.map((pnm) => [pnm.id, pnm.stage])),
          turnout: {},
          tallies: null,
          outcome: {},
        };
        return tx.create('votes', withCounts(vote, new Map()));
      },
      answer: theRow('votes'),
    });

    api.write(castBallot, {
      async apply({ tx, actor, params, body: { pnmId, choice } }) {
        const vote = await tx.get('votes', params.id);
        if (!takesBallots(vote, tx.now)) throw conflict('vote_closed', 'This vote has closed');
        if (!vote.pnmIds.includes(pnmId)) throw notFound('PNM');

        const whose = { voteId: vote.id, pnmId, memberId: actor.id };
        const id = (await tx.list('ballots', whose))[0]?.id ?? randomUUID();
        await tx.save('ballots', [{ ...whose, id, choice, castAt: tx.now }]);
        await scheduleRecount(tx, vote.id);
        return id;
      },
      answer: theRow('ballots'),
    });

    api.write(closeVote, {
      event: 'vote.closed',
      async apply({ tx, params }) {
        await close(tx, await tx.get('votes', params.id));
        return params.id;
      },
      answer: theRow('votes'),
    });
  },
};
