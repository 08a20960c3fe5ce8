import type { RushEvent } from '@chapter/domain/events/schema';
import { UNPAIRED_REASONS } from '@chapter/domain/pairing/review';
import { driftFrom, rollOf } from '@chapter/domain/pairing/setup';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { formatNames } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { whoCounts } from './describe';
import { useListed, type Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';
import type { Seat } from './use-seats';

interface PlanNoticesProps {
  event: RushEvent;
  desk: Desk;
  seats: readonly Seat[];
}

/** Where the plan and the room have come apart, each with the one tap that mends it. */
export function PlanNotices({ event, desk, seats }: PlanNoticesProps) {
  const { repair } = usePlanActions(event.id);
  const listed = useListed(event);
  const { arrivedIds, absentIds } = useMemo(
    () => driftFrom(desk.draft, rollOf(listed)),
    [desk, listed],
  );

  function namesOf(ids: string[]) {
    const wanted = new Set(ids);
    return formatNames([
      ...desk.pnms.filter(({ id }) => wanted.has(id)).map(fullName),
      ...desk.members.filter(({ id }) => wanted.has(id)).map(({ displayName }) => displayName),
    ]);
  }

  return (
    <>
      {(listed.allPnms || listed.allMembers) && <Notice message={whoCounts(listed)} />}
      {arrivedIds.length > 0 && (
        <Notice
          tone="warning"
          title="Not in the plan yet"
          message={namesOf(arrivedIds)}
          actions={[{ label: 'Add to the plan', onPress: () => repair({ arrivedIds }) }]}
        />
      )}
      {absentIds.length > 0 && (
        <Notice
          title="In the plan, but not on the event’s lists"
          message={namesOf(absentIds)}
          actions={[{ label: 'Take out of the plan', onPress: () => repair({ absentIds }) }]}
        />
      )}
      {seats.some(({ reason }) => reason === UNPAIRED_REASONS.waiting) && (
        <Notice
          tone="warning"
          message="Some PNMs lost their active, and others have room."
          actions={[{ label: 'Fill the gaps', onPress: () => repair({}) }]}
        />
      )}
    </>
  );
}
