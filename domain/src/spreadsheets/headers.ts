import { fold } from '../common/fold';
import type { Target } from './targets';

/** One thing that a header may mean. */
export interface Meaning {
  target: Target;
  /** Among columns that want the same field, the highest wins. */
  strength: number;
  /** The header alone is too vague: the values must look the part. */
  needsProof: boolean;
}

const anyWord = (words: string) => new RegExp(`\\b(?:${words})\\b`);
const only = (phrases: string) => new RegExp(`^(?:${phrases})$`);

const SOMEONE_ELSE = anyWord(
  '(?:parent|mother|father|mom|dad|guardian|grandparent|relative|sibling|sister|brother|roommate|' +
    'friend|reference|recommender|referrer|counselor|advisor|adviser|recruiter|host|active|' +
    'sponsor|alumna?e?|employer|coach|teacher|interviewer)s?|emergency|legacy|referred|' +
    'referral|rho gamma|point person|next of kin',
);

const THINGS = '(?:chapter|event|party|school|dorm|hall|team|group|club|company|organization)';
const NAME_OF_A_THING = anyWord(`${THINGS} name|name of (?:your |the )?${THINGS}`);

const THE_PERSON =
  'potential new members?|pnms?|rushees?|students?|applicants?|candidates?|prospects?|' +
  'recruits?|attendees?|guests?|participants?|registrants?|invitees?';

const FILLER = new RegExp(
  anyWord(
    `${THE_PERSON}|primary|` +
      'whats?|which|wheres?|when|is|are|do|does|will|did|you|your|yours|youre|my|' +
      'the|a|an|of|and|or|please|enter|list|provide|type|tell us|some|any|s|required|' +
      'optional|if known|(?:pick|select|check|choose) all that apply',
  ),
  'g',
);

const NUMBER = '(?: (?:number|num|no|nbr))?';

// Whole headers, once the filler is gone. Each entry: target, phrases, strength.
const PLAIN: [Target, RegExp, number][] = [
  [
    'firstName',
    only('(?:legal )?(?:first|given|f) ?names?|first|fn|forename|name first|nombre'),
    4,
  ],
  ['firstName', only('preferred (?:first )?name|preferred first|goes by'), 1],
  [
    'lastName',
    only('(?:legal )?(?:last|family|sur|l) ?names?|last|ln|name last|last initial|apellidos?'),
    4,
  ],
  [
    'fullName',
    only(
      '(?:(?:full|legal|complete|contact|display) ?)*names?|who|person|' +
        '(?:(?:full )?name )?(?:first (?:name )?last|last (?:name )?first)(?: names?)?',
    ),
    4,
  ],
  ['email', only('(?:(?:school|university|college|campus|best) )?e ?mails?(?: address| id)?'), 4],
  [
    'phone',
    only(`(?:(?:cell|mobile|best|contact) ?)?(?:phone|telephone|tel|ph|cell|mobile)${NUMBER}`),
    4,
  ],
  ['hometown', only('home ?(?:town|city)(?: (?:city )?state)?|from|city state'), 4],
  [
    'hometown',
    only('(?:permanent )?(?:city|town)|home|origin|grow up|originally from|from originally'),
    2,
  ],
  [
    'major',
    only(
      '(?:(?:intended|academic|college|current|declared|planned) )?' +
        '(?:majors?(?: minors?)?|(?:field|area|course|program) study)|study(?:ing)?|majoring in',
    ),
    4,
  ],
  ['major', only('program|degree|concentration|academic interests?'), 1],
  ['gpa', only('(?:(?:cumulative|cum|current|college|overall) )*(?:gpa|grade point average)'), 4],
  [
    'interests',
    only(
      '(?:(?:favorite|personal|other|main|top) )?(?:(?:interests?|hobby|hobbies|activities|' +
        'passions|sports?|clubs|extracurriculars?) ?)+(?:number )?\\d*|sports played|likes|into|(?:like to )?for fun',
    ),
    4,
  ],
  ['tags', only('tags?|labels?'), 4],
  ['pnmNumber', only('(?:council|recruitment|rush|badge|name ?tag) (?:number|num|no|id)'), 4],
];

