import { plural } from '../common/counts';
import { compareText } from '../common/lists';
import type { Candidate, RankerInput } from './candidates';
import { fairRatings, mean } from './fair-ratings';
import type { Criterion, Placing, Weights } from './schema';

interface Measure {
  value: number | null;
  phrase: string;
}

interface Scale {
  /** The least spread that counts as a full step, so that a hair's difference isn't made large. */
  leastSpread: number;
  measure(candidate: Candidate): Measure;
}

const known = (
  value: number | null | undefined,
  phrase: (value: number) => string,
  otherwise: string,
): Measure =>
  value == null ? { value: null, phrase: otherwise } : { value, phrase: phrase(value) };

function scalesFor({ ratings, eventsHeld }: RankerInput): Record<Criterion, Scale> {
  const fair = fairRatings(ratings);
  return {
    rating: {
      leastSpread: 0.25,
      measure({ id }) {
        const { stars, raters = 0 } = fair.get(id) ?? {};
        return known(
          stars,
          (value) => `adjusted rating ${value.toFixed(1)} from ${plural(raters, 'member')}`,
          'not rated yet',
        );
      },
    },
    attendance: {
      leastSpread: 0.5,
      measure: ({ eventsAttended }) =>
        known(
          eventsHeld > 0 ? eventsAttended : null,
          (value) => `came to ${value} of ${plural(eventsHeld, 'event')}`,
          'no events yet',
        ),
    },
    gpa: {
      leastSpread: 0.2,
      measure: ({ gpa }) => known(gpa, (value) => `GPA ${value.toFixed(2)}`, 'GPA unknown'),
    },
    interestMatch: {
      leastSpread: 0.1,
      measure: ({ interestMatch }) =>
        known(
          interestMatch,
          (value) => `${Math.round(value * 100)}% interest match`,
          'interests unknown',
        ),
    },
  };
}

/** Each candidate's distance from the group's mean, in spreads. An unknown value is at the mean. */
function standardised(candidates: readonly Candidate[], { measure, leastSpread }: Scale) {
  const measures = candidates.map(measure);
  const values = measures.flatMap(({ value }) => value ?? []);
  const middle = mean(values);
  const spread = Math.max(
    leastSpread,
    Math.sqrt(mean(values.map((value) => (value - middle) ** 2))),
  );
  return measures.map(({ value, phrase }) => ({
    phrase,
    steps: value === null ? 0 : (value - middle) / spread,
  }));
}

/** Best first. A reason gives the weighted criteria, starting with the one that counted most. */
export function rankCandidates(input: RankerInput, weights: Weights): Placing[] {
  const scales = scalesFor(input);
  const columns = (Object.keys(scales) as Criterion[])
    .filter((criterion) => weights[criterion] > 0)
    .map((criterion) =>
      standardised(input.candidates, scales[criterion]).map(({ phrase, steps }) => ({
        phrase,
        points: steps * weights[criterion],
      })),
    );

  return input.candidates
    .map(({ id }, index) => {
      const parts = columns
        .flatMap((column) => column[index] ?? [])
        .sort((a, b) => Math.abs(b.points) - Math.abs(a.points));
      const reason = parts.map(({ phrase }) => phrase).join(', ');
      return {
        id,
        score: parts.reduce((sum, { points }) => sum + points, 0),
        reason: reason.charAt(0).toUpperCase() + reason.slice(1),
      };
    })
    .sort((a, b) => b.score - a.score || compareText(a.id, b.id))
    .map(({ id, reason }, index) => ({ pnmId: id, rank: index + 1, reason }));
}
