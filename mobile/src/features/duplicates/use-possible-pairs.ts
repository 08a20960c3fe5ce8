import { possiblePairs } from '@chapter/domain/duplicates/pairs';
import { sortPnms } from '@chapter/domain/pnms/listing';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';

/** Profiles that may be one person. In each pair, `a` is the older. */
export function usePossiblePairs() {
  const pnms = useRows('pnms');
  const rulings = useRows('distinctPairs');
  return useMemo(
    () =>
      possiblePairs(
        sortPnms(pnms, 'lastAdded').reverse(),
        rulings.map(({ pnmId, otherId }) => [pnmId, otherId] as const),
      ),
    [pnms, rulings],
  );
}
