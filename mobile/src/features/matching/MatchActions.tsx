import type { Member } from '@chapter/domain/members/schema';
import { fullName, type Pnm } from '@chapter/domain/pnms/schema';
import { addTask, deleteTask } from '@chapter/domain/tasks/endpoints';
import { isOpenFor } from '@chapter/domain/tasks/schema';
import { useClient, useRowsBy } from '@/data/hooks';
import { Button } from '@/ui/Button';
import { useFeedback } from '@/ui/feedback';
import { Inline } from '@/ui/Layout';

interface MatchActionsProps {
  member: Member;
  pnm: Pnm;
  shared: readonly string[];
}

/** One tap makes a match the point person, or gives them a follow-up task. */
export function MatchActions({ member, pnm, shared: [topic] }: MatchActionsProps) {
  const client = useClient();
  const { attempt, toast } = useFeedback();
  const hasTask = useRowsBy('tasks', 'pnmId', pnm.id).some((task) => isOpenFor(task, member.id));
  const isPointPerson = pnm.pointPersonId === member.id;
  const name = member.displayName;

  const point = (pointPersonId: string | null) =>
    client.queue('editPnm', { id: pnm.id, pointPersonId });
  const makePointPerson = () =>
    attempt(() => point(member.id), `${name} is the point person`, {
      undo: () => point(pnm.pointPersonId),
    });

  const giveTask = () =>
    attempt(async () => {
      const title = `Follow up with ${fullName(pnm)}${topic ? ` about ${topic}` : ''}`.slice(
        0,
        200,
      );
      const { id } = await client.call(addTask, {
        body: { title, pnmId: pnm.id, assigneeIds: [member.id] },
      });
      toast(`${name} has a follow-up task`, {
        undo: () => client.call(deleteTask, { params: { id } }),
      });
    });

  return (
    <Inline gap="none" justify="space-evenly">
      <Button
        small
        variant="quiet"
        icon={isPointPerson ? 'checkmark' : 'person-add-outline'}
        label={isPointPerson ? 'Point person' : 'Make point person'}
        spokenLabel={isPointPerson ? `${name} is the point person` : `Make point person: ${name}`}
        disabled={isPointPerson}
        onPress={makePointPerson}
      />
      <Button
        small
        variant="quiet"
        icon={hasTask ? 'checkmark' : 'checkbox-outline'}
        label={hasTask ? 'Has a task' : 'Follow-up task'}
        spokenLabel={hasTask ? `${name} has a task` : `Follow-up task for ${name}`}
        disabled={hasTask}
        onPress={giveTask}
      />
    </Inline>
  );
}
