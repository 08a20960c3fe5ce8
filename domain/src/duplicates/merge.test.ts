import { describe, expect, it } from 'vitest';
import { createdPnm } from '../pnms/edit';
import { conflictsBetween } from './conflicts';
import { addedTo, blanksOnly } from './fill';
import { mergedPnm } from './merge';

const chapter = {
  id: 'c',
  pnmStages: ['New', 'Met', 'Cut'],
  bidStages: ['Not offered'],
  interestMerges: [],
};
const pnm = (id, createdAt, fields) => ({
  ...createdPnm(
    { firstName: 'Michael', lastName: 'Chen' },
    { id, createdAt, source: 'manual', createdBy: null },
    chapter,
  ),
  ...fields,
});
const handle = { label: 'Instagram', value: '@mchen' };
const survivor = pnm('a', '2027-01-06', {
  phone: '2025550101',
  gpa: 3.4,
  hometown: 'Austin, TX',
  interests: ['Golf'],
  tags: ['Legacy'],
  details: [handle],
});
const other = pnm('b', '2027-01-05', {
  firstName: 'Mike',
  phone: '+1 (202) 555-0101',
  email: 'mike@example.edu',
  gpa: 0,
  hometown: 'austin tx',
  stage: 'Met',
  interests: ['Golf', 'Guitar'],
  tags: ['legacy', 'Athlete'],
  details: [handle],
  formerIds: ['z'],
});

describe('merging', () => {
  it('asks only about values that really differ', () =>
    expect(conflictsBetween(survivor, other).map(({ field }) => field)).toEqual([
      'firstName',
      'gpa',
      'stage',
    ]));

  it('keeps everything that either profile held', () =>
    expect(mergedPnm(survivor, other, { firstName: 'other', stage: 'other' })).toEqual({
      ...survivor,
      firstName: 'Mike',
      email: 'mike@example.edu',
      stage: 'Met',
      interests: ['Golf', 'Guitar'],
      tags: ['Legacy', 'Athlete'],
      details: [
        handle,
        { label: 'Other first name', value: 'Michael' },
        { label: 'Other GPA', value: '0.00' },
      ],
      formerIds: ['b', 'z'],
      createdAt: '2027-01-05',
    }));

  it('never picks a blank over a value', () =>
    expect(mergedPnm(other, survivor, { email: 'other' }).email).toBe('mike@example.edu'));

  it('spells out an initial', () =>
    expect(mergedPnm({ ...survivor, lastName: 'C.' }, survivor)).toMatchObject({
      lastName: 'Chen',
      details: [handle],
    }));
});

describe('filling blanks', () => {
  it('overwrites, clears and removes nothing', () =>
    expect(
      blanksOnly(survivor, {
        firstName: 'Mike',
        phone: '2025550199',
        hometown: null,
        major: 'Economics',
        stage: 'Cut',
        interests: ['Chess'],
        removeInterests: ['Golf'],
        tags: [],
        removeTags: ['Legacy'],
        details: [],
      }),
    ).toEqual({ major: 'Economics', addInterests: ['Chess'] }));

  it('takes a GPA of 0 for a value', () => expect(blanksOnly(other, { gpa: 3 })).toEqual({}));

  it('keeps what differs as details when asked to add to a profile', () =>
    expect(addedTo(survivor, { lastName: 'chen', phone: '2025550199', gradYear: 2030 })).toEqual({
      gradYear: 2030,
      details: [handle, { label: 'Other phone', value: '2025550199' }],
    }));
});
