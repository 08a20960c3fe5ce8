import { expect, it } from 'vitest';
import { peopleAt } from './people';
import { aMember, anEvent, aPnm } from './testing/people';

const members = [
  aMember('host'),
  aMember('going'),
  aMember('away'),
  aMember('gone', [], { leftAt: '2027' }),
];
const pnms = [aPnm('expected'), aPnm('walkIn'), aPnm('other'), aPnm('cut', [], { stage: 'Cut' })];
const rsvp = (memberId: string, going: boolean, eventId = 'event') => ({
  id: memberId,
  eventId,
  memberId,
  going,
});
const checkIn = (pnmId: string, eventId = 'event') => ({
  id: pnmId,
  eventId,
  pnmId,
  checkedInBy: null,
  checkedInAt: '',
});

it('counts who is going or hosting, and who is expected or checked in', () => {
  const event = anEvent({ hostIds: ['host', 'gone'], expectedPnmIds: ['expected', 'cut'] });
  const rsvps = [rsvp('going', true), rsvp('away', false), rsvp('away', true, 'later')];
  const attendance = [checkIn('walkIn'), checkIn('other', 'later')];
  expect(peopleAt(event, { members, pnms, rsvps, attendance })).toEqual({
    members: members.slice(0, 2),
    pnms: pnms.slice(0, 2),
    allMembers: false,
    allPnms: false,
  });
});

it('counts everyone where nobody is listed, but for those who said no', () => {
  expect(
    peopleAt(anEvent(), { members, pnms, rsvps: [rsvp('away', false)], attendance: [] }),
  ).toEqual({
    members: members.slice(0, 2),
    pnms: pnms.slice(0, 3),
    allMembers: true,
    allPnms: true,
  });
});
