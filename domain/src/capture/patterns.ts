import { gpa, gradYear } from '../pnms/fields';
import { capitalised } from './names';
import type { Finding, TextField } from './reading';

/** Stands where something was taken out, so that the words around it are not read together. */
const GAP = ' ; ';

// A range, because the bundler can't rewrite \p{L} for the phone in a pattern built from text.
const LETTER = 'a-zÀ-ÖØ-ɏ';
const START = String.raw`(?<![${LETTER}\d])`;
const END = String.raw`(?![${LETTER}\d])`;
const IS = String.raw`(?: ?[:=] ?| is | [-\u2013;] |\] | )`;
const APOSTROPHE = `['‘’]`;
const NOT_A_DECIMAL = String.raw`(?![.,]\d(?!\d\d))`;
// Foreign numbers vary in length, so "2031" ends one only once it has eleven digits.
const NOT_A_YEAR = String.raw`(?!(?<=(?:\d[ ()-]{0,2}){11})20\d\d)`;
const label = (words: string) => `(?:${START}(?:${words})${IS})?`;

const EMAIL_LABEL = 'e-?mail(?: address)?';
const PHONE_LABEL = label('(?:phone|cell|mobile|tel)(?: number| ?#)?|number');
const SPOKEN_DOMAIN = String.raw` at [\w-]{1,40}(?:(?: dot |\.)[\w-]{1,40}){0,3}(?: dot |\.)(?:edu|com|org|net|io|co|us|me|ca|uk)`;
const HANDLE = String.raw`[\w.-]{0,39}\w`;
const SCALE = String.raw`(?: ?(?:/|out of) ?4(?:\.0{1,2})?)?`;

const UNIT = String.raw` ?(?:/ ?(?:5|10)|out of (?:5|10)|%|(?:miles?|hours?|hrs?|years?|yrs?|feet|ft|stars?|handicap)\b)`;
const RELATIVE = String.raw`(?:mom|mother|dad|father|parent|guardian)(?:${APOSTROPHE}?s)?(?: (?:phone|cell|mobile|number|e-?mail))?|emergency contact`;

const NETWORKS = new Map([
  ['ig', 'Instagram'],
  ['insta', 'Instagram'],
  ['snap', 'Snapchat'],
  ['sc', 'Snapchat'],
  ['tiktok', 'TikTok'],
  ['linkedin', 'LinkedIn'],
]);
const network = (typed: string) => NETWORKS.get(typed.toLowerCase()) ?? capitalised(typed);

type Reader = (value: string, extra: string, thisYear: number) => Finding | null;

const field =
  (name: TextField, tidy = (value: string) => value): Reader =>
  (value) => ({ field: name, value: tidy(value) });

const spokenEmail = field('email', (spoken) =>
  spoken
    .toLowerCase()
    .replace(' at ', '@')
    .replace(/ dot /g, '.')
    .replace(/ underscore /g, '_')
    .replace(/ /g, ''),
);
const handle: Reader = (site, value) => ({ label: network(site), value });

// A value that its field refuses stays as typed, so that the form shows the field's error.
const anyGpa = field('gpa', (typed) => gpa.safeParse(typed).data?.toFixed(2) ?? typed);
const anyYear = field('gradYear', (typed) => String(gradYear.safeParse(typed).data ?? typed));

const YEARS_AHEAD = 8;
const likelyYear: Reader = (value, extra, thisYear) => {
  const ahead = Number(value.padStart(4, '20')) - thisYear;
  return ahead >= -1 && ahead <= YEARS_AHEAD ? anyYear(value, extra, thisYear) : null;
};

const standing: Reader = (value) => ({
  label: 'Year',
  value: capitalised(value)
    .replace(/^(?:Freshmen|Frosh)$/, 'Freshman')
    .replace(/^Soph$/, 'Sophomore'),
});

/**
 * In the order tried. Every repeat is bounded, which keeps the time linear on any input. A pattern
 * is slow to compile, so that waits for a line that holds its hint.
 */
