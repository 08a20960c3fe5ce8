import moment from 'moment';

export { formatCount, plural } from '@chapter/domain/common/counts';

/** An ISO time, an ISO day, a Date or milliseconds. Everything is shown in the device's zone. */
export type Instant = string | number | Date;

/** "Wed, Jan 6", with the year when it is not this one. */
export function formatDate(at: Instant, now: Instant = Date.now()): string {
  const day = moment(at);
  return day.format(day.isSame(now, 'year') ? 'ddd, MMM D' : 'ddd, MMM D, YYYY');
}

/** "Today", "Tomorrow", "Yesterday", or the date. */
export function formatDay(at: Instant, now: Instant = Date.now()): string {
  const days = moment(at).startOf('day').diff(moment(now).startOf('day'), 'days');
  return ['Yesterday', 'Today', 'Tomorrow'][days + 1] ?? formatDate(at, now);
}

/** "Wednesday, January 6". */
export const formatLongDay = (at: Instant): string => moment(at).format('dddd, MMMM D');

/** "Wed". */
export const formatWeekday = (at: Instant): string => moment(at).format('ddd');

/** "January 2027". */
export const formatMonth = (at: Instant): string => moment(at).format('MMMM YYYY');

/** "7:00 PM". */
export const formatTime = (at: Instant): string => moment(at).format('h:mm A');

/** "Today, 7:00 PM". */
export function formatWhen(at: Instant, now: Instant = Date.now()): string {
  return `${formatDay(at, now)}, ${formatTime(at)}`;
}

/** "today, 7:00 PM", to follow a word such as "Due". */
export const formatWhenInline = (at: Instant, now?: Instant): string =>
  formatWhen(at, now).replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase());

/** "7:00 – 9:00 PM". An end on a later day is named: "9:00 PM – 1:00 AM Thu". */
export function formatHours(start: Instant, end: Instant): string {
  const from = moment(start);
  const to = moment(end);
  if (to.isSame(from, 'day')) {
    const sameHalf = from.format('A') === to.format('A');
    return `${from.format(sameHalf ? 'h:mm' : 'h:mm A')} – ${formatTime(end)}`;
  }
  const endDay = to.diff(from, 'days') < 6 ? formatWeekday(end) : formatDate(end, start);
  return `${formatTime(start)} – ${formatTime(end)} ${endDay}`;
}

/** "Today · 7:00 – 9:00 PM". */
export function formatSpan(start: Instant, end: Instant, now: Instant = Date.now()): string {
  return joinFacts(formatDay(start, now), formatHours(start, end));
}

/** "just now", "5 minutes ago", "in 2 hours"; from a week away, the date. */
export function formatRelative(at: Instant, now: Instant = Date.now()): string {
  const time = moment(at);
  if (Math.abs(time.diff(now, 'seconds')) < 45) return 'just now';
  return Math.abs(time.diff(now, 'days')) < 7 ? time.from(now) : formatDate(at, now);
}

/** Holds a share between 0 and 1, taking 0 ÷ 0 as none. */
export const clampShare = (share: number): number => Math.min(1, Math.max(0, share || 0));

/** "67%", from a share of 1. */
export const formatPercent = (share: number): string => `${Math.round((share || 0) * 100)}%`;

/** "Biology · Austin", without the blanks. */
export function joinFacts(...facts: (string | number | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

/** "Ana, Bo and Cy", or past `max` names "Ana, Bo, Cy and 4 more". */
export function formatNames(names: readonly string[], max = 3): string {
  const parts = names.length > max ? [...names.slice(0, max), `${names.length - max} more`] : names;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** The first letters of the first and last words. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  // Spread by code point: indexing would cut an emoji or a rare ideograph in half.
  return [first, rest.at(-1) ?? '']
    .map((word) => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}
