import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { removed } from '../common/fields';
import { newTask, task, taskEdit } from './schema';

export const listTasks = endpoint({
  method: 'GET',
  path: '/tasks',
  summary: 'List the tasks',
  access: 'view',
  answer: z.array(task),
});

export const addTask = endpoint({
  method: 'POST',
  path: '/tasks',
  summary: 'Add a task',
  access: 'manageTasks',
  body: newTask,
  answer: task,
});

export const editTask = endpoint({
  method: 'PATCH',
  path: '/tasks/:id',
  summary: 'Complete or reopen your task or, as an exec, edit any',
  access: 'completeOwnTasks',
  body: taskEdit,
  answer: task,
});

export const deleteTask = endpoint({
  method: 'DELETE',
  path: '/tasks/:id',
  summary: 'Delete a task',
  access: 'manageTasks',
  answer: removed,
});
