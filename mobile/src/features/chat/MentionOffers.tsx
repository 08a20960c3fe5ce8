import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { matchingPnms } from '@chapter/domain/search/pnms';
import { useRows } from '@/data/hooks';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';

const MAX_OFFERS = 6;
/** An @ that starts a word, and up to two words after it at the end of the text. */
const TYPED_MENTION = /(?<=^|\s)@([^\s@]+(?: [^\s@]+)?)$/;

interface MentionOffersProps {
  text: string;
  /** Also gets the text with the PNM's name in place of what was typed. */
  onPick(pnm: Pnm, text: string): void;
}

/** The PNMs whom a typed @ could mean. Typing goes on undisturbed, since it may be a handle. */
export function MentionOffers({ text, onPick }: MentionOffersProps) {
  const pnms = useRows('pnms');
  const typed = TYPED_MENTION.exec(text);
  const offered = typed?.[1] ? matchingPnms(pnms, typed[1]).slice(0, MAX_OFFERS) : [];
  if (!typed || offered.length === 0) return null;
  return (
    <ChipRow>
      {offered.map((pnm) => (
        <Chip
          key={pnm.id}
          icon="add"
          label={fullName(pnm)}
          onPress={() => onPick(pnm, `${text.slice(0, typed.index)}${fullName(pnm)} `)}
        />
      ))}
    </ChipRow>
  );
}
