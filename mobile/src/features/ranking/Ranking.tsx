import { sortPnms } from '@chapter/domain/ranking/endpoints';
import {
  RANKING_TIMEOUT_MS,
  RANKING_UNAVAILABLE,
  type Placing,
  type Weights,
} from '@chapter/domain/ranking/schema';
import { useState } from 'react';
import { isFinal } from '@/data/errors';
import { useClient, useConnection, useTable } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { plural } from '@/ui/format';
import { Stack } from '@/ui/Layout';
import { Notice } from '@/ui/Notice';
import { Page } from '@/ui/Page';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { OverLimit } from './OverLimit';
import { SuggestedOrder } from './SuggestedOrder';
import { useRankingSelection } from './use-selection';
import { WeightsCard } from './WeightsCard';

export function Ranking() {
  const client = useClient();
  const { online } = useConnection();
  const { goBack } = useNavigator();
  const pnms = useTable('pnms');
  const [selection, select] = useRankingSelection();
  const [weights, setWeights] = useState<Weights>({
    rating: 3,
    attendance: 2,
    gpa: 1,
    interestMatch: 1,
  });
  const [placings, setPlacings] = useState<Placing[]>();
  const [problem, setProblem] = useState<string>();
  const chosen = selection.filter((id) => pnms.has(id));

  async function rank() {
    if (!online) return setProblem("You're offline");
    setProblem(undefined);
    const body = { weights, pnmIds: chosen.length > 0 ? chosen : undefined };
    await client
      .call(sortPnms, { body }, { timeoutMs: RANKING_TIMEOUT_MS })
      .then(setPlacings, (error: unknown) =>
        setProblem(isFinal(error) ? error.message : RANKING_UNAVAILABLE),
      );
  }

  function finish() {
    select(undefined);
    goBack();
  }

  if (placings)
    return (
      <SuggestedOrder
        placings={placings}
        onAccepted={finish}
        onDismiss={() => setPlacings(undefined)}
      />
    );
  return (
    <Page
      title="AI sort"
      footer={
        <Stack grow gap="sm">
          {problem && <Notice tone="error" message={problem} />}
          <Button
            icon="sparkles-outline"
            label={
              chosen.length > 0
                ? `Rank ${plural(chosen.length, 'selected PNM')}`
                : 'Rank everyone not cut'
            }
            onPress={rank}
          />
        </Stack>
      }
    >
      {chosen.length > 0 && (
        <Notice
          message="Only the PNMs you selected are ranked."
          actions={[{ label: 'Clear the selection', onPress: () => select(undefined) }]}
        />
      )}
      {chosen.length === 0 && <OverLimit onSelect={select} />}
      <Section title="What counts" icon="options-outline">
        <WeightsCard weights={weights} onChange={setWeights} />
      </Section>
      <Text variant="meta">
        The order comes from a built-in formula on the chapter’s server, not from a language model.
        It allows for harsh and generous raters, trusts few ratings less than many, and treats what
        is missing as unknown. It sees no contact details or photos.
      </Text>
    </Page>
  );
}
