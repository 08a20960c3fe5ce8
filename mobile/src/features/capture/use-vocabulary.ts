import { chapterVocabulary } from '@chapter/domain/capture/suggestions';
import { useMemo } from 'react';
import { useRows } from '@/data/hooks';

export function useVocabulary() {
  const pnms = useRows('pnms');
  return useMemo(() => chapterVocabulary(pnms), [pnms]);
}
