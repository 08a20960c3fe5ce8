import * as z from 'zod';
import { endpoint } from '../api/endpoint';
import { attendance, newAttendance } from './schema';

export const listAttendance = endpoint({
  method: 'GET',
  path: '/events/:id/attendance',
  summary: "List an event's check-ins, earliest first",
  access: 'view',
  answer: z.array(attendance),
});

export const checkIn = endpoint({
  method: 'POST',
  path: '/attendance',
  summary: 'Check a PNM in; a second time answers with the first record',
  access: 'checkIn',
  body: newAttendance,
  answer: attendance,
});

export const undoCheckIn = endpoint({
  method: 'DELETE',
  path: '/events/:id/attendance/:pnmId',
  summary: 'Undo a check-in, if there is one',
  access: 'checkIn',
  answer: z.object({}),
});
