import { groupBy, uniqueBy } from '../common/lists';
import type { Pnm } from '../pnms/schema';
import { wordsOf } from '../search/words';
import { majorsByForm } from './majors';

/** Values under their folded words, the most used first. */
export type Values = ReadonlyMap<string, string>;

export interface Vocabulary {
  hometowns: Values;
  majors: Values;
  tags: Values;
  interests: Values;
}

const commonestFirst = <Key>(groups: Map<Key, string[]>) =>
  [...groups].sort(([, a], [, b]) => b.length - a.length);

/** Each value once, in the spelling that most profiles use. */
function valuesOf(typed: (string | null)[]): Values {
  const spellings = commonestFirst(
    groupBy(
      typed.filter((value) => value !== null),
      String,
    ),
  );
  const keys = new Map(spellings.map(([spelling]) => [spelling, wordsOf(spelling).join(' ')]));
  const uses = groupBy(
    spellings.flatMap(([, all]) => all),
    (spelling) => keys.get(spelling) ?? '',
  );
  uses.delete('');
  return new Map(commonestFirst(uses).map(([key, [spelling = '']]) => [key, spelling]));
}

/** What this chapter has typed before. Work it out when the PNMs change, not on each keystroke. */
export const chapterVocabulary = (
  pnms: readonly Pick<Pnm, 'hometown' | 'major' | 'tags' | 'interests'>[],
): Vocabulary => ({
  hometowns: valuesOf(pnms.map((pnm) => pnm.hometown)),
  majors: valuesOf(pnms.map((pnm) => pnm.major)),
  tags: valuesOf(pnms.flatMap((pnm) => pnm.tags)),
  interests: valuesOf(pnms.flatMap((pnm) => pnm.interests)),
});

const MAX_SUGGESTIONS = 6;

function suggest(values: Iterable<readonly [string, string]>, typed: string, taken: Set<string>) {
  const start = wordsOf(typed).join(' ');
  const offered = [...values].filter(([key, value]) => value !== typed && !taken.has(key));
  const matches = [
    ...offered.filter(([key]) => key.startsWith(start)),
    ...offered.filter(([key]) => key.includes(` ${start}`)),
  ].map(([, value]) => value);
  return [...new Set(matches)].slice(0, MAX_SUGGESTIONS);
}

export const suggestHometowns = ({ hometowns }: Vocabulary, typed: string): string[] =>
  suggest(hometowns, typed, new Set());

export const suggestTags = ({ tags }: Vocabulary, typed: string, chosen: readonly string[] = []) =>
  suggest(tags, typed, new Set(chosen.map((tag) => wordsOf(tag).join(' '))));

/** The chapter's own majors come first, then common ones, also by a short form such as "cs". */
export function suggestMajors({ majors }: Vocabulary, typed: string): string[] {
  const common = typed.trim() ? [...majorsByForm()] : [];
  const forms = [...majors, ...common.map(([form, { name }]) => [form, name] as const)];
  return suggest(
    uniqueBy(forms, ([form]) => form),
    typed,
    new Set(),
  );
}
