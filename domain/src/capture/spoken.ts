const ONES =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES = new Map<string, number>([
  ['oh', 0],
  ...ONES.split(' ').map((word, at) => [word, at] as const),
  ...TENS.split(' ').map((word, at) => [word, (at + 2) * 10] as const),
]);

const NUMBER = `(?:${[...VALUES.keys()].join('|')})\\b`;
const PART = `(?:${NUMBER}|(?:point|hundred|thousand|double)\\b)`;
const SPOKEN_NUMBER = new RegExp(
  `\\b((?:number|pnm|class of|gpa|gpa is|gpa of):? )?(${NUMBER}(?:[ -]${PART}){0,15})`,
  'gi',
);

/** "two oh two" is 202, "twenty twenty nine" is 2029 and "three point five" is 3.5. */
function digitsOf(spoken: string): string {
  let digits = '';
  // The zeros that "twenty" or "hundred" left open for the words after it.
  let open = 0;
  let times = 1;
  for (const word of spoken.toLowerCase().split(/[ -]/)) {
    const value = VALUES.get(word);
    if (value !== undefined) {
      const said = String(value);
      const fills = value > 0 && said.length <= open;
      digits = fills ? digits.slice(0, -said.length) + said : digits + said.repeat(times);
      open = value >= 20 ? 1 : 0;
    } else if (word !== 'double') {
      open = word === 'point' ? 0 : word === 'hundred' ? 2 : 3;
      digits += '0'.repeat(open) || '.';
    }
    times = word === 'double' ? 2 : 1;
  }
  return digits;
}

const IS_A_FIELD = /^(?:\d{10,11}|\d\.\d{1,3}|20[2-4]\d)$/;

function withDigits(text: string): string {
  return text.replace(SPOKEN_NUMBER, (whole, cue: string | undefined, spoken: string) => {
    const digits = digitsOf(spoken);
    const isCued = !!cue && !/^number one$/i.test(whole);
    return isCued || IS_A_FIELD.test(digits) ? (cue ?? '') + digits : whole;
  });
}

const saysANumber = (text: string) =>
  text.split(/[ ,.-]/).some((word) => VALUES.has(word.toLowerCase()));

/** Writes out what dictation left as words. "Twenty One Pilots" and "two sisters" stay words. */
export const asWritten = (text: string): string =>
  (saysANumber(text) ? withDigits(text) : text)
    .replace(/\b(\d) point (\d)/gi, '$1.$2')
    .replace(/ (?:comma|new line|full stop)(?= |$)/gi, ',');
