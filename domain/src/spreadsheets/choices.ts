import { ADD_AS_NEW, type Choice, type RowReport } from './schema';

/** Whether the row is skipped, or has a question, a conflict or a value that was set aside. */
export const needsReview = ({ outcome, question, conflicts, notes }: RowReport): boolean =>
  outcome === 'skipped' || question !== null || conflicts.length > 0 || notes.length > 0;

export const isUnanswered = ({ question }: RowReport): boolean => question?.answer === null;

/** Later choices replace earlier ones about the same row. */
export const withChoices = (earlier: readonly Choice[], later: readonly Choice[]): Choice[] => [
  ...new Map([...earlier, ...later].map((choice) => [choice.row, choice])).values(),
];

/** Settles every conflict one way, keeping what was said about who each row is. */
export function settlingConflicts(
  rows: readonly RowReport[],
  earlier: readonly Choice[],
  winner: 'stored' | 'incoming',
): Choice[] {
  const answers = new Map(earlier.map(({ row, answer }) => [row, answer]));
  return rows
    .filter(({ conflicts }) => conflicts.length > 0)
    .map(({ row, conflicts }) => ({
      row,
      answer: answers.get(row),
      take: winner === 'incoming' ? conflicts.map(({ field }) => field) : [],
    }));
}

export const addingUnanswered = (rows: readonly RowReport[]): Choice[] =>
  rows
    .filter((row) => isUnanswered(row) && row.question?.canAdd)
    .map(({ row }) => ({ row, answer: ADD_AS_NEW }));
