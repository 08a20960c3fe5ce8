const UNACCENTED: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** Most names and words have nothing to fold but their case. */
export const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+){0,9}$/i;

/** The form in which typed text is compared: no case, accents, apostrophes or extra spaces. */
export function fold(value: string): string {
  if (PLAIN_WORDS.test(value)) return value.toLowerCase();
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, '')
    .replace(/[øłđßæœı]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
