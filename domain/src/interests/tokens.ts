import { tidyText } from '../common/fields';
import { fold } from '../common/fold';

export interface Token {
  /** As typed. */
  text: string;
  /** As compared: a word's folded singular, `and`, `,` between items or `.` between sentences. */
  key: string;
  /** Whether a hyphen ties it to the word before. */
  hyphenated: boolean;
}

const LETTERS = '[\\p{L}\\p{N}][\\p{L}\\p{N}\\p{M}]*';
const TOKEN = new RegExp(
  [
    // Words that hold punctuation: C++, n/a, w/, Dr., D.I.Y, 3.5.
    '(c\\+\\+|c#|(?:ac/dc|n/a|24/7)\\b|w/|(?:dr|mr|mrs|st|vs)\\.|[a-z](?:\\.[a-z]\\b)+|\\d{1,4}\\.\\d+',
    `${LETTERS}(?:['‘’\`]${LETTERS})*)(-(?=[\\p{L}\\p{N}]))?`,
    '([&+])',
    '([.!?;\\n\\r。])',
    // Any other mark parts two items: commas, slashes, brackets, bullets, dashes and emoji.
    '[^ "“”\'‘’`]',
  ].join('|'),
  'giu',
);

const NUMBERED = /^\(?(?:1[.)]|a\))(?!\d)/i;
const NUMBERING = /(?:^|\s)\(?(?:\d{1,2}[.)]|[a-z]\))(?!\d)/gi;
const EMOJI_MARKS = /[0-9#*]?\ufe0f?\u20e3|\ufe0f|[™ℹ]/g;
const NOT_PLURAL = new Set(
  'news blues mls watches mets chiefs braves sales classics outdoors kids cultures'.split(' '),
);

/** Gives singular and plural one form, which needn't be a word: movie and movies become "movy". */
function singular(word: string): string {
  if (word.length < 3 || NOT_PLURAL.has(word)) return word;
  const stem = word.endsWith('s') && !word.endsWith('ss') ? word.slice(0, -1) : word;
  if (stem.length < 4 || !stem.endsWith('e')) return stem;
  return stem.replace(/ie$/, 'y').replace(/(ch|sh|ss|x|o)e$/, '$1');
}

function wordKey(word: string): string {
  const lower = word.toLowerCase();
  return singular(/^[a-z0-9]+$/.test(lower) ? lower : fold(word).replace(/[. ]/g, ''));
}

const isBreak = ({ key }: Token): boolean => key === ',' || key === '.';

/** Words, with one break for each stretch of punctuation between them. */
export function tokenize(typed: string): Token[] {
  let text = tidyText(typed.replace(EMOJI_MARKS, ',').normalize('NFKC'));
  if (NUMBERED.test(text)) text = text.replace(NUMBERING, ';');

  const tokens: Token[] = [];
  let hyphenated = false;
  for (const [mark, word, hyphen, and, stop] of text.matchAll(TOKEN)) {
    const key = word ? wordKey(word) : and ? 'and' : stop ? '.' : ',';
    const token = { text: word ?? mark, key, hyphenated };
    const last = tokens[tokens.length - 1];
    hyphenated = Boolean(hyphen);
    if (!key) continue;
    if (!isBreak(token) || (last && !isBreak(last))) tokens.push(token);
    else if (last && stop) last.key = '.';
  }
  const last = tokens[tokens.length - 1];
  return last && isBreak(last) ? tokens.slice(0, -1) : tokens;
}

/** Spaces and hyphens are left out, so "video games" and "videogames" agree. */
export function phraseKey(phrase: string): string {
  // The index is built from thousands of plain phrases, which need none of the tokenizer's work.
  if (/^[a-z]*$/i.test(phrase)) return singular(phrase.toLowerCase());
  if (/^[a-z0-9 ]*$/i.test(phrase)) return phrase.toLowerCase().split(' ').map(singular).join('');
  return tokenize(phrase)
    .map(({ key }) => key)
    .join('');
}
