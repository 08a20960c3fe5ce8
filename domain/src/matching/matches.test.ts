import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { commonGroundOf, talkingPoints } from './common-ground';
import { matchesForMember, matchesForPnm } from './matches';
import { aMember, aPnm } from './testing/people';

const ids = (matches: { person: { id: string } }[]) => matches.map(({ person }) => person.id);
const own = (prefix: string, count: number) =>
  Array.from({ length: count }, (_, index) => `${prefix}${index}`);

describe('the score', () => {
  const pnm = aPnm('ava', ['Golf', ...own('ava', 2)]);

  it('matches 1 shared of 5, and puts 1 of 6 under "Also in common"', () => {
    const members = [
      aMember('five', ['golf', ...own('m', 2)]),
      aMember('six', ['Golf', ...own('m', 3)]),
    ];
    const { matches, alsoInCommon } = matchesForPnm(pnm, { members, pnms: [pnm] });
    expect(matches).toMatchObject([{ person: { id: 'five' }, score: 0.2, shared: ['Golf'] }]);
    expect(alsoInCommon).toMatchObject([{ person: { id: 'six' }, score: 1 / 6 }]);
  });

  it('is 0 when both are empty', () => {
    const [empty, member] = [aPnm('zoe'), aMember('kai')];
    expect(commonGroundOf(empty, member).score).toBe(0);
    expect(matchesForPnm(empty, { members: [member], pnms: [empty] })).toEqual({
      matches: [],
      alsoInCommon: [],
    });
  });

  it('gives the ten best of plain Jaccard', () => {
    const interests = fc.subarray(own('topic', 9));
    fc.assert(
      fc.property(interests, fc.array(interests, { maxLength: 30 }), (mine, lists) => {
        const subject = aPnm('ava', mine);
        const members = lists.map((list, index) => aMember(`m${index}`, list));
        const expected = lists
          .map(
            (list) =>
              list.filter((name) => mine.includes(name)).length / new Set([...list, ...mine]).size,
          )
          .filter((score) => score >= 0.2)
          .sort((a, b) => b - a);
        const { matches } = matchesForPnm(subject, { members, pnms: [subject] });
        expect(matches.map(({ score }) => score)).toEqual(expected.slice(0, 10));
      }),
      { seed: 1 },
    );
  });
});

describe('ties', () => {
  it('go to more shared interests', () => {
    const pnm = aPnm('ava', ['Golf', 'Chess']);
    const members = [aMember('one', ['Golf']), aMember('two', ['Golf', 'Chess', ...own('m', 2)])];
    expect(ids(matchesForPnm(pnm, { members, pnms: [pnm] }).matches)).toEqual(['two', 'one']);
  });

  it('then go to the interest that fewer people have', () => {
    const pnm = aPnm('ava', ['Golf', 'Chess']);
    const members = [aMember('common', ['Golf']), aMember('rare', ['Chess'])];
    const pnms = [pnm, aPnm('zoe', ['Golf'])];
    expect(ids(matchesForPnm(pnm, { members, pnms }).matches)).toEqual(['rare', 'common']);
  });
});

describe('also in common', () => {
  it('lists weak overlaps, then related interests, hometown and major', () => {
    const pnm = aPnm('ava', ['Jazz', ...own('ava', 5)], {
      hometown: 'Austin, TX',
      major: 'Biology',
    });
    const members = [
      aMember('nothing', ['Golf']),
      aMember('rock', ['Rock']),
      aMember('both', [], { hometown: 'austin, Texas', major: 'biology' }),
      aMember('weak', ['Jazz']),
    ];
    const { alsoInCommon } = matchesForPnm(pnm, { members, pnms: [pnm] });
    expect(alsoInCommon.map(talkingPoints)).toEqual([
      ['Both like Jazz'],
      ['Both from Austin, TX', 'Both study Biology'],
      ['Jazz is close to Rock'],
    ]);
  });

  it.each([
    ['St. Louis', 'St Louis, MO', true],
    ['Portland, OR', 'Portland, ME', false],
    ['', '', false],
  ])('compares the hometowns "%s" and "%s"', (mine, theirs, same) => {
    const ground = commonGroundOf(
      aPnm('ava', [], { hometown: mine }),
      aMember('kai', [], { hometown: theirs }),
    );
    expect(ground.hometown !== null).toBe(same);
  });

  it('takes "Undecided" for no major', () => {
    const major = 'Undecided';
    expect(
      commonGroundOf(aPnm('ava', [], { major }), aMember('kai', [], { major })).major,
    ).toBeNull();
  });
});

it('leaves out cut PNMs and former members', () => {
  const [kai, ava] = [aMember('kai', ['Golf']), aPnm('ava', ['Golf'])];
  const chapter = {
    members: [kai, aMember('gone', ['Golf'], { leftAt: kai.joinedAt })],
    pnms: [ava, aPnm('cut', ['Golf'], { stage: 'Cut' })],
  };
  expect(ids(matchesForMember(kai, chapter).matches)).toEqual(['ava']);
  expect(ids(matchesForPnm(ava, chapter).matches)).toEqual(['kai']);
});
