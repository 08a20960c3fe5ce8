import { nextUndecided } from '@chapter/domain/votes/rules';
import type { Vote } from '@chapter/domain/votes/schema';
import { useState } from 'react';
import { useConnection, useRow } from '@/data/hooks';
import type { ScreenProps } from '@/navigation/screen';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { ProgressBar } from '@/ui/ProgressBar';
import { Segmented } from '@/ui/Segmented';
import { Text } from '@/ui/Text';
import { BallotControls } from './BallotControls';
import { Candidate } from './Candidate';
import { Standings } from './Standings';
import { useMyChoices } from './use-my-choices';
import { VoteTerms } from './VoteTerms';
import { VOTE_TITLES } from './wording';

const VIEWS = [
  { value: 'card', label: 'One at a time' },
  { value: 'list', label: 'All PNMs' },
] as const;

export function VotePage({ params }: ScreenProps<'Vote'>) {
  const vote = useRow('votes', params.id);
  const firstId = vote?.pnmIds[0];
  if (vote && firstId) return <Voting key={vote.id} vote={vote} firstId={firstId} />;
  return (
    <Page title="Vote">
      <EmptyState
        icon="thumbs-up-outline"
        title="This vote isn't here"
        message="Its PNMs may have been deleted."
      />
    </Page>
  );
}

function Voting({ vote, firstId }: { vote: Vote; firstId: string }) {
  const { pnmIds } = vote;
  const { online } = useConnection();
  const mine = useMyChoices(vote.id);
  const [view, setView] = useState<'card' | 'list'>('card');
  const [shownId, setShownId] = useState(() => nextUndecided(pnmIds, mine.choices));
  const pnmId = pnmIds.find((id) => id === shownId) ?? firstId;
  const title = VOTE_TITLES[vote.purpose];

  if (vote.status === 'closed') {
    return (
      <Page title={title} scroll={false}>
        <Standings vote={vote} choices={mine.choices} />
      </Page>
    );
  }

  const done = pnmIds.filter((id) => mine.choices.has(id)).length;
  const toolbar = pnmIds.length > 1 && (
    <>
      <Segmented label="View" options={VIEWS} value={view} onChange={setView} />
      <Text variant="meta">{`You've voted on ${done} of ${pnmIds.length}`}</Text>
      <ProgressBar label="Your ballots" value={done / pnmIds.length} />
    </>
  );

  if (toolbar && view === 'list') {
    const showCard = (id: string) => {
      setShownId(id);
      setView('card');
    };
    return (
      <Page title={title} toolbar={toolbar} scroll={false}>
        <Standings vote={vote} choices={mine.choices} onPick={showCard} />
      </Page>
    );
  }

  return (
    <Page
      title={title}
      toolbar={toolbar}
      footer={<BallotControls vote={vote} pnmId={pnmId} mine={mine} onShow={setShownId} />}
    >
      {!online && (
        <Notice tone="warning" title="You're offline" message="Voting needs a connection." />
      )}
      <Candidate vote={vote} pnmId={pnmId} />
      <VoteTerms vote={vote} />
    </Page>
  );
}
