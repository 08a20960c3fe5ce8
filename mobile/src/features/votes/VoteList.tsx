import { useCan } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { useVotes } from './use-votes';
import { VoteRow } from './VoteRow';

export function VoteList() {
  const { open, closed } = useVotes();
  const { navigate } = useNavigator();
  const canOpen = useCan('openVotes');
  return (
    <Page title="Votes" scroll={false}>
      <List
        sections={[
          { title: 'Open', items: open },
          { title: 'Closed', items: closed },
        ]}
        keyOf={(vote) => vote.id}
        renderItem={(vote) => <VoteRow vote={vote} />}
        empty={
          <EmptyState
            icon="thumbs-up-outline"
            title="No votes yet"
            message={
              canOpen
                ? "Start one from a PNM's page, or select several PNMs in the list."
                : 'When an exec starts a vote, it shows here and on Home.'
            }
          >
            {canOpen && <Button label="Go to PNMs" onPress={() => navigate('Pnms')} />}
          </EmptyState>
        }
      />
    </Page>
  );
}
