import { CATEGORIES, type Category } from './catalogue/categories';
import {
  isActivity,
  isCertain,
  isContent,
  isInterest,
  isUnknown,
  isVerb,
  type Phrase,
} from './phrases';

/** A known interest's name, or the phrases that make up an unknown one. */
export type Meaning = string | Phrase[];

/** Words that only round off the interest before them: "jazz music", "football games". */
const ROUNDS_OFF = new Map<string, readonly Category[]>([
  ['music', ['Music']],
  ['song', ['Music']],
  ['band', ['Music']],
  ['game', ['Sports', 'Games']],
  ['show', CATEGORIES],
  ['riding', CATEGORIES],
  ['culture', CATEGORIES],
  ['trip', CATEGORIES],
  ['movy', ['Movies and TV']],
  ['sery', ['Movies and TV', 'Books and ideas']],
]);

/** Verbs that are an interest alone, but not in "drinking tea" or "learning about history". */
const LEADS_IN = new Set(
  `learn learning study studying explore exploring drinking riding shooting talking collecting
  designing editing training racing flying hangingout hangout chilling`.split(/\s+/),
);

/** In "hiking with friends" the interest is the hiking; in "chilling with friends" it is both. */
const COMPANY = new Set(['Time with friends', 'Family', 'Time with a partner', 'Meeting people']);

const PRONOUNS = new Set(['i', 'im', 'ive', 'id']);
/** In "yoga after zorbing" these join two pastimes. */
const AROUND_ACTIVITY = new Set(['after', 'before', 'by', 'while', 'through']);
/** "Kendama in the park" is Kendama, while "letters to strangers" is one name. */
const BEFORE_A_PLACE = new Set(['the', 'my', 'a', 'our']);

const LONGEST_COMPOUND = 3;

const isWord = (phrase: Phrase) => isContent(phrase) || phrase.part === 'generic';

function runsOf(phrases: readonly Phrase[], belongs: (phrase: Phrase) => boolean): Phrase[][] {
  const runs: Phrase[][] = [[]];
  for (const phrase of phrases) {
    if (belongs(phrase)) runs[runs.length - 1]?.push(phrase);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > 0);
}

/** Parts an item where the remarks on the first thing that it names begin. */
function splitRemarks(item: Phrase[], atAnyPlace: boolean): [Phrase[], Phrase[]] {
  const first = item.findIndex(isContent);
  const isPlace = (index: number) => atAnyPlace || BEFORE_A_PLACE.has(item[index + 1]?.key ?? '');
  const cut = item.findIndex(
    ({ part }, index) =>
      index > first && (part === 'aside' || (part === 'place' && isPlace(index))),
  );
  return cut < 0 ? [item, []] : [item.slice(0, cut), item.slice(cut)];
}

function unknownIn(phrases: Phrase[]): Meaning[] {
  const isNamed = phrases.map(isWord);
  // A name starts with the words next to its first content, not at "in high school I did ...".
  const start = isNamed.lastIndexOf(false, phrases.findIndex(isContent)) + 1;
  const end = isNamed.indexOf(false, phrases.map(isContent).lastIndexOf(true));
  // "A sophomore from Ohio" says where someone is from, not what they like.
  if (phrases[start - 1]?.key === 'from') return [];
  return [phrases.slice(start, end < 0 ? undefined : end)];
}

const categoryOf = (phrase?: Phrase) => phrase?.wording?.entry.category;

/** The first of a lone pair may only describe the second: "classical dance", "space movies". */
function onlyDescribes(phrases: readonly Phrase[], index: number): boolean {
  const [word, next] = [phrases[index], phrases[index + 1]];
  if (!word?.wording?.ambiguous || isActivity(word) || !next || !isCertain(next)) return false;
  const inList = [phrases[index - 1], phrases[index + 2]].some((near) => near && isInterest(near));
  return !inList && categoryOf(word) !== categoryOf(next);
}

