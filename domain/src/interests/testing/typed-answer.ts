import fc from 'fast-check';
import { allWordings } from '../catalogue';
import { partsByKey } from '../grammar';

const word = fc.oneof(
  fc.constantFrom(...allWordings().map(({ text }) => text)),
  fc.constantFrom(...partsByKey().keys()),
  fc.constantFrom('zorbing', 'yo-yos', 'NASA', 'KEXP', 'ßeta', 'İzmir', 'a.b.c', '1.', '3.5', 'w/'),
  fc.stringMatching(/^[a-zA-Z]{1,50}$/),
  fc.string({ unit: 'binary', maxLength: 4 }),
  fc.string({ unit: 'grapheme', maxLength: 4 }),
);
const gap = fc.constantFrom(' ', ' ', ' ', ' ', '', '-', ', ', '/', ' & ', '. ', '\n', ' (', '🎉');

/** Known wordings, filler, unknown words and noise, joined in every way that people join them. */
export const typedAnswer = fc
  .array(fc.tuple(word, gap), { maxLength: 8 })
  .map((parts) => parts.flat().join(''));
