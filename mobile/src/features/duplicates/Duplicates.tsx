import { markDistinct, unmarkDistinct } from '@chapter/domain/duplicates/endpoints';
import { describeLikeness } from '@chapter/domain/duplicates/find';
import { pairKey, type PossiblePair } from '@chapter/domain/duplicates/pairs';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { memo } from 'react';
import { useClient } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { Inline } from '@/ui/Layout';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { Text } from '@/ui/Text';
import { distinguishingFacts } from '../pnms/describe';
import { PnmRow } from '../pnms/PnmRow';
import { usePossiblePairs } from './use-possible-pairs';

type Pair = PossiblePair<Pnm>;

const keyOf = ({ a, b }: Pair) => pairKey(a.id, b.id);

export function Duplicates() {
  const pairs = usePossiblePairs();
  return (
    <Page title="Duplicates" scroll={false}>
      <List
        gap="md"
        sections={[
          { title: 'Likely', items: pairs.filter(({ certainty }) => certainty === 'same') },
          { title: 'Might be', items: pairs.filter(({ certainty }) => certainty === 'maybe') },
        ]}
        keyOf={keyOf}
        // Keyed, so that a recycled row doesn't inherit a button's spinner.
        renderItem={(pair) => <PairCard key={keyOf(pair)} pair={pair} />}
        empty={
          <EmptyState
            icon="checkmark-done"
            hue="green"
            title="No duplicates"
            message="Profiles with the same contact details or a similar name will show up here."
          />
        }
      />
    </Page>
  );
}

const PairCard = memo(function PairCard({ pair }: { pair: Pair }) {
  const { a, b } = pair;
  const client = useClient();
  const { navigate } = useNavigator();
  const { toast, fail } = useFeedback();
  const names = `${fullName(a)} and ${fullName(b)}`;

  const keepBoth = () =>
    client.call(markDistinct, { body: { pnmId: a.id, otherId: b.id } }).then(
      ({ id }) =>
        toast('Kept as two people', {
          undo: () => client.call(unmarkDistinct, { params: { id } }),
        }),
      fail,
    );

  return (
    <Card rows stripe={pair.certainty === 'same' ? 'orange' : 'gray'}>
      <Inline padding="md">
        <Text variant="label">{describeLikeness(pair)}</Text>
      </Inline>
      <PnmRow pnm={a} subtitle={distinguishingFacts(a)} />
      <PnmRow pnm={b} subtitle={distinguishingFacts(b)} />
      <Inline padding="md" wrap>
        <Button
          label="Not the same"
          spokenLabel={`Not the same: ${names}`}
          variant="outline"
          small
          grow
          onPress={keepBoth}
        />
        <Button
          label="Merge"
          spokenLabel={`Merge ${names}`}
          small
          grow
          onPress={() => navigate('Merge', { id: a.id, otherId: b.id })}
        />
      </Inline>
    </Card>
  );
});
