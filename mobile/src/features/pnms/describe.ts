import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { joinFacts, plural } from '@/ui/format';

export const numberOf = ({ pnmNumber }: Pnm) => pnmNumber && `#${pnmNumber}`;

/** What tells two PNMs of one name apart. */
export const distinguishingFacts = (pnm: Pnm): string =>
  joinFacts(numberOf(pnm), pnm.hometown, pnm.phone ?? pnm.email);

/** "Jamie Rivers" or "12 PNMs". */
export function nameOrCount(pnms: readonly Pnm[]): string {
  const [only] = pnms;
  return only && pnms.length === 1 ? fullName(only) : plural(pnms.length, 'PNM');
}
