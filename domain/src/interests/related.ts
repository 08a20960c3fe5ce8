import { wordingsByKey, type CatalogueEntry } from './catalogue';
import type { Category } from './catalogue/categories';
import { findPhrases, isActivity, isCertain } from './phrases';
import { phraseKey, tokenize } from './tokens';

/** A chapter's own interest stands with the known ones in its name: "Dog grooming" with Dogs. */
function entriesIn(interest: string): CatalogueEntry[] {
  const whole = wordingsByKey().get(phraseKey(interest));
  if (whole) return [whole.entry];
  return findPhrases(tokenize(interest)).flatMap((phrase, index, all) => {
    const telling = isCertain(phrase) || isActivity(phrase) || index === all.length - 1;
    return phrase.wording && telling ? [phrase.wording.entry] : [];
  });
}

/** Null for a chapter's own interest that names nothing in the catalogue. */
export const categoryOf = (interest: string): Category | null =>
  entriesIn(interest)[0]?.category ?? null;

/** Two interests are related when they share one of these keys, as Rock and Jazz do. */
export const familiesOf = (interest: string): readonly string[] => [
  ...new Set(entriesIn(interest).flatMap(({ families }) => families)),
];
