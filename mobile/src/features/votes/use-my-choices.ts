import { castBallot } from '@chapter/domain/votes/endpoints';
import type { Choice } from '@chapter/domain/votes/schema';
import { useCallback, useMemo } from 'react';
import { useClient, useRowsBy } from '@/data/hooks';
import { useEagerWrites } from '@/data/use-eager-writes';
import { haptic } from '@/device/haptics';
import { useFeedback } from '@/ui/feedback';

/** This member's choice for each PNM of a vote. A device holds nobody else's ballots. */
export function useMyChoices(voteId: string) {
  const client = useClient();
  const { attempt } = useFeedback();
  const ballots = useRowsBy('ballots', 'voteId', voteId);
  const { sending, write } = useEagerWrites(
    useCallback(
      (pnmId: string, choice: Choice) =>
        client.call(castBallot, { params: { id: voteId }, body: { pnmId, choice } }),
      [client, voteId],
    ),
  );
  const choices = useMemo(
    () => new Map([...ballots.map(({ pnmId, choice }) => [pnmId, choice] as const), ...sending]),
    [ballots, sending],
  );

  async function choose(pnmId: string, choice: Choice) {
    haptic('tap');
    if (!(await attempt(() => write(pnmId, choice)))) haptic('warning');
  }

  return { choices, sending, choose };
}

export type MyChoices = ReturnType<typeof useMyChoices>;
