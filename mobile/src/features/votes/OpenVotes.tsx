import { useNavigator } from '@/navigation/use-navigator';
import { Section } from '@/ui/Section';
import { useVotes } from './use-votes';
import { VoteRow } from './VoteRow';

const MAX_SHOWN = 5;

export function OpenVotes() {
  const { open } = useVotes();
  const { navigate } = useNavigator();
  if (open.length === 0) return null;
  return (
    <Section
      title="Open votes"
      icon="thumbs-up-outline"
      count={open.length}
      link={{ label: 'See all', onPress: () => navigate('Votes') }}
    >
      {open.slice(0, MAX_SHOWN).map((vote) => (
        <VoteRow key={vote.id} vote={vote} />
      ))}
    </Section>
  );
}
