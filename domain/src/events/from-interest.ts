import { interestKey } from '../interests/reader';
import { holdersAmong, inPlay, type People } from '../matching/people';

/** An event around an interest is hosted by the actives who have it, for the PNMs who do. */
export function inviteesFor(interest: string, people: People) {
  const { members, pnms } = inPlay(people);
  const key = interestKey(interest);
  return {
    hostIds: (holdersAmong(members).get(key) ?? []).map(({ id }) => id),
    expectedPnmIds: (holdersAmong(pnms).get(key) ?? []).map(({ id }) => id),
  };
}
