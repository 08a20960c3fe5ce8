import { inNameOrder } from '@chapter/domain/attendance/door';
import { isCut } from '@chapter/domain/chapters/stages';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { useMemo } from 'react';
import { useMembers, useRows, useTable } from '@/data/hooks';
import { PnmAvatar } from '@/features/photos/PnmAvatar';
import { Avatar } from '@/ui/Avatar';
import { joinFacts } from '@/ui/format';
import type { PickerItem } from '@/ui/PickerSheet';

export function usePnmsByName(): Pnm[] {
  const pnms = useRows('pnms');
  return useMemo(() => inNameOrder(pnms), [pnms]);
}

/** What tells two PNMs of one name apart. */
export const tellApart = ({ pnmNumber, hometown, major }: Pnm): string =>
  joinFacts(pnmNumber && `#${pnmNumber}`, hometown, major);

/** Cut PNMs are offered only where already chosen, so that "Select all" invites none of them. */
export function usePnmChoices(chosenIds: readonly string[]): PickerItem[] {
  const pnms = usePnmsByName();
  return useMemo(() => {
    const chosen = new Set(chosenIds);
    return pnms
      .filter((pnm) => !isCut(pnm) || chosen.has(pnm.id))
      .map((pnm) => ({
        id: pnm.id,
        title: fullName(pnm),
        subtitle: joinFacts(pnm.stage, tellApart(pnm)),
        leading: <PnmAvatar pnm={pnm} size={36} />,
      }));
  }, [pnms, chosenIds]);
}

export function useMemberChoices(): PickerItem[] {
  const members = useMembers();
  return useMemo(
    () =>
      members.map(({ id, displayName }) => ({
        id,
        title: displayName,
        leading: <Avatar name={displayName} size={36} />,
      })),
    [members],
  );
}

export function useMemberNames(ids: readonly string[]): string[] {
  const members = useTable('members');
  return ids.flatMap((id) => members.get(id)?.displayName ?? []);
}
