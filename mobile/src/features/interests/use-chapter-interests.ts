import { countInterests } from '@chapter/domain/interests/counts';
import { useMemo } from 'react';
import { useChapter } from '@/data/hooks';
import { usePeople } from '../matching/use-people';

/** What this chapter's people list, commonest first, with its merges. */
export function useChapterInterests() {
  const { members, pnms } = usePeople();
  const merges = useChapter().interestMerges;
  return useMemo(
    () => ({ counts: countInterests([...members, ...pnms]), merges }),
    [members, pnms, merges],
  );
}
