import { describe, expect, it } from 'vitest';
import { selectByPaste } from './paste';
import { searchPnms } from './pnms';
import { searchBy } from './words';

const pnms = [
  ['zoe', 'Zoë', "O'Dell", { phone: '(202) 555-0143' }],
  ['avalon', 'Avalon', 'Stoner', { pnmNumber: '1120' }],
  ['ava', 'Ava', 'Stone', { email: 'ava@example.edu', pnmNumber: '7' }],
  ['mary', 'Mary Kate', 'Stone', { pnmNumber: '112' }],
  ['sam1', 'Sam', 'Lee', { pnmNumber: '20', phone: '3035550112' }],
  ['sam2', 'Sam', 'Lee', { pnmNumber: '21' }],
  ['berg', 'Anna Grace', 'van den Berg', { pnmNumber: 'A-15' }],
  ['mike', 'Michael', 'McAllister-Ruiz Jr.', {}],
].map(([id, firstName, lastName, fields]) => ({ id, firstName, lastName, ...fields }));
const ids = (people) => people.map(({ id }) => id);

describe('searchPnms', () => {
  it.each([
    ['zoe', ['zoe']],
    ['odell', ['zoe']],
    ['O’Dell', ['zoe']],
    ['o dell', ['zoe']],
    ['dell', ['zoe']],
    ['stone ava', ['ava', 'avalon']],
    ['Stone, Ava', ['ava', 'avalon']],
    ['ava', ['ava', 'avalon']],
    ['mary kate st', ['mary']],
    ['marykate', ['mary']],
    ['vandenberg', ['berg']],
    ['vandenberg anna', ['berg']],
    ['stone marykate', ['mary']],
    ['ruiz', ['mike']],
    ['mike', ['mike']],
    ['0143', ['zoe']],
    ['+1 202 555-01', ['zoe']],
    ['\u202d(202) 555-0143\u202c', ['zoe']],
    ['#112', ['mary', 'avalon']],
    ['112', ['mary', 'sam1', 'avalon']],
    ['#007', ['ava']],
    ['a-15', ['berg']],
    ['sam #21', ['sam2']],
    ['AVA@ex', ['ava']],
    ['pnm 112', ['mary', 'avalon']],
    ['sam s', []],
    ['.*', []],
    ['constructor', []],
  ])('finds %j', (query, expected) => expect(ids(searchPnms(pnms, query))).toEqual(expected));

  it.each([
    ['Micheal', ['mike']],
    ['micheal m', ['mike']],
    ['mike mcalister', ['mike']],
    ['mcallsiter', ['mike']],
    ['stnoe ava', ['ava', 'avalon']],
    ['avlon', ['avalon']],
    ['mary cate', ['mary']],
    ['ava lynn stone', ['ava', 'avalon']],
    ['ava jones', []],
    ['pam', []],
    ['xavier', []],
    ['#113', []],
  ])('offers the names close to %j', (query, expected) =>
    expect(ids(searchPnms(pnms, query))).toEqual(expected),
  );

  it('offers no close name beside a match, and only a few otherwise', () => {
    const crowd = Array.from({ length: 50 }, () => ({ firstName: 'Jamie', lastName: 'Rivers' }));
    const jaime = { firstName: 'Jaime', lastName: 'Cole', email: 'jc22@example.edu' };
    expect(searchPnms([...crowd, jaime], 'jaime')).toEqual([jaime]);
    expect(searchPnms([...crowd, jaime], 'jc22')).toEqual([jaime]);
    expect(searchPnms(crowd, 'jamei')).toHaveLength(5);
  });

  it('lists everyone for a blank query', () => expect(searchPnms(pnms, ' ')).toEqual(pnms));
});

it('searches anything by the starts of its words', () => {
  const titles = ['Café night', 'Bid-day brunch', 'Midnight run'];
  expect(searchBy(titles, 'NIG cafe', String)).toEqual(['Café night']);
  expect(searchBy(titles, 'day', String)).toEqual(['Bid-day brunch']);
  expect(searchBy(titles, '', String)).toEqual(titles);
});

describe('selectByPaste', () => {
  it.each([
    ['112, 7; #20', ['mary', 'ava', 'sam1']],
    ['112 007 20 21', ['mary', 'ava', 'sam1', 'sam2']],
    ['112\r\n\r\n112\nPNM 7\na-15', ['mary', 'ava', 'berg']],
    ['zoe odell, Ava Stone', ['zoe', 'ava']],
    ['Stone, Mary Kate\nStone, Ava', ['mary', 'ava']],
    ["Stone, Ava; O'Dell, Zoe", ['ava', 'zoe']],
    ['van den Berg, Anna Grace', ['berg']],
    ['1. Ava Stone\n- Zoe O’Dell', ['ava', 'zoe']],
    ['7. 112\n20) #21', ['mary', 'sam2']],
    ['112.0\n7.0', ['mary', 'ava']],
    ['7, 20 and 112', ['ava', 'sam1', 'mary']],
    ['✅ Ava Stone & Zoe Odell', ['ava', 'zoe']],
    ['"Stone, Ava"\n"O’Dell, Zoë"', ['ava', 'zoe']],
    ['Ava Stone <ava@example.edu>', ['ava']],
    ['Ava\tStone\t20\t3.5\n21\tSam Lee\tFort Worth\t112', ['ava', 'sam2']],
    ['Ava Stone\tZoe Odell', ['ava', 'zoe']],
    ['21\tSam\tLee\nSam Lee (#20)', ['sam2', 'sam1']],
    ['7 Ava Stone, 112 Mary Kate Stone', ['ava', 'mary']],
    ['Michael McAllister-Ruiz, Jr.', ['mike']],
    ['AVA@example.edu\n202 555 0143', ['ava', 'zoe']],
  ])('selects %j', (text, expected) => {
    const { found, ...rest } = selectByPaste(text, pnms);
    expect([ids(found), rest]).toEqual([expected, { ambiguous: [], notFound: [] }]);
  });

  it('asks instead of guessing, and lists what it did not find', () => {
    const { found, ambiguous, notFound } = selectByPaste(
      'Sam Lee\nEva Stone\nZoe\n112 Ava Stone\n999\nDoe, Jane',
      pnms,
    );
    expect(found).toEqual([]);
    expect(ambiguous.map(({ text, candidates }) => [text, ids(candidates)])).toEqual([
      ['Sam Lee', ['sam1', 'sam2']],
      ['Eva Stone', ['ava']],
      ['Zoe', ['zoe']],
      ['112 Ava Stone', ['mary', 'ava']],
    ]);
    expect(notFound).toEqual(['999', 'Doe, Jane']);
  });
});
