import { invalid, parseOrRefuse } from '../api/refusal';
import { interestKey, knownInterest } from './reader';
import { renamed, renamesOf } from './renames';
import { MAX_MERGES, typedMerge, type InterestMerge } from './schema';
import { capitalized } from './spelling';

const same = (a: string, b: string) => interestKey(a) === interestKey(b);

/** A wording such as "hoops" stands for its interest, unless the chapter has made it a name. */
const meant = (typed: string, merges: readonly InterestMerge[]) =>
  renamesOf(merges).has(interestKey(typed)) ? typed : (knownInterest(typed) ?? typed);

function requireWords(field: string, name: string): void {
  if (!/[\p{L}\p{N}]/u.test(interestKey(name))) {
    throw invalid(field, 'An interest needs a letter or a number');
  }
}

/**
 * The merges once `from` is read as `to`; a rename is a merge into a new name. Every merge points
 * straight at its final name, so there are no chains and no cycles.
 */
export function addMerge(merges: readonly InterestMerge[], merge: InterestMerge): InterestMerge[] {
  const typed = parseOrRefuse(typedMerge, merge);
  requireWords('from', typed.from);
  requireWords('to', typed.to);
  if (typed.from === typed.to) throw invalid('to', 'Choose a different name');

  const from = meant(typed.from, merges);
  const named = typed.to === typed.to.toLowerCase() ? capitalized(typed.to) : typed.to;
  const existing = renamed(meant(named, merges), merges);
  // A name that leads back to `from` is a new spelling for it, or turns an earlier merge around.
  const to = same(existing, from) ? named : existing;

  const kept = merges
    .filter((earlier) => !same(earlier.from, from) && (to === existing || !same(earlier.from, to)))
    .map((earlier) => (same(earlier.to, from) ? { from: earlier.from, to } : earlier));
  if (kept.length >= MAX_MERGES) {
    throw invalid('from', `A chapter can keep at most ${MAX_MERGES} merges. Undo one first.`);
  }
  return [...kept, { from, to }];
}

/** Undoes a merge for later input. Lists that it has already changed stay as they are. */
export const removeMerge = (merges: readonly InterestMerge[], from: string): InterestMerge[] =>
  merges.filter((merge) => !same(merge.from, from));
