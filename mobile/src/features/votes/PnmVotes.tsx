import type { Pnm } from '@chapter/domain/pnms/schema';
import { idInVote } from '@chapter/domain/votes/rules';
import type { Vote } from '@chapter/domain/votes/schema';
import { useState } from 'react';
import { useCan } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/use-now';
import { StartVoteSheet } from './StartVoteSheet';
import { useVotes } from './use-votes';
import { describeTally, describeTiming, OUTCOME_PILLS, VOTE_TITLES } from './wording';

export function PnmVotes({ pnm }: { pnm: Pnm }) {
  const { open, closed } = useVotes();
  const canOpen = useCan('openVotes');
  const [starting, setStarting] = useState(false);
  const history = [...open, ...closed].flatMap((vote) => {
    const pnmId = idInVote(vote, pnm);
    return pnmId ? [{ vote, pnmId }] : [];
  });
  const canStart = canOpen && history.every(({ vote }) => vote.status === 'closed');
  if (history.length === 0 && !canOpen) return null;

  return (
    <Section title="Votes" icon="thumbs-up-outline">
      {history.length > 0 && (
        <Card rows>
          {history.map((entry) => (
            <HistoryRow key={entry.vote.id} {...entry} />
          ))}
        </Card>
      )}
      {canStart && (
        <Button label="Start vote" variant="outline" onPress={() => setStarting(true)} />
      )}
      {starting && <StartVoteSheet pnmIds={[pnm.id]} onClose={() => setStarting(false)} />}
    </Section>
  );
}

function HistoryRow({ vote, pnmId }: { vote: Vote; pnmId: string }) {
  const { navigate } = useNavigator();
  const now = useNow();
  const outcome = vote.outcome[pnmId];
  const tally = vote.tallies?.[pnmId];
  return (
    <Row
      title={VOTE_TITLES[vote.purpose]}
      subtitle={describeTiming(vote, now)}
      status={
        outcome ? (
          <Pill {...OUTCOME_PILLS[vote.purpose][outcome]} />
        ) : (
          <Pill label="Open" hue="gold" />
        )
      }
      chevron
      onPress={() => navigate('Vote', { id: vote.id })}
    >
      {tally && <Text variant="meta">{describeTally(tally)}</Text>}
    </Row>
  );
}
