import type { RushEvent } from '@chapter/domain/events/schema';
import { hasFillableGap } from '@chapter/domain/pairing/make-room';
import { driftFrom, evenLimit, placesShort, rollOf } from '@chapter/domain/pairing/setup';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { formatNames, plural } from '@/ui/format';
import { Notice } from '@/ui/Notice';
import { whoCounts } from './describe';
import { useListed, type Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';

/** Where the plan and the room have come apart, each with the one tap that mends it. */
export function PlanNotices({ event, desk }: { event: RushEvent; desk: Desk }) {
  const { make, repair } = usePlanActions(event.id);
  const listed = useListed(event);
  const { arrivedIds, absentIds } = useMemo(
    () => driftFrom(desk.draft, rollOf(listed)),
    [desk, listed],
  );
  const fillable = useMemo(() => hasFillableGap(desk.draft, desk.dontPairs), [desk]);
  const { settings, memberIds, pnmIds, limit } = desk.draft;
  const short = placesShort(desk.draft);
  const liftLimit = () =>
    make({ ...settings, maxPerActive: null, memberIds, pnmIds }, 'New plan ready');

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
      {short > 0 && (
        <Notice
          tone="warning"
          message={`A limit of ${limit} per active leaves out ${plural(short, 'PNM')} in each rotation.`}
          actions={[{ label: `Run again with ${evenLimit(desk.draft)} each`, onPress: liftLimit }]}
        />
      )}
      {fillable && (
        <Notice
          tone="warning"
          message="There is room for a PNM who has no active."
          actions={[{ label: 'Fill the gaps', onPress: () => repair({}) }]}
        />
      )}
    </>
  );
}
