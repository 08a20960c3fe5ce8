import { expect, it } from 'vitest';
import { interestGroups } from './groups';
import { aMember, aPnm } from './testing/people';

it('groups actives with PNMs, largest first, and lists who is in no group', () => {
  const [kai, lee] = [aMember('kai', ['Chess', 'Golf']), aMember('lee', ['Yoga'])];
  const [ava, zoe, sam] = [aPnm('ava', ['golf', 'Chess']), aPnm('zoe', ['Golf']), aPnm('sam')];
  const cut = aPnm('cut', ['Yoga'], { stage: 'Cut' });
  expect(interestGroups({ members: [kai, lee], pnms: [ava, zoe, sam, cut] })).toEqual({
    groups: [
      { interest: 'Golf', members: [kai], pnms: [ava, zoe] },
      { interest: 'Chess', members: [kai], pnms: [ava] },
    ],
    ungrouped: { members: [lee], pnms: [sam] },
  });
});
