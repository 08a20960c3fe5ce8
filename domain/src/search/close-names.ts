import type { Person } from '../duplicates/keys';
import { givenNamesFor } from '../duplicates/nicknames';
import { openingsLike, soundOf } from '../duplicates/sound';
import { nameWords, searchKeys, type SearchKeys } from './keys';
import { bestFirst } from './words';

/** These are guesses, and a long list of them would bury the offer to add someone new. */
const MOST_OFFERED = 5;
/** In letters typed. With fewer, one slip leads to too many names. */
const SHORTEST = { slip: 4, slipInStart: 5, twoSlips: 8 };
const SCORE = { word: 5, start: 4, sound: 3, slip: 2, slipInStart: 1 };

/** Whether `typed` is `word`, or its start, but for letters wrong, extra, missing or swapped. */
function fits(typed: string, word: string, slips: number, whole: boolean, i = 0, j = 0): boolean {
  for (; i < typed.length && typed[i] === word[j]; i++) j++;
  if (i >= typed.length) return !whole || Math.abs(word.length - j) <= slips;
  if (slips === 0) return false;
  const left = slips - 1;
  const isSwap = typed[i] === word[j + 1] && typed[i + 1] === word[j];
  return (
    (isSwap && fits(typed, word, left, whole, i + 2, j + 2)) ||
    (j < word.length && fits(typed, word, left, whole, i + 1, j + 1)) ||
    fits(typed, word, left, whole, i + 1, j) ||
    (j < word.length && fits(typed, word, left, whole, i, j + 1))
  );
}

function closenessTo(typed: string): (keys: SearchKeys, at: number) => number {
  const sound = soundOf(typed);
  const openings = openingsLike(typed);
  const opensAlike = (word: string) => openings.includes(word.charAt(0));
  const givenNames = givenNamesFor(typed);
  const slips = typed.length < SHORTEST.twoSlips ? 1 : 2;
  const isNicknameFor = (name: string) => givenNames.includes(name);
  return (keys, at) => {
    const word = keys.words[at] ?? '';
    if (word.startsWith(typed)) return word === typed ? SCORE.word : SCORE.start;
    const isNickname = at === 0 && keys.givenNames.some(isNicknameFor);
    // Few names open with the same sound, so the rest never have theirs worked out.
    const soundsAlike = opensAlike(word) && (keys.sounds[at] ??= soundOf(word)) === sound;
    if (isNickname || soundsAlike) return SCORE.sound;
    if (typed.length < SHORTEST.slip || !fits(typed, word, slips, false)) return 0;
    if (fits(typed, word, slips, true)) return SCORE.slip;
    return typed.length < SHORTEST.slipInStart ? 0 : SCORE.slipInStart;
  };
}

/** The few whose names are a slip of the thumb or the ear from what was typed, closest first. */
export function closeNames<Row extends Person>(pnms: readonly Row[], query: string): Row[] {
  if (/[\d@]/.test(query)) return [];
  // The longest goes first, or an initial could take the only word that fits it.
  const typed = nameWords(query).sort((a, b) => b.length - a.length);
  const terms = typed.map(closenessTo);
  // One word of three may be a middle name that the profile lacks.
  const mayMiss = typed.filter((word) => word.length > 1).length > 2 ? 1 : 0;

  function scoreOf(pnm: Row): number {
    const keys = searchKeys(pnm);
    const taken: number[] = [];
    let total = 0;
    let missed = 0;
    for (const closeness of terms) {
      let best = 0;
      let bestAt = 0;
      for (let at = 0; at < keys.words.length; at++) {
        const score = taken.includes(at) ? 0 : closeness(keys, at);
        if (score > best) [best, bestAt] = [score, at];
      }
      if (best > 0) taken.push(bestAt);
      else if (++missed > mayMiss) return 0;
      total += best;
    }
    return total;
  }
  return bestFirst(pnms, scoreOf).slice(0, MOST_OFFERED);
}
