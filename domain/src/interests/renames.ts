import type { InterestMerge } from './schema';
import { phraseKey } from './tokens';

type Renames = ReadonlyMap<string, string>;

const built = new WeakMap<readonly InterestMerge[], Renames>();

function build(merges: readonly InterestMerge[]): Renames {
  const renames = new Map(merges.map(({ from, to }) => [phraseKey(from), to]));
  // A target reads as itself, even where the reader would otherwise split it.
  for (const { to } of merges) renames.set(phraseKey(to), to);
  return renames;
}

/** The chapter's name for each key that its merges mention. Built once for each list of merges. */
export function renamesOf(merges: readonly InterestMerge[]): Renames {
  const renames = built.get(merges) ?? build(merges);
  built.set(merges, renames);
  return renames;
}

/** The name that this chapter uses for an interest. */
export const renamed = (interest: string, merges: readonly InterestMerge[]): string =>
  (merges.length > 0 && renamesOf(merges).get(phraseKey(interest))) || interest;
