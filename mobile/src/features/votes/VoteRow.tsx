import { fullName } from '@chapter/domain/pnms/schema';
import type { Vote } from '@chapter/domain/votes/schema';
import { memo } from 'react';
import { useRow, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { joinFacts, plural } from '@/ui/format';
import { Pill } from '@/ui/Pill';
import { Row } from '@/ui/Row';
import { useNow } from '@/ui/use-now';
import { describeTiming, OUTCOME_PILLS, VOTE_TITLES } from './wording';

export const VoteRow = memo(function VoteRow({ vote }: { vote: Vote }) {
  const { navigate } = useNavigator();
  const now = useNow();
  const { pnmIds, purpose } = vote;
  const only = useRow('pnms', pnmIds.length === 1 ? pnmIds[0] : null);
  const left = pnmIds.length - useRowsBy('ballots', 'voteId', vote.id).length;
  const isOpen = vote.status === 'open';

  function status() {
    if (isOpen && left <= 0) return <Pill label="Voted" hue="green" icon="checkmark" />;
    if (isOpen) return <Pill label={only ? 'Vote now' : `${left} left`} hue="gold" />;
    const outcomes = Object.values(vote.outcome);
    if (only && outcomes[0]) return <Pill {...OUTCOME_PILLS[purpose][outcomes[0]]} />;
    const { label, hue } = OUTCOME_PILLS[purpose].pass;
    const passed = outcomes.filter((outcome) => outcome === 'pass').length;
    return <Pill label={`${passed} ${label.toLowerCase()}`} hue={passed > 0 ? hue : 'gray'} />;
  }

  return (
    <Row
      stripe={isOpen ? 'gold' : 'gray'}
      title={joinFacts(VOTE_TITLES[purpose], only ? fullName(only) : plural(pnmIds.length, 'PNM'))}
      subtitle={describeTiming(vote, now)}
      status={status()}
      chevron
      onPress={() => navigate('Vote', { id: vote.id })}
    />
  );
});
