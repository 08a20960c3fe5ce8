import { compareText } from '@chapter/domain/common/lists';
import type { Vote } from '@chapter/domain/votes/schema';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';

/** Newest first. */
export function useVotes(): Record<Vote['status'], Vote[]> {
  const votes = useRows('votes');
  return useMemo(() => {
    const sorted = [...votes].sort((a, b) =>
      compareText(b.closedAt ?? b.openedAt, a.closedAt ?? a.openedAt),
    );
    return {
      open: sorted.filter(({ status }) => status === 'open'),
      closed: sorted.filter(({ status }) => status === 'closed'),
    };
  }, [votes]);
}
