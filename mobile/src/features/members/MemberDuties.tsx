import { isCut } from '@chapter/domain/chapters/stages';
import { compareText } from '@chapter/domain/common/lists';
import { fullName } from '@chapter/domain/pnms/schema';
import { byUrgency } from '@chapter/domain/tasks/groups';
import { isOpenFor } from '@chapter/domain/tasks/schema';
import { useState } from 'react';
import { useCan, useRows, useRowsBy } from '@/data/hooks';
import { PnmRow } from '@/features/pnms/PnmRow';
import { useTaskClock } from '@/features/tasks/task-clock';
import { TaskRow } from '@/features/tasks/TaskRow';
import { useNavigator } from '@/navigation/use-navigator';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const PAGE = 20;

/** The PNMs that a member looks after, and their open tasks. */
export function MemberDuties({ memberId }: { memberId: string }) {
  const { navigate } = useNavigator();
  const clock = useTaskClock();
  const canAssign = useCan('manageTasks');
  const [shown, setShown] = useState(PAGE);
  const pnms = useRowsBy('pnms', 'pointPersonId', memberId)
    .filter((pnm) => !isCut(pnm))
    .sort((a, b) => compareText(fullName(a), fullName(b)));
  const tasks = useRows('tasks')
    .filter((task) => isOpenFor(task, memberId))
    .sort(byUrgency);
  const assign = { label: 'Assign', onPress: () => navigate('EditTask', { assigneeId: memberId }) };

  return (
    <>
      <Section title="Point person for" icon="people" count={pnms.length}>
        {pnms.slice(0, shown).map((pnm) => (
          <PnmRow key={pnm.id} card pnm={pnm} subtitle={pnm.stage} />
        ))}
        {pnms.length > shown && (
          <Button label="Show more" variant="quiet" onPress={() => setShown(shown + PAGE)} />
        )}
        {pnms.length === 0 && <Text variant="secondary">No PNMs yet.</Text>}
      </Section>
      <Section
        title="Open tasks"
        icon="checkbox"
        count={tasks.length}
        link={canAssign ? assign : undefined}
      >
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} clock={clock} />
        ))}
        {tasks.length === 0 && <Text variant="secondary">Nothing to do.</Text>}
      </Section>
    </>
  );
}
