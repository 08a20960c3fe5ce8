import { groupBy } from '../common/lists';
import type { Pnm } from '../pnms/schema';
import { byLikeness, duplicateIndex, type Likeness } from './find';
import { keysOf, type Person } from './keys';

export interface PossiblePair<Row> extends Likeness {
  /** The one that comes first in the list given. */
  a: Row;
  b: Row;
}

/** More people than this on one email or phone means a placeholder, not one person. */
const MOST_SHARING_A_CONTACT = 5;

/** The same whichever id comes first. */
export const pairKey = (a: string, b: string): string => (a < b ? `${a}:${b}` : `${b}:${a}`);

/** Profiles that may be one person, the likeliest first, without those ruled "not the same". */
export function possiblePairs<Row extends Person & Pick<Pnm, 'id' | 'formerIds'>>(
  pnms: readonly Row[],
  dismissed: Iterable<readonly [string, string]> = [],
): PossiblePair<Row>[] {
  const survivors = new Map(pnms.flatMap((pnm) => pnm.formerIds.map((id) => [id, pnm.id])));
  const current = (id: string) => survivors.get(id) ?? id;
  const ruledOut = new Set([...dismissed].map(([a, b]) => pairKey(current(a), current(b))));

  const sharing = {
    email: groupBy(pnms, (pnm) => keysOf(pnm).email),
    phone: groupBy(pnms, (pnm) => keysOf(pnm).phone),
  };
  const isPlaceholder = (pnm: Row, reason: string) =>
    (reason === 'email' || reason === 'phone') &&
    (sharing[reason].get(keysOf(pnm)[reason])?.length ?? 0) > MOST_SHARING_A_CONTACT;

  const index = duplicateIndex<Row>();
  const pairs: PossiblePair<Row>[] = [];
  for (const b of pnms) {
    for (const { person: a, ...likeness } of index.find(b)) {
      if (ruledOut.has(pairKey(a.id, b.id))) continue;
      if (likeness.reasons.every((reason) => isPlaceholder(b, reason))) continue;
      pairs.push({ a, b, ...likeness });
    }
    index.add(b);
  }
  return pairs.sort(byLikeness);
}
