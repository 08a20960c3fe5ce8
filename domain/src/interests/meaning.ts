import type { Category } from './catalogue/categories';
import { isActivity, isCertain, isContent, isInterest, isUnknown, type Phrase } from './phrases';

/** A known interest's name, or the phrases that make up an unknown one. */
export type Meaning = string | Phrase[];

/** Words that only round off the interest before them: "jazz music", "football games". */
const ROUNDS_OFF = new Map<string, readonly Category[]>([
  ['music', ['Music']],
  ['song', ['Music']],
  ['band', ['Music']],
  ['game', ['Sports', 'Games']],
  ['show', ['Movies and TV', 'Music', 'Arts']],
  ['sery', ['Movies and TV', 'Books and ideas']],
]);

/** In "hiking with friends" the interest is the hiking. */
const COMPANY = new Set(['Time with friends', 'Family', 'Meeting people']);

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

/** Parts an item at the first such word that follows something it names. */
function splitAt(item: Phrase[], ...parts: Phrase['part'][]): [Phrase[], Phrase[]] {
  const first = item.findIndex(isContent);
  const cut = item.findIndex(({ part }, index) => index > first && parts.includes(part));
  return cut < 0 ? [item, []] : [item.slice(0, cut), item.slice(cut)];
}

function unknownIn(phrases: Phrase[]): Meaning[] {
  const isNamed = phrases.map(isWord);
  // A name starts with the words next to its first content, not at "in high school I did ...".
  const start = isNamed.lastIndexOf(false, phrases.findIndex(isContent)) + 1;
  const end = isNamed.indexOf(false, phrases.map(isContent).lastIndexOf(true));
  return [phrases.slice(start, end < 0 ? undefined : end)];
}

function knownIn(phrases: readonly Phrase[]): string[] {
  const clear = !phrases.some(isUnknown);
  return phrases.flatMap((phrase, index) => {
    const before = phrases[index - 1]?.wording?.entry.category;
    if (before && ROUNDS_OFF.get(phrase.key)?.includes(before)) return [];
    return phrase.name && (clear || isCertain(phrase)) ? [phrase.name] : [];
  });
}

/** Reads words that follow each other with no filler between them. */
function readRun(run: Phrase[]): Meaning[] {
  const content = run.filter(isContent);
  const certain = content.filter(isCertain);
  const last = content[content.length - 1];
  if (certain.length > 1) {
    // A list without commas: "hiking zorbing yoga".
    const unknown = runsOf(run, isUnknown).filter((words) => words.length === 1);
    return [...knownIn(content.filter(isInterest)), ...unknown];
  }
  const [known] = certain;
  if (!known || !last || !isUnknown(last)) return knownIn(run);
  // "Painting landscapes" is Painting, but "dog grooming" and "tennis elbow" are other things.
  if (isActivity(known) || known.tokens[0]?.key === 'i' || known.tokens[0]?.key === 'to') {
    return isActivity(last) ? [...knownIn(run), [last]] : knownIn(run);
  }
  return content.length <= LONGEST_COMPOUND ? [run] : knownIn(run);
}

function readSubject(subject: Phrase[]): Meaning[] {
  if (!subject.some(isUnknown)) return knownIn(subject);
  return subject.some(isCertain) ? runsOf(subject, isWord).flatMap(readRun) : unknownIn(subject);
}

/** What one item of a list names: its subject, and any known interests in the remarks after it. */
export function meaningsOf(item: Phrase[]): Meaning[] {
  const [main] = splitAt(item, 'aside');
  const [subject, remarks] = main.some(isCertain)
    ? splitAt(item, 'aside', 'place')
    : splitAt(item, 'aside', ...(main.find(isContent)?.name ? (['place'] as const) : []));
  const mentioned = knownIn(remarks.filter((phrase) => !phrase.wording?.ambiguous));
  return [...readSubject(subject), ...mentioned.filter((name) => !COMPANY.has(name))];
}
