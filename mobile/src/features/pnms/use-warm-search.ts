import type { Pnm } from '@chapter/domain/pnms/schema';
import { searchPnms } from '@chapter/domain/search/pnms';
import { useEffect } from 'react';
import { afterPaint } from '@/ui/after-paint';

/** The first search indexes every PNM, which must not fall on a keystroke. */
export function useWarmSearch(pnms: readonly Pnm[]): void {
  useEffect(() => afterPaint(() => void searchPnms(pnms, 'a b')), [pnms]);
}
