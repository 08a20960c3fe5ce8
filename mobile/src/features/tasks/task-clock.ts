import type { TaskClock, TaskGroup } from '@chapter/domain/tasks/groups';
import { useMemo } from 'react';
import { dayAround, isoOf } from '@/features/events/days';
import type { Hue } from '@/ui/theme';
import { useNow } from '@/ui/use-now';

export const GROUP_LOOKS: Record<TaskGroup, { title: string; hue: Hue }> = {
  overdue: { title: 'Overdue', hue: 'red' },
  today: { title: 'Today', hue: 'gold' },
  later: { title: 'Later', hue: 'gray' },
  done: { title: 'Done', hue: 'green' },
};

export function useTaskClock(): TaskClock {
  const now = useNow();
  return useMemo(() => ({ now: isoOf(now), tomorrow: dayAround(now).to }), [now]);
}
