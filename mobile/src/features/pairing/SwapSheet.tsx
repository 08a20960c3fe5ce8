import { commonGroundOf } from '@chapter/domain/matching/common-ground';
import { swapsOpenTo } from '@chapter/domain/pairing/edits';
import { reasonFrom } from '@chapter/domain/pairing/review';
import { fullName } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { joinFacts } from '@/ui/format';
import { PickerSheet } from '@/ui/PickerSheet';
import { ScoreRing } from '@/ui/ScoreRing';
import type { Desk } from './use-plan';
import { usePlanActions } from './use-plan-actions';
import type { Seat } from './use-seats';

export function SwapSheet({
  seat: { pnm, rotation },
  desk,
  onClose,
}: {
  seat: Seat;
  desk: Desk;
  onClose(): void;
}) {
  const actions = usePlanActions(desk.draft.eventId);
  const choices = useMemo(() => {
    const members = new Map(desk.members.map((member) => [member.id, member]));
    const names = new Map(desk.pnms.map((other) => [other.id, fullName(other)]));
    return swapsOpenTo(desk.draft, rotation, pnm.id, desk.dontPairs)
      .flatMap((swap) => {
        const member = members.get(swap.memberId);
        return member ? [{ swap, member, ground: commonGroundOf(pnm, member) }] : [];
      })
      .sort((a, b) => b.ground.score - a.ground.score)
      .map(({ swap, member, ground }) => ({
        swap,
        id: `${swap.memberId} ${swap.forPnmId}`,
        title: member.displayName,
        subtitle: joinFacts(
          swap.forPnmId ? `Swap with ${names.get(swap.forPnmId)}` : 'Has room',
          reasonFrom(ground),
        ),
        leading: <ScoreRing value={ground.score} label="Match" size={40} />,
      }));
  }, [desk, pnm, rotation]);

  return (
    <PickerSheet
      visible
      title={`An active for ${pnm.firstName}`}
      items={choices}
      emptyMessage="Every other active is ruled out by a lock, a “don’t pair” or another rotation."
      onPick={([id]) => {
        const choice = choices.find((item) => item.id === id);
        return choice && actions.swap(choice.swap);
      }}
      onClose={onClose}
    />
  );
}
