import { compareText, groupBy, uniqueBy } from '../common/lists';
import { interestKey } from './reader';

export interface InterestCount {
  name: string;
  /** How many people list it. */
  count: number;
}

/** Every interest that these people list, most common first and then by name. */
export function countInterests(
  people: readonly { interests: readonly string[] }[],
): InterestCount[] {
  const listed = people.flatMap(({ interests }) =>
    uniqueBy(
      interests.map((name) => ({ name, key: interestKey(name) })),
      ({ key }) => key,
    ),
  );
  return [...groupBy(listed, ({ key }) => key)]
    .sort(([keyA, a], [keyB, b]) => b.length - a.length || compareText(keyA, keyB))
    .map(([key, group]) => ({ name: group[0]?.name ?? key, count: group.length }));
}
