import { compareText } from '../common/lists';
import { holdersAmong, inPlay, type People } from './people';
import { traitsOf, type Person } from './traits';

export interface InterestGroup extends People {
  interest: string;
}

export interface Groups {
  /** Largest first. A person is in one group for each interest. */
  groups: InterestGroup[];
  ungrouped: People;
}

const sizeOf = ({ members, pnms }: People): number => members.length + pnms.length;

/** A group forms around each interest that at least one active and one PNM have. */
export function interestGroups(people: People): Groups {
  const { members, pnms } = inPlay(people);
  const [memberHolders, pnmHolders] = [holdersAmong(members), holdersAmong(pnms)];
  const groups = [...memberHolders].flatMap(([key, actives]) => {
    const guests = pnmHolders.get(key);
    const interest = actives[0] && traitsOf(actives[0]).interests.get(key);
    return guests && interest ? [{ interest, members: actives, pnms: guests }] : [];
  });
  const apartFrom = (holders: ReadonlyMap<string, unknown>) => (person: Person) => {
    for (const key of traitsOf(person).interests.keys()) if (holders.has(key)) return false;
    return true;
  };
  return {
    groups: groups.sort((a, b) => sizeOf(b) - sizeOf(a) || compareText(a.interest, b.interest)),
    ungrouped: {
      members: members.filter(apartFrom(pnmHolders)),
      pnms: pnms.filter(apartFrom(memberHolders)),
    },
  };
}
