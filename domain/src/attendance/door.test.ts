import { expect, test } from 'vitest';
import { readLine } from '../capture/line';
import { findAtDoor, guestList, inNameOrder, onlyMatch, withoutNote } from './door';
import { walkInProfile } from './walk-in';

const at = (time) => `2027-01-06T${time}:00.000Z`;
const pnm = (id, firstName, lastName, stage = 'New') => ({ id, firstName, lastName, stage });
const ids = (pnms) => pnms.map(({ id }) => id);

const pnms = inNameOrder([
  pnm('expected', 'Sam', 'Young'),
  pnm('cut', 'Sam', 'Adams', 'Cut'),
  pnm('unlisted', 'Sam', 'Lee'),
  pnm('early', 'Sam', 'Brown'),
  pnm('late', 'Émile', 'Roy', 'Cut'),
]);
const event = { startAt: at('19:00'), expectedPnmIds: ['expected', 'cut', 'early'] };
const guests = guestList(event, pnms, [
  { pnmId: 'early', checkedInAt: at('18:40') },
  { pnmId: 'late', checkedInAt: at('19:30') },
]);

test('a cut PNM is not waited for, but counts once they have come', () => {
  expect(ids(guests.waiting)).toEqual(['expected']);
  expect(ids(guests.others)).toEqual(['unlisted']);
  expect(ids(guests.arrived)).toEqual(['late', 'early']);
});

test('among namesakes the expected one is first and the cut one last', () => {
  expect(ids(findAtDoor(guests, 'sam', []))).toEqual(['expected', 'unlisted', 'early', 'cut']);
});

test('someone who is both found and alike is listed once', () => {
  expect(ids(findAtDoor(guests, 'emile', pnms.slice(0, 2)))).toEqual(['late', 'cut']);
});

test('a mistyped name is offered, but only a match is checked in without a tap', () => {
  expect(ids(findAtDoor(guests, 'emlie', []))).toEqual(['late']);
  expect(onlyMatch(guests, 'emlie', [])).toBeNull();
  expect(onlyMatch(guests, 'emile', [])?.id).toBe('late');
  expect(onlyMatch(guests, 'emile', pnms.slice(0, 2))).toBeNull();
  expect(onlyMatch(guests, 'sam', [])).toBeNull();
});

test('only a note written since the start or an early arrival counts', () => {
  const notes = [
    { pnmId: 'early', createdAt: at('18:45') },
    { pnmId: 'late', createdAt: at('18:45') },
  ];
  expect(ids(withoutNote(event, guests, notes))).toEqual(['late']);
});

const walkIn = (line) => walkInProfile(readLine(line, { now: at('19:00') }));

test('a value that its field refuses does not hold up a walk-in, and is kept', () => {
  expect(walkIn('ava stone gpa 4.5 hoops').data).toMatchObject({
    firstName: 'Ava',
    gpa: null,
    interests: ['Basketball'],
    details: [{ value: expect.stringContaining('4.5') }],
  });
});

test('a walk-in needs a last name, and an initial will do', () => {
  expect(walkIn('Jake').error.issues).toMatchObject([{ path: ['lastName'] }]);
  expect(walkIn('Jake T').success).toBe(true);
});
