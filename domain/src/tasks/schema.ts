import * as z from 'zod';
import { instant, ownId, ref, refs, requiredLine } from '../common/fields';
import { can, type Actor } from '../members/roles';
import { collection } from '../sync/collection';

const status = z.enum(['open', 'done'], 'Status must be open or done');

export const task = z.object({
  id: z.string(),
  chapterId: z.string(),
  title: z.string(),
  dueAt: z.string().nullable(),
  assigneeIds: z.array(z.string()),
  eventId: z.string().nullable(),
  pnmId: z.string().nullable(),
  status,
  createdBy: z.string(),
  createdAt: z.string(),
  doneAt: z.string().nullable(),
});
export type Task = z.infer<typeof task>;

export const taskCollections = { tasks: collection('task', task) };

const title = requiredLine('Title', 200);

export const taskEdit = z
  .object({
    title,
    dueAt: instant('The due time').nullable(),
    assigneeIds: refs,
    eventId: ref.nullable(),
    pnmId: ref.nullable(),
    status,
  })
  .partial();

export const newTask = taskEdit.extend({ id: ownId, title });

export const mayComplete = (actor: Actor, { assigneeIds }: Task): boolean =>
  assigneeIds.includes(actor.id) || can(actor, 'manageTasks');

/** Completing a task that is already done keeps the first time. */
export const withStatus = (subject: Task, next: Task['status'], now: string): Task => ({
  ...subject,
  status: next,
  doneAt: next === 'done' ? (subject.doneAt ?? now) : null,
});

export const isOpenFor = (subject: Task, memberId: string): boolean =>
  subject.status === 'open' && subject.assigneeIds.includes(memberId);
