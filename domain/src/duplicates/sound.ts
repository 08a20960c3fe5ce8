const SPELLINGS =
  /ph|c?[kq]|c(?![eihy])|z|(?!^)(?:ie|ey|ee|e?igh|y)|(?<=[aeiou])h$|oo|[ae]i|[aou]e/g;
const SOUNDS = new Map([
  ['ph', 'f'],
  ['z', 's'],
  ['h', ''],
  ['oo', 'u'],
  ['ae', 'e'],
]);

function soundAt(spelling: string): string {
  if (/[ckq]/.test(spelling)) return 'k';
  return SOUNDS.get(spelling) ?? (/^(?:[ae]i|[ou]e)$/.test(spelling) ? spelling.charAt(0) : 'i');
}

/**
 * One spelling for a folded name that is heard and written down in several: Hailey and Haleigh,
 * Kaitlyn and Caitlin. Unlike Soundex it keeps vowels, or John would be Jane, Joan and Juan.
 */
export const soundOf = (name: string): string =>
  name.replace(SPELLINGS, soundAt).replace(/(.)\1+/g, '$1');

/** The letters with which a name that sounds like this one can begin. */
export function openingsLike(name: string): string {
  const first = name.charAt(0);
  return ['ckq', 'fp', 'sz'].find((letters) => letters.includes(first)) ?? first;
}
