import { groupTasks, TASK_GROUPS } from '@chapter/domain/tasks/groups';
import type { Task } from '@chapter/domain/tasks/schema';
import { useMemo, useState } from 'react';
import { useCan, useMe, useRows } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Counters } from '@/ui/Counters';
import { EmptyState } from '@/ui/EmptyState';
import { Fab } from '@/ui/Fab';
import { List } from '@/ui/List';
import { Page } from '@/ui/Page';
import { Segmented } from '@/ui/Segmented';
import { GROUP_LOOKS, useTaskClock } from './task-clock';
import { TaskRow } from './TaskRow';

const SCOPES = [
  { value: 'mine', label: 'My tasks' },
  { value: 'all', label: 'All tasks' },
] as const;

const idOf = ({ id }: Task) => id;

export function TaskList() {
  const { navigate } = useNavigator();
  const canAdd = useCan('manageTasks');
  const me = useMe();
  const tasks = useRows('tasks');
  const clock = useTaskClock();
  const [scope, setScope] = useState<'mine' | 'all'>('mine');

  const sections = useMemo(() => {
    const shown = tasks.filter(({ assigneeIds }) => scope === 'all' || assigneeIds.includes(me.id));
    const groups = groupTasks(shown, clock);
    return TASK_GROUPS.map((group) => ({ ...GROUP_LOOKS[group], items: groups[group] }));
  }, [tasks, scope, me.id, clock]);

  function add() {
    // Otherwise a task for someone else would seem not to have been saved.
    setScope('all');
    navigate('EditTask');
  }

  const counters = sections.map(({ title, hue, items }) => ({
    label: title,
    value: items.length,
    hue: items.length > 0 ? hue : undefined,
  }));

  return (
    <Page
      title="Tasks"
      scroll={false}
      toolbar={<Segmented label="Whose tasks" options={SCOPES} value={scope} onChange={setScope} />}
      fab={canAdd && <Fab label="Add task" onPress={add} />}
    >
      <List
        sections={sections}
        keyOf={idOf}
        renderItem={(task) => <TaskRow task={task} clock={clock} />}
        header={counters.some(({ value }) => value > 0) && <Counters items={counters} />}
        empty={
          tasks.length === 0 ? (
            <EmptyState
              icon="checkbox-outline"
              title="No tasks yet"
              message={
                canAdd ? 'Add one and say who does it.' : 'Tasks that an exec gives you show here.'
              }
            />
          ) : (
            <EmptyState icon="checkmark-done-outline" title="Nothing is assigned to you">
              <Button label="See everyone's" variant="outline" onPress={() => setScope('all')} />
            </EmptyState>
          )
        }
      />
    </Page>
  );
}