const PATTERNS: [hint: RegExp, source: string, read: Reader][] = [
  [
    /\/|www/i,
    String.raw`${START}((?:https?://|www\.)\S{0,300}[\w/]|[\w-]{1,40}\.(?:com|ee|co|me)/\S{0,300}[\w/])`,
    (value) => ({ label: 'Link', value }),
  ],
  [
    /insta|ig\b|snap|tiktok|twitter|venmo|vsco|linkedin/i,
    String.raw`${START}(instagram|insta|ig|snapchat|snap|tiktok|twitter|venmo|vsco|linkedin)(?: handle)?(?: ?: ?| is |(?= ?@) ?| (?=[a-z]{1,39}[._\d]\w))(@?${HANDLE})`,
    handle,
  ],
  [
    /mom|dad|ther|parent|guardian|emergency/i,
    String.raw`${START}(${RELATIVE})${IS}([\w.+-]{1,64}@[\w.-]{0,188}\w|(?:\+?1[ .-]?)?\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4})${END}`,
    (whose, value) => ({ label: whose.charAt(0).toUpperCase() + whose.slice(1), value }),
  ],
  [
    /@/,
    String.raw`${label(EMAIL_LABEL)}${START}(?:mailto:)?([${LETTER}\d][${LETTER}\d._%+'-]{0,63}@(?:[${LETTER}\d.-]{0,188}[${LETTER}\d])?)`,
    field('email', (typed) => typed.toLowerCase()),
  ],
  [
    / at /i,
    String.raw`${START}${EMAIL_LABEL}${IS}((?:[\w.]{1,40} ){0,3}[\w.]{1,40}${SPOKEN_DOMAIN})${END}`,
    spokenEmail,
  ],
  [
    / at /i,
    String.raw`${START}([\w.]{1,40}(?: (?:dot|underscore) \w{1,40}){0,3}${SPOKEN_DOMAIN})${END}`,
    spokenEmail,
  ],
  [/(?:insta|ig|snap) /i, String.raw`${START}(insta|ig|snap) (?!and\b)(${HANDLE})`, handle],
  [
    /(?:sat|act)\b/i,
    String.raw`${START}(sat|act)(?: score)?${IS}(\d{4}|[1-3]\d)${END}`,
    (test, value) => ({ label: test.toUpperCase(), value }),
  ],
  [/@/, String.raw`${START}(@${HANDLE})`, (value) => ({ label: 'Handle', value })],
  [
    /\+/,
    String.raw`${PHONE_LABEL}${START}(\+[2-9]\d{0,14}(?:[ -]${NOT_A_YEAR}\(?\d{1,10}\)?(?!\d)${NOT_A_DECIMAL}){0,5})`,
    field('phone'),
  ],
  [
    /\d{3}/,
    String.raw`${PHONE_LABEL}${START}((?:(?<![#.]|pnm |\d,)\+?1[ .-]?)?(?:\(\d{3}\)|\d{3})[ ./\u2011\u2013-]{0,3}\d{3}[ .\u2011\u2013-]{0,3}\d{4}(?: ?(?:x|ext\.?) ?\d{1,5})?)${END}`,
    field('phone'),
  ],
  [
    /#|pnm|rush|number/i,
    String.raw`(?:${START}(?:(?:pnm|rush)(?: number| no\.?| id)?|number)${IS}?(?:# ?)?|# ?)([a-z]?-?\d{1,6}[a-z]?)${END}(?!-\d)`,
    field('pnmNumber'),
  ],
  [/^\d/, String.raw`^(\d{1,3})(?:,|(?<=\d{3})\.)?(?= (?!gpa)[${LETTER}])`, field('pnmNumber')],
  [/gpa/i, String.raw`${START}(\d[.,]\d{1,6})${SCALE} ?gpa${END}`, anyGpa],
  [
    /gpa/i,
    String.raw`${START}gpa(?: of |${IS})?(?:an? )?(-?\d{1,3}(?:[.,]\d{1,6})?)${SCALE}${END}`,
    anyGpa,
  ],
  [/gpa/i, String.raw`${START}(\d) gpa${END}`, anyGpa],
  [
    /class|\bc\/?o|year|grad/i,
    String.raw`${START}(?:class(?: of| year)?|c/?o|year|grad(?:uat(?:es|ing|ion))?(?: year)?(?: in)?(?: spring| may| fall)?)${IS}?${APOSTROPHE}?(\d{4}|\d{2})${END}`,
    anyYear,
  ],
  [/['‘’]\d/, String.raw`${START}${APOSTROPHE}(\d{2})${END}`, anyYear],
  [/20/, String.raw`${START}(?<!\d[./-])(20\d{2})(?: grad)?${END}`, likelyYear],
  [/\d['‘’]/, String.raw`${START}(\d{2})${APOSTROPHE}${END}`, likelyYear],
  [
    /\d[.,]\d/,
    String.raw`${START}(?<!\d\.|\$)([0-5][.,]\d{1,6})${SCALE}${END}(?!\.\d|${UNIT})`,
    anyGpa,
  ],
  // A phone number that is short, long or still being typed.
  [
    /\d{3}/,
    String.raw`${PHONE_LABEL}${START}((?:\+1 ?)?(?:\(\d{3}\) ?\d{0,4}|\d{3}[ .-]\d{1,4}|\d{6,15})(?:[ .-]\d{1,5})?)${END}`,
    field('phone'),
  ],
  [
    /fr[eo]sh|soph|junior|senior|year/i,
    String.raw`${label('year')}${START}(freshm[ae]n|frosh|sophomore|soph|junior|senior|(?:first|second|third|fourth|1st|2nd|3rd|4th)[ -]year)(?: year)?(?![${LETTER}-])`,
    standing,
  ],
];

const compiled = new Map<string, RegExp>();

/** Takes out what is known by its shape, wherever it stands, and leaves the words. */
export function takePatterns(line: string, thisYear: number) {
  const findings: Finding[] = [];
  let rest = line;
  for (const [hint, source, read] of PATTERNS) {
    if (!hint.test(rest)) continue;
    const pattern = compiled.get(source) ?? new RegExp(source, 'gi');
    compiled.set(source, pattern);
    rest = rest.replace(pattern, (whole, value: string, extra: unknown) => {
      const finding = read(value.trim(), String(extra), thisYear);
      if (!finding) return whole;
      findings.push(finding);
      return GAP;
    });
  }
  return { findings, rest };
}
