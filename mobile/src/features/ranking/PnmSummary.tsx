import type { Pnm } from '@chapter/domain/pnms/schema';
import { getSummary } from '@chapter/domain/ranking/endpoints';
import { RANKING_TIMEOUT_MS } from '@chapter/domain/ranking/schema';
import { builtInSummary } from '@chapter/domain/ranking/summary';
import { useMemo } from 'react';
import { useClient, useRowsBy } from '@/data/hooks';
import { useOptionalAnswer } from '@/data/use-answer';
import { Card } from '@/ui/Card';
import { Divider } from '@/ui/Layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

export function PnmSummary({ pnm }: { pnm: Pnm }) {
  const client = useClient();
  const { id } = pnm;
  const notes = useRowsBy('notes', 'pnmId', id);
  const attendance = useRowsBy('attendance', 'pnmId', id);
  const answer = useOptionalAnswer(
    useMemo(
      () =>
        notes.some(({ text }) => text)
          ? () => client.call(getSummary, { params: { id } }, { timeoutMs: RANKING_TIMEOUT_MS })
          : null,
      [client, id, notes],
    ),
  );
  const fromModel = answer?.madeBy === 'model';

  return (
    <Section title="AI summary" icon="sparkles-outline" hue="violet">
      <Card>
        <Text>{fromModel ? answer.text : builtInSummary(pnm, notes, attendance.length)}</Text>
        <Text variant="meta">
          {fromModel
            ? 'Written from the notes by this server’s language model. It can be wrong.'
            : 'Put together from ratings, attendance and interests, with no language model.'}
        </Text>
        {pnm.aiRank !== null && (
          <>
            <Divider />
            <Text variant="strong">Suggested rank: {pnm.aiRank}</Text>
            <Text variant="meta">{pnm.aiReason}</Text>
          </>
        )}
      </Card>
    </Section>
  );
}
