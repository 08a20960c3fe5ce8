import { fold } from '../common/fold';
import { uniqueBy } from '../common/lists';
import type { InterestMerge } from './schema';

/** Two interests are the same when their keys are equal. */
export const interestKey = fold;

/** Turns what people typed into canonical interests, each once. */
export function readInterests(
  typed: readonly string[],
  merges: readonly InterestMerge[] = [],
): string[] {
  const names = typed.flatMap((entry) => entry.split(/[,;]/)).map((name) => name.trim());
  const merged = names
    .filter(Boolean)
    .map((name) => merges.find(({ from }) => fold(from) === fold(name))?.to ?? name);
  return uniqueBy(merged, interestKey);
}