// Headers that only hint. They are searched before the filler is removed.
const HINTS: [Target, RegExp, number][] = [
  ['gradYear', anyWord('grad|graduation|graduating|graduate|gradyear|class of|yog'), 4],
  ['gradYear', only('(?:(?:class|school|academic) )?(?:year|yr)|class|cohort'), 2],
  ['pnmNumber', only('(?:pnm|rushee|potential new member) ?(?:number|num|no|id)(?: number)?'), 4],
  ['pnmNumber', only('number|num|no|id|pnm'), 2],
  ['stage', only('(?:(?:pnm|recruitment|rush|current) )?(?:stage|status|round)'), 2],
  ['email', anyWord('e ?mail|correo'), 3],
  ['phone', anyWord('cell|mobile|text'), 3],
  ['phone', anyWord('phone|telephone|telefono|whatsapp|reach you'), 2],
  ['gpa', anyWord('unweighted gpa|gpa unweighted'), 3],
  ['gpa', /^(?!.*\bweighted\b).*\b(?:gpa|grade point)\b/, 2],
  ['gpa', anyWord('gpa'), 1],
  ['hometown', anyWord('home ?town|are you from'), 1],
  ['major', /^(?!.*\b(?:why|second|2nd|double)\b).*\b(?:your major|you studying)\b|^major\b/, 1],
  ['interests', anyWord('hobbies|your interests|for fun|(?:free|spare) time'), 1],
  ['fullName', only(THE_PERSON), 2],
  ['firstName', anyWord('first name'), 0.9],
  ['lastName', anyWord('last name'), 0.9],
  ['phone', only('(?:(?:whats |what is )?your |contact |best )?(?:number|contact)(?: info)?'), 1],
];

const LONGEST_HEADER = 200;

/** "G.P.A." is "gpa", "firstName" is "first name" and "Cell #" is "cell number". */
const wordsOf = (header: string) =>
  fold(header.slice(0, LONGEST_HEADER).replace(/([a-z])([A-Z][a-z]|ID\b)/g, '$1 $2'))
    .replace(/\./g, '')
    .replace(/#/g, ' number ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();

const essenceOf = (header: string) =>
  wordsOf(header).replace(FILLER, ' ').replace(/ +/g, ' ').trim();

/** A header about a parent, a reference or a member, or one that numbers something else. */
export function isAboutSomethingElse(header: string): boolean {
  const words = wordsOf(header);
  return (
    SOMEONE_ELSE.test(words) ||
    NAME_OF_A_THING.test(words) ||
    /\b(?:(?:student|school|campus|university) (?:id|number)|family (?:e ?mail|phone)|as typed)\b/.test(
      words,
    ) ||
    (/\b(?:high school|hs)\b/.test(words) && !/\bgpa\b/.test(words))
  );
}

/** What a header may mean, the likeliest first. */
export function meaningsOf(header: string): Meaning[] {
  if (isAboutSomethingElse(header)) return [];
  const whole = essenceOf(header);
  // A remark, as in "Major (or best guess)", weakens a header but doesn't hide it.
  const unremarked = essenceOf(header.slice(0, LONGEST_HEADER).replace(/[(?:\n].*/s, ''));
  const words = wordsOf(header);
  const plain = PLAIN.flatMap(([target, phrases, strength]): Meaning[] => {
    if (phrases.test(whole)) return [{ target, strength, needsProof: false }];
    if (!phrases.test(unremarked)) return [];
    const weighted = /\bweighted\b/.test(words);
    return [{ target, strength: weighted ? 1 : strength * 0.6, needsProof: false }];
  });
  const hinted = HINTS.filter(([, phrases]) => phrases.test(words)).map(
    ([target, , strength]): Meaning => ({ target, strength, needsProof: true }),
  );
  return [...plain, ...hinted].sort((a, b) => b.strength - a.strength);
}

export const saysLastNameFirst = (header: string): boolean =>
  /\blast\b.*\bfirst\b/.test(wordsOf(header));

const ABOUT_THE_PNM = anyWord(THE_PERSON);
const ABOUT_THE_WRITER = anyWord('your');

/** On a form that asks for "Your name" and "PNM name", the headers about whoever filled it in. */
export function referrerHeaders(headers: readonly string[]): string[] {
  const naming = headers.filter((header) => meaningsOf(header)[0]?.target.endsWith('Name'));
  const isAboutPnm = (header: string) => ABOUT_THE_PNM.test(wordsOf(header));
  const isAboutWriter = (header: string) =>
    ABOUT_THE_WRITER.test(wordsOf(header)) && !isAboutPnm(header);
  return naming.some(isAboutPnm) && naming.some(isAboutWriter) ? headers.filter(isAboutWriter) : [];
}

export const isStateHeader = (header: string): boolean =>
  /^(?:home ?(?:town )?)?(?:state|st|province|state province)$/.test(essenceOf(header));

/** "Column 3", "Field2" and the like say nothing about what is under them. */
export const isBlankHeader = (header: string): boolean =>
  /^(?:(?:column|col|field|unnamed) ?(?:\d+|[a-z]))?$/.test(wordsOf(header));