function knownIn(phrases: readonly Phrase[]): string[] {
  const clear = !phrases.some(isUnknown);
  return phrases.flatMap((phrase, index) => {
    const before = categoryOf(phrases[index - 1]);
    if (before && ROUNDS_OFF.get(phrase.key)?.includes(before)) return [];
    if (onlyDescribes(phrases, index)) return [];
    return phrase.name && (clear || isCertain(phrase)) ? [phrase.name] : [];
  });
}

/** A list without commas, as "hiking zorbing" is and "cooking spicy pasta" is not. */
function isBareList(content: Phrase[]): boolean {
  const sideBySide = runsOf(content, isInterest).some((known) => known.length > 1);
  const activities = content.some((phrase) => isCertain(phrase) && isActivity(phrase));
  const certain = content.filter(isCertain);
  return (
    (sideBySide && certain.length > 0) ||
    (certain.length > 1 && !certain.some(isVerb)) ||
    (activities && content.filter(isUnknown).every(isActivity))
  );
}

/** Reads words that follow each other with no filler between them. */
function readRun(run: Phrase[]): Meaning[] {
  const content = run.filter(isContent);
  const known = content.filter(isInterest);
  if (isBareList(content)) {
    return [...knownIn(known), ...runsOf(run, isUnknown).filter((words) => words.length === 1)];
  }
  const [first, second] = content.filter(isCertain);
  const endsUnknown = content[content.length - 1]?.part === 'unknown';
  // "Painting landscapes" is Painting, but "dog grooming" and "tennis elbow" are other things.
  const compound = first && !second && !isVerb(first) && endsUnknown;
  return compound && content.length <= LONGEST_COMPOUND ? [run] : knownIn(run);
}

/** Whether the word says that an interest comes next: "love", "play", but not "I". */
const announces = (phrase?: Phrase) =>
  phrase?.part === 'doing' || (phrase?.part === 'liking' && !PRONOUNS.has(phrase.key));

/**
 * The unknown interests in a sentence that also names known ones. Most unknown words there are
 * scenery ("hiking at Yosemite"), so only those that the sentence presents as a pastime count.
 */
function announcedIn(phrases: Phrase[]): Phrase[][] {
  const before = new Map(phrases.map((phrase, index) => [phrase, phrases[index - 1]]));
  return runsOf(phrases, isWord).filter((run) => {
    const [first] = run;
    if (!first || run.some(isCertain) || !run.some(isUnknown)) return false;
    const lead = before.get(first);
    return announces(lead) || (isActivity(first) && AROUND_ACTIVITY.has(lead?.key ?? ''));
  });
}

function readSubject(subject: Phrase[]): Meaning[] {
  if (!subject.some(isUnknown)) return knownIn(subject);
  if (!subject.some(isCertain)) return unknownIn(subject);
  return [...runsOf(subject, isWord).flatMap(readRun), ...announcedIn(subject)];
}

function withoutLeadIn(item: Phrase[]): Phrase[] {
  const [verb, object] = item.filter(isContent);
  if (!verb || !object?.name || COMPANY.has(object.name)) return item;
  const leadsIn = LEADS_IN.has(verb.key) && !isActivity(object);
  return leadsIn ? item.slice(item.indexOf(verb) + 1) : item;
}

/** What one item of a list names: its subject, and any interests in the remarks after it. */
export function meaningsOf(typed: Phrase[]): Meaning[] {
  const item = withoutLeadIn(typed);
  const [main] = splitRemarks(item, false);
  const namesKnown = main.some(isCertain) || main.find(isContent)?.part === 'interest';
  const [subject, remarks] = splitRemarks(item, namesKnown);
  const mentioned = knownIn(remarks.filter(isCertain));
  const social = subject.some((phrase) => categoryOf(phrase) === 'Friends and home');
  return [
    ...readSubject(subject),
    ...mentioned.filter((name) => social || !COMPANY.has(name)),
    ...announcedIn(remarks),
  ];
}
