import type { GuestList } from '@chapter/domain/attendance/door';
import type { Pnm } from '@chapter/domain/pnms/schema';
import { memo, useMemo, useState } from 'react';
import { useCan } from '@/data/hooks';
import { DoorQr } from '@/features/forms/DoorQr';
import { EmptyState } from '@/ui/EmptyState';
import { List } from '@/ui/List';
import { Segmented } from '@/ui/Segmented';
import { DoorRow, type DoorActions } from './DoorRow';

interface DoorListProps extends DoorActions {
  eventId: string;
  guests: GuestList;
  query: string;
  /** Null while nothing is typed. */
  found: readonly Pnm[] | null;
}

const idOf = ({ id }: Pnm) => id;

export const DoorList = memo(function DoorList({
  eventId,
  guests,
  query,
  found,
  ...actions
}: DoorListProps) {
  const canAdd = useCan('managePnms');
  const [group, setGroup] = useState<'waiting' | 'arrived'>('waiting');
  const { expected, waiting, others, arrived, checkIns, searchable } = guests;
  const hasList = expected.length > 0;

  const rows = useMemo(() => {
    if (found) return { items: found };
    if (group === 'arrived') return { items: arrived };
    if (!hasList) return { items: others };
    return {
      sections: [
        { title: 'Expected', items: waiting },
        { title: 'Not on the list', items: others },
      ],
    };
  }, [found, group, hasList, waiting, others, arrived]);

  function whyEmpty() {
    const newcomer = canAdd
      ? 'Type a first and last name to add someone new.'
      : 'Only an exec can add someone new.';
    const notFound = canAdd ? 'Try fewer letters, or add them as someone new.' : newcomer;
    if (found) return { title: 'Nobody matches', message: notFound };
    if (searchable.length === 0) return { title: 'No PNMs yet', message: newcomer };
    return group === 'arrived'
      ? { title: 'Nobody is here yet', message: 'Type a few letters of a name, then tap it.' }
      : { title: 'Everyone is here', message: newcomer };
  }

  return (
    <List
      query={query}
      {...rows}
      keyOf={idOf}
      renderItem={(pnm) => <DoorRow pnm={pnm} record={checkIns.get(pnm.id)} {...actions} />}
      header={
        !found && (
          <>
            <DoorQr eventId={eventId} />
            <Segmented
              label="Show"
              value={group}
              onChange={setGroup}
              options={[
                { value: 'waiting', label: `Waiting · ${(hasList ? waiting : others).length}` },
                { value: 'arrived', label: `Arrived · ${arrived.length}` },
              ]}
            />
          </>
        )
      }
      empty={
        <>
          <EmptyState compact icon={found ? 'search' : 'people-outline'} {...whyEmpty()} />
          {found && !canAdd && <DoorQr eventId={eventId} />}
        </>
      }
    />
  );
});
