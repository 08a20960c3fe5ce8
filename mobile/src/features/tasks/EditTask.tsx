import { changedFields } from '@chapter/domain/common/changes';
import { addTask, deleteTask, editTask } from '@chapter/domain/tasks/endpoints';
import { newTask, type Task } from '@chapter/domain/tasks/schema';
import { useMemo, useState } from 'react';
import { useClient, useRow } from '@/data/hooks';
import { useMemberChoices, usePnmChoices } from '@/features/events/people';
import { useEventChoices } from '@/features/events/use-event-choices';
import type { ScreenProps } from '@/navigation/screen';
import { useNavigator } from '@/navigation/use-navigator';
import { EmptyState } from '@/ui/EmptyState';
import { useFeedback } from '@/ui/feedback';
import { DateTimeField } from '@/ui/form/DateTimeField';
import { Form } from '@/ui/form/Form';
import { FormGroup } from '@/ui/form/FormGroup';
import { PickerField } from '@/ui/form/PickerField';
import { SubmitButton } from '@/ui/form/SubmitButton';
import { TextField } from '@/ui/form/TextField';
import { useDiscardGuard } from '@/ui/form/use-discard-guard';
import { useForm } from '@/ui/form/use-form';
import { IconButton } from '@/ui/IconButton';
import { Page } from '@/ui/Page';

type TaskValues = Pick<Task, 'title' | 'dueAt' | 'assigneeIds' | 'eventId' | 'pnmId'>;

export function EditTask({ params }: ScreenProps<'EditTask'>) {
  const current = useRow('tasks', params.id);
  const event = useRow('events', params.eventId);
  const pnm = useRow('pnms', params.pnmId);
  const assignee = useRow('members', params.assigneeId);
  const [openedAt] = useState(() => new Date().toISOString());
  // As first seen, so that a live change or deletion never takes away what is being typed.
  const [task, setTask] = useState(current);
  if (current && !task) setTask(current);

  if (task) {
    const { id, title, dueAt, assigneeIds, eventId, pnmId } = task;
    return <TaskForm id={id} initial={{ title, dueAt, assigneeIds, eventId, pnmId }} />;
  }
  if (params.id) {
    return (
      <Page title="Task">
        <EmptyState
          icon="checkbox-outline"
          title="This task is gone"
          message="It was deleted, or the link is wrong."
        />
      </Page>
    );
  }
  // With no due time, a task for tonight's event would be listed under Later.
  const dueAt = event && event.startAt > openedAt ? event.startAt : null;
  const links = { eventId: event?.id ?? null, pnmId: pnm?.id ?? null };
  return (
    <TaskForm
      initial={{ title: '', dueAt, assigneeIds: assignee ? [assignee.id] : [], ...links }}
    />
  );
}

function TaskForm({ id, initial }: { id?: string; initial: TaskValues }) {
  const client = useClient();
  const { goBack } = useNavigator();
  const { toast, confirm, attempt } = useFeedback();
  const [clientId] = useState(client.newId);
  const [deleting, setDeleting] = useState(false);
  const members = useMemberChoices();
  const events = useEventChoices('upcoming');
  const pnms = usePnmChoices(
    useMemo(() => (initial.pnmId ? [initial.pnmId] : []), [initial.pnmId]),
  );

  const form = useForm({
    schema: newTask,
    initialValues: initial,
    async onSubmit(fields) {
      if (id) await client.call(editTask, { params: { id }, body: changedFields(initial, fields) });
      else await client.call(addTask, { body: fields }, { clientId });
      toast(id ? 'Task saved' : 'Task added');
      goBack();
    },
  });
  useDiscardGuard(form.dirty && !deleting);

  async function remove(taskId: string) {
    if (!(await confirm({ title: 'Delete this task?', action: 'Delete', danger: true }))) return;
    setDeleting(true);
    const send = () => client.call(deleteTask, { params: { id: taskId } });
    if (await attempt(send, 'Task deleted')) goBack();
    else setDeleting(false);
  }

  return (
    <Form form={form}>
      <Page
        title={id ? 'Edit task' : 'New task'}
        actions={
          id && <IconButton icon="trash-outline" label="Delete task" onPress={() => remove(id)} />
        }
        footer={<SubmitButton label="Save task" />}
      >
        <FormGroup title="What and who">
          <TextField name="title" label="Title" required autoFocus={!id} />
          <PickerField name="assigneeIds" label="Assigned to" items={members} multiple />
          <DateTimeField name="dueAt" label="Due" clearable />
        </FormGroup>
        <FormGroup title="Linked to">
          <PickerField name="eventId" label="Event" items={events} noneLabel="No event" />
          <PickerField name="pnmId" label="PNM" items={pnms} noneLabel="No PNM" />
        </FormGroup>
      </Page>
    </Form>
  );
}
