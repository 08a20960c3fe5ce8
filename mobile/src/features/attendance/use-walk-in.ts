import { readLine } from '@chapter/domain/capture/line';
import { chapterVocabulary } from '@chapter/domain/capture/suggestions';
import { duplicateIndex } from '@chapter/domain/duplicates/find';
import { useMemo } from 'react';
import { useChapter, useRows } from '@/data/hooks';
import { useNow } from '@/ui/use-now';

/** Reads what was typed as a new person, and finds who they might already be. */
export function useWalkIn(typed: string) {
  const now = useNow();
  const merges = useChapter().interestMerges;
  const pnms = useRows('pnms');
  const vocabulary = useMemo(() => chapterVocabulary(pnms), [pnms]);
  const index = useMemo(() => duplicateIndex(pnms), [pnms]);
  const reading = useMemo(
    () => readLine(typed, { now, merges, vocabulary }),
    [typed, now, merges, vocabulary],
  );
  const alike = useMemo(() => index.find(reading).map(({ person }) => person), [index, reading]);
  return { reading, alike, index };
}
