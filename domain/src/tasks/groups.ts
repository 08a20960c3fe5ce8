import { compareText } from '../common/lists';
import type { Task } from './schema';

export const TASK_GROUPS = ['overdue', 'today', 'later', 'done'] as const;
export type TaskGroup = (typeof TASK_GROUPS)[number];

/** ISO times. The device says when its day ends, since only it knows the zone. */
export interface TaskClock {
  now: string;
  tomorrow: string;
}

export function taskGroupOf({ status, dueAt }: Task, { now, tomorrow }: TaskClock): TaskGroup {
  if (status === 'done') return 'done';
  if (dueAt === null || dueAt >= tomorrow) return 'later';
  return dueAt < now ? 'overdue' : 'today';
}

const NEVER = '~';

/** Open tasks by due time, those with none last; then done tasks, the latest first. */
export const byUrgency = (a: Task, b: Task): number =>
  Number(a.status === 'done') - Number(b.status === 'done') ||
  compareText(b.doneAt ?? '', a.doneAt ?? '') ||
  compareText(a.dueAt ?? NEVER, b.dueAt ?? NEVER) ||
  compareText(a.createdAt, b.createdAt);

export function groupTasks(tasks: readonly Task[], clock: TaskClock): Record<TaskGroup, Task[]> {
  const groups: Record<TaskGroup, Task[]> = { overdue: [], today: [], later: [], done: [] };
  for (const task of [...tasks].sort(byUrgency)) groups[taskGroupOf(task, clock)].push(task);
  return groups;
}
