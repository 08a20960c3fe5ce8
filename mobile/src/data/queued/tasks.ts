import { ref } from '@chapter/domain/common/fields';
import { editTask } from '@chapter/domain/tasks/endpoints';
import { task, withStatus } from '@chapter/domain/tasks/schema';
import * as z from 'zod';
import { queuedKind } from './kind';

export const taskKinds = {
  setTaskStatus: queuedKind({
    payload: z.object({ id: ref, status: task.shape.status }),
    permission: editTask.access,
    send: ({ payload: { id, status } }, via) =>
      via.call(editTask, { params: { id }, body: { status } }),
    overlay({ payload, at }, { draft }) {
      const subject = draft.get('tasks', payload.id);
      if (subject) draft.put('tasks', withStatus(subject, payload.status, at));
    },
    describe: ({ id, status }, draft) =>
      `${status === 'done' ? 'Complete' : 'Reopen'} "${draft.get('tasks', id)?.title ?? 'a task'}"`,
  }),
};
