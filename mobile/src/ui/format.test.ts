import { expect, it } from 'vitest';
import * as format from './format';

// Times without an offset are local, so these hold in any zone.
const now = '2027-01-06T23:30';

it.each([
  ['2027-01-06T00:00', 'Today'],
  ['2027-01-07T00:10', 'Tomorrow'],
  ['2027-01-05', 'Yesterday'],
  ['2027-01-04T23:59', 'Mon, Jan 4'],
  ['2026-12-31T12:00', 'Thu, Dec 31, 2026'],
])('names the day of %s', (at, text) => expect(format.formatDay(at, now)).toBe(text));

it.each([
  ['2027-01-06T19:00', '2027-01-06T21:00', '7:00 – 9:00 PM'],
  ['2027-01-06T11:00', '2027-01-06T13:30', '11:00 AM – 1:30 PM'],
  ['2027-01-06T21:00', '2027-01-07T01:00', '9:00 PM – 1:00 AM Thu'],
  ['2027-01-06T21:00', '2027-01-13T01:00', '9:00 PM – 1:00 AM Wed, Jan 13'],
])('gives the hours from %s to %s', (start, end, text) => {
  expect(format.formatHours(start, end)).toBe(text);
});

it.each([
  ['2027-01-06T23:30:20', 'just now'],
  ['2027-01-06T23:25', '5 minutes ago'],
  ['2027-01-07T01:30', 'in 2 hours'],
  ['2027-01-20T12:00', 'Wed, Jan 20'],
])('places %s relative to now', (at, text) => expect(format.formatRelative(at, now)).toBe(text));

it('counts things', () => {
  expect([0, 1, 5000].map((count) => format.plural(count, 'PNM'))).toEqual([
    '0 PNMs',
    '1 PNM',
    '5,000 PNMs',
  ]);
  expect(format.plural(2, 'person', 'people')).toBe('2 people');
  expect([2 / 3, 0 / 0].map(format.formatPercent)).toEqual(['67%', '0%']);
});

it('lists names and facts', () => {
  expect(format.formatNames(['Ana'])).toBe('Ana');
  expect(format.formatNames(['Ana', 'Bo', 'Cy'])).toBe('Ana, Bo and Cy');
  expect(format.formatNames(['Ana', 'Bo', 'Cy', 'Di'], 2)).toBe('Ana, Bo and 2 more');
  expect(format.joinFacts('Biology', null, '', 2030)).toBe('Biology · 2030');
});

it.each([
  [' mary jo  van Dyke ', 'MD'],
  ['Cher', 'C'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('takes the initials of "%s"', (name, text) => expect(format.initialsOf(name)).toBe(text));
