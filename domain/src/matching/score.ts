import type { Traits } from './traits';

/** Jaccard: shared interests ÷ all the interests of the two, and 0 where there are none. */
export function jaccard(sharedCount: number, a: Traits, b: Traits): number {
  return sharedCount && sharedCount / (a.interests.size + b.interests.size - sharedCount);
}

/** A score of 0.2 or more, decided in integers. */
export function isMatch(sharedCount: number, a: Traits, b: Traits): boolean {
  return sharedCount > 0 && sharedCount * 5 >= a.interests.size + b.interests.size - sharedCount;
}

export function sharedKeys(a: Traits, b: Traits): string[] {
  const keys: string[] = [];
  for (const key of a.interests.keys()) if (b.interests.has(key)) keys.push(key);
  return keys;
}
