import { closeVote } from '@chapter/domain/votes/endpoints';
import type { Vote } from '@chapter/domain/votes/schema';
import { useCan, useClient } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { useFeedback } from '@/ui/feedback';
import { plural } from '@/ui/format';
import { Meta } from '@/ui/Meta';
import { Text } from '@/ui/Text';
import { useNow } from '@/ui/use-now';
import { describeRule, describeTiming, IF_PASSED } from './wording';

/** The rule, the timing and, for an admin, the way to close the vote. */
export function VoteTerms({ vote }: { vote: Vote }) {
  const client = useClient();
  const { confirm, attempt } = useFeedback();
  const now = useNow();
  const isOpen = vote.status === 'open';
  const canClose = useCan('closeVotes') && isOpen;

  async function close() {
    const short = vote.pnmIds.filter((id) => (vote.turnout[id] ?? 0) < vote.quorum).length;
    const warning = short > 0 ? `Too few have voted on ${plural(short, 'PNM')} for a quorum. ` : '';
    const sure = await confirm({
      title: 'Close this vote?',
      message: `${warning}Nobody can vote afterwards, and it can't be reopened. ${IF_PASSED[vote.purpose]}`,
      action: 'Close vote',
    });
    if (sure)
      await attempt(() => client.call(closeVote, { params: { id: vote.id } }), 'Vote closed');
  }

  return (
    <Card footer={canClose && <Button grow label="Close vote" variant="outline" onPress={close} />}>
      <Meta icon="time-outline" text={describeTiming(vote, now)} />
      <Text variant="secondary">{describeRule(vote)}</Text>
      {isOpen && (
        <Text variant="secondary">
          Your ballot is secret, and you can change it until the close.{' '}
          {vote.liveResults ? 'Totals are live.' : 'Totals are hidden until then.'}
        </Text>
      )}
    </Card>
  );
}
