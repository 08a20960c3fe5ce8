import { getMatches } from '@chapter/domain/matching/endpoints';
import { matchesForPnm, type Match } from '@chapter/domain/matching/matches';
import type { Member } from '@chapter/domain/members/schema';
import type { Feature } from '../feature';
import { requirePnm } from '../pnms/queries';

const byId = ({ person, ...ground }: Match<Member>) => ({ memberId: person.id, ...ground });

export const matching: Feature = {
  routes(api, { listings }) {
    api.read(getMatches, async ({ store, params }) => {
      const pnm = await requirePnm(store, params.id);
      const { matches, alsoInCommon } = matchesForPnm(pnm, {
        members: await listings.read(store, 'members'),
        pnms: await listings.read(store, 'pnms'),
      });
      return { matches: matches.map(byId), alsoInCommon: alsoInCommon.map(byId) };
    });
  },
};
