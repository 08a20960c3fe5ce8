import { editList } from '../common/lists';
import type { Note } from '../notes/schema';
import type { Pnm } from '../pnms/schema';
import { interestKey } from './reader';

/** What a PNM's notes suggest and their profile doesn't list yet. */
export const openSuggestions = (pnm: Pnm, notes: readonly Note[]): string[] =>
  editList(
    notes.flatMap(({ suggestedInterests }) => suggestedInterests),
    { remove: pnm.interests },
    interestKey,
  );
