import type { EventPeople } from '@chapter/domain/matching/people';
import { plural } from '@/ui/format';

/** Who a new plan would be made from, and why, where it is everyone. */
export function whoCounts({ members, pnms, allMembers, allPnms }: EventPeople): string {
  const [guests, actives] = [plural(pnms.length, 'PNM'), plural(members.length, 'active')];
  return [
    allPnms
      ? `No PNM is expected or checked in yet, so everyone counts: ${guests}.`
      : `${guests} expected or checked in.`,
    allMembers
      ? `Nobody is going or hosting yet, so the whole chapter counts: ${actives}.`
      : `${actives} going or hosting.`,
  ].join(' ');
}
