import { isParticle, isSuffix } from '../capture/names';
import { foldName, keysOf, perRow, type Person } from './keys';
import { givenNamesFor } from './nicknames';
import { soundOf } from './sound';

export const EXACT_REASONS = ['name', 'phone', 'email', 'number'] as const;
export type NearReason = 'nickname' | 'spelling' | 'swapped' | 'initial' | 'surname' | 'sound';
export type DuplicateReason = (typeof EXACT_REASONS)[number] | NearReason;

/** A person is filed under `filed`, and finds the people who are filed under `sought`. */
export interface Clue {
  reason: DuplicateReason;
  filed: string;
  sought: string;
}

/** Longer names get no spelling clues, whose size grows with the square of the length. */
const LONGEST_MISSPELT = 40;

const mutual = (reason: DuplicateReason, key: string): Clue => {
  const filed = `${reason}:${key}`;
  return { reason, filed, sought: filed };
};

function exactClues(person: Person): Clue[] {
  const keys = keysOf(person);
  const single: Clue[] = [];
  const withName: Clue[] = [];
  for (const reason of EXACT_REASONS) {
    const key = keys[reason];
    if (key === null) continue;
    single.push(mutual(reason, key));
    // Finds the right one among hundreds who share a name or a placeholder email.
    if (keys.name && reason !== 'name') withName.push(mutual(reason, `${key}\n${keys.name}`));
  }
  return [...withName, ...single];
}

/** Names that are a letter apart become equal when one or both lose a letter. */
function spellingClues(first: string, last: string, from = 0): Clue[] {
  const whole = `${first}/${last}`;
  if (whole.length > LONGEST_MISSPELT || /\d/.test(whole)) return [];
  const clues = [mutual('spelling', whole)];
  for (let at = from; at < whole.length; at++) {
    const part = at < first.length ? first : last;
    if (at === first.length || part.length < 3 || whole[at] === whole[at - 1]) continue;
    clues.push(mutual('spelling', whole.slice(0, at) + whole.slice(at + 1)));
  }
  return clues;
}

/** Ava Stone-Ruiz may have given her name as Ava Stone or Ava Ruiz. */
function surnameClues(first: string, lastWords: string[]): Clue[] {
  const [own, other] = lastWords.length > 1 ? ['part', 'sole'] : ['sole', 'part'];
  return lastWords
    .filter((word) => word.length > 1 && !isParticle(word))
    .map((word) => ({
      reason: 'surname',
      filed: `${own}:${first}/${word}`,
      sought: `${other}:${first}/${word}`,
    }));
}

/** Mary Kate Stone may go by Kate, and J Miller may be Jake or Jordan. */
function firstNameClues(firstWords: string[], last: string): Clue[] {
  const [first = '', second = ''] = firstWords;
  const [own, other] = first.length === 1 ? ['letter', 'word'] : ['word', 'letter'];
  const key = `${first[0]}/${last}`;
  const initial: Clue = { reason: 'initial', filed: `${own}:${key}`, sought: `${other}:${key}` };
  const seconds = second.length > 1 ? givenNamesFor(second) : [];
  return [
    ...(last.length > 1 ? [initial] : []),
    ...seconds.map((given) => mutual('nickname', `${given}/${last}`)),
  ];
}

function nearClues(person: Person): Clue[] {
  const firstWords = foldName(person.firstName).split(' ');
  const first = firstWords.join('');
  const lastWords = foldName(person.lastName)
    .split(' ')
    .filter((word, at) => at === 0 || !isSuffix(word));
  const last = lastWords.join('');
  if (!first || !last) return [];

  const [own, other] = last.length === 1 ? ['initial', 'whole'] : ['whole', 'initial'];
  const givenNames = givenNamesFor(firstWords[0] ?? first);
  const lastSound = soundOf(last);
  const firstSounds = new Set([first, ...givenNames].map(soundOf));
  return [
    { reason: 'swapped', filed: `swapped:${first}/${last}`, sought: `swapped:${last}/${first}` },
    ...givenNames.map((given) => mutual('nickname', `${given}/${last}`)),
    ...spellingClues(first, last),
    // Jess Nobel for Jessica Noble.
    ...givenNames.flatMap((given) =>
      given === first ? [] : spellingClues(given, last, given.length),
    ),
    ...[...firstSounds].map((sound) => mutual('sound', `${sound}/${lastSound}`)),
    ...surnameClues(firstWords[0] ?? first, lastWords),
    ...firstNameClues(firstWords, last),
    ...givenNames.map((given): Clue => ({
      reason: 'initial',
      filed: `${own}:${given}/${last[0]}`,
      sought: `${other}:${given}/${last[0]}`,
    })),
  ];
}

/** The keys that two profiles of one person may share, the most telling first. */
export const cluesOf = perRow((person: Person) => [...exactClues(person), ...nearClues(person)]);
