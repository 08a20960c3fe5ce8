import { definedOnly } from '@chapter/domain/common/lists';
import { byUrgency } from '@chapter/domain/tasks/groups';
import { useState } from 'react';
import { useCan, useRowsBy } from '@/data/hooks';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useTaskClock } from './task-clock';
import { TaskRow } from './TaskRow';

const PREVIEW = 5;

/** The tasks about one PNM or one event, the most urgent first. */
export function LinkedTasks({ pnmId, eventId }: { pnmId?: string; eventId?: string }) {
  const { navigate } = useNavigator();
  const canAdd = useCan('manageTasks');
  const clock = useTaskClock();
  const subjectId = pnmId ?? eventId;
  const tasks = [...useRowsBy('tasks', pnmId ? 'pnmId' : 'eventId', subjectId)].sort(byUrgency);
  const [showAll, setShowAll] = useState(false);
  if (tasks.length === 0 && !canAdd) return null;

  const shown = showAll ? tasks : tasks.slice(0, PREVIEW);
  const add = () => navigate('EditTask', definedOnly({ pnmId, eventId }));
  return (
    <Section
      title="Tasks"
      icon="checkbox-outline"
      link={canAdd ? { label: 'Add task', onPress: add } : undefined}
    >
      {shown.map((task) => (
        <TaskRow key={task.id} task={task} clock={clock} shownOn={subjectId} />
      ))}
      {tasks.length === 0 && <Text variant="secondary">No tasks yet.</Text>}
      {shown.length < tasks.length && (
        <Button
          label={`Show all ${tasks.length}`}
          variant="quiet"
          small
          onPress={() => setShowAll(true)}
        />
      )}
    </Section>
  );
}
