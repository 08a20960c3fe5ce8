import * as z from 'zod';
import { useStored } from '@/data/hooks';

const ids = z.array(z.string());
const NONE: string[] = [];

/** The PNMs handed over from the list. Hundreds of ids would not fit in the screen's URL. */
export const useRankingSelection = () => useStored('ranking-selection', ids, NONE);
