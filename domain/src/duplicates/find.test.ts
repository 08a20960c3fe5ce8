import { describe, expect, it } from 'vitest';
import { describeLikeness, duplicateIdsOf, duplicateIndex, MAX_PER_CLUE } from './find';
import { possiblePairs } from './pairs';

const person = (name, fields = {}) => {
  const [firstName, lastName] = name.split('|');
  return { id: name, formerIds: [], firstName, lastName, ...fields };
};
const likeness = (a, b) =>
  duplicateIndex([a])
    .find(b)
    .map(({ certainty, reasons }) => [certainty, ...reasons]);

describe('the same person', () => {
  it.each([
    ['phone', '2025550101', '+1 (202) 555-0101'],
    ['phone', '2025550101', '\u202d+1 (202) 555-0101\u202c'],
    ['phone', '202-555-0101 ext. 4', '1 202 555 0101'],
    ['phone', '+44 (0)20 7946 0958', '011 44 20 7946 0958'],
    ['email', 'ava@example.edu', 'AVA@Example.edu '],
  ])('has one %s in %s and %s', (field, stored, typed) => {
    const [a, b] = [
      person('Ava|Stone', { [field]: stored }),
      person('Mia|Cole', { [field]: typed }),
    ];
    expect(likeness(a, b)).toEqual([['same', field]]);
    expect(duplicateIdsOf(b, [a, b])).toEqual([a.id]);
  });

  it.each([
    ['Ava|Stone', 'ava | stone'],
    ['Zoë|O’Dell', "zoe|o'dell"],
    ['Mary Kate|Stone', 'Mary|Kate  Stone'],
    ['DeShawn|McAllister-Ruiz Jr.', 'Deshawn|Mcallister Ruiz, Jr'],
  ])('has one name in %s and %s', (a, b) =>
    expect(likeness(person(a), person(b))).toEqual([['same', 'name']]),
  );

  it('is never found by blanks', () => {
    const blanks = { phone: '', email: null, pnmNumber: ' ' };
    expect(likeness(person('Ava|Stone', blanks), person('Mia|Cole', blanks))).toEqual([]);
    expect(likeness(person('Ava|'), person('ava|'))).toEqual([]);
  });

  it('is found by PNM number in the index, which is more than the API promises', () => {
    const [a, b] = [
      person('Ava|Stone', { pnmNumber: '007' }),
      person('Mia|Cole', { pnmNumber: '#7' }),
    ];
    expect(likeness(a, b)).toEqual([['same', 'number']]);
    expect(duplicateIdsOf(b, [a])).toEqual([]);
  });

  it('is not the profile being edited', () =>
    expect(likeness(person('Ava|Stone'), person('Ava|Stone'))).toEqual([]));

  it('comes first among thousands who share a name and a placeholder email', () => {
    const crowd = Array.from({ length: 5000 }, (_, at) =>
      person('Sam|Lee', { id: `${at}`, email: 'none@example.com', phone: `${2025550000 + at}` }),
    );
    const found = duplicateIndex(crowd).find({ ...crowd[4321], id: 'new' });
    expect(found[0].person.id).toBe('4321');
    expect(describeLikeness(found[0])).toBe('Same name, phone and email');
    expect(found).toHaveLength(MAX_PER_CLUE + 1);
  });
});

describe('a near miss', () => {
  it.each([
    ['Michael|Chen', 'Mike|Chen', 'nickname'],
    ['Liz|Park', 'Beth|Park', 'nickname'],
    ['Mary Kate|Stone', 'Mary|Stone', 'nickname'],
    ['Jamie|Rivers', 'Jamie|Rivera', 'spelling'],
    ['Jamie|Rivers', 'Jaime|Rivers', 'spelling'],
    ['Sarah|Cole', 'Sara|Cole', 'spelling'],
    ['De Shawn|Ruiz Jr.', 'DeShawn|Ruiz', 'spelling'],
    ['Ava|Stone-Ruiz', 'Ava|Stone', 'surname'],
    ['Ana|García López', 'Ana|Lopez', 'surname'],
    ['Wei|Zhang', 'Zhang|Wei', 'swapped'],
    ['Jacob|Smith', 'Jake|S.', 'initial'],
    ['Jacob|Smith', 'J.|Smith', 'initial'],
    ['Mary Kate|Stone', 'Katie|Stone', 'nickname'],
    ['Jessica|Noble', 'Jess|Nobel', 'spelling'],
    ['Luis Ángel|Pérez Soto', 'Luis|Perez', 'surname'],
    ['Hailey|Ross', 'Haleigh|Ross', 'sound'],
    ['Michael|Torres', 'Mike|Tores', 'spelling'],
    ['Kris|Phillips', 'Kriss|Filips', 'sound'],
  ])('is found between %s and %s', (a, b, reason) => {
    expect(likeness(person(a), person(b))).toEqual([['maybe', reason]]);
    expect(likeness(person(b), person(a))).toEqual([['maybe', reason]]);
  });

  it.each([
    ['Samuel|Lee', 'Samantha|Lee'],
    ['Jake|S', 'Jake|T'],
    ['J|S', 'Jake|S'],
    ['John|Ross', 'Jane|Ross'],
    ['Jake|Smith', 'Jake|Stone'],
    ['Ava|Li', 'Ava|Lu'],
    ['Mike|Chen', 'Michael|Stone'],
    ['constructor|Lee', '__proto__|Lee'],
  ])('is not found between %s and %s', (a, b) =>
    expect(likeness(person(a), person(b))).toEqual([]),
  );
});

describe('possible pairs', () => {
  const pnms = [
    person('Mike|Chen'),
    person('Michael|Chen', { formerIds: ['old'] }),
    person('Sam|Lee', { phone: '2025550101' }),
    person('sam|lee', { phone: '2025550102' }),
  ];
  const ids = (pairs) => pairs.map(({ a, b }) => [a.id, b.id]);

  it('lists each once, the likeliest first', () =>
    expect(ids(possiblePairs(pnms))).toEqual([
      ['Sam|Lee', 'sam|lee'],
      ['Mike|Chen', 'Michael|Chen'],
    ]));

  it('remembers "not the same" in either order and through a merge', () =>
    expect(
      possiblePairs(pnms, [
        ['sam|lee', 'Sam|Lee'],
        ['old', 'Mike|Chen'],
      ]),
    ).toEqual([]));

  it('flags two people on one email, but not a crowd on a placeholder', () => {
    const crowd = Array.from({ length: 50 }, (_, at) =>
      person(`Guest|${at}00`, { email: 'none@example.com' }),
    );
    expect(possiblePairs(crowd.slice(0, 2))).toHaveLength(1);
    expect(possiblePairs(crowd)).toEqual([]);
  });
});
