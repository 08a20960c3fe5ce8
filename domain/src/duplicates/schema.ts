import * as z from 'zod';
import { collection, EXECS } from '../sync/collection';

/** An exec's ruling that two profiles which look alike are different people. */
export const distinctPair = z.object({ id: z.string(), pnmId: z.string(), otherId: z.string() });

export const duplicateCollections = {
  distinctPairs: collection('ruling', distinctPair, () => EXECS),
};
