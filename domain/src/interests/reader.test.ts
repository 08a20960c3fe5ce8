import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { allWordings } from './catalogue';
import { interestKey, knownInterest, readInterests } from './reader';
import { MAX_INTEREST_LENGTH } from './schema';
import { typedAnswer } from './testing/typed-answer';

const read = (typed) => readInterests([typed]);

describe('wordings', () => {
  test.each([
    ['Hiking', ['Hiking', 'hiking!', 'I love to hike 🥾', 'HIKES', 'ｈｉｋｉｎｇ']],
    ['Basketball', ['hoops', 'bball', 'b-ball', 'pickup basketball', 'huge Lakers fan']],
    ['Gym', ['gym', 'lifting', 'working out', 'hitting the gym']],
    ['Gaming', ['gaming', 'videogames', 'playing video games']],
    ['Dungeons & Dragons', ['D&D', 'dnd', 'Dungeons and Dragons', 'd & d']],
    ['Track and field', ['track and field', 'track & field']],
    ['R&B', ['R&B', 'r and b', 'R&B music']],
    ['Time with friends', ['hanging out w/ friends', 'spending time with my friends']],
    ['Coffee shops', ['cafés', 'trying new coffee shops']],
    ['K-dramas', ['kdramas', 'k-drama']],
    ['Magic the Gathering', ['Magic: The Gathering', 'mtg']],
    ['DIY', ['D.I.Y.', 'do-it-yourself']],
  ])('%s', (name, wordings) => {
    expect(readInterests(wordings)).toEqual([name]);
    for (const wording of wordings) expect(read(wording)).toEqual([name]);
  });

  test('knownInterest takes only a whole phrase', () => {
    expect(['Hoops', 'hoops guitar', 'constructor', ''].map(knownInterest)).toEqual([
      'Basketball',
      null,
      null,
      null,
    ]);
  });
});

test.each([
  ['cooking/baking', 'Cooking', 'Baking'],
  ['yoga & pilates', 'Yoga', 'Pilates'],
  ['tennis; golf', 'Tennis', 'Golf'],
  ['• chess\n• golf', 'Chess', 'Golf'],
  ['1. zorbing 2. Formula 1 3) golf', 'Zorbing', 'Formula 1', 'Golf'],
  ['zorbing🎉yodeling', 'Zorbing', 'Yodeling'],
  ['music (mostly jazz)', 'Music', 'Jazz'],
  ['hiking baking yoga', 'Hiking', 'Baking', 'Yoga'],
  ['hiking baking yoga zorbing', 'Hiking', 'Baking', 'Yoga', 'Zorbing'],
  ['fantasy, football', 'Fantasy books', 'Football'],
  [
    'In my free time I read, go on walks with my dog and binge Netflix',
    'Reading',
    'Walking',
    'Dogs',
    'TV',
  ],
  ['I am a sophomore from Ohio who loves hiking', 'Hiking'],
  ['watching football games with friends', 'Football'],
  ['I like to draw portraits', 'Drawing'],
  ['drinking tea', 'Tea'],
  ['classical dance, cleaning the house', 'Dance', 'Organizing'],
  ['dog shows, boat riding', 'Dogs', 'Boating'],
  ['surfing social media', 'Social media'],
  ['rock yoga chess', 'Rock', 'Yoga', 'Chess'],
  ["just started pickleball and I'm hooked", 'Pickleball'],
])('splits %j', (typed, ...names) => {
  expect(read(typed)).toEqual(names);
});

test.each([
  ['surfing', 'surfing the internet'],
  ['surfing', 'crowd surfing'],
  ['football', 'fantasy football'],
  ['running', 'I run on coffee'],
  ['running', 'running a small business'],
  ['hunting', 'apartment hunting'],
  ['hiking', 'biking'],
  ['rock', 'rock climbing'],
  ['rock', 'rock balancing'],
  ['tennis', 'table tennis'],
  ['dogs', 'dog grooming'],
  ['basketball', 'baskteball'],
])('keeps %j apart from %j', (one, other) => {
  expect(read(other)).toHaveLength(1);
  expect(readInterests([one, other])).toHaveLength(2);
});

