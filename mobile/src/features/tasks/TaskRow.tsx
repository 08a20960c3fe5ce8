import { fullName } from '@chapter/domain/pnms/schema';
import { taskGroupOf, type TaskClock } from '@chapter/domain/tasks/groups';
import { mayComplete, type Task } from '@chapter/domain/tasks/schema';
import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useCan, useClient, useIsPending, useMe, useRow } from '@/data/hooks';
import { haptic } from '@/device/haptics';
import { useMemberNames } from '@/features/events/people';
import type { Destination } from '@/navigation/routes';
import { useNavigator } from '@/navigation/use-navigator';
import { Card } from '@/ui/Card';
import { Checkbox } from '@/ui/Checkbox';
import { Chip } from '@/ui/Chip';
import { useFeedback } from '@/ui/feedback';
import { formatNames, formatWhenInline } from '@/ui/format';
import { Inline, Stack } from '@/ui/Layout';
import { Meta } from '@/ui/Meta';
import { PendingMark } from '@/ui/PendingMark';
import { Row } from '@/ui/Row';
import { size, space } from '@/ui/theme';
import { SwipeToComplete } from './SwipeToComplete';
import { GROUP_LOOKS } from './task-clock';

interface TaskRowProps {
  task: Task;
  clock: TaskClock;
  /** The event or PNM whose page this is, which needs no link. */
  shownOn?: string;
}

export const TaskRow = memo(function TaskRow({ task, clock, shownOn }: TaskRowProps) {
  const { id, title, dueAt } = task;
  const client = useClient();
  const { navigate } = useNavigator();
  const { attempt } = useFeedback();
  const canEdit = useCan('manageTasks');
  const canTick = mayComplete(useMe(), task);
  const isPending = useIsPending('tasks', id);
  const assignees = useMemberNames(task.assigneeIds);
  const event = useRow('events', task.eventId === shownOn ? null : task.eventId);
  const pnm = useRow('pnms', task.pnmId === shownOn ? null : task.pnmId);
  const group = taskGroupOf(task, clock);
  const isDone = group === 'done';

  function setDone(done: boolean) {
    const send = (to: boolean) =>
      client.queue('setTaskStatus', { id, status: to ? 'done' : 'open' });
    haptic(done ? 'success' : 'tap');
    return attempt(() => send(done), done ? 'Task done' : 'Task reopened', {
      undo: () => send(!done),
    });
  }

  // In a browser, letting go of a dragged row also clicks it.
  const dragged = useRef<string>(null);
  function open(...to: Destination) {
    if (dragged.current !== id) navigate(...to);
  }

  const card = (
    <Card rows stripe={GROUP_LOOKS[group].hue}>
      <Stack gap="none">
        <Row
          title={title}
          done={isDone}
          control={
            canTick && <Checkbox label={`Complete ${title}`} checked={isDone} onChange={setDone} />
          }
          chevron={canEdit}
          onPress={canEdit ? () => open('EditTask', { id }) : undefined}
        >
          {dueAt && !isDone ? (
            <Meta
              icon="time-outline"
              text={`Due ${formatWhenInline(dueAt, clock.now)}`}
              hue={group === 'overdue' ? 'red' : undefined}
            />
          ) : null}
          <Meta icon="person-outline" text={formatNames(assignees) || 'Not assigned'} />
          {isPending && <PendingMark />}
        </Row>
        {(event || pnm) && (
          <Inline wrap gap="xs" style={[styles.links, canTick && styles.afterTick]}>
            {event && (
              <Chip
                icon="calendar-outline"
                label={event.title}
                onPress={() => open('Event', { id: event.id })}
              />
            )}
            {pnm && (
              <Chip
                icon="person-circle-outline"
                label={fullName(pnm)}
                onPress={() => open('Pnm', { id: pnm.id })}
              />
            )}
          </Inline>
        )}
      </Stack>
    </Card>
  );

  if (isDone || !canTick) return card;
  return (
    // The key keeps a recycled row from starting where the last task was let go.
    <SwipeToComplete
      key={id}
      onComplete={() => setDone(true)}
      onDragging={(dragging) => {
        dragged.current = dragging ? id : null;
      }}
    >
      {card}
    </SwipeToComplete>
  );
});

const styles = StyleSheet.create({
  links: { marginTop: -space.sm, paddingBottom: space.xs, paddingHorizontal: space.lg },
  afterTick: { paddingLeft: size.target + space.sm },
});
