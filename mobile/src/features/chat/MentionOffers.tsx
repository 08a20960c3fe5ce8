import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { matchingPnms } from '@chapter/domain/search/pnms';
import { useRows } from '@/data/hooks';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { joinFacts } from '@/ui/format';
import { distinguishingFacts } from '../pnms/describe';

const MAX_OFFERS = 6;
/** An @ that starts a word, and up to five words after it at the end of the text. */
const TYPED_MENTION = /(?<=^|\s)@([^\s@]+(?: [^\s@]+){0,4}) ?$/;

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
  const hasNamesake = (pnm: Pnm) =>
    offered.some((other) => other !== pnm && fullName(other) === fullName(pnm));
  return (
    <ChipRow key={typed[1]} wrap={offered.some(hasNamesake)}>
      {offered.map((pnm) => (
        <Chip
          key={pnm.id}
          icon="add"
          label={joinFacts(fullName(pnm), hasNamesake(pnm) && distinguishingFacts(pnm))}
          onPress={() => onPick(pnm, `${text.slice(0, typed.index)}${fullName(pnm)} `)}
        />
      ))}
    </ChipRow>
  );
}
