import type { People } from '@chapter/domain/matching/people';
import { useMemo } from 'react';
import { useMembers, useRows } from '@/data/hooks';

export function usePeople(): People {
  const [members, pnms] = [useMembers(), useRows('pnms')];
  return useMemo(() => ({ members, pnms }), [members, pnms]);
}
