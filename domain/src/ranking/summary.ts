import { plural } from '../common/counts';
import { averageRating, type Note } from '../notes/schema';
import type { Pnm } from '../pnms/schema';

const MOST_INTERESTS = 5;

/** A few sentences from ratings, attendance and interests, with no model involved. */
export function builtInSummary(
  { interests }: Pick<Pnm, 'interests'>,
  notes: readonly Note[],
  eventsAttended: number,
): string {
  const rated = notes.filter(({ rating }) => rating !== null);
  const raters = new Set(rated.map(({ authorId }) => authorId)).size;
  const divided =
    rated.some(({ rating }) => rating === 5) &&
    rated.some(({ rating }) => rating !== null && rating <= 2);
  return [
    raters > 0
      ? `Rated ${averageRating(rated)?.toFixed(2)} by ${plural(raters, 'member')}${divided ? ', with opinions divided' : ''}.`
      : 'Not rated yet.',
    eventsAttended > 0
      ? `Came to ${plural(eventsAttended, 'event')}.`
      : 'Has not been to an event yet.',
    ...(interests.length > 0 ? [`Into ${interests.slice(0, MOST_INTERESTS).join(', ')}.`] : []),
  ].join(' ');
}

const CONTACT_DETAILS = [
  /(?:https?:\/\/|www\.)\S+/gi,
  /\b[\w-]{1,63}\.(?:com|net|org|edu|me|co|io)\/\S*/gi,
  /[^\s@]{0,64}@\S+/g,
  /\+?\(?\d(?:[\s().–-]{0,3}\d){6,}/g,
];

/** Takes out links, emails, handles and phone numbers, before text goes to a model. */
export const withoutContactDetails = (text: string): string =>
  CONTACT_DETAILS.reduce((rest, pattern) => rest.replace(pattern, '[removed]'), text);
