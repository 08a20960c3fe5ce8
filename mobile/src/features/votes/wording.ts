import type { Choice, Outcome, Tally, Vote } from '@chapter/domain/votes/schema';
import { formatWhenInline, joinFacts, plural } from '@/ui/format';
import type { Hue } from '@/ui/theme';

type Purpose = Vote['purpose'];

export const VOTE_TITLES: Record<Purpose, string> = {
  cut: 'Vote to cut',
  select: 'Vote to select',
};

/** In a cut vote a bare "Yes" reads as support, so each choice says what it does. */
export const CHOICE_LABELS: Record<Purpose, Record<Choice, string>> = {
  cut: { yes: 'Yes, cut', no: 'No, keep', abstain: 'Abstain' },
  select: { yes: 'Yes', no: 'No', abstain: 'Abstain' },
};

export const IF_PASSED: Record<Purpose, string> = {
  cut: 'A PNM whose vote passes is cut.',
  select: 'A PNM whose vote passes moves to the next stage.',
};

const NO_QUORUM = { label: 'No quorum', hue: 'orange' } as const;

export const OUTCOME_PILLS: Record<Purpose, Record<Outcome, { label: string; hue: Hue }>> = {
  cut: {
    pass: { label: 'Cut', hue: 'red' },
    fail: { label: 'Kept', hue: 'green' },
    'no quorum': NO_QUORUM,
  },
  select: {
    pass: { label: 'Passed', hue: 'green' },
    fail: { label: 'Did not pass', hue: 'gray' },
    'no quorum': NO_QUORUM,
  },
};

export const describeRule = ({ quorum, passPercent, purpose }: Vote): string =>
  `Passing takes at least ${plural(quorum, 'yes or no ballot')}, with ${passPercent}% or more ` +
  `of them yes. Abstentions count towards neither. ${IF_PASSED[purpose]}`;

export const describeTally = ({ yes, no, abstain }: Tally): string =>
  joinFacts(`${yes} yes`, `${no} no`, `${abstain} abstained`);

export function describeTiming({ openedAt, closesAt, closedAt }: Vote, now: number): string {
  if (closedAt) return `Closed ${formatWhenInline(closedAt, now)}`;
  return closesAt
    ? `Closes ${formatWhenInline(closesAt, now)}`
    : `Opened ${formatWhenInline(openedAt, now)}`;
}
