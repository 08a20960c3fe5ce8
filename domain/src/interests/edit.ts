import { invalid } from '../api/refusal';
import { editList } from '../common/lists';
import { interestKey, readInterests } from './reader';
import { MAX_INTERESTS, type InterestMerge } from './schema';

export interface InterestEdit {
  interests?: readonly string[];
  addInterests?: readonly string[];
  removeInterests?: readonly string[];
}

export function editInterests(
  current: readonly string[],
  { interests, addInterests = [], removeInterests = [] }: InterestEdit,
  merges: readonly InterestMerge[],
): string[] {
  const edited = editList(
    interests ? readInterests(interests, merges) : current,
    {
      add: readInterests(addInterests, merges),
      remove: [...removeInterests, ...readInterests(removeInterests, merges)],
    },
    interestKey,
  );
  if (edited.length > Math.max(MAX_INTERESTS, current.length)) {
    throw invalid('interests', `List at most ${MAX_INTERESTS} interests`);
  }
  return edited;
}