test.each([
  ["I don't like running", []],
  ['I don’t really love running or swimming', []],
  ["I don't like running, swimming or biking but I love jazz", ['Jazz']],
  ['I hate running and love hiking', ['Hiking']],
  ['chess, not golf, baking', ['Chess', 'Baking']],
  ['running is not my thing', []],
  ['all sports except golf', ['Sports']],
  ['no hobbies other than reading', ['Reading']],
  ["can't live without coffee", ['Coffee']],
])('negation in %j', (typed, names) => {
  expect(read(typed)).toEqual(names);
});

test.each([
  'idk',
  'n/a',
  'N/A',
  '...',
  '',
  '🎉',
  '-',
  'none',
  'not sure yet',
  "I don't know",
  'x',
  '42',
  'lots of things lol',
])('%j says nothing', (typed) => {
  expect(read(typed)).toEqual([]);
});

describe('an unknown interest', () => {
  test('is kept, and matches the next person who types it', () => {
    expect(read('competitive yo-yo')).toEqual(['Competitive yo-yo']);
    for (const typed of [
      'COMPETITIVE YOYO',
      'I love competitive yo-yos!',
      'competitive yo yo with friends',
    ]) {
      expect(read(typed).map(interestKey)).toEqual([interestKey('Competitive yo-yo')]);
    }
  });

  test.each([
    ['I like hiking I do kendama', 'Hiking', 'Kendama'],
    ['sports like hurling', 'Sports', 'Hurling'],
    ['I bake when I am done playing petanque', 'Baking', 'Petanque'],
    ['yoga after zorbing', 'Yoga', 'Zorbing'],
    ['chess kendama golf', 'Chess', 'Golf', 'Kendama'],
    ['kendama in the park', 'Kendama'],
    ['I collect fountain pens', 'Fountain pens'],
  ])('is found in %j', (typed, ...names) => {
    expect(read(typed)).toEqual(names);
  });

  test('is not made from the scenery around a known one', () => {
    const typed = ['hiking at Yosemite', 'yoga because I need calm', "reading when it's raining"];
    expect(readInterests(typed)).toEqual(['Hiking', 'Yoga', 'Reading']);
  });

  test('may be in any script, or the name of an object property', () => {
    expect(read('書道, вязание, constructor, __proto__')).toEqual([
      '書道',
      'Вязание',
      'Constructor',
      'Proto',
    ]);
  });

  test('is cut at a word when it is long', () => {
    expect(read('restoring victorian taxidermy dioramas featuring squirrels')).toEqual([
      'Restoring victorian taxidermy dioramas',
    ]);
  });
});

describe('reading its own output', () => {
  test('every wording in the catalogue gives its interest, in a sentence too', () => {
    for (const { text, entry } of allWordings()) {
      expect(read(text), text).toEqual([entry.name]);
      expect(read(`zorbing, ${text}!`), text).toEqual(['Zorbing', entry.name]);
    }
  });

  test('changes nothing, and no name is too long', () => {
    fc.assert(
      fc.property(fc.array(typedAnswer, { maxLength: 3 }), (typed) => {
        const once = readInterests(typed);
        expect(readInterests(once)).toEqual(once);
        expect(once.filter((name) => name.length > MAX_INTEREST_LENGTH)).toEqual([]);
      }),
      { seed: 2027, numRuns: 3000 },
    );
  });
});

test('a plain list of wordings reads as it does with any other separator', () => {
  const wording = fc.constantFrom(...allWordings().map(({ text }) => text));
  fc.assert(
    fc.property(fc.array(wording, { minLength: 2, maxLength: 6 }), (items) => {
      expect(read(items.join(', '))).toEqual(read(items.join(' • ')));
    }),
    { seed: 7, numRuns: 2000 },
  );
});
