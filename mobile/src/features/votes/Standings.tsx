import { fullName } from '@chapter/domain/pnms/schema';
import type { Choice, Vote } from '@chapter/domain/votes/schema';
import { useRow } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { joinFacts } from '@/ui/format';
import { List } from '@/ui/List';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { PnmAvatar } from '../photos/PnmAvatar';
import { VoteTerms } from './VoteTerms';
import { CHOICE_LABELS, describeTally, OUTCOME_PILLS } from './wording';

interface StandingsProps {
  vote: Vote;
  choices: ReadonlyMap<string, Choice>;
  /** In place of opening the PNM. */
  onPick?(pnmId: string): void;
}

/** Every PNM of a vote, with the turnout and whatever may be known of the result. */
export function Standings(props: StandingsProps) {
  return (
    <List
      header={<VoteTerms vote={props.vote} />}
      items={props.vote.pnmIds}
      keyOf={String}
      renderItem={(pnmId) => <Standing {...props} pnmId={pnmId} />}
    />
  );
}

function Standing({ vote, choices, onPick, pnmId }: StandingsProps & { pnmId: string }) {
  const pnm = useRow('pnms', pnmId);
  const { navigate } = useNavigator();
  if (!pnm) return null;
  const choice = choices.get(pnmId);
  const mine = choice && CHOICE_LABELS[vote.purpose][choice];
  const outcome = vote.outcome[pnmId];
  const tally = vote.tallies?.[pnmId];

  return (
    <Row
      card
      compact
      lines={2}
      title={fullName(pnm)}
      subtitle={joinFacts(`${vote.turnout[pnmId] ?? 0} voted`, outcome && mine && `You: ${mine}`)}
      leading={<PnmAvatar pnm={pnm} />}
      status={
        outcome ? (
          <Pill {...OUTCOME_PILLS[vote.purpose][outcome]} />
        ) : (
          <Pill label={mine ? `You: ${mine}` : 'Not voted'} hue={mine ? 'gray' : 'gold'} />
        )
      }
      onPress={() => (onPick ? onPick(pnmId) : navigate('Pnm', { id: pnm.id }))}
    >
      {tally && <Text variant="meta">{describeTally(tally)}</Text>}
    </Row>
  );
}
