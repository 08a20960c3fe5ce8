import { isOpenFor } from '@chapter/domain/tasks/schema';
import { useMe, useRowsBy } from '@/data/hooks';
import type { Screens } from '@/navigation/screen';
import { TaskList } from './TaskList';

function useHasOpenTasks(): boolean {
  const { id } = useMe();
  return useRowsBy('tasks', 'status', 'open').some((task) => isOpenFor(task, id));
}

export const screens: Screens = {
  Tasks: { component: TaskList, useWaiting: useHasOpenTasks },
  EditTask: {
    permission: 'manageTasks',
    hideTabBar: true,
    load: () => import('./EditTask').then((file) => file.EditTask),
  },
};
