import { compareText } from '@chapter/domain/common/lists';
import { byStart } from '@chapter/domain/events/schedule';
import type { RushEvent } from '@chapter/domain/events/schema';
import type { Member } from '@chapter/domain/members/schema';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { searchPnms } from '@chapter/domain/search/pnms';
import { searchBy, wordsOf } from '@chapter/domain/search/words';
import { byUrgency } from '@chapter/domain/tasks/groups';
import type { Task } from '@chapter/domain/tasks/schema';
import { useMemo } from 'react';
import { useMembers, useRows } from '@/data/hooks';
import { useWarmSearch } from '@/features/pnms/use-warm-search';
import type { ListSection } from '@/ui/List';

export type Result =
  | { kind: 'pnm'; row: Pnm }
  | { kind: 'member'; row: Member }
  | { kind: 'event'; row: RushEvent }
  | { kind: 'task'; row: Task };

/** Cut PNMs are found too, since someone at the door may be asking about one. */
export function useResults(query: string): ListSection<Result>[] {
  const pnms = useRows('pnms');
  useWarmSearch(pnms);
  const members = useMembers();
  const events = useRows('events');
  const tasks = useRows('tasks');
  const byName = useMemo(
    () => [...pnms].sort((a, b) => compareText(fullName(a), fullName(b))),
    [pnms],
  );

  return useMemo(() => {
    if (wordsOf(query).length === 0) return [];
    return [
      { title: 'PNMs', items: searchPnms(byName, query).map((row) => ({ kind: 'pnm', row })) },
      {
        title: 'Events',
        items: searchBy(
          events,
          query,
          ({ title, type, location }) => `${title} ${type} ${location}`,
        )
          .sort(byStart)
          .map((row) => ({ kind: 'event', row })),
      },
      {
        title: 'Tasks',
        items: searchBy(tasks, query, ({ title }) => title)
          .sort(byUrgency)
          .map((row) => ({ kind: 'task', row })),
      },
      {
        title: 'Members',
        items: searchBy(members, query, ({ displayName }) => displayName).map((row) => ({
          kind: 'member',
          row,
        })),
      },
    ];
  }, [byName, events, members, query, tasks]);
}
