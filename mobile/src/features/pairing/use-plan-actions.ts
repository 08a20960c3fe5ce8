import {
  lockInPlan,
  makePlan,
  publishPlan,
  repairPlan,
  swapInPlan,
  undoInPlan,
  unpublishPlan,
} from '@chapter/domain/pairing/endpoints';
import type {
  DraftPair,
  PairSwap,
  PeopleChange,
  PlanRequest,
} from '@chapter/domain/pairing/schema';
import { useMemo } from 'react';
import { useClient } from '@/data/hooks';
import { useFeedback } from '@/ui/feedback';

/** Each action shows how it went and never rejects. */
export function usePlanActions(eventId: string) {
  const client = useClient();
  const { attempt } = useFeedback();
  return useMemo(() => {
    const params = { id: eventId };
    const undo = () => client.call(undoInPlan, { params });
    return {
      make: (body: PlanRequest, done?: string) =>
        attempt(() => client.call(makePlan, { params, body }), done),
      repair: (body: PeopleChange) =>
        attempt(() => client.call(repairPlan, { params, body }), 'Plan updated', { undo }),
      swap: (body: PairSwap) =>
        attempt(() => client.call(swapInPlan, { params, body }), 'Paired and locked', { undo }),
      toggleLock: ({ rotation, pnmId, memberId, locked }: DraftPair) =>
        attempt(() =>
          client.call(lockInPlan, { params, body: { rotation, pnmId, memberId, locked: !locked } }),
        ),
      undo: () => attempt(undo, 'Undone'),
      publish: () =>
        attempt(
          () => client.call(publishPlan, { params }),
          'Published. Actives can see their PNMs',
        ),
      unpublish: () => attempt(() => client.call(unpublishPlan, { params }), 'Unpublished'),
    };
  }, [attempt, client, eventId]);
}
