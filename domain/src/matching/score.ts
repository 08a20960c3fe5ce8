import type { Traits } from './traits';

const inAll = (sharedCount: number, a: Traits, b: Traits) =>
  a.interests.size + b.interests.size - sharedCount;

/** Jaccard: shared interests ÷ all the interests of the two, and 0 where there are none. */
export const scoreOf = (sharedCount: number, allCount: number): number =>
  sharedCount && sharedCount / allCount;

/** A score of 0.2 or more, decided in integers. */
export const reachesMatch = (sharedCount: number, allCount: number): boolean =>
  sharedCount > 0 && sharedCount * 5 >= allCount;

export const jaccard = (sharedCount: number, a: Traits, b: Traits): number =>
  scoreOf(sharedCount, inAll(sharedCount, a, b));

export const isMatch = (sharedCount: number, a: Traits, b: Traits): boolean =>
  reachesMatch(sharedCount, inAll(sharedCount, a, b));

export function sharedKeys(a: Traits, b: Traits): string[] {
  const keys: string[] = [];
  for (const key of a.interests.keys()) if (b.interests.has(key)) keys.push(key);
  return keys;
}
