import { expect, it } from 'vitest';
import { countTags, filterPnms, sortPnms } from './listing';

const pnm = (id, fields) => ({
  id,
  firstName: id,
  lastName: 'Stone',
  stage: 'New',
  tags: [],
  interests: [],
  pointPersonId: null,
  avgRating: null,
  aiRank: null,
  createdAt: '2027-01-01',
  ...fields,
});

const pnms = [
  pnm('Zoë', { avgRating: 3, aiRank: 1, tags: ['Legacy'], pointPersonId: 'me' }),
  pnm('Élise', { createdAt: '2027-01-03', tags: ['legacy', 'Athlete'], stage: 'Met' }),
  pnm('ava', { createdAt: '2027-01-02', interests: ['Golf'] }),
  pnm('Mia', { avgRating: 4.5, aiRank: 2, interests: ['Golf'], stage: 'Met' }),
];
const ids = (rows) => rows.map(({ id }) => id).join(' ');

it.each([
  ['name', 'ava Élise Mia Zoë'],
  ['score', 'Mia Zoë ava Élise'],
  ['aiRank', 'Zoë Mia ava Élise'],
  ['lastAdded', 'Élise ava Mia Zoë'],
] as const)('sorts by %s, with blanks last and ties by name', (sort, order) => {
  expect(ids(sortPnms(pnms, sort))).toBe(order);
});

it.each([
  [{ tag: 'LEGACY' }, 'Zoë Élise'],
  [{ interest: 'golf', stage: 'Met' }, 'Mia'],
  [{ pointPersonId: 'me' }, 'Zoë'],
  [{ pointPersonId: null }, 'Élise ava Mia'],
  [{ among: [new Set(['ava', 'Mia'])], except: new Set(['Mia']) }, 'ava'],
  [{ among: [new Set<string>()] }, ''],
])('filters by %o', (filter, found) => {
  expect(ids(filterPnms(pnms, filter))).toBe(found);
});

it('counts a tag once whatever its letter case', () => {
  expect(countTags(pnms)).toEqual([
    { name: 'Legacy', count: 2 },
    { name: 'Athlete', count: 1 },
  ]);
});
