import { knownInterest } from '../interests/reader';
import { NEVER_NAMES } from './cues';
import { majorsByForm, type Major } from './majors';
import { capitalised } from './names';
import { cityCalled, isCityIn, stateCalled, type State } from './places';
import {
  cueAt,
  follows,
  isFiller,
  isPlain,
  keyOf,
  phraseAt,
  runEnd,
  textOf,
  type Match,
  type Sentence,
} from './sentence';
import type { Vocabulary } from './suggestions';

/** A line being read, with what the chapter has typed before. */
export interface Line {
  words: Sentence;
  vocabulary: Vocabulary | undefined;
}

const LONGEST_TOWN = 4;
const PART_OF_STATE = /^(?:(?:north|south)?(?:east|west)?(?:ern)?|upstate|central|middle|coastal)$/;

export const titleCased = (text: string): string =>
  text.replace(/\S+/g, (word, at: number) =>
    word !== word.toLowerCase() || (at > 0 && /^(?:of|and|the)$/.test(word))
      ? word
      : capitalised(word),
  );

export const majorAt = ({ words, vocabulary }: Line, at: number): Match<Major> | null =>
  phraseAt(words, at, (key) => {
    const own = vocabulary?.majors.get(key);
    return majorsByForm().get(key) ?? (own ? { name: own, isPastime: false } : null);
  });

export const interestAt = ({ words, vocabulary }: Line, at: number): Match<string> | null =>
  isFiller(words[at])
    ? null
    : phraseAt(words, at, (key, end) =>
        end > at + 1 && (isFiller(words[end - 1]) || cueAt(words, end - 1))
          ? null
          : (knownInterest(textOf(words, at, end)) ?? vocabulary?.interests.get(key)),
      );

/** A pastime that no person or town is called. */
export function isSurelyAPastime(line: Line, at: number): boolean {
  const key = line.words[at]?.key ?? '';
  return NEVER_NAMES.has(key) || (/...(?:ing|ball)$/.test(key) && !!interestAt(line, at));
}

/** The state that completes the town in `start` to `end`. */
function stateAfter(line: Line, start: number, end: number): Match<State> | null {
  const { words } = line;
  if (!follows(words, end) && !follows(words, end, 'comma')) return null;
  const state = phraseAt(words, end, stateCalled);
  if (!state || isCityIn(keyOf(words, start, end), state.value)) return state;
  const typed = words[end]?.text ?? '';
  // "in", "or" and "me" are words too, unless in capitals or at the end of the clause.
  const isWord = /^(?:in|or|me|hi|ok|oh|la|de|al)$/i.test(typed) && typed !== state.value.code;
  const turnsToAnotherField = () =>
    !/^(?:in|or)$/i.test(typed) && !!(majorAt(line, state.end) ?? interestAt(line, state.end));
  const goesOn = follows(words, state.end) && !(isWord && turnsToAnotherField());
  // In "Austin, Georgia Stone" the state is somebody's first name.
  const opensName = words[end]?.gap === 'comma' && typed.length > 2 && isPlain(words, state.end);
  return goesOn && (isWord || (opensName && /^\p{Lu}/u.test(words[state.end]?.text ?? '')))
    ? null
    : state;
}

export interface Town extends Match<string> {
  /** A listed city in its own state, which can't be somebody's name. */
  listed: boolean;
}

/** A town and its state, written one way: "Austin, TX". */
export function townWithStateAt(line: Line, at: number): Town | null {
  const { words } = line;
  const last = runEnd(words, at, undefined, LONGEST_TOWN);
  let found: Town | null = null;
  for (let end = at + 1; end <= last; end++) {
    const key = keyOf(words, at, end);
    const city = cityCalled(key);
    const state = stateAfter(line, at, end);
    const listed = !!state && isCityIn(key, state.value);
    const plain = words.slice(at, end).every((_, offset) => isPlain(words, at + offset));
    // "West Virginia" is a state, not a town called West.
    if (state && (listed || (plain && !found && !stateCalled(keyOf(words, at, state.end))))) {
      const town = city ?? titleCased(textOf(words, at, end));
      const { code, name } = state.value;
      const value = PART_OF_STATE.test(key) ? `${town} ${name}` : `${town}, ${code}`;
      found = { value, end: state.end, listed };
    }
  }
  return found;
}

/** A hometown that the chapter has seen, a listed city or a state. */
export const knownPlaceAt = ({ words, vocabulary }: Line, at: number): Match<string> | null =>
  phraseAt(words, at, (key) => {
    const state = stateCalled(key);
    const isState = key.length > 3 || words[at]?.text === state?.code;
    return vocabulary?.hometowns.get(key) ?? cityCalled(key) ?? (isState ? state?.name : null);
  });

/** A major after "studying" that no table lists. */
export function unlistedAt(line: Line, at: number): Match<string> | null {
  const { words } = line;
  if (!isPlain(words, at)) return null;
  const goesOn = (next: number) =>
    isPlain(words, next) && !interestAt(line, next) && !majorAt(line, next);
  const end = runEnd(words, at, goesOn, LONGEST_TOWN);
  return { value: titleCased(textOf(words, at, end)), end };
}
