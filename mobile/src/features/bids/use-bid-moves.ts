import { moveBid } from '@chapter/domain/bids/endpoints';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useCallback } from 'react';
import { useClient } from '@/data/hooks';
import { useEagerWrites } from '@/data/use-eager-writes';
import { useFeedback } from '@/ui/feedback';

export function useBidMoves() {
  const client = useClient();
  const { attempt } = useFeedback();
  const { sending: moving, write } = useEagerWrites(
    useCallback(
      (id: string, bidStage: string) =>
        client.call(moveBid, { params: { id }, body: { bidStage } }),
      [client],
    ),
  );
  const stageOf = (pnm: Pnm) => moving.get(pnm.id) ?? pnm.bidStage;

  async function move(pnm: Pnm, to: string) {
    const from = stageOf(pnm);
    if (from === to) return;
    await attempt(() => write(pnm.id, to), `${fullName(pnm)} moved to ${to}`, {
      undo: () => write(pnm.id, from),
    });
  }

  return { moving, stageOf, move };
}

export type BidMoves = ReturnType<typeof useBidMoves>;
