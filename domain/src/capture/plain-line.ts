import { tidyLine, tidyText } from '../common/fields';
import { asWritten } from './spoken';

export const isContactCard = (text: string): boolean => /^\s{0,9}BEGIN:VCARD/i.test(text);

const CARD_ROW = /^(?:\w+\.)?([a-z-]+)(?:;[^:\n]*)?:(.*)$/gim;
const CARD_FRAME = /^(?:BEGIN|END|VERSION|PRODID|REV|UID|N|X-ABLABEL)$/;

/** A vCard's rows as a person would type them. FN is the name, and N only repeats it. */
const fromContactCard = (card: string) =>
  card.replace(CARD_ROW, (_, typed: string, value: string) => {
    const property = typed.toUpperCase();
    if (CARD_FRAME.test(property)) return '';
    const said = value.replace(/\\,/g, ',');
    if (property === 'FN') return `name: ${said}`;
    return property === 'TEL' || property === 'EMAIL' ? said : `note: ${said.replace(/;/g, ' ')}`;
  });

/** A contact's field names, as they are copied along from a phone's address book. */
const LABEL_ROW = /^(?:mobile|home|work|school|iphone|main|other)\r?\n(?=[+(\d]|\S{1,64}@)/gim;
const EMOJI = /(?:[\u2600-\u27bf\u2b50]|[\ud83c-\ud83e][\udc00-\udfff]|[\ufe0f\u200d]){1,50}/g;

/** Sets emoji apart from the words they touch, and reads those that stand for a label. */
const withEmojiApart = (text: string) =>
  text
    .replace(/(?:📞|📱|☎|📧|✉)\ufe0f?:? ?(?=[+(\d]|\S{1,64}@)/g, ' ')
    .replace(/(?:📍|🏠|🏡):?(?= ?\w)/g, ' from ')
    .replace(EMOJI, ' $& ');

const NICKNAME =
  /^(\S{1,40}) (?:["“‘']([^\s"”]{1,20})["”’']|\(([A-Z][a-z]{1,19})\)(?= [A-Z])) (?=[^\s\d(])(.*)/;

/** `Elizabeth "Liz" Warner` and `"Vu, Kelly"`, as a mail program quotes a name. */
const withNameUnquoted = (line: string) =>
  line
    .replace(/^["“]([^"”]{1,80})["”](?= ?[<,;]|$)/, '$1')
    .replace(NICKNAME, '$1 $4 ; goes by $2$3');

/** Pasted cells and lines become clauses, except a first and last name in cells of their own. */
const onOneLine = (text: string) =>
  tidyLine(
    text
      .replace(LABEL_ROW, '')
      .replace(/\b(first|last):/gi, '$1 name:')
      .replace(/\*{1,2}(\w[^*\n]{0,80})\*{1,2}/g, '$1')
      .replace(/^([^\s\d@,:;]+)\t(?=[^\s\d@(+#])/, '$1 ')
      .replace(/[\t\n\r]+/g, ' ; '),
  );

/** What was typed, dictated or pasted, as one line written the usual way. */
export function plainLine(typed: string): string {
  const text = tidyText(isContactCard(typed) ? fromContactCard(typed) : typed).normalize('NFC');
  const hasSymbols = /[\u2600-\uffff]/.test(text);
  return withNameUnquoted(asWritten(onOneLine(hasSymbols ? withEmojiApart(text) : text)));
}
