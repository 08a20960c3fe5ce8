import { fullName } from '@chapter/domain/pnms/schema';
import { acceptRanking } from '@chapter/domain/ranking/endpoints';
import type { Placing } from '@chapter/domain/ranking/schema';
import { useClient, useTable } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { List } from '@/ui/List';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { PersonRow } from '../matching/PersonRow';

interface SuggestedOrderProps {
  placings: Placing[];
  onAccepted(): void;
  onDismiss(): void;
}

const keyOf = ({ pnmId }: Placing) => pnmId;

export function SuggestedOrder({ placings, onAccepted, onDismiss }: SuggestedOrderProps) {
  const client = useClient();
  const { attempt } = useFeedback();
  const pnms = useTable('pnms');
  const ranks = placings.filter(({ pnmId }) => pnms.has(pnmId));

  async function accept() {
    if (
      await attempt(
        () => client.call(acceptRanking, { body: { ranks } }),
        'Saved. Sort the list by AI rank to see it',
      )
    )
      onAccepted();
  }

  return (
    <Page
      title="Suggested order"
      scroll={false}
      onBack={onDismiss}
      footer={
        <>
          <Button variant="outline" label="Dismiss" onPress={onDismiss} />
          <Button grow label="Accept as AI rank" disabled={ranks.length === 0} onPress={accept} />
        </>
      }
    >
      <List
        header={
          <Notice message="Accepting replaces any earlier AI ranks. Nobody’s stage changes." />
        }
        items={ranks}
        keyOf={keyOf}
        renderItem={({ pnmId, rank, reason }) => {
          const pnm = pnms.get(pnmId);
          return pnm ? (
            <PersonRow
              card
              lines={3}
              person={pnm}
              title={`${rank}. ${fullName(pnm)}`}
              subtitle={reason}
            />
          ) : null;
        }}
        empty={
          <EmptyState icon="people-outline" title="Nobody to rank" message="Add PNMs first." />
        }
      />
    </Page>
  );
}
