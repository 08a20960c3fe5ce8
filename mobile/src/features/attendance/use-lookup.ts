import { findAtDoor, type GuestList } from '@chapter/domain/attendance/door';
import { duplicateIndex } from '@chapter/domain/duplicates/find';
import { useCallback, useMemo } from 'react';
import { useRows } from '@/data/hooks';
import { useLineReader } from '@/features/capture/use-line-reader';
import { useWarmSearch } from '@/features/pnms/use-warm-search';

/** Looks up what was typed among the guests, and also reads it as someone new. */
export function useLookup(guests: GuestList) {
  const pnms = useRows('pnms');
  const { read } = useLineReader();
  const index = useMemo(() => duplicateIndex(pnms), [pnms]);
  useWarmSearch(pnms);

  const lookUp = useCallback(
    (typed: string) => {
      const reading = read(typed);
      const alike = index.find(reading).map(({ person }) => person);
      return { reading, alike, found: findAtDoor(guests, typed, alike) };
    },
    [guests, index, read],
  );
  return { lookUp, read, index };
}
