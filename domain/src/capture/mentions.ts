import { knownInterest } from '../interests/reader';
import { readLine, type LineOptions } from './line';

/** The catalogue's interests that a note speaks of, bar those it denies, as in "hates golf". */
export const interestsMentioned = (note: string, options: LineOptions): string[] =>
  // With a name already given, the note's first words are not taken for one.
  readLine(`name: Some One; ${note}`, options).interests.filter(knownInterest);
