const UNACCENTED: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ı: 'i',
};

/** The form in which typed text is compared: no case, accents, apostrophes or extra spaces. */
export function fold(value: string): string {
  return value
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʻʼ`]/g, '')
    .replace(/[øłđßæœı]/g, (letter) => UNACCENTED[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
