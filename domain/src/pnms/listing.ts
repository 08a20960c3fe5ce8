import { fold } from '../common/fold';
import { compareText, groupBy, uniqueBy } from '../common/lists';
import { perRow } from '../duplicates/keys';
import { interestKey } from '../interests/reader';
import { fullName, type Pnm } from './schema';

export const PNM_SORTS = ['name', 'score', 'aiRank', 'lastAdded'] as const;
export type PnmSort = (typeof PNM_SORTS)[number];

type Comparison = (a: Pnm, b: Pnm) => number;

const foldedName = perRow((pnm: Pnm) => fold(fullName(pnm)));

const byName: Comparison = (a, b) =>
  compareText(foldedName(a), foldedName(b)) || compareText(a.id, b.id);

const LAST = Number.MAX_SAFE_INTEGER;

const COMPARISONS: Record<PnmSort, Comparison> = {
  name: byName,
  score: (a, b) => (b.avgRating ?? 0) - (a.avgRating ?? 0),
  aiRank: (a, b) => (a.aiRank ?? LAST) - (b.aiRank ?? LAST),
  lastAdded: (a, b) => compareText(b.createdAt, a.createdAt),
};

/** The unrated and the unranked come last, and ties go by name. */
export const sortPnms = (pnms: readonly Pnm[], sort: PnmSort): Pnm[] =>
  [...pnms].sort((a, b) => COMPARISONS[sort](a, b) || byName(a, b));

/** A PNM is listed only if every condition that is set holds. */
export interface PnmFilter {
  stage?: string;
  tag?: string;
  interest?: string;
  /** Null finds those with no point person. */
  pointPersonId?: string | null;
  /** Each is a set that the PNM's id must be in, such as an event's guests. */
  among?: readonly ReadonlySet<string>[];
  except?: ReadonlySet<string>;
}

const interestKeys = perRow((pnm: Pnm) => pnm.interests.map(interestKey));

export function filterPnms(pnms: readonly Pnm[], filter: PnmFilter): Pnm[] {
  const { stage, pointPersonId, among = [], except } = filter;
  const tag = filter.tag && fold(filter.tag);
  const interest = filter.interest && interestKey(filter.interest);
  return pnms.filter(
    (pnm) =>
      (!stage || pnm.stage === stage) &&
      (pointPersonId === undefined || pnm.pointPersonId === pointPersonId) &&
      (!tag || pnm.tags.some((own) => fold(own) === tag)) &&
      (!interest || interestKeys(pnm).includes(interest)) &&
      among.every((ids) => ids.has(pnm.id)) &&
      !except?.has(pnm.id),
  );
}

/** Every tag that these PNMs carry, most common first and then by name. */
export function countTags(pnms: readonly Pnm[]): { name: string; count: number }[] {
  const carried = pnms.flatMap(({ tags }) => uniqueBy(tags, fold));
  return [...groupBy(carried, fold)]
    .sort(([keyA, a], [keyB, b]) => b.length - a.length || compareText(keyA, keyB))
    .map(([key, group]) => ({ name: group[0] ?? key, count: group.length }));
}
