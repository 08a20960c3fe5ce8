import { isSeveralPeople, readLine } from '@chapter/domain/capture/line';
import { useEffect, useMemo, useState } from 'react';
import { useChapter } from '@/data/hooks';
import { afterPaint } from '@/ui/after-paint';
import { useVocabulary } from './use-vocabulary';

export const EXAMPLE_LINE = "Jamie Rivers 202-555-0143 '30 from Austin, TX, econ major, guitar";

/** Reads a typed line with the help of this chapter's own hometowns, majors and interests. */
export function useLineReader() {
  const merges = useChapter().interestMerges;
  const vocabulary = useVocabulary();
  const [now] = useState(Date.now);

  // The reader builds its word lists on first use, which must not fall on a keystroke.
  useEffect(() => afterPaint(() => void readLine(EXAMPLE_LINE, { now })), [now]);

  return useMemo(() => {
    const options = { now, merges, vocabulary };
    return {
      vocabulary,
      read: (line: string) => readLine(line, options),
      isSeveralPeople: (text: string) => isSeveralPeople(text, options),
    };
  }, [now, merges, vocabulary]);
}
