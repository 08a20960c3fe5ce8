import { randomUUID } from 'node:crypto';
import { forbidden } from '@chapter/domain/api/refusal';
import { can } from '@chapter/domain/members/roles';
import { addTask, deleteTask, editTask, listTasks } from '@chapter/domain/tasks/endpoints';
import { mayComplete, withStatus, type Task, type taskEdit } from '@chapter/domain/tasks/schema';
import type * as z from 'zod';
import { theId, theRow } from '../../http/handlers';
import type { Writer } from '../../store/writer';
import type { Feature } from '../feature';
import { requireMembers } from '../members/queries';
import { requirePnm } from '../pnms/queries';

/** The task after an edit, with everything it links to checked. */
async function editedTask(
  tx: Writer,
  task: Task,
  { status = task.status, ...fields }: z.output<typeof taskEdit>,
): Promise<Task> {
  await requireMembers(tx, fields.assigneeIds);
  if (fields.eventId) await tx.get('events', fields.eventId);
  if (fields.pnmId) fields.pnmId = (await requirePnm(tx, fields.pnmId)).id;
  return withStatus({ ...task, ...fields }, status, tx.now);
}

export const tasks: Feature = {
  reactions: {
    memberLeft: (tx, { memberId }) =>
      tx.update('tasks', {}, (task) =>
        task.assigneeIds.includes(memberId)
          ? { ...task, assigneeIds: task.assigneeIds.filter((id) => id !== memberId) }
          : task,
      ),
    pnmsRemoved: (tx, { pnmIds }) =>
      tx.update('tasks', { pnmId: pnmIds }, (task) => ({ ...task, pnmId: null })),
    pnmMerged: (tx, { fromId, toId }) =>
      tx.update('tasks', { pnmId: fromId }, (task) => ({ ...task, pnmId: toId })),
    eventRemoved: (tx, { eventId }) =>
      tx.update('tasks', { eventId }, (task) => ({ ...task, eventId: null })),
  },

  routes(api) {
    const event = 'task.updated';
    api.read(listTasks, ({ store }) => store.list('tasks', {}, 'createdAt'));

    api.write(addTask, {
      event,
      async apply({ tx, actor, body: { id = randomUUID(), ...fields } }) {
        const blank: Task = {
          id,
          chapterId: tx.chapterId,
          title: fields.title,
          dueAt: null,
          assigneeIds: [],
          eventId: null,
          pnmId: null,
          status: 'open',
          createdBy: actor.id,
          createdAt: tx.now,
          doneAt: null,
        };
        return tx.create('tasks', await editedTask(tx, blank, fields));
      },
      answer: theRow('tasks'),
    });

    api.write(editTask, {
      event,
      async apply({ tx, actor, params, body }) {
        const task = await tx.get('tasks', params.id);
        const statusOnly = Object.keys(body).every((field) => field === 'status');
        if (!mayComplete(actor, task)) throw forbidden('That task is not assigned to you');
        if (!statusOnly && !can(actor, 'manageTasks')) throw forbidden('Only an exec edits a task');
        await tx.save('tasks', [await editedTask(tx, task, body)]);
        return task.id;
      },
      answer: theRow('tasks'),
    });

    api.write(deleteTask, {
      event,
      async apply({ tx, params }) {
        const { id } = await tx.get('tasks', params.id);
        await tx.remove('tasks', { id });
        return id;
      },
      answer: theId,
    });
  },
};
